import { File } from 'expo-file-system';

// In Expo Go on Android, expo-gl, expo-print and the document picker write outside the folders that expo-file-system
// is given. Such a file seems not to exist, and has to be fetched.
export const fetchFile = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** The bytes of a file that a library has just written, which is then deleted. */
export async function takeTemporaryFile(uri) {
    const file = new File(uri);
    if (!file.exists) return fetchFile(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
}
