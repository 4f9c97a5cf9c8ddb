import { groundDistance } from '../camera/vectors.js';
import { outlineOf, sizeOf } from './footprint.js';
import { catalogueEntry } from './resting.js';

const REACH = 8;
const LARGEST_PROP = 6;

/** Hills, trees and buildings: what stands round the action, and is seldom moved for it. */
export function isLandscape(object) {
    if (object.kind === 'wall' || object.kind === 'floor') return false;
    const [width, , depth] = sizeOf(object);
    return catalogueEntry(object)?.category === 'nature' || Math.max(width, depth) > LARGEST_PROP;
}

const median = (values) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** Points round the blocking: the actors, their end marks, and those of `cameras` that are near them. */
export function blockingAreaOf(objects, cameras) {
    const actors = objects.filter(({ kind }) => kind === 'character');
    const endMarks = actors.filter(({ endMark }) => endMark).map(({ endMark }) => endMark.position);
    const isNear = (point) => actors.some(({ position }) => groundDistance(point, position) < REACH);
    return [...actors.flatMap(outlineOf), ...endMarks, ...cameras.map(({ camPosition }) => camPosition).filter(isNear)];
}

/** Points round the part of a set where the scene plays: the actors, the rooms, and whatever stands near them. */
export function actingAreaOf(objects) {
    const placed = objects.filter(({ heldBy }) => !heldBy);
    const actors = placed.filter(({ kind }) => kind === 'character');
    const middle = [0, 1, 2].map((axis) =>
        median((actors.length ? actors : placed).map(({ position }) => position[axis])),
    );
    const isAlwaysHeld = ({ kind }) => kind === 'character' || kind === 'wall';
    const near = placed.flatMap((object) =>
        outlineOf(object).filter((point) => isAlwaysHeld(object) || groundDistance(point, middle) < REACH),
    );
    return near.length ? near : placed.flatMap(outlineOf);
}
