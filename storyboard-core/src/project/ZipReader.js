import CRC32 from 'crc-32';
import { Inflate, unzipSync } from 'fflate';

const BATCH_BYTES = 1024 * 1024;
// Deflate expands at most a thousandfold, so a slice this small cannot overshoot a declared size by much.
const SLICE_BYTES = 4096;
const DEFLATED = 8;
const KEPT_IN_ZIP64 = 0xffffffff;
const END_OF_DIRECTORY = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;

/** Each entry's checksum and where its bytes start, in the directory's order. fflate reports neither. */
function directoryOf(zip, count) {
    const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
    const int16 = (at) => view.getUint16(at, true);
    const int32 = (at) => view.getUint32(at, true);
    let end = zip.length - 22;
    while (int32(end) !== END_OF_DIRECTORY) end -= 1;
    let at = int32(end - 20) === ZIP64_LOCATOR ? int32(int32(end - 12) + 48) : int32(end + 16);
    return Array.from({ length: count }, () => {
        const checksum = int32(at + 16);
        const header = int32(at + 42);
        const start = header === KEPT_IN_ZIP64 ? null : header + 30 + int16(header + 26) + int16(header + 28);
        at += 46 + int16(at + 28) + int16(at + 30) + int16(at + 32);
        return { checksum, start };
    });
}

/** Lists a zip without unpacking it. Throws if it is not one. */
export default class ZipReader {
    #zip;
    #entries;

    constructor(zip) {
        const listed = [];
        unzipSync(zip, { filter: (entry) => listed.push(entry) && false });
        const directory = directoryOf(zip, listed.length);
        this.#zip = zip;
        this.#entries = new Map(listed.map((entry, place) => [entry.name, { ...entry, ...directory[place] }]));
        this.paths = [...this.#entries.keys()];
        this.unpackedBytes = listed.reduce((sum, { size, originalSize }) => sum + Math.max(size, originalSize), 0);
    }

    has = (path) => this.#entries.has(path);

    sizeOf = (path) => this.#entries.get(path).originalSize;

    /** Yields the bytes of each path in turn, unpacking a few at a time. Throws at one that is missing or damaged. */
    *unpack(paths) {
        for (let next = 0; next < paths.length;) {
            const batch = new Set();
            for (let size = 0; next < paths.length && size < BATCH_BYTES; next += 1) {
                batch.add(paths[next]);
                size += this.#entries.get(paths[next]).originalSize;
            }
            const files = unzipSync(this.#zip, { filter: ({ name }) => batch.has(name) });
            for (const path of batch) {
                if (CRC32.buf(files[path]) >>> 0 !== this.#entries.get(path).checksum)
                    throw new Error(`${path} is damaged`);
                yield files[path];
            }
        }
    }

    /** One entry's bytes, awaiting `breathe(fraction)` between slices, since a large one takes a phone many seconds. */
    async unpackInSlices(path, breathe) {
        const { start, size, originalSize, compression, checksum } = this.#entries.get(path);
        if (start === null) return this.unpack([path]).next().value;
        const packed = this.#zip.subarray(start, start + size);
        const unpacked = new Uint8Array(originalSize);
        let length = 0;
        let sum = 0;
        const take = (piece) => {
            unpacked.set(piece, length);
            length += piece.length;
            sum = CRC32.buf(piece, sum);
        };
        const stream = compression === DEFLATED ? new Inflate(take) : { push: take };
        for (let at = 0; at < packed.length; at += SLICE_BYTES) {
            stream.push(packed.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= packed.length);
            await breathe(at / packed.length);
        }
        if (length !== originalSize || sum >>> 0 !== checksum) throw new Error(`${path} is damaged`);
        return unpacked;
    }
}
