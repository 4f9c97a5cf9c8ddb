import CRC32 from 'crc-32';
import { unzipSync } from 'fflate';

const BATCH_BYTES = 1024 * 1024;
const END_OF_DIRECTORY = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;

/** The checksums in a zip's directory, in its order. fflate neither checks nor reports them. */
function checksumsIn(zip, count) {
    const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
    const int16 = (at) => view.getUint16(at, true);
    const int32 = (at) => view.getUint32(at, true);
    let end = zip.length - 22;
    while (int32(end) !== END_OF_DIRECTORY) end -= 1;
    let at = int32(end - 20) === ZIP64_LOCATOR ? int32(int32(end - 12) + 48) : int32(end + 16);
    return Array.from({ length: count }, () => {
        const checksum = int32(at + 16);
        at += 46 + int16(at + 28) + int16(at + 30) + int16(at + 32);
        return checksum;
    });
}

/** Lists a zip without unpacking it. Throws if it is not one. */
export default class ZipReader {
    #zip;
    #entries;

    constructor(zip) {
        const listed = [];
        unzipSync(zip, { filter: (entry) => listed.push(entry) && false });
        const checksums = checksumsIn(zip, listed.length);
        this.#zip = zip;
        this.#entries = new Map(listed.map((entry, place) => [entry.name, { ...entry, checksum: checksums[place] }]));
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
}
