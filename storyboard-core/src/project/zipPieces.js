import { Deflate, Zip } from 'fflate';
import { crc32 } from './crc32.js';

const SLICE_BYTES = 128 * 1024;
const [STORED, DEFLATED] = [0, 8];
// `unzip` garbles the UTF-8 names of an entry that says it came from DOS.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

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
        // fflate's ready-made entries would work out the checksum at a fifth of the speed.
        const entry = { filename: path, size: bytes.length, crc: 0, compression: isPacked ? STORED : DEFLATED };
        zip.add(Object.assign(entry, UNIX_FILE));
        const write = (chunk, isLast) => entry.ondata(null, chunk, isLast);
        const stream = isPacked ? { push: write } : new Deflate({ level: 1 }, write);
        for (let start = 0; start === 0 || start < bytes.length; start += SLICE_BYTES) {
            const slice = bytes.subarray(start, start + SLICE_BYTES);
            entry.crc = crc32(slice, entry.crc);
            stream.push(slice, start + SLICE_BYTES >= bytes.length);
            yield* chunks.splice(0);
            await breathe();
        }
    }
    zip.end();
    yield* chunks;
}
