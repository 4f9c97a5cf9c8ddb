import { bearing } from '../camera/vectors.js';
import { toWorld } from './footprint.js';
import { freeSpotFor } from './placing.js';

const FIRST_STRIDE = 1.5;

/** An end mark at a place on the floor, facing the way that was walked to reach it. */
export function endMarkAt(object, [x, , z]) {
    const position = [x, object.position[1], z];
    return { position, rotation: [object.rotation[0], bearing(object.position, position), object.rotation[2]] };
}

/** An end mark to start from: a few clear steps ahead. */
export function firstEndMark(object, take) {
    const ahead = toWorld(object, [0, 0, FIRST_STRIDE]);
    return endMarkAt(object, freeSpotFor({ ...object, position: ahead }, take) ?? ahead);
}
