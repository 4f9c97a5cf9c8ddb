import { cachedByPart } from '../project/selectors.js';
import { takeAt } from './move.js';
import { charactersInFrame, objectsWithIds, partnerOf, rememberedSubject } from './subject.js';
import { groundDistance } from './vectors.js';

// Within about 3° of the line a shot is neutral: it cuts with either side.
const ON_THE_LINE = 0.05;

/** 1 or -1 for the two sides of the line that runs `from` one place `to` another, and 0 for a point on it. */
export function sideOfLine(from, to, point) {
    const across = (to[0] - from[0]) * (point[2] - from[2]) - (to[2] - from[2]) * (point[0] - from[0]);
    const reach = Math.min(groundDistance(from, point), groundDistance(to, point));
    return Math.abs(across) <= ON_THE_LINE * groundDistance(from, to) * reach ? 0 : Math.sign(across);
}

/** A point on that side of the line, as `sideOfLine` numbers them. It is the same whichever end comes first. */
export const pointOnSide = (from, to, side) => [
    (from[0] + to[0]) / 2 - side * (to[2] - from[2]),
    (from[1] + to[1]) / 2,
    (from[2] + to[2]) / 2 + side * (to[0] - from[0]),
];

const pairIn = cachedByPart((take) => {
    const subject = rememberedSubject(take);
    const framed = objectsWithIds(take, subject?.objectIds ?? []).filter(({ kind }) => kind === 'character');
    if (framed.length >= 2) return framed.slice(0, 2);
    const [first] = charactersInFrame(take);
    const partner = first && partnerOf(first, take);
    return partner ? [first, partner] : null;
});

function lineBetween(pair, { camPosition, camRotation }, isViewpoint) {
    const [a, b] = pair[0].id < pair[1].id ? pair : [pair[1], pair[0]];
    const isOverhead = camRotation[0] < -1.2;
    const side = isViewpoint || isOverhead ? 0 : sideOfLine(a.position, b.position, camPosition);
    return { ids: [a.id, b.id], from: a.position, to: b.position, side };
}

/** The 180° line between the two characters whom a shot is about, and the camera's side of it. Null without two. */
export function lineOf(take) {
    const pair = pairIn(take);
    return pair && lineBetween(pair, take.camera, rememberedSubject(take)?.framing === 'pointOfView');
}

/**
 * Follows a scene's takes in order. A pair's first shot settles their side of the line, and only a move that the
 * audience sees, of the camera or the actors, can change it.
 */
function followLines(takes) {
    const sides = new Map();
    const crossings = takes.map((take) => {
        const line = lineOf(take);
        if (!line?.side) return false;
        const pair = line.ids.join();
        if (sides.get(pair) === -line.side) return true;
        const end = takeAt(take, 1);
        sides.set(pair, lineBetween(objectsWithIds(end, line.ids), end.camera).side || line.side);
        return false;
    });
    return { sides, crossings };
}

/** For each take, in order, whether it is on the wrong side of the line. */
export const lineCrossings = (takes) => followLines(takes).crossings;

/**
 * A point on the side of the line from which to frame two characters next, or null if either will do: where the
 * camera is if it is framed on them already, or else where `earlierTakes` settled.
 */
export function sideToKeep(earlierTakes, take, pairIds) {
    const ids = [...pairIds].sort();
    const present = rememberedSubject(take) && lineOf(take);
    const presentSide = present?.ids.join() === ids.join() && present.side;
    const side = presentSide || followLines(earlierTakes).sides.get(ids.join());
    const [from, to] = objectsWithIds(take, ids).map(({ position }) => position);
    return side && to ? pointOnSide(from, to, side) : null;
}
