import { safeFileName } from './safeFileName.js';
import Spool from './Spool.web.js';

const DOWNLOAD_START_MS = 60000;
const MOST_BYTES_IN_MEMORY = 4 * 1024 * 1024;

async function blobOf(pieces, type, spool) {
    const spooled = [];
    let waiting = [];
    let waitingLength = 0;
    for await (const piece of pieces) {
        waiting.push(piece);
        waitingLength += piece.length;
        if (waitingLength < MOST_BYTES_IN_MEMORY) continue;
        spooled.push(await spool.onDisk(new Blob(waiting)));
        [waiting, waitingLength] = [[], 0];
    }
    return new Blob([...spooled, ...waiting], { type });
}

export async function shareFile({ name, mimeType, bytes, pieces = [bytes] }) {
    const spool = new Spool();
    try {
        const href = URL.createObjectURL(await blobOf(pieces, mimeType, spool));
        Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    } finally {
        setTimeout(() => spool.discard(), DOWNLOAD_START_MS);
    }
}
