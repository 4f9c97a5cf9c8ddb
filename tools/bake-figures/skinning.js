import { FINGERS } from 'storyboard-core/catalogue/figures/skeleton.js';
import { ANKLE, BARE_ARM, ELBOW, KNEE, WRIST, inArm, inLeg, intoBone, torsoOf } from './anatomy.js';
import { fingerFields, thumbField } from './extremities.js';
import { ramp } from './maths.js';

// Weights depend on nothing but a point's place, so that layers of clothing move as one.

const TORSO = torsoOf('flat');
const inHand = intoBone('leftHand');
const only = (bone) => ({ [bone]: 1 });

function blend(from, to, share) {
    const weights = {};
    for (const [bone, weight] of Object.entries(from)) weights[bone] = weight * (1 - share);
    for (const [bone, weight] of Object.entries(to)) weights[bone] = (weights[bone] ?? 0) + weight * share;
    return weights;
}

/** From one bone to the next by way of the half-turning bone between them. */
const through = (from, middle, to, share) =>
    blend(blend(from, only(middle), share), blend(only(middle), to, share), share);

function handWeights(point) {
    const local = inHand(point);
    const distances = fingerFields.map((field) => field(...local));
    const { finger, knuckle, length } = FINGERS[distances.indexOf(Math.min(...distances))];
    const past = knuckle[1] - local[1];
    const digit = blend(only(`left${finger}`), only(`left${finger}Tip`), ramp(-0.009, 0.009, past - length * 0.48));
    const hand = blend(only('leftHand'), digit, ramp(-0.012, 0.01, past));
    const thumb = blend(only('leftThumb'), only('leftThumbTip'), ramp(0.046, 0.066, local[2]));
    const isThumb = ramp(0.012, 0.001, thumbField(...local)) * ramp(0.015, 0.045, local[2]);
    return blend(hand, thumb, isThumb);
}

function armWeights(point, down) {
    const forearm = blend(only('leftForearm'), only('leftWrist'), ramp(ELBOW + 0.04, WRIST, down));
    const arm = through(only('leftUpperArm'), 'leftElbow', forearm, ramp(ELBOW - 0.06, ELBOW + 0.06, down));
    return down < WRIST - 0.02 ? arm : blend(arm, handWeights(point), ramp(WRIST - 0.02, WRIST + 0.02, down));
}

function trunkWeights([x, y, z]) {
    const belly = blend(only('hips'), only('spine'), ramp(0.94, 1.1, y));
    const chest = blend(belly, only('chest'), ramp(1.1, 1.34, y));
    const shoulders = blend(chest, only('leftCollar'), ramp(0.05, 0.17, x) * ramp(1.28, 1.42, y));
    const neck = blend(only('neck'), only('head'), ramp(1.54, 1.62, y));
    return blend(shoulders, neck, ramp(1.44, 1.52, y + z * 0.3) * ramp(0.125, 0.07, Math.hypot(x, z + 0.015)));
}

/** `drape` is how far from the centre line cloth still follows both legs, as a skirt does. */
function legWeights(point, above, drape) {
    const [x, y, z] = point;
    const down = -inLeg(point)[1];
    const onSide = (side) => {
        const shin = blend(only(`${side}Shin`), only(`${side}Foot`), ramp(ANKLE - 0.035, ANKLE + 0.015, down));
        const leg = through(only(`${side}Thigh`), `${side}Knee`, shin, ramp(KNEE - 0.08, KNEE + 0.08, down));
        return through(above, `${side}Hip`, leg, ramp(1, 0.78, y - z * 0.3));
    };
    const width = drape || 0.03 * ramp(0.76, 0.84, y) + 1e-6;
    return blend(onSide('right'), onSide('left'), ramp(-width, width, x));
}

/** Bone weights, by name, for a point on the body's left half. */
export function weightsAt(point, drape = 0) {
    const down = -inArm(point)[1];
    const nearerArm = ramp(-0.05, 0.035, TORSO(...point) - BARE_ARM(...point));
    const isArm =
        point[0] > 0.36 && point[1] > 0.8 ? 1 : ramp(-0.06, 0.11, down) * nearerArm * ramp(1.02, 1.1, point[1]);
    const body = legWeights(point, trunkWeights(point), drape);
    return isArm ? through(body, 'leftShoulder', armWeights(point, down), isArm) : body;
}
