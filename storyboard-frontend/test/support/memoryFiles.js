import { joinBytes } from 'storyboard-core/project/joinBytes.js';

/**
 * A file system as unkind as a phone's: a write empties its file first, a write or an append can stop at any byte,
 * and a folder goes one file at a time. `disk` is a Map of path to chunks, which outlives a kill.
 */
export function memoryFiles(disk = new Map()) {
    const never = new Promise(() => {});
    const under = (path) => [...disk.keys()].filter((file) => file.startsWith(`${path}/`));
    let doom = null;

    const isLastStep = () => doom !== null && doom.steps-- === 0;
    const die = () => {
        files.isKilled = true;
        doom.onKilled();
        return never;
    };
    const whileAlive =
        (operation) =>
        async (...args) =>
            files.isKilled ? never : operation(...args);

    function append(path, bytes) {
        const isLast = isLastStep();
        const length = Math.min(files.freeBytes, isLast ? Math.round(bytes.length * doom.fraction) : bytes.length);
        if (!disk.has(path)) disk.set(path, []);
        disk.get(path).push(Uint8Array.from(bytes.subarray(0, length)));
        files.freeBytes -= length;
        files.writtenBytes += length;
        if (isLast) return die();
        if (length < bytes.length) throw new Error('ENOSPC: no space left on device');
    }

    const files = {
        disk,
        freeBytes: Infinity,
        writtenBytes: 0,
        isKilled: false,

        /** Lets `steps` changes through and `fraction` of the next. Resolves at the kill, after which no call returns. */
        killAfter: (steps, fraction) => new Promise((onKilled) => (doom = { steps, fraction, onKilled })),

        list: whileAlive((path) => [...new Set(under(path).map((file) => file.slice(path.length + 1).split('/')[0]))]),
        exists: whileAlive((path) => disk.has(path)),
        read: whileAlive((path) => (disk.has(path) ? joinBytes(disk.get(path)) : null)),
        uri: whileAlive((path) => `file:///${path}`),
        append: whileAlive(append),
        write: whileAlive((path, bytes) => {
            disk.delete(path);
            return append(path, bytes);
        }),
        move: whileAlive((from, to) => {
            if (disk.has(to)) throw new Error(`${to} already exists`);
            if (isLastStep()) return die();
            disk.set(to, disk.get(from));
            disk.delete(from);
        }),
        remove: whileAlive((path) => {
            for (const file of disk.has(path) ? [path] : under(path)) {
                if (isLastStep()) return die();
                disk.delete(file);
            }
        }),
    };
    return files;
}
