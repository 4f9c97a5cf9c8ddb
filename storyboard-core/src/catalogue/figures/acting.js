import { Vector3 } from 'three';
import { propById } from '../props.js';
import { BETWEEN_EYES, turnedTowards } from './gaze.js';
import { poseById } from './poses.js';
import { solvePosture } from './posture.js';
import { proportionsKey, proportionsOf } from './proportions.js';
import { pointOn } from './rotations.js';
import { placementOf, seatHeightUnder } from './seats.js';

const POSTURES_KEPT = 400;
const NO_OBJECTS = [];
const postures = new Map();
const heldAmong = new WeakMap();

function fullHandsOf(character, objects) {
    if (!heldAmong.has(objects))
        heldAmong.set(
            objects,
            objects.filter(({ heldBy }) => heldBy),
        );
    return heldAmong
        .get(objects)
        .filter(({ heldBy }) => heldBy.characterId === character.id)
        .map(({ heldBy, assetId }) => ({ hand: heldBy.hand, isAloft: propById(assetId)?.grip?.isAloft }));
}

/** A character's joints in figure space before any gaze. Results are shared: never change them. */
export function postureOf(character, take) {
    const { look, poseId, poseAdjust: adjust, poseMirrored: isMirrored } = character;
    const objects = take?.objects ?? NO_OBJECTS;
    const seatHeight = Math.round(seatHeightUnder(character, objects) * 1000) / 1000;
    const options = { adjust, isMirrored, seatHeight, fullHands: fullHandsOf(character, objects) };
    const key = `${proportionsKey(look)} ${poseId} ${JSON.stringify(options)}`;
    if (!postures.has(key)) {
        if (postures.size >= POSTURES_KEPT) postures.delete(postures.keys().next().value);
        postures.set(key, solvePosture(proportionsOf(look), poseById(poseId), options));
    }
    return postures.get(key);
}

/** The world point that a character looks at, or null. `gazePoint` stands in where the target is out of the take. */
export function gazeTarget({ id, lookAt, gazePoint }, take) {
    if (gazePoint) return new Vector3(...gazePoint);
    if (!lookAt || !take || lookAt === id) return null;
    if (lookAt === 'camera') return take.camera ? new Vector3(...take.camera.camPosition) : null;
    const object = take.objects.find((other) => other.id === lookAt);
    if (!object) return null;
    const holder = object.heldBy && take.objects.find((other) => other.id === object.heldBy.characterId);
    if (holder) {
        const hand = postureOf(holder, take)[`${object.heldBy.hand}Hand`];
        return hand.position.clone().applyMatrix4(placementOf(holder));
    }
    if (object.kind === 'character') {
        return pointOn(postureOf(object, take).head, BETWEEN_EYES).applyMatrix4(placementOf(object));
    }
    const height = (propById(object.assetId)?.size ?? object.asset?.size)?.[1] ?? Number(object.kind === 'wall');
    return new Vector3(0, height / 2, 0).applyMatrix4(placementOf(object, object.scale));
}

/** A character's joints in figure space as this take shows them, and the matrix that places them in the world. */
export function actingOf(character, take) {
    const placement = placementOf(character);
    const posture = postureOf(character, take);
    const target = gazeTarget(character, take)?.applyMatrix4(placement.clone().invert());
    return { placement, joints: target ? turnedTowards(posture, proportionsOf(character.look), target) : posture };
}
