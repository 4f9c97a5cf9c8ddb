import { joinBytes } from 'storyboard-core/project/joinBytes.js';
import { NEWLINE, seal, unseal } from './sealed.js';

const RETRY_MS = 2000;

/** Numbered entries, appended in order to files named after their first entry. What cannot be written waits in memory. */
export default class Journal {
    /** Why the last write failed, until one succeeds. */
    error = null;
    /** The size of the entries that no snapshot holds yet. */
    bytes = 0;
    #files;
    #folder;
    #onSettled;
    #firstSeq = 1;
    #waiting = [];
    #writing = null;
    #retry;

    constructor(files, folder, onSettled) {
        this.#files = files;
        this.#folder = folder;
        this.#onSettled = onSettled;
    }

    get isWritten() {
        return this.#waiting.length === 0;
    }

    /** The entries after `seq`. A torn end is an edit that a kill cut short; anything else missing is damage. */
    async readAfter(seq) {
        const starts = (await this.#starts()).filter((start) => start > seq);
        const entries = [];
        let lastSeq = seq;
        let size = 0;
        let isDamaged = false;
        for (const start of starts) {
            const bytes = (await this.#files.read(this.#path(start))) ?? [];
            const lines = unseal(bytes);
            size += bytes.length;
            isDamaged ||= lines.at(-1) === null && bytes.at(-1) === NEWLINE;
            for (const entry of lines) {
                if (!entry || entry.seq <= lastSeq) continue;
                isDamaged ||= entry.seq !== lastSeq + 1;
                lastSeq = entry.seq;
                entries.push(entry);
            }
        }
        const firstSeq = starts.at(-1) ?? seq + 1;
        isDamaged ||= firstSeq > lastSeq + 1;
        return { entries, seq: Math.max(lastSeq, firstSeq - 1), isDamaged, size, firstSeq };
    }

    /** Reads as `readAfter` does, and goes on from where the journal ends. */
    async resumeAfter(seq) {
        const read = await this.readAfter(seq);
        this.#firstSeq = read.firstSeq;
        this.bytes = read.size;
        return read;
    }

    append(entry) {
        const line = seal(entry);
        this.#waiting.push(line);
        this.bytes += line.length;
        // After a failure the timer tries again, so that a full disk is not hammered by every edit.
        if (!this.error) this.#write();
    }

    /** Resolves once everything appended so far is on the device. */
    async flush() {
        while (!this.isWritten) {
            await this.#write();
            if (this.error) throw this.error;
        }
    }

    /** Later entries go to a new file. Call it only while `isWritten`. */
    startFileAfter(seq) {
        this.#firstSeq = seq + 1;
        this.bytes = 0;
    }

    async dropThrough(seq) {
        for (const start of await this.#starts()) {
            if (start <= seq) await this.#files.remove(this.#path(start));
        }
    }

    /** Gives up what is waiting. */
    async stop() {
        await this.#writing;
        clearTimeout(this.#retry);
        this.#waiting = [];
    }

    #path = (start) => `${this.#folder}/${start}.log`;

    async #starts() {
        const names = await this.#files.list(this.#folder);
        return names
            .map((name) => parseInt(name, 10))
            .filter(Boolean)
            .sort((a, b) => a - b);
    }

    #write() {
        this.#writing ??= this.#drain().then(() => {
            this.#writing = null;
            if (!this.error && !this.isWritten) this.#write();
            else this.#onSettled();
        });
        return this.#writing;
    }

    async #drain() {
        clearTimeout(this.#retry);
        try {
            while (!this.isWritten) {
                const lines = [...this.#waiting];
                await this.#files.append(this.#path(this.#firstSeq), joinBytes(lines));
                this.#waiting.splice(0, lines.length);
            }
            this.error = null;
        } catch (error) {
            this.error = error;
            this.#retry = setTimeout(() => this.#write(), RETRY_MS);
        }
    }
}
