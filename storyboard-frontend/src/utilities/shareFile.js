import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './safeFileName.js';

/** Hands a file to the share sheet. It is given either as `bytes`, or as `pieces`, an async iterable of bytes. */
export async function shareFile({ name, mimeType, bytes, pieces = [bytes] }) {
    const file = new File(Paths.cache, 'shared', safeFileName(name));
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    try {
        for await (const piece of pieces) handle.writeBytes(piece);
    } finally {
        handle.close();
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
