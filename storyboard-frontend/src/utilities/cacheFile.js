import { File, Paths } from 'expo-file-system';
import { safeFileName } from './safeFileName.js';

/** Writes `bytes`, or `pieces`, an async iterable of bytes, to a file that other apps can be handed. */
export async function writeCacheFile({ name, bytes, pieces = [bytes] }) {
    const file = new File(Paths.cache, 'shared', safeFileName(name));
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    try {
        for await (const piece of pieces) handle.writeBytes(piece);
    } catch (error) {
        handle.close();
        file.delete();
        throw error;
    }
    handle.close();
    return file;
}
