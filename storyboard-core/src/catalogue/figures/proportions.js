import { Vector3 } from 'three';
import { ANKLE_HEIGHT, BONES, SKULL, SKULL_CENTRE, boneNamed } from './skeleton.js';

// Each entry scales a bone as [width, length, depth], or evenly.
const MAN = { neck: [1.02, 0.86, 1.02], head: 1.05 };

const WOMAN = {
    hips: [1.02, 1, 1],
    spine: [0.92, 1, 0.94],
    chest: [0.85, 0.96, 0.92],
    neck: [0.8, 0.84, 0.82],
    head: 1.02,
    Collar: [0.8, 0.84, 0.86],
    UpperArm: [0.79, 0.97, 0.79],
    Forearm: [0.84, 0.96, 0.84],
    Hand: 0.87,
    Thigh: [1, 1.01, 1],
    Shin: [0.9, 1, 0.9],
    Foot: 0.88,
};

const CHILD = {
    hips: [0.97, 0.95, 1],
    spine: [1.02, 0.95, 1.08],
    chest: [0.92, 0.92, 0.98],
    neck: [0.9, 0.7, 0.9],
    head: 1.12,
    Collar: [0.88, 0.92, 0.92],
    UpperArm: [0.9, 0.92, 0.9],
    Forearm: [0.96, 0.9, 0.96],
    Hand: 0.95,
    Thigh: [0.97, 0.9, 0.97],
    Shin: [1, 0.88, 1],
};

const girth = (width, depth = width) => [width, 1, depth];

const BODY_TYPES = {
    slim: {
        hips: girth(0.91),
        spine: girth(0.87),
        chest: girth(0.91, 0.88),
        neck: girth(0.92),
        Collar: girth(0.93, 0.9),
        UpperArm: girth(0.86),
        Forearm: girth(0.9),
        Thigh: girth(0.87),
        Shin: girth(0.9),
    },
    average: {},
    athletic: {
        chest: girth(1.08, 1.1),
        neck: girth(1.13),
        Collar: [1.08, 1.05, 1.1],
        UpperArm: girth(1.17),
        Forearm: girth(1.12),
        Thigh: girth(1.07),
        Shin: girth(1.06),
    },
    heavy: {
        hips: girth(1.27, 1.4),
        spine: girth(1.42, 1.68),
        chest: girth(1.16, 1.28),
        neck: girth(1.22),
        Collar: [1.1, 1.02, 1.2],
        UpperArm: girth(1.22),
        Forearm: girth(1.2),
        Hand: 1.05,
        Thigh: girth(1.28),
        Shin: girth(1.18),
    },
};

const REFERENCE_HEIGHT = 1.78;
// Short people have heads nearly as large as tall people's.
const HEAD_CONSTANCY = 0.55;
const SCALED_LIKE = {
    Eye: 'head',
    Shoulder: 'UpperArm',
    Elbow: 'Forearm',
    Wrist: 'Forearm',
    Hip: 'Thigh',
    Knee: 'Shin',
};
const OWN_SCALE = new Set(Object.keys(WOMAN));

const asVector = (scale = 1) => (Array.isArray(scale) ? new Vector3(...scale) : new Vector3().setScalar(scale));

export const frameOf = ({ ageGroup, gender }) => (ageGroup === 'child' ? 'child' : gender);

function measure(look) {
    const height = look.heightCm / 100;
    const frame = { male: MAN, female: WOMAN, child: CHILD }[frameOf(look)];
    const ofPart = {};
    for (const part of OWN_SCALE)
        ofPart[part] = asVector(frame[part]).multiply(asVector(BODY_TYPES[look.bodyType][part]));
    ofPart.head.multiplyScalar((REFERENCE_HEIGHT / height) ** HEAD_CONSTANCY);

    const rise = (name) => Math.abs(boneNamed(name).offset[1]) * ofPart[boneNamed(boneNamed(name).parent).part].y;
    const chain = ['leftFoot', 'leftShin', 'leftThigh', 'spine', 'chest', 'neck', 'head'];
    const ends = ANKLE_HEIGHT * ofPart.Foot.y + (SKULL_CENTRE[1] + SKULL.top) * ofPart.head.y;
    const fit = height / chain.reduce((sum, name) => sum + rise(name), ends);
    for (const scale of Object.values(ofPart)) scale.multiplyScalar(fit);

    const scales = {};
    const offsets = {};
    for (const { name, part, parent, offset } of BONES) {
        scales[name] = ofPart[part] ?? ofPart[SCALED_LIKE[part] ?? 'Hand'];
        offsets[name] = parent ? new Vector3(...offset).multiply(scales[parent]) : new Vector3();
    }
    return {
        scales,
        offsets,
        armLength: -offsets.leftForearm.y - offsets.leftHand.y,
        legLength: -offsets.leftShin.y - offsets.leftFoot.y,
    };
}

export const proportionsKey = (look) => `${frameOf(look)} ${look.bodyType} ${look.heightCm}`;

const measured = new WeakMap();

/** Each bone's scale and its offset from its parent, such that the top of the skull stands at the look's height. */
export function proportionsOf(look) {
    if (!measured.has(look)) measured.set(look, measure(look));
    return measured.get(look);
}
