import { add, along, bearing, groundDistance } from '../camera/vectors.js';
import { axesOf } from '../camera/view.js';
import { covers, overlaps, sizeOf } from './footprint.js';
import { faceOf, isSpot, newLight, shiningAt } from './lights.js';
import { standingMarks } from './marks.js';
import { firstMounting } from './mounting.js';
import { catalogueEntry, landingOf, topsFor } from './resting.js';
import { snapAngle, snapToGrid } from './snapping.js';

const ELBOW_ROOM = { character: 0.35, other: 0.08 };
const MARK_COUNT = 4;
const MARK_CLEARANCE = 0.55;
// A mark further than this from the middle of the view is not what the person is looking at.
const MARK_REACH = 3;
const RINGS = 14;
const OPEN_AIR_HEIGHT = 2.7;
// Beside the wanted spot first, as the camera sees it, then behind it, and in front of it last.
const SIDES = [2, -2, 3, -3, 4, 1, -1, 0].map((eighth) => (eighth * Math.PI) / 4);

const floorUnder = (point, objects) => objects.find((object) => object.kind === 'floor' && covers(object, point));

const radiusOf = (object) => Math.hypot(sizeOf(object)[0], sizeOf(object)[2]) / 2;

function padded(object) {
    const margin = 2 * (ELBOW_ROOM[object.kind] ?? ELBOW_ROOM.other);
    const [width, height, depth] = sizeOf(object);
    return { ...object, kind: 'wall', scale: [width + margin, height, depth + margin] };
}

/** The nearest place to the object's own, on the same level and `within` an area if given, where it is inside nothing. */
export function freeSpotFor(object, take, { grid = 0, within } = {}) {
    const box = padded(object);
    const radius = radiusOf(box);
    const step = Math.max(0.15, radius * 0.6);
    const solids = take.objects
        .filter(({ kind, heldBy }) => kind !== 'floor' && !heldBy)
        .map((solid) => ({ solid, clearance: radius + radiusOf(solid) }));
    const isFree = (position) =>
        (!within || covers(within, position)) &&
        !covers({ ...box, position }, take.camera.camPosition) &&
        !solids.some(
            ({ solid, clearance }) =>
                groundDistance(solid.position, position) < clearance && overlaps({ ...box, position }, solid),
        );
    const towardsCamera = bearing(object.position, take.camera.camPosition);
    for (let ring = 0; ring < RINGS; ring++) {
        for (const side of ring ? SIDES : [0]) {
            const direction = [Math.sin(towardsCamera + side), 0, Math.cos(towardsCamera + side)];
            const position = snapToGrid(along(object.position, direction, step * ring * (1 + ring / 8)), grid);
            if (isFree(position)) return position;
        }
    }
    return null;
}

/** A spot starts as a key light: above and to one side of the camera's line, aimed at whoever is nearest. */
function placeLight(light, take, point, grid) {
    const [subject] = take.objects
        .filter((object) => object.kind === 'character' && groundDistance(object.position, point) < 4)
        .sort((a, b) => groundDistance(a.position, point) - groundDistance(b.position, point));
    const lit = isSpot(light) && subject ? faceOf(subject, take.objects) : point;
    const within = floorUnder(lit, take.objects);
    const settle = (position) => freeSpotFor({ ...light, position }, take, { grid, within }) ?? position;
    if (!isSpot(light)) return { position: settle([point[0], point[1] + 2.1, point[2]]) };
    const heading = bearing(lit, take.camera.camPosition) + (take.objects.filter(isSpot).length % 2 ? -0.8 : 0.8);
    const position = settle([lit[0] + 2 * Math.sin(heading), point[1] + 2.3, lit[2] + 2 * Math.cos(heading)]);
    return { position, rotation: shiningAt(position, lit), aimAt: subject?.id ?? null };
}

/** The first few of a dressed set's marks for actors, less those that someone is standing on. */
export function freeMarks({ objects }) {
    const isDressed = ['floor', 'prop'].every((wanted) => objects.some(({ kind }) => kind === wanted));
    if (!isDressed) return [];
    const actors = objects.filter(({ kind }) => kind === 'character');
    const scenery = objects.filter(({ kind }) => kind !== 'character');
    const isFree = (mark) => actors.every(({ position }) => groundDistance(position, mark.position) > MARK_CLEARANCE);
    return standingMarks(scenery, MARK_COUNT).filter(isFree);
}

function mountHeight(object, room) {
    const { mount } = catalogueEntry(object) ?? {};
    if (mount?.on === 'ceiling') return Math.max(0, (room?.ceiling ?? OPEN_AIR_HEIGHT) - sizeOf(object)[1]);
    return mount?.height ?? 0;
}

function placePiece(object, take, { ray, point, grid }) {
    const room = floorUnder(point, take.objects);
    const height = mountHeight(object, room);
    const tops = height ? [] : topsFor(object, take.objects);
    const landing = landingOf(ray, tops);
    const top = landing?.[1] > 0 && tops.find((other) => other.position[1] === landing[1] && covers(other, landing));
    const wanted = { ...object, position: [point[0], (room?.position[1] ?? 0) + height, point[2]] };
    const [x, , z] = ray.direction;
    const heading = x || z ? Math.atan2(x, z) : bearing(take.camera.camPosition, point);
    const mounted = firstMounting(wanted, take.objects, heading);
    if (mounted) return mounted;
    const position =
        (top && freeSpotFor({ ...object, position: landing }, take, { within: top })) ||
        (room && freeSpotFor(wanted, take, { grid, within: room })) ||
        freeSpotFor(wanted, take, { grid }) ||
        wanted.position;
    return { position };
}

/**
 * A new object's fields with a place for it: where the view is looking, facing the camera, and inside nothing.
 * On a dressed set a character takes a free mark.
 * `ray` runs through the middle of the view, and `point` is the place on the ground that the view is about.
 */
export function placeNew(take, fields, { ray, point, grid }) {
    const facing = snapAngle(bearing(point, take.camera.camPosition), 1);
    const yaw = fields.kind === 'character' ? facing : Math.round(facing / (Math.PI / 2)) * (Math.PI / 2);
    const defaults = fields.kind === 'light' ? newLight(fields.lightType) : {};
    const object = { ...defaults, scale: [1, 1, 1], rotation: [0, yaw, 0], ...fields, position: point };
    if (object.kind === 'light') return { ...object, ...placeLight(object, take, point, grid) };
    const marks = object.kind === 'character' ? freeMarks(take) : [];
    const mark = marks.find(({ position }) => groundDistance(position, point) < MARK_REACH);
    return { ...object, ...(mark ?? placePiece(object, take, { ray, point, grid })) };
}

/** How far, as `[x, z]`, copies of `objects` go so as to stand clear of them. */
export function offsetForCopies(take, objects, grid) {
    const [first] = objects;
    const beside = add(first.position, axesOf([0, take.camera.camRotation[1], 0]).right);
    const [x, , z] = (objects.length === 1 && freeSpotFor(first, take, { grid })) || snapToGrid(beside, grid);
    return [x - first.position[0], z - first.position[2]];
}
