import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'pictures');
const fileOf = (key) => new File(folder(), `${key}.jpg`);

/** Pictures kept across launches, in the cache folder, which the system may empty. */
export const pictureStore = {
    async read(key) {
        const file = fileOf(key);
        return file.exists ? file.uri : null;
    },
    async write(key, bytes) {
        folder().create({ idempotent: true });
        // Under another name first, so that a write cut short is never shown.
        const draft = fileOf(`${key}.draft`);
        draft.write(bytes);
        await draft.move(fileOf(key), { overwrite: true });
        return fileOf(key).uri;
    },
    async keepNewest(count) {
        const files = folder().exists ? folder().list() : [];
        if (files.length <= count) return;
        const dated = files.map((file) => ({ file, time: file.lastModified })).sort((a, b) => b.time - a.time);
        for (const { file } of dated.slice(count)) file.delete();
    },
    release() {},
};
