import { openDB } from 'idb';
import { newId } from 'storyboard-core/project/ids.js';
import { joinBytes } from 'storyboard-core/project/joinBytes.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { tell } from '../utilities/dialogs.js';

// The newest tab owns the files. Every write checks that in its own transaction, so tabs cannot overwrite each other.
const tabId = newId();
const tabs = new BroadcastChannel('3d-storyboard');
const blobUris = new Map();
// The provider sends a person back to the app in a pop-up, which must leave the files to the tab that opened it.
const isSignInPopup = Boolean(window.opener) && /[?&#]state=/.test(window.location.href);
let hasYielded = false;
let hasUnsavedEdits = false;

window.addEventListener('beforeunload', (event) => hasUnsavedEdits && event.preventDefault());

function upgrade(database) {
    // A file is its chunks, keyed by [path, place], so that appending costs only what is added.
    database.createObjectStore('chunks');
    database.createObjectStore('owner');
}

async function openDatabase() {
    try {
        return await openDB('3d-storyboard', 1, { upgrade });
    } catch (cause) {
        throw new Refusal('The browser would not open its storage. Check that it allows data for this site.', {
            cause,
        });
    }
}

const opening = openDatabase().then(async (database) => {
    if (isSignInPopup) await new Promise(() => {});
    await database.put('owner', tabId, 'tab');
    tabs.postMessage(tabId);
    // Asks the browser not to clear the projects when it runs short of space.
    navigator.storage?.persist?.();
    return database;
});

async function yieldToOtherTab() {
    if (hasYielded) return;
    hasYielded = true;
    await tell({
        title: 'Open in another tab',
        message: 'Your projects are now open in another tab, and only one tab can change them. Choose OK to work here.',
    });
    window.location.reload();
}

tabs.onmessage = async () => {
    if ((await (await opening).get('owner', 'tab')) !== tabId) yieldToOtherTab();
};

const chunksOf = (path) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const chunksUnder = (path) => IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);

async function transact(works) {
    const transaction = (await opening).transaction(['owner', 'chunks'], 'readwrite');
    const checkedWork = async () => {
        if ((await transaction.objectStore('owner').get('tab')) === tabId)
            return Promise.all(works.map((work) => work(transaction.objectStore('chunks'))));
        yieldToOtherTab();
        throw new Refusal('Your projects are open in another tab.');
    };
    const abort = (error) => {
        if (!transaction.error) transaction.abort();
        throw error;
    };
    await Promise.all([checkedWork().catch(abort), transaction.done]);
}

let lastBatch = Promise.resolve();
let nextBatch = null;

/** A transaction costs far more than a small file does, so the changes that wait for one share the next. */
function change(work) {
    if (!nextBatch) {
        const works = [];
        const done = lastBatch.then(() => {
            nextBatch = null;
            return transact(works);
        });
        nextBatch = { works, done };
        lastBatch = done.catch(() => {});
    }
    nextBatch.works.push(work);
    // One change that does not fit must not fail the others, such as those that make room.
    return nextBatch.done.catch(() => transact([work]));
}

// IndexedDB would store the whole buffer behind a view.
const tight = (bytes) => (bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice());

const replace = (chunks, path, bytes) =>
    Promise.all([chunks.delete(chunksOf(path)), chunks.put(tight(bytes), [path, 0])]);

export const deviceFiles = {
    exists: async (path) => Boolean(await (await opening).getKey('chunks', chunksOf(path))),
    write: (path, bytes) => change((chunks) => replace(chunks, path, bytes)),
    remove: (path) =>
        change((chunks) => Promise.all([chunks.delete(chunksOf(path)), chunks.delete(chunksUnder(path))])),

    async append(path, bytes) {
        try {
            await change(async (chunks) => chunks.put(tight(bytes), [path, await chunks.count(chunksOf(path))]));
            hasUnsavedEdits = false;
        } catch (error) {
            hasUnsavedEdits = !hasYielded;
            throw error;
        }
    },

    async list(path) {
        const keys = await (await opening).getAllKeys('chunks', chunksUnder(path));
        return [...new Set(keys.map(([file]) => file.slice(path.length + 1).split('/')[0]))];
    },

    async read(path) {
        const chunks = await (await opening).getAll('chunks', chunksOf(path));
        return chunks.length ? joinBytes(chunks) : null;
    },

    move: (from, to) =>
        change(async (chunks) => {
            await replace(chunks, to, joinBytes(await chunks.getAll(chunksOf(from))));
            await chunks.delete(chunksOf(from));
        }),

    async uri(path) {
        if (!blobUris.has(path)) blobUris.set(path, URL.createObjectURL(new Blob([await deviceFiles.read(path)])));
        return blobUris.get(path);
    },
};
