import { ANKLE_HEIGHT, FINGERS, boneNamed } from 'storyboard-core/catalogue/figures/skeleton.js';
import { BARE_ARM, BARE_LEG, NECK, WRIST, downArm, intoBone, onBone, torsoOf } from './anatomy.js';
import { ellipsoid, inflated, sculpt, softMax, tube } from './fields.js';
import { bell, minus, plus, ramp, scaled } from './maths.js';
import { joinParts, mapPart, shell } from './meshes.js';

// Hands and shoes are modelled in their own bone's axes.

export const fingerFields = FINGERS.map(({ knuckle, length, fan }) =>
    tube(knuckle, plus(knuckle, [0, -1, fan], length - 0.008), 0.0106, 0.0097, 0.0083),
);

const THUMB_ROOT = boneNamed('leftThumb').offset;
const THUMB_JOINT = plus(THUMB_ROOT, boneNamed('leftThumbTip').offset);
export const thumbField = sculpt(tube(THUMB_ROOT, THUMB_JOINT, 0.019, 0.0125), [
    tube(THUMB_JOINT, plus(THUMB_JOINT, [-0.006, -0.034, 0.024]), 0.012, 0.0098),
    0.003,
]);

const PALM = sculpt(
    ellipsoid([-0.003, -0.05, -0.002], [0.018, 0.05, 0.038]),
    ...FINGERS.map(({ knuckle }) => [tube([0, -0.02, knuckle[2] * 0.4], knuckle, 0.015, 0.0112), 0.008]),
);
const HAND = sculpt(PALM, [thumbField, 0.01], ...fingerFields.map((field) => [field, 0.002]));

const inHand = intoBone('leftHand');
const ARM_AND_HAND = sculpt(BARE_ARM, [(...point) => HAND(...inHand(point)), 0.012]);
const CUFF = WRIST - 0.06;

const bare = (options) =>
    shell({ paint: 'skin', finish: ({ openness }) => ({ flush: (1 - openness) * 0.5 }), ...options });

export const hand = () =>
    bare({
        field: ARM_AND_HAND,
        box: [
            [0.46, 0.85, -0.08],
            [0.74, 1.14, 0.11],
        ],
        cell: 0.0022,
        keep: [(...point) => downArm(...point) - CUFF],
        triangles: [820, 70],
        shadowReach: 0.008,
        finish: ({ point, openness }) => ({ flush: (1 - openness) * 0.5 + 0.2 * ramp(-0.05, -0.17, inHand(point)[1]) }),
    });

// It narrows into the hand's wrist and into the sleeve, so that it shows through neither.
export const arm = () =>
    bare({
        field: inflated(
            BARE_ARM,
            (...point) =>
                -0.003 * ramp(CUFF, CUFF + 0.03, downArm(...point)) - 0.008 * ramp(0.16, 0.09, downArm(...point)),
        ),
        box: [
            [0.17, 0.98, -0.08],
            [0.6, 1.42, 0.07],
        ],
        cell: 0.004,
        keep: [(...point) => downArm(...point) - 0.09, (...point) => CUFF + 0.03 - downArm(...point)],
        triangles: [300, 44],
    });

export const leg = () =>
    bare({
        field: BARE_LEG,
        box: [
            [0, 0.03, -0.1],
            [0.25, 0.8, 0.1],
        ],
        keep: [(x, y) => 0.72 - y, (x, y) => y - 0.06],
        triangles: [380, 56],
    });

export const neck = () =>
    bare({
        field: sculpt(inflated(torsoOf('flat'), -0.003), [NECK, 0.016]),
        box: [
            [-1, 1.32, -0.13],
            [0.14, 1.66, 0.14],
        ],
        cell: 0.004,
        keep: [(x, y, z) => y - 1.42 + Math.max(0, z) * 0.55, (x) => 0.108 - x, (x, y) => 1.635 - y],
        triangles: [170, 26],
        // The jaw's shadow, which parts head from neck in any light.
        finish: ({ point: [, y, z] }) => {
            const underJaw = ramp(1.47, 1.56, y) * ramp(-0.06, 0.01, z);
            return { shade: 1 - 0.3 * underJaw, flush: 0.08 + 0.25 * underJaw };
        },
    });

const SOLE_TOP = 0.02 - ANKLE_HEIGHT;
const LAST = sculpt(
    tube([0, -0.055, -0.024], [0.002, -0.068, 0.13], 0.038, 0.043, 0.046, 0.041),
    [tube([0, -0.012, 0.005], [0, -0.056, 0.09], 0.035, 0.034), 0.025],
    [tube([0, -0.04, -0.012], [0, 0.02, -0.003], 0.04, 0.036), 0.02],
);

function footwear(upperField, top, paint, solePaint) {
    const walls = (x, y, z) => LAST(x, Math.max(y, SOLE_TOP), z) - 0.003;
    const soleField = (x, y, z) => softMax(walls(x, y, z), Math.max(-ANKLE_HEIGHT - y, y - SOLE_TOP), 0.006);
    // Shells keep only +X, so the shoe is meshed to one side and moved back.
    const aside = (field) => (x, y, z) => field(x - 0.1, y, z);
    const box = [
        [0.02, -0.1, -0.09],
        [0.18, top + 0.02, 0.2],
    ];
    const upper = shell({
        field: aside(upperField),
        box,
        cell: 0.004,
        keep: [(x, y) => y - SOLE_TOP + 0.005, (x, y) => top - y],
        triangles: [top > 0.1 ? 320 : 220, 40],
        hem: 0.012,
        paint,
        finish: ({ point: [x, , z], shade }) => ({
            shade: shade * (1 - 0.3 * bell(x, 0.1, 0.02) * bell(z, 0.06, 0.035)),
        }),
    });
    const sole = shell({
        field: aside(soleField),
        box,
        cell: 0.003,
        triangles: [130, 24],
        paint: solePaint,
        shadowReach: 0.002,
    });
    return mapPart(joinParts(upper, sole), ({ point, normal }) => {
        const local = minus(point, [0.1, 0, 0]);
        const turned = minus(onBone('leftFoot', normal), onBone('leftFoot', scaled(normal, 0)));
        return {
            point: onBone('leftFoot', local),
            normal: turned,
            ...(local[1] < -0.02 && { weights: { leftFoot: 1 } }),
        };
    });
}

export const trainers = () => footwear(LAST, 0.012, 'shoe', 'linen');
export const shoes = () => footwear(LAST, 0.012, 'leather', 'dark');
export const boots = () =>
    footwear(sculpt(LAST, [tube([0, 0, 0], [0, 0.3, 0], 0.044, 0.06, 0.067, 0.068), 0.02]), 0.26, 'leather', 'dark');
