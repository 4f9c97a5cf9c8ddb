import { openDB } from 'idb';

let opening = null;

const database = () =>
    (opening ??= openDB('storyboard-pictures', 1, {
        upgrade: (created) => created.createObjectStore('pictures').createIndex('time', 'time'),
    }));

const uriOf = (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));

/** Pictures kept across launches, in IndexedDB. */
export const pictureStore = {
    async read(key) {
        const stored = await (await database()).get('pictures', key);
        return stored ? uriOf(stored.bytes) : null;
    },
    async write(key, bytes) {
        const opened = await database();
        // On a full disk the picture is still shown, and is drawn again after the next launch.
        await opened.put('pictures', { bytes, time: Date.now() }, key).catch(() => {});
        return uriOf(bytes);
    },
    async keepNewest(count) {
        const opened = await database();
        const oldest = (await opened.getAllKeysFromIndex('pictures', 'time')).slice(0, -count);
        await Promise.all(oldest.map((key) => opened.delete('pictures', key)));
    },
    release: (uri) => URL.revokeObjectURL(uri),
};
