import { shareAsync } from 'expo-sharing';
import { writeCacheFile } from './cacheFile.js';

/** Hands a file to the share sheet. It is given either as `bytes`, or as `pieces`, an async iterable of bytes. */
export async function shareFile({ mimeType, ...content }) {
    const { uri } = await writeCacheFile(content);
    await shareAsync(uri, { mimeType, dialogTitle: content.name });
}
