import { add, clamp, wrapAngle } from '../camera/vectors.js';
import { toLocal, toWorld } from './footprint.js';

// Each returns changes by object id.

const SCALE_RANGE = { min: 0.01, max: 1000 };

const changesTo = (objects, change) => Object.fromEntries(objects.map((object) => [object.id, change(object)]));

export const shifted = (objects, offset) => changesTo(objects, ({ position }) => ({ position: add(position, offset) }));

/** Turns objects together about an upright line through `pivot`. */
export function turned(objects, pivot, radians) {
    const before = { position: pivot, rotation: [0, 0, 0] };
    const after = { position: pivot, rotation: [0, radians, 0] };
    return changesTo(objects, ({ position, rotation: [tilt, yaw, roll] }) => ({
        position: toWorld(after, toLocal(before, position)),
        rotation: [tilt, wrapAngle(yaw + radians), roll],
    }));
}

/** Spreads objects away from `pivot`, and grows those for which `grows` holds. */
export function scaled(objects, pivot, factor, grows) {
    return changesTo(objects, (object) => ({
        position: object.position.map((value, axis) => pivot[axis] + (value - pivot[axis]) * factor),
        ...(grows(object) && {
            scale: object.scale.map((value) => clamp(value * factor, SCALE_RANGE.min, SCALE_RANGE.max)),
        }),
    }));
}
