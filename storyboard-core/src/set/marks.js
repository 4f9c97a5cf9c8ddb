import { seatsOf } from '../catalogue/figures.js';
import { bearing, groundDistance } from '../camera/vectors.js';
import { covers, sizeOf } from './footprint.js';

// Two principals face each other, and the rest stand in a horseshoe that opens towards +Z, where the master is.
const HORSESHOE = [
    [-0.7, 0],
    [0.7, 0],
    [-0.35, -1.05],
    [1.1, -0.8],
    [-1.6, -0.8],
    [-1.15, -1.8],
    [0.25, -1.8],
    [-1.95, -0.1],
    [2, -0.2],
];
const BESIDE = { reaches: [1.1, 1.5, 2], angles: [1.3, -1.3, 0.9, -0.9, 1.8, -1.8, 2.4, -2.4] };
// Where those are all on a dais or a table, people stand back and face the seat.
const BEFORE = { reaches: [2.4, 3, 3.6], angles: [0.45, -0.45] };
const SPARE_STEP = 0.8;
const SPARE_RINGS = 12;
const ELBOW_ROOM = 0.28;
const APART = 0.7;
const KERB_HEIGHT = 0.06;
const HEADROOM = 1.9;
const FARTHEST_SEAT = 6;

const SPARE_SPOTS = Array.from({ length: SPARE_RINGS }, (_, ring) =>
    Array.from({ length: 6 * (ring + 1) }, (__, step) => {
        const angle = Math.PI + (step % 2 ? 1 : -1) * Math.ceil(step / 2) * (Math.PI / (3 * (ring + 1)));
        return [Math.sin(angle), Math.cos(angle)].map((side) => side * SPARE_STEP * (ring + 1));
    }),
).flat();

// A floor as wide as a lake is landscape, not somewhere to act.
const WIDEST_STAGE = 60;

const stageFloors = (objects) => objects.filter(({ kind, scale }) => kind === 'floor' && scale[0] < WIDEST_STAGE);

export const stageFloorOf = (objects) => stageFloors(objects)[0];

/** The middle of a set's acting area. */
export const centreOf = (objects) => stageFloorOf(objects)?.position ?? [0, 0, 0];

const isInTheWay = (object) =>
    object.kind !== 'light' &&
    !object.heldBy &&
    object.position[1] < HEADROOM &&
    object.position[1] + sizeOf(object)[1] > KERB_HEIGHT;

/** Whether someone could stand here: on the floor if there is one, and clear of everything on it. */
export function isClearSpot(objects, point, margin = ELBOW_ROOM) {
    const floors = stageFloors(objects);
    if (floors.length && !floors.some((floor) => covers(floor, point, -margin))) return false;
    return !objects.some((object) => covers(object, point, margin) && isInTheWay(object));
}

/** Spots in front of a seat or bed, those that put both people in profile to the master first. */
function spotsBeside({ position: [x, , z], facing, kind }, y) {
    const angles = BESIDE.angles.filter((angle) => kind === 'lie' || Math.cos(angle - facing) > 0.1);
    const spots = (reaches, bearings) =>
        reaches.flatMap((reach) =>
            bearings.map((angle) => [x + reach * Math.sin(angle), y, z + reach * Math.cos(angle)]),
        );
    return [
        ...spots(BESIDE.reaches, angles),
        ...spots(
            BEFORE.reaches,
            BEFORE.angles.map((angle) => facing + angle),
        ),
    ];
}

/**
 * `count` places for actors to stand, each `{ position, rotation }`, gathered round `seat` if one is given.
 * Marks come from the set, so they follow its edits.
 */
export function standingMarks(objects, count, seat) {
    const centre = centreOf(objects);
    const open = [...HORSESHOE, ...SPARE_SPOTS].map(([x, z]) => [centre[0] + x, centre[1], centre[2] + z]);
    const spots = seat ? [...spotsBeside(seat, centre[1]), ...open] : open;
    const marks = [];
    // On a set with no room left, actors stand where they would have anyway.
    for (const isAllowed of [(spot) => isClearSpot(objects, spot), () => true]) {
        for (const spot of spots) {
            if (marks.length < count && marks.every((mark) => groundDistance(mark, spot) >= APART) && isAllowed(spot))
                marks.push(spot);
        }
    }
    const focus = [centre[0], centre[1], centre[2] + 0.4];
    return marks.map((position) => ({ position, rotation: [0, bearing(position, focus), 0] }));
}

/** All of a set's seats and beds, each `{ prop, index, kind, position, isNear }`. */
export function seatsOfSet(objects) {
    const centre = centreOf(objects);
    return objects
        .filter(({ kind }) => kind === 'prop')
        .flatMap((prop) => seatsOf(prop).map((seat, index) => ({ ...seat, prop, index })))
        .map((seat) => ({ ...seat, isNear: groundDistance(seat.position, centre) < FARTHEST_SEAT }));
}

/** Those within reach of the acting area. */
export const seatMarks = (objects) => seatsOfSet(objects).filter(({ isNear }) => isNear);
