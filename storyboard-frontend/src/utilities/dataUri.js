import { toBase64 } from '@exodus/bytes/base64.js';

export const dataUri = (bytes, mimeType) => `data:${mimeType};base64,${toBase64(bytes)}`;
