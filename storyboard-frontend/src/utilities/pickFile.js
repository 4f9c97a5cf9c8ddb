import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import Refusal from 'storyboard-core/project/Refusal.js';
import { fetchFile } from './temporaryFile.js';

const MB = 1024 * 1024;
const GB = 1024 * MB;
const PIECE_BYTES = MB;

// On the web the picker hands over the browser's own File. On a phone it gives the address of a cached copy.
const fromBrowser = (file) => ({
    size: file.size,
    readRange: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
});

function fromFetch(uri, size) {
    let whole;
    return {
        size,
        readRange: async (start, length) => (await (whole ??= fetchFile(uri))).slice(start, start + length),
    };
}

function fromDevice(uri, reportedSize) {
    const file = new File(uri);
    if (!file.exists) return fromFetch(uri, reportedSize);
    const readRange = async (start, length) => {
        const handle = file.open();
        try {
            handle.offset = start;
            return handle.readBytes(length);
        } finally {
            handle.close();
        }
    };
    return { size: file.size, readRange };
}

function pickedFile({ name, mimeType, file, uri, size: reportedSize }) {
    const { size, readRange } = file ? fromBrowser(file) : fromDevice(uri, reportedSize);
    async function* pieces() {
        for (let start = 0; start < size; start += PIECE_BYTES) {
            yield await readRange(start, Math.min(PIECE_BYTES, size - start));
        }
    }
    return { name, mimeType, size, read: () => readRange(0, size), readRange, pieces };
}

/**
 * Resolves to the chosen files, none if cancelled. Each is `{ name, mimeType, size, read(), pieces(),
 * readRange(start, length) }`, and nothing is read until asked. Call it straight from a tap: a browser opens no picker later.
 * Any type may be chosen, since phones know no type for most screenplay and model files.
 */
export async function pickFiles({ multiple = false, maxBytes = Infinity, what = 'file' } = {}) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    const files = (assets ?? []).map(pickedFile);
    if (files.reduce((sum, { size }) => sum + size, 0) > maxBytes) {
        const limit = maxBytes % GB ? `${Math.round(maxBytes / MB)} MB` : `${maxBytes / GB} GB`;
        throw new Refusal(`This ${what} is larger than the limit of ${limit}.`);
    }
    return files;
}
