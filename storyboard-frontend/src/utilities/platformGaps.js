import { digest, getRandomValues } from 'expo-crypto';

// Hermes has no crypto object, and ids and the hashes of large files need one.
globalThis.crypto ??= { getRandomValues, subtle: { digest } };
