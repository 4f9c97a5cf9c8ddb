import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const SLICE_BYTES = 64 * 1024;

/** An asset's id: the SHA-256 of its bytes. */
export const contentHash = (bytes) => bytesToHex(sha256(bytes));

/**
 * The same for a large file, by the platform's own code: with no JIT, a megabyte takes half a second. A page served
 * over plain HTTP has no such code, and awaits `breathe` between slices.
 */
export async function contentHashInSlices(bytes, breathe) {
    const platform = bytes.length > SLICE_BYTES && globalThis.crypto?.subtle;
    if (platform) return bytesToHex(new Uint8Array(await platform.digest('SHA-256', bytes)));
    const hash = sha256.create();
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        hash.update(bytes.subarray(start, start + SLICE_BYTES));
        await breathe();
    }
    return bytesToHex(hash.digest());
}
