// About 40 MB on the device.
const STORED_PICTURES = 2000;
const REMEMBERED_PICTURES = 600;
const WRITES_BETWEEN_TRIMS = 200;

/**
 * Pictures by key: from memory, then from `store`, then drawn one at a time, visible ones first and never while
 * `isBusy()`. `pause()` lets the screen respond between pictures.
 */
export function createPictureCache({ store, isBusy, pause }) {
    const uris = new Map();
    const waiting = new Set();
    let isWorking = false;
    let writes = 0;

    function remember(key, uri) {
        uris.delete(key);
        uris.set(key, uri);
        if (uris.size <= REMEMBERED_PICTURES) return;
        const [[oldestKey, oldestUri]] = uris;
        uris.delete(oldestKey);
        if (oldestUri) store.release(oldestUri);
    }

    function answer(key, respond) {
        for (const request of [...waiting].filter((one) => one.key === key)) {
            waiting.delete(request);
            respond(request);
        }
    }

    async function make({ key, draw }) {
        const bytes = await draw();
        if (bytes && writes++ % WRITES_BETWEEN_TRIMS === 0) await store.keepNewest(STORED_PICTURES);
        return bytes && store.write(key, bytes);
    }

    async function work() {
        isWorking = true;
        while (waiting.size) {
            const unstored = [...waiting].filter(({ isUnstored }) => isUnstored);
            const visible = new Set();
            if (!isBusy()) for (const request of unstored) request.whenVisible(() => visible.add(request));
            await pause();
            const candidates = isBusy() ? [] : unstored.filter((request) => waiting.has(request));
            const next = candidates.find((request) => visible.has(request)) ?? candidates[0];
            if (next) await settle(next.key, make(next));
        }
        isWorking = false;
    }

    const settle = (key, finding) =>
        Promise.resolve(finding).then(
            (uri) => {
                remember(key, uri);
                answer(key, ({ onReady }) => onReady(uri));
            },
            (error) => answer(key, ({ onError }) => onError(error)),
        );

    return {
        /** A picture's URI if it is at hand, null if there is none to draw, or else undefined. */
        peek: (key) => uris.get(key),

        /**
         * Asks for `{ key, draw, whenVisible, onReady, onError }` and returns a function that cancels. `draw` gives
         * JPEG bytes or null, and `whenVisible(callback)` calls back if the picture's place is in sight.
         */
        request(wanted) {
            const request = { ...wanted, isUnstored: false };
            const { key } = request;
            waiting.add(request);
            const lookUp = async () => {
                const uri = uris.has(key) ? uris.get(key) : ((await store.read(key)) ?? undefined);
                if (uri !== undefined) return settle(key, uri);
                request.isUnstored = true;
                return isWorking || work();
            };
            lookUp().catch((error) => answer(key, ({ onError }) => onError(error)));
            return () => waiting.delete(request);
        },
    };
}
