import { Euler, Matrix4, Quaternion, Vector3 } from 'three';
import { propById } from '../props.js';
import { poseById } from './poses.js';

// How far from a seat's middle a character still rests on it, in metres.
const SEAT_REACH = { sit: 0.3, lie: 0.6 };
const SAME_FLOOR = 0.2;

export const placementOf = ({ position = [0, 0, 0], rotation = [0, 0, 0] }, scale = [1, 1, 1]) =>
    new Matrix4().compose(
        new Vector3(...position),
        new Quaternion().setFromEuler(new Euler(...rotation, 'YXZ')),
        new Vector3(...scale),
    );

/** A placed prop's seats in the world: `{ kind, position, facing, astride }`. */
export function seatsOf(prop) {
    const seats = prop.kind === 'prop' ? propById(prop.assetId)?.seats : null;
    if (!seats?.length) return [];
    const placement = placementOf(prop, prop.scale);
    return seats.map(({ kind, position, facing = 0, astride = false }) => ({
        kind,
        astride,
        position: new Vector3(...position).applyMatrix4(placement).toArray(),
        facing: facing + (prop.rotation?.[1] ?? 0),
    }));
}

/** The changes that put a character on a prop's seat. A pose that already suits the seat is kept. */
export function seatCharacter(character, prop, seatIndex = 0) {
    const { kind, position, facing, astride } = seatsOf(prop)[seatIndex];
    const pose = poseById(character.poseId);
    const suits = kind === 'lie' ? pose.group === 'lying' : pose.needsChair && Boolean(pose.isAstride) === astride;
    const riding = propById(prop.assetId).category === 'vehicles' ? 'ride-bike' : 'ride';
    return {
        position: [position[0], prop.position[1], position[2]],
        rotation: [0, facing, 0],
        poseId: suits ? pose.id : { sit: astride ? riding : 'sit', lie: 'lie-back' }[kind],
        poseAdjust: suits ? (character.poseAdjust ?? null) : null,
    };
}

const seatsAmong = new WeakMap();

/** The height of the seat or bed under a sitting or lying character, or 0 if there is none. */
export function seatHeightUnder({ poseId, position: [x, y, z] = [0, 0, 0] }, objects) {
    const { group } = poseById(poseId);
    if (group !== 'sitting' && group !== 'lying') return 0;
    if (!seatsAmong.has(objects)) {
        const seats = objects.flatMap((prop) => seatsOf(prop).map((seat) => ({ ...seat, floor: prop.position[1] })));
        seatsAmong.set(objects, seats);
    }
    let nearest = { distance: Infinity, height: 0 };
    for (const { kind, position, floor } of seatsAmong.get(objects)) {
        const distance = Math.hypot(position[0] - x, position[2] - z);
        const isUnder = distance < SEAT_REACH[kind] && Math.abs(floor - y) < SAME_FLOOR;
        if (isUnder && distance < nearest.distance) nearest = { distance, height: position[1] - y };
    }
    return Math.max(0, nearest.height);
}
