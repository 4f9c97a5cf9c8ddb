import { Inflate, strFromU8 } from 'fflate';
import { crc32 } from './crc32.js';

// Deflate expands at most a thousandfold, so a slice this small cannot overshoot a declared size by much.
const PACKED_SLICE_BYTES = 4096;
const STORED_SLICE_BYTES = 256 * 1024;
const DEFLATED = 8;
const HAS_UTF8_NAME = 2048;
const END_OF_DIRECTORY = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_FIELD = 1;
const KEPT_IN_ZIP64 = 0xffffffff;
// The end record, the longest comment that may follow it, and the locator that may come before it.
const TAIL_BYTES = 22 + 65535 + 20;

/** Reading past the end throws, and so a file that is not a zip is refused. */
function numbersIn(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const int32 = (at) => view.getUint32(at, true);
    return {
        bytes,
        int16: (at) => view.getUint16(at, true),
        int32,
        int64: (at) => int32(at) + int32(at + 4) * 2 ** 32,
    };
}

async function findDirectory(read, size) {
    const tailLength = Math.min(size, TAIL_BYTES);
    const tail = await read(size - tailLength, tailLength);
    let end = tailLength - 22;
    while (tail.int32(end) !== END_OF_DIRECTORY) end -= 1;
    if (end < 20 || tail.int32(end - 20) !== ZIP64_LOCATOR) return read(tail.int32(end + 16), tail.int32(end + 12));
    const zip64End = await read(tail.int64(end - 12), 56);
    return read(zip64End.int64(48), zip64End.int64(40));
}

function entriesIn({ bytes, int16, int32, int64 }) {
    const entries = new Map();
    for (let at = 0; at < bytes.length;) {
        if (int32(at) !== DIRECTORY_ENTRY) throw new Error('The directory is damaged');
        const nameEnd = at + 46 + int16(at + 28);
        let numbers = [24, 20, 42].map((place) => int32(at + place));
        if (numbers.includes(KEPT_IN_ZIP64)) {
            let field = nameEnd;
            while (int16(field) !== ZIP64_FIELD) field += 4 + int16(field + 2);
            numbers = numbers.map((number) => (number === KEPT_IN_ZIP64 ? int64((field += 8) - 4) : number));
        }
        const [size, packedSize, header] = numbers;
        const path = strFromU8(bytes.subarray(at + 46, nameEnd), !(int16(at + 8) & HAS_UTF8_NAME));
        entries.set(path, { size, packedSize, header, checksum: int32(at + 16), compression: int16(at + 10) });
        at = nameEnd + int16(at + 30) + int16(at + 32);
    }
    return entries;
}

/** A zip, read one entry at a time. fflate would need all of it in memory, and checks no checksum. */
export default class ZipArchive {
    #read;
    #entries;

    constructor(read, entries) {
        this.#read = read;
        this.#entries = entries;
        this.paths = [...entries.keys()];
        this.unpackedBytes = [...entries.values()].reduce(
            (sum, entry) => sum + Math.max(entry.size, entry.packedSize),
            0,
        );
    }

    /** `file` is bytes, or `{ size, readRange(start, length) }`. Throws if it is not a zip. */
    static async open(file) {
        const size = file.size ?? file.length;
        const read = async (start, length) => {
            if (start + length > size) throw new Error('The zip is cut short');
            return numbersIn(
                file.readRange ? await file.readRange(start, length) : file.subarray(start, start + length),
            );
        };
        return new ZipArchive(read, entriesIn(await findDirectory(read, size)));
    }

    has = (path) => this.#entries.has(path);

    sizeOf = (path) => this.#entries.get(path).size;

    /** One entry's bytes, awaiting `breathe(fraction)` between slices. Throws at one that is missing or damaged. */
    async unpackInSlices(path, breathe) {
        const { header, size, packedSize, compression, checksum } = this.#entries.get(path);
        const { int16 } = await this.#read(header, 30);
        const packed = (await this.#read(header + 30 + int16(26) + int16(28), packedSize)).bytes;
        const unpacked = new Uint8Array(size);
        let length = 0;
        let sum = 0;
        const take = (piece) => {
            unpacked.set(piece, length);
            length += piece.length;
            sum = crc32(piece, sum);
        };
        const [stream, step] =
            compression === DEFLATED ? [new Inflate(take), PACKED_SLICE_BYTES] : [{ push: take }, STORED_SLICE_BYTES];
        for (let at = 0; at < packed.length; at += step) {
            stream.push(packed.subarray(at, at + step), at + step >= packed.length);
            await breathe(at / packed.length);
        }
        if (length !== size || sum !== checksum) throw new Error(`${path} is damaged`);
        return unpacked;
    }
}
