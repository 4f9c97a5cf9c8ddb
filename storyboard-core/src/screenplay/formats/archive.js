import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { LIMITS } from '../../project/limits.js';
import Refusal from '../../project/Refusal.js';
import { EXPORT_INSTEAD, tooLarge, unsupported } from '../refusals.js';

const SCRIPT_ENTRIES = [
    ['fadein', /^document\.xml$/i],
    ['highland', /^(?!__MACOSX)(?:[^/\\]*[/\\])?text\.(?:md|markdown|fountain|txt)$/i],
];
const MOST_ENTRIES = 20000;
// Deflate expands at most a thousandfold, so a slice this small cannot overshoot the limit by much.
const SLICE_BYTES = 2048;

const damaged = () => unsupported('It is a zip archive that is damaged or cut short. Save or send it again.');

function findScript(bytes) {
    const entries = [];
    unzipSync(bytes, {
        filter(entry) {
            if (entries.push(entry) > MOST_ENTRIES) throw damaged();
            return false;
        },
    });
    for (const [format, pattern] of SCRIPT_ENTRIES) {
        const entry = entries.find(({ name }) => pattern.test(name));
        if (entry) return { format, entry };
    }
    const isWord = entries.some(({ name }) => name.startsWith('word/'));
    const what = isWord ? 'a Word document' : 'a zip archive with no Fade In or Highland script inside';
    throw unsupported(`It is ${what}. ${EXPORT_INSTEAD}`);
}

/** Stops as soon as an entry outgrows the size that the archive declared for it. */
async function inflateEntry(bytes, { name, originalSize }, pace) {
    const unpacked = new Uint8Array(originalSize);
    let length = 0;
    let isDone = false;
    const unzip = new Unzip((file) => {
        if (file.name !== name) return;
        file.ondata = (error, piece, isLast) => {
            if (error || length + piece.length > originalSize) throw damaged();
            unpacked.set(piece, length);
            length += piece.length;
            isDone = isLast;
        };
        file.start();
    });
    unzip.register(UnzipInflate);
    for (let start = 0; start < bytes.length && !isDone; start += SLICE_BYTES) {
        unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
        if (pace.isDue()) await pace.pause(0);
    }
    if (length !== originalSize) throw damaged();
    return unpacked;
}

/** The script inside a Fade In or Highland file, as `{ format, bytes }`. */
export async function unpackScript(bytes, pace) {
    try {
        const { format, entry } = findScript(bytes);
        if (entry.originalSize > LIMITS.screenplayBytes) throw tooLarge();
        return { format, bytes: await inflateEntry(bytes, entry, pace) };
    } catch (error) {
        throw error instanceof Refusal ? error : damaged();
    }
}
