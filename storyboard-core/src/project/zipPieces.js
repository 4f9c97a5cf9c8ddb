import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

const SLICE_BYTES = 256 * 1024;

/**
 * Zips `entries`, an async iterable of `{ path, bytes, isPacked }`, and yields the zip piece by piece.
 * An entry that is already packed, as pictures are, is stored as it is.
 */
export async function* zipPieces(entries, breathe = () => {}) {
    const chunks = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });
    for await (const { path, bytes, isPacked } of entries) {
        const entry = isPacked ? new ZipPassThrough(path) : new ZipDeflate(path, { level: 1 });
        zip.add(entry);
        for (let start = 0; start === 0 || start < bytes.length; start += SLICE_BYTES) {
            entry.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
            yield* chunks.splice(0);
            await breathe();
        }
    }
    zip.end();
    yield* chunks;
}
