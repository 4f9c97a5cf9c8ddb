import { propById } from '../props.js';
import { gazeTarget } from './acting.js';
import { poseById } from './poses.js';
import { placementOf } from './seats.js';

const AT_ORIGIN = { position: [0, 0, 0], rotation: [0, 0, 0], scale: [1, 1, 1] };

function seatFor({ needsChair, isAstride }) {
    if (!needsChair) return [];
    const { id, seats } = propById(isAstride ? 'horse' : 'chair') ?? propById('chair');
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
