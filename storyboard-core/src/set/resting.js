import { along, groundDistance, leastBy } from '../camera/vectors.js';
import { poseById, seatCharacter, seatsOf } from '../catalogue/figures.js';
import { propById } from '../catalogue/props.js';
import { covers, sizeOf, toWorld } from './footprint.js';

const TOUCHING = 0.03;
const TALLEST_ON_FURNITURE = 0.85;
// A ray that skims the floor, or misses it, is taken to land this far away.
const FARTHEST_HIT = 200;

export const catalogueEntry = ({ kind, assetId }) =>
    kind === 'prop' || kind === 'shape' ? propById(assetId) : undefined;

/** Where a ray `{ origin, direction }` meets the level at height `y`, or null if it never does. */
export function hitLevel({ origin, direction }, y) {
    const reach = (y - origin[1]) / direction[1];
    if (!(reach > 0) || reach * Math.hypot(direction[0], direction[2]) > FARTHEST_HIT) return null;
    const [x, , z] = along(origin, direction, reach);
    return [x, y, z];
}

/** An object's level tops, each in the form of a floor. */
function topsOf(host) {
    if (host.kind === 'floor') return [host];
    if (host.heldBy || host.rotation[0] || host.rotation[2]) return [];
    const sized = (values) => values.map((value, axis) => value * host.scale[axis]);
    return (catalogueEntry(host)?.surfaces ?? []).map(({ position, size: [width, depth] }) => ({
        kind: 'floor',
        position: toWorld(host, sized(position)),
        rotation: host.rotation,
        scale: sized([width, 1, depth]),
    }));
}

// A cup climbs onto a table. A chair or an actor goes on a rostrum, but slides under the table or past it.
function canRestOn(object, host) {
    if (!['furnishing', 'household', 'vehicles'].includes(catalogueEntry(host)?.category)) return true;
    const isSeat = catalogueEntry(object)?.seats.length > 0;
    return object.kind !== 'character' && !isSeat && sizeOf(object)[1] <= TALLEST_ON_FURNITURE;
}

/** The tops that `object` could be put down on, highest first. */
export function topsFor(object, others) {
    const [width, , depth] = sizeOf(object);
    const hasRoom = ({ scale }) => Math.max(width, depth) <= Math.max(scale[0], scale[2]) + TOUCHING;
    return others
        .filter((host) => canRestOn(object, host))
        .flatMap((host) => topsOf(host).filter((top) => host.kind === 'floor' || hasRoom(top)))
        .sort((a, b) => b.position[1] - a.position[1]);
}

/** Where a ray first meets one of `tops`, or else the ground. */
export function landingOf(ray, tops) {
    for (const top of tops) {
        const hit = hitLevel(ray, top.position[1]);
        if (hit && covers(top, hit)) return hit;
    }
    return hitLevel(ray, 0);
}

const standsOn = ({ position }, top) =>
    Math.abs(position[1] - top.position[1]) < TOUCHING && covers(top, position, 0.1);

/** Whether an object is on the ground or on something, and not hung in the air. */
export const isResting = (object, others) =>
    object.position[1] < TOUCHING || others.some((host) => topsOf(host).some((top) => standsOn(object, top)));

export const seatingIn = (objects) => objects.filter((object) => catalogueEntry(object)?.seats.length);

const isOffTheirFeet = ({ poseId }) => ['sitting', 'lying'].includes(poseById(poseId).group);

export const isSeatedOn = (character, prop) =>
    character.kind === 'character' && isOffTheirFeet(character) && covers(prop, character.position);

/** The fields that seat a character on the nearest free seat at `point`, or null if there is none. */
export function takeSeat(character, point, seating, others) {
    const prop = seating.find((candidate) => covers(candidate, point, 0.05));
    if (!prop) return null;
    const isTaken = (seat) =>
        others.some((other) => isSeatedOn(other, prop) && groundDistance(other.position, seat) < 0.3);
    const free = seatsOf(prop)
        .map((seat, index) => ({ ...seat, index }))
        .filter(({ position }) => !isTaken(position));
    const nearest = leastBy(free, ({ position }) => groundDistance(position, point));
    if (!nearest) return null;
    const seated = seatCharacter(character, prop, nearest.index);
    // Someone who already sits their own way goes on doing so.
    const keepsPose = poseById(seated.poseId).group === poseById(character.poseId).group && !nearest.astride;
    return keepsPose ? { position: seated.position, rotation: seated.rotation } : seated;
}

/** What goes along when `hosts` move: things on their tops, people in their seats, and all that is in a room. */
export function ridersOf(hosts, objects) {
    const carries = (host, object) => {
        if (host.kind === 'floor') return object.kind !== 'floor' && covers(host, object.position, TOUCHING);
        const hasSeats = catalogueEntry(host)?.seats.length > 0;
        return (hasSeats && isSeatedOn(object, host)) || topsOf(host).some((top) => standsOn(object, top));
    };
    const free = objects.filter((object) => !object.locked && !object.heldBy && !hosts.includes(object));
    return free.filter((object) => hosts.some((host) => carries(host, object)));
}
