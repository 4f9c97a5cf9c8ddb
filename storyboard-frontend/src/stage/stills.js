import Darkroom from './picture/Darkroom.js';
import { openStillSurface } from './stillSurface';

// An export's targets are large, and nothing needs them between bursts of pictures.
const IDLE_MS = 20000;

let darkroom = null;
let line = Promise.resolve();
let closing = null;
let resume = null;

function inTurn(job) {
    const result = line.then(job);
    line = result.catch(() => {});
    return result;
}

function closeDarkroom() {
    darkroom?.close();
    darkroom = null;
}

/** Gives back the memory that stills are drawn in. The next still takes it again. */
export const releaseStills = () => inTurn(closeDarkroom);

async function develop(take, options) {
    darkroom ??= new Darkroom(await openStillSurface());
    try {
        const still = await darkroom.develop(take, options);
        if (!darkroom.surface.isLost()) return still;
    } catch (error) {
        if (!darkroom.surface.isLost()) throw error;
    }
    closeDarkroom();
    darkroom = new Darkroom(await openStillSurface());
    return darkroom.develop(take, options);
}

/**
 * A take as `{ bytes, width, height }`, once its backdrop and models have loaded from `session`.
 * Options: `width` in pixels, `format` ('jpeg' or 'png'), `watermark`, and `ratio` in place of the shot's.
 */
export function renderStill(take, { session, ...options }) {
    return inTurn(async () => {
        clearTimeout(closing);
        try {
            return await develop(take, { ...options, readAsset: (hash) => session.readAsset(hash) });
        } finally {
            closing = setTimeout(releaseStills, IDLE_MS);
        }
    });
}

/** Holds stills back until `resumeStills`. */
export function pauseStills() {
    if (resume) return;
    const resumed = new Promise((resolve) => (resume = resolve));
    inTurn(() => resumed);
}

export function resumeStills() {
    resume?.();
    resume = null;
}
