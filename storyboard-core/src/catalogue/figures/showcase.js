import { propById } from '../props.js';
import { gazeTarget } from './acting.js';
import { poseById } from './poses.js';
import { placementOf } from './seats.js';

const AT_ORIGIN = { position: [0, 0, 0], rotation: [0, 0, 0], scale: [1, 1, 1] };

const SEAT_FOR = { ride: 'horse', 'ride-bike': 'bicycle' };

function seatFor({ id: poseId, needsChair }) {
    if (!needsChair) return [];
    const { id, seats } = propById(SEAT_FOR[poseId] ?? 'chair');
    const [x, , z] = seats[0].position;
    return [{ ...AT_ORIGIN, id: 'seat', kind: 'prop', assetId: id, position: [-x, 0, -z] }];
}

/** The objects that show a character alone at the origin: itself, something to sit on, and what it holds in `take`. */
export function showcaseOf(character, take) {
    const gazePoint = gazeTarget(character, take)?.applyMatrix4(placementOf(character).invert()).toArray();
    const held = take?.objects.filter(({ heldBy }) => heldBy?.characterId === character.id) ?? [];
    return [
        { kind: 'character', ...character, ...AT_ORIGIN, hidden: false, endMark: null, lookAt: null, gazePoint },
        ...seatFor(poseById(character.poseId)),
        ...held,
    ];
}

const IN_HAND = {
    'aim-pistol': 'pistol',
    'aim-one-hand': 'revolver',
    'aim-rifle': 'rifle',
    'sword-ready': 'sword',
    strike: 'axe',
    throw: 'grenade',
    phone: 'phone',
    texting: 'phone',
    drink: 'cup',
};

// Each prop's id, its place beside an adult, its turn and its size.
const BESIDE = {
    climb: ['ladder', [0, 0, 0.4], 0, 0.75],
    'climb-stairs': ['steps', [0, 0, 0.5], Math.PI, 0.5],
    carry: ['cardboard-box', [0, 0.95, 0.38], 0, 0.6],
    'open-door': ['door', [-0.25, 0, 0.95], Math.PI / 2, 1],
    'lean-on-table': ['side-table', [0, 0, 0.55], 0, 1.45],
    'sit-table': ['school-desk', [0, 0, 0.55], 0, 1],
    push: ['crate', [0, 0, 1.3], 0, 1.5],
};

/** A character's showcase with the prop that its pose implies, so that the picture reads without a label. */
export function poseShowcaseOf(character) {
    const { poseId, look } = character;
    const id = 'model';
    const shown = showcaseOf({ ...character, id });
    if (poseId in IN_HAND) {
        shown.push({ kind: 'prop', assetId: IN_HAND[poseId], heldBy: { characterId: id, hand: 'right' } });
    }
    if (poseId in BESIDE) {
        const [assetId, place, turn, size] = BESIDE[poseId];
        const toHeight = (metres) => (metres * look.heightCm) / 178;
        shown.push({
            kind: 'prop',
            assetId,
            position: place.map(toHeight),
            rotation: [0, turn, 0],
            scale: [size, size, size].map(toHeight),
        });
    }
    return shown;
}
