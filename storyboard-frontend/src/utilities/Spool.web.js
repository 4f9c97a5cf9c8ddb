import { openDB } from 'idb';

let opening = null;

async function openEmptyDatabase() {
    const database = await openDB('storyboard-spool', 1, {
        upgrade: (created) => created.createObjectStore('blobs', { autoIncrement: true }),
    });
    await database.clear('blobs');
    return database;
}

/** A browser holds a new Blob in memory, but one that is read back from IndexedDB stays on disk. */
export default class Spool {
    #keys = [];

    /** Resolves to a Blob of the same bytes. A private window or a full disk leaves them in memory. */
    async onDisk(blob) {
        try {
            const database = await (opening ??= openEmptyDatabase());
            const key = await database.add('blobs', blob);
            this.#keys.push(key);
            return await database.get('blobs', key);
        } catch {
            return blob;
        }
    }

    async discard() {
        for (const key of this.#keys.splice(0)) await (await opening).delete('blobs', key);
    }
}
