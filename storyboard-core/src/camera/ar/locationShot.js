import Refusal from '../../project/Refusal.js';
import { changeSetup, newShot } from '../../project/setupEdits.js';
import { toRadians } from '../lens.js';
import { middleOf } from '../vectors.js';

// At 45 degrees a phone turns its photo to the next side, whichever way its screen is facing.
const STEEPEST_ROLL = toRadians(40);
const LEFT_BEHIND = ['wall', 'floor', 'light'];

// A phone's photo is sharp throughout, and nobody was framed automatically.
const PHONE_FOCUS = { focusM: null, focusObjectId: null, subject: null };

/** What a tap on the floor places: the middle of the actors, or else of the props. */
export function anchorPointOf({ objects }) {
    const actors = objects.filter(({ kind }) => kind === 'character');
    const placed = actors.length ? actors : objects.filter(({ kind }) => !LEFT_BEHIND.includes(kind));
    return middleOf(placed.map(({ position }) => position));
}

/** The take as it is drawn over the feed. */
export const takeOverFeed = (take, lens) => ({
    ...take,
    backdrop: null,
    camera: { ...take.camera, ...PHONE_FOCUS, ...lens, backdropAssetId: null },
});

export function refuseSidewaysPhoto({ camRotation }) {
    if (Math.abs(camRotation[2]) <= STEEPEST_ROLL) return;
    throw new Refusal('Hold the phone the way that its screen is facing, or turn off its rotation lock.');
}

/** Stores a new shot from the phone's `camera` fields, in front of the `photo` asset. Returns the shot. */
export function captureShot(tx, cursor, { camera, photo }) {
    tx.put(photo);
    changeSetup(tx, cursor, { shot: { ...PHONE_FOCUS, ...camera, backdropAssetId: photo.id, arAnchored: true } });
    return newShot(tx, cursor);
}
