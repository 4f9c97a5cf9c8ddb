import { newProp, propById } from '../../catalogue/props.js';
import { covers, sizeOf } from '../../set/footprint.js';
import { centreOf, stageFloorOf } from '../../set/marks.js';
import { mountedNear } from '../../set/mounting.js';
import { freeSpotFor } from '../../set/placing.js';
import { topsFor } from '../../set/resting.js';
import { wallsOf } from '../../set/rooms.js';
import { add, groundDistance } from '../vectors.js';

const MOST_ADDED = 6;
const OUTDOOR_CATEGORIES = ['buildings', 'nature', 'exterior', 'vehicles'];
// A set has these already, or does without: they are not things to stand behind the actors.
const GROUND = ['road', 'sidewalk', 'hill', 'mountain', 'grass', 'stairs'];
const FARTHEST_TOP = 4;
// From the back of the horseshoe of marks to the front of the lens.
const ACTING_AREA = { offset: [0, 0, 1.2], scale: [3.4, 2, 5.6] };

// A script's "table" is satisfied by the set's round table.
const familyOf = (id) => id.split('-').at(-1).replace(/^step/, '');

/** Whether an object of the set will do for a catalogue prop that the script names. */
export const isLike = ({ kind, assetId }, { id }) => kind === 'prop' && familyOf(assetId) === familyOf(id);

/** The pieces of a set that are the named `props`, in their order. */
export const piecesNamed = (objects, props) =>
    props.flatMap((prop) => objects.find((object) => isLike(object, prop)) ?? []);

function belongs(prop, floor) {
    if (GROUND.includes(prop.id) || prop.opening || prop.mount?.on === 'ceiling') return false;
    if (!floor?.ceiling) return !prop.mount;
    const [width, height, depth] = prop.size;
    const fits = height < floor.ceiling && Math.max(width, depth) < Math.min(floor.scale[0], floor.scale[2]) / 2;
    return fits && (!OUTDOOR_CATEGORIES.includes(prop.category) || Math.max(...prop.size) < 1.2);
}

function spotFor(piece, objects, side) {
    const centre = centreOf(objects);
    const floor = stageFloorOf(objects);
    const search = (position, solids, within) =>
        freeSpotFor(
            { ...piece, position },
            { objects: solids, camera: { camPosition: add(centre, [0, 0, 100]) } },
            { within },
        );
    const nearness = ({ position }) => groundDistance(position, centre);
    const [width, height, depth] = sizeOf(piece);
    if (Math.max(width, height, depth) < 0.6) {
        const tops = topsFor(piece, objects).filter(
            (top) => top.position[1] > 0.3 && top.position[1] < 1.2 && nearness(top) < FARTHEST_TOP,
        );
        for (const top of tops.sort((a, b) => nearness(a) - nearness(b)).slice(0, 3)) {
            const onTop = search(
                top.position,
                objects.filter((other) => other.position[1] >= top.position[1]),
                top,
            );
            if (onTop) return onTop;
        }
    }
    const actingArea = {
        kind: 'wall',
        position: add(centre, ACTING_AREA.offset),
        rotation: [0, 0, 0],
        scale: ACTING_AREA.scale,
    };
    const upstage = add(centre, [side * (1.2 + width / 2), 0, -1.8 - depth / 2]);
    return search(
        floor && !covers(floor, upstage) ? add(centre, [side * 1.9, 0, -1]) : upstage,
        [...objects, actingArea],
        floor,
    );
}

/** Object fields for the props that the action names, or the heading's `landmarks`, and the set lacks, placed where they block no mark. */
export function dressingFor(beats, setObjects, landmarks) {
    const floor = stageFloorOf(setObjects);
    const directed = (wanted) =>
        beats.flatMap(({ directions }) => directions.filter(({ kind }) => kind === wanted).map(({ value }) => value));
    const heldIds = directed('holds');
    const used = [...heldIds.map(propById), ...directed('place').flatMap(({ prop }) => prop ?? [])];
    const named = [...new Set([...used, ...landmarks, ...beats.flatMap(({ props }) => props)])];
    const added = [];
    for (const prop of named) {
        const objects = [...setObjects, ...added];
        const isHeld = heldIds.includes(prop.id);
        const isThere = !isHeld && piecesNamed(objects, [prop]).length > 0;
        if (added.length === MOST_ADDED || isThere || !belongs(prop, floor)) continue;
        const side = added.length % 2 ? -1 : 1;
        // Long things, such as cars and horses, read best from the side.
        const turn = prop.size[2] > 1.5 * prop.size[0] ? -side * 1.1 : -side * 0.25;
        const piece = { ...newProp(prop.id), rotation: [0, turn, 0], scale: [1, 1, 1], ...(isHeld && { moves: true }) };
        const position = spotFor(piece, objects, side);
        if (!position) continue;
        const hung =
            prop.mount &&
            mountedNear({ ...piece, position: add(position, [0, prop.mount.height, 0]) }, wallsOf(objects), Infinity);
        added.push({ ...piece, position, ...hung });
    }
    return added;
}
