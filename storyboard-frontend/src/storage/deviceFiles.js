import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Only relative paths are ever stored: an iOS app's own folder moves when the app updates.
const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

// Through a handle, because on iOS `File.write` with append crashes the app when the disk is full.
function writeThroughHandle(path, bytes, mode) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(mode);
    try {
        if (bytes.length) handle.writeBytes(bytes);
    } catch (error) {
        // The system words its errors in the phone's language, so a full disk is told by measuring.
        throw Paths.availableDiskSpace < bytes.length + 1024 * 1024 ? new Error('ENOSPC: no space left') : error;
    } finally {
        handle.close();
    }
}

export const deviceFiles = {
    list: async (path) =>
        folderAt(path).exists
            ? folderAt(path)
                  .list()
                  .map(({ name }) => name)
            : [],
    exists: async (path) => fileAt(path).exists,
    read: async (path) => (fileAt(path).exists ? fileAt(path).bytes() : null),
    write: async (path, bytes) => writeThroughHandle(path, bytes, FileMode.Truncate),
    append: async (path, bytes) => writeThroughHandle(path, bytes, FileMode.Append),
    uri: async (path) => fileAt(path).uri,

    async move(from, to) {
        fileAt(to).parentDirectory.create({ intermediates: true, idempotent: true });
        fileAt(from).moveSync(fileAt(to));
    },

    async remove(path) {
        const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
        if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
    },
};
