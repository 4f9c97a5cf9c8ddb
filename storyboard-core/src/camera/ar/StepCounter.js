const SMOOTHING_SEC = 0.06;
// In m/s². A hand at rest stays well under it, and a careful walk goes over.
const BOUNCE = 0.35;
const PACE_SEC = { fastest: 0.3, slowest: 1.2 };

/** Finds steps in the up and down of a carried phone. It needs a rhythm, so raising the phone is no step. */
export default class StepCounter {
    #time = null;
    #smoothed = 0;
    #hasRisen = false;
    #lastBounceAt = -Infinity;
    #waiting = 0;

    /** Takes seconds and vertical acceleration of either sign, and returns how many steps that completes. */
    read(time, acceleration) {
        const elapsed = Math.max(0, time - (this.#time ?? time));
        this.#time = time;
        this.#smoothed += (acceleration - this.#smoothed) * (1 - Math.exp(-elapsed / SMOOTHING_SEC));
        if (this.#smoothed > BOUNCE) this.#hasRisen = true;
        if (!this.#hasRisen || this.#smoothed > -BOUNCE) return 0;

        this.#hasRisen = false;
        const pace = time - this.#lastBounceAt;
        this.#lastBounceAt = time;
        const isWalking = pace >= PACE_SEC.fastest && pace <= PACE_SEC.slowest;
        const steps = isWalking ? this.#waiting + 1 : 0;
        // The first bounce of a walk is counted once the second bears it out.
        this.#waiting = pace > PACE_SEC.slowest ? 1 : 0;
        return steps;
    }
}
