import { createPace } from '../screenplay/pace.js';

const BATCH = 256;

/** A share of one long job. It yields to the screen now and then, and reports the whole job's progress. */
export default class Work {
    static start = (onProgress) => new Work(createPace(onProgress), 0, 1);

    constructor(pace, from, to) {
        Object.assign(this, { pace, from, to });
    }

    #at = (fraction) => this.from + (this.to - this.from) * fraction;

    share = (from, to) => new Work(this.pace, this.#at(from), this.#at(to));

    async reach(fraction) {
        if (this.pace.isDue()) await this.pace.pause(this.#at(fraction));
    }

    /** Calls `step` with each number below `count`. */
    async repeat(count, step) {
        for (let start = 0; start < count; start += BATCH) {
            const end = Math.min(count, start + BATCH);
            for (let at = start; at < end; at += 1) step(at);
            if (this.pace.isDue()) await this.reach(end / count);
        }
    }

    /** Maps `items` in turn, giving each a share of this work in proportion to its weight. */
    async divide(items, weightOf, map) {
        const total = items.reduce((sum, item) => sum + weightOf(item), 0) || 1;
        const results = [];
        let done = 0;
        for (const item of items) {
            results.push(await map(item, this.share(done / total, (done + weightOf(item)) / total)));
            done += weightOf(item);
        }
        return results;
    }
}
