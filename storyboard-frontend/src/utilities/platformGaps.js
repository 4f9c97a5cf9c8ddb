import { getRandomValues } from 'expo-crypto';

// Hermes has no crypto object, and ids need one.
globalThis.crypto ??= { getRandomValues };
