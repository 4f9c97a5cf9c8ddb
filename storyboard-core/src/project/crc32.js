import CRC32 from 'crc-32';

// Below this, a checksum takes less time than making the tables would.
const LEAST_FOR_TABLES = 8192;

let tables = null;

/** What four steps of the checksum make of each value of a word's low half, and of its high half. */
function makeTables() {
    const afterWord = (word) => ~CRC32.buf(new Uint8Array(4), ~word);
    return [0, 16].map((shift) => {
        const table = new Int32Array(65536);
        for (let bit = 1; bit < table.length; bit *= 2) {
            const effect = afterWord(bit << shift);
            for (let lower = 0; lower < bit; lower++) table[bit + lower] = table[lower] ^ effect;
        }
        return table;
    });
}

/**
 * The CRC-32 of `bytes`, going on from the checksum `before`. Every byte that is saved or loaded passes through here.
 * Without a JIT, taking a little-endian word at a time is over twice as fast as the library alone.
 */
export function crc32(bytes, before = 0) {
    if (bytes.length < LEAST_FOR_TABLES) return CRC32.buf(bytes, before) >>> 0;
    const [low, high] = (tables ??= makeTables());
    const start = -bytes.byteOffset & 3;
    const count = (bytes.length - start) >> 2;
    const words = new Int32Array(bytes.buffer, bytes.byteOffset + start, count);
    let sum = ~CRC32.buf(bytes.subarray(0, start), before);
    for (let at = 0; at < count; at++) {
        sum ^= words[at];
        sum = low[sum & 65535] ^ high[sum >>> 16];
    }
    return CRC32.buf(bytes.subarray(start + 4 * count), ~sum) >>> 0;
}
