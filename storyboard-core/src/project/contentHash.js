import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const SLICE_BYTES = 64 * 1024;

/** An asset's id: the SHA-256 of its bytes. */
export const contentHash = (bytes) => bytesToHex(sha256(bytes));

/** The same, awaiting `breathe` between slices, since a large model takes a phone many seconds. */
export async function contentHashInSlices(bytes, breathe) {
    const hash = sha256.create();
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        hash.update(bytes.subarray(start, start + SLICE_BYTES));
        await breathe();
    }
    return bytesToHex(hash.digest());
}
