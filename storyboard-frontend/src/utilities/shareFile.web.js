import { safeFileName } from './safeFileName.js';

const DOWNLOAD_START_MS = 60000;

export async function shareFile({ name, mimeType, bytes, pieces = [bytes] }) {
    const blobs = [];
    for await (const piece of pieces) blobs.push(new Blob([piece]));
    const href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
