import { clamp, groundDistance } from 'storyboard-core/camera/vectors.js';
import { isArchitecture, outlineOf, sizeOf, toWorld } from 'storyboard-core/set/footprint.js';
import { aimPointOf, isSpot } from 'storyboard-core/set/lights.js';
import { aheadOfCamera } from 'storyboard-core/set/plan.js';
import { wallEnds } from 'storyboard-core/set/rooms.js';
import { TOUCH_SIZE } from '../../styles/theme.js';
import { aimCamera, carryCamera } from './cameraDrags.js';
import * as drags from './objectDrags.js';
import { moveCorner, slideOpening } from './roomDrags.js';

// A handle is `{ id, icon, label, look, locate(stage), begin(context, start) }`. `locate` gives its place on the
// screen for the frame being drawn, or null while it is out of view, and `begin` starts its drag.

const SPACING = TOUCH_SIZE + 6;
const EDGE = TOUCH_SIZE / 2 + 4;
// The selection's bar, while there is one, lies along the foot of the view.
const BAR_ROOM = 56;
const NAME_ROOM = 22;
const CLEARANCE = 40;
const ROW_STEPS = [0, 1, -1, -2, 2, -3]
    .flatMap((across) => [0, 1, 2].map((down) => [across, down]))
    .sort((a, b) => Math.hypot(...a) - Math.hypot(...b));

const previewed = (stage, { id }) => stage.take.objects.find((object) => object.id === id);

function onScreen(stage, point) {
    const { x, y, isInFront } = stage.project(point);
    return isInFront && x > 0 && y > 0 && x < stage.size.width && y < stage.size.height ? { x, y } : null;
}

/** A handle that sits on a point of one object. */
const pinned = (object, pointOf) => (stage) => {
    const current = previewed(stage, object);
    const point = current && pointOf(current, stage);
    return point ? onScreen(stage, point) : null;
};

/** The middle of a row of `count` handles: under the selection, where no finger hides it, and inside the view. */
function rowUnder(stage, objects, count, { inset, hasBar }) {
    const standing = objects.map((object) => previewed(stage, object)).filter(Boolean);
    const corners = standing.flatMap(outlineOf).map((point) => stage.project(point));
    const xs = corners.filter(({ isInFront }) => isInFront).map(({ x }) => x);
    const ys = corners.filter(({ isInFront }) => isInFront).map(({ y }) => y);
    const { width, height } = stage.size;
    const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
    if (right < 0 || left > width || bottom < 0 || top > height) return null;
    const lowest = height - EDGE - (hasBar ? BAR_ROOM : 0);
    const margin = EDGE + ((count - 1) * SPACING) / 2;
    // In the plan the handle that aims something is in front of it, so the row keeps behind it.
    const isAbove = stage.view.mode === 'top' && standing.length === 1 && Math.cos(standing[0].rotation[1]) > 0.1;
    const y = isAbove ? top - NAME_ROOM - EDGE : bottom + EDGE + 4;
    const row = { x: clamp((left + right) / 2, margin, width - margin), y: clamp(y, EDGE, lowest) };
    const half = margin + EDGE / 2;
    const flag = standing[0].endMark && stage.project(standing[0].endMark.position);
    const meetsFlag = (spot) => flag && Math.abs(flag.x - spot.x) < half && Math.abs(flag.y - spot.y) < CLEARANCE;
    const meetsInset = (spot) => spot.x + margin > inset.x && spot.y - EDGE < inset.y + inset.height;
    const isInside = (spot) => spot.x >= margin && spot.x <= width - margin && spot.y <= lowest;
    // Neither an end mark's handle nor the inset can give way, so the row steps down or aside.
    const steps = ROW_STEPS.map(([across, down]) => ({ x: row.x + across * SPACING, y: row.y + down * SPACING }));
    return steps.find((spot) => isInside(spot) && !meetsFlag(spot) && !meetsInset(spot)) ?? row;
}

const MOVE = { id: 'move', icon: 'arrow-all', label: 'Move', look: 'main', drag: drags.slideObjects };
const TURN = { id: 'rotate', icon: 'rotate-360', label: 'Rotate', drag: drags.turnObjects };
const LIFT = { id: 'raise', icon: 'arrow-up-down', label: 'Raise', drag: drags.liftObjects };
const SCALE = { id: 'scale', icon: 'arrow-expand', label: 'Scale', drag: drags.scaleObjects };
const AIM = { id: 'aim', icon: 'target', label: 'Aim light', look: 'accent', drag: drags.aimSpot };
const END_MARK = { id: 'end-mark', icon: 'flag', label: 'End mark', look: 'accent', drag: drags.moveEndMark };

const acting = ({ drag, ...handle }, objects, locate) => ({
    ...handle,
    locate,
    begin: (context, start) => drag(context, start, objects),
});

function rowHandles(kinds, objects, controls) {
    // The row is worked out once a frame, by whichever of its handles comes first.
    let row = null;
    return kinds.map((kind, index) =>
        acting(kind, objects, (stage) => {
            if (index === 0) row = rowUnder(stage, objects, kinds.length, controls);
            return row && { x: row.x + (index - (kinds.length - 1) / 2) * SPACING, y: row.y };
        }),
    );
}

/**
 * How many metres from `centre` a handle that swings round it stands: `least`, or further if it would pass over one of
 * `points`. It does not depend on the heading, so the handle keeps its circle while it is dragged.
 */
function clearRadius(stage, centre, least, points) {
    const gap = CLEARANCE * stage.metresPerPoint(stage.view.target);
    const distances = points.map((point) => groundDistance(centre, point)).sort((a, b) => a - b);
    return distances.reduce((radius, distance) => (Math.abs(distance - radius) < gap ? distance + gap : radius), least);
}

function inFront(object, stage) {
    const least = sizeOf(object)[2] / 2 + SPACING * stage.metresPerPoint(object.position);
    const radius = clearRadius(stage, object.position, least, object.endMark ? [object.endMark.position] : []);
    return toWorld(object, [0, 0, radius]);
}

function wallHandles(wall) {
    const corners = wallEnds(wall).map((corner, index) => ({
        id: `corner-${index}`,
        icon: 'vector-point',
        label: 'Move corner',
        locate: pinned(wall, (current) => wallEnds(current)[index]),
        begin: (context) => moveCorner(context, wall, corner),
    }));
    const openings = (wall.openings ?? []).map(({ type }, index) => ({
        id: `opening-${index}`,
        icon: type === 'door' ? 'door' : 'window-closed-variant',
        label: `Move ${type}`,
        look: 'accent',
        locate: pinned(wall, (current) => toWorld(current, [current.openings?.[index]?.offset ?? 0, 0, 0])),
        begin: (context, start) => slideOpening(context, start, wall, index),
    }));
    return [...corners, ...openings];
}

function selectionHandles(objects, { mode, moveEnd, ...controls }) {
    const only = objects.length === 1 ? objects[0] : null;
    const isPlan = mode === 'top';
    if (only?.heldBy) return [];
    if (only?.kind === 'wall' && isPlan) return wallHandles(only);
    const turns = only?.kind !== 'light';
    const turnsInPlace = isPlan && only && !isArchitecture(only);
    const row = [
        turns && !turnsInPlace && TURN,
        MOVE,
        !isPlan && LIFT,
        objects.some(drags.canScale) && !objects.some(isArchitecture) && SCALE,
    ];
    // In a shot, the handle of a spot that follows someone would hide the face that is being lit.
    const aims = only && isSpot(only) && !(mode === 'camera' && only.aimAt);
    const pins = [
        turns && turnsInPlace && [TURN, inFront],
        aims && [AIM, (spot, stage) => aimPointOf(spot, stage.take.objects)],
        only?.endMark && !moveEnd && [END_MARK, ({ endMark }) => endMark?.position],
    ];
    return [
        ...rowHandles(row.filter(Boolean), objects, controls),
        ...pins.filter(Boolean).map(([kind, pointOf]) => acting(kind, objects, pinned(only, pointOf))),
    ];
}

const CAMERA_HANDLES = [
    {
        id: 'camera',
        icon: 'video',
        label: 'Move camera',
        look: 'main',
        locate: (stage) => onScreen(stage, stage.take.camera.camPosition),
        begin: carryCamera,
    },
    {
        id: 'camera-aim',
        icon: 'target',
        label: 'Aim camera',
        locate(stage) {
            const { camera, objects } = stage.take;
            const least = 1.3 * SPACING * stage.metresPerPoint(stage.view.target);
            const actors = objects.filter(({ kind }) => kind === 'character').map(({ position }) => position);
            const spotAt = (reach) => onScreen(stage, aheadOfCamera(camera, reach));
            return spotAt(clearRadius(stage, camera.camPosition, least, actors)) ?? spotAt(least);
        },
        begin: aimCamera,
    },
];

/** The same handles, hidden while they are under `rect`, which has taps of its own. */
function clearOf(rect, handles) {
    const isUnder = ({ x, y }) => x > rect.x && x < rect.x + rect.width && y < rect.y + rect.height;
    const unlessUnder = (spot) => (spot && isUnder(spot) ? null : spot);
    return handles.map((handle) => ({ ...handle, locate: (stage) => unlessUnder(handle.locate(stage)) }));
}

/** The handles to show, in the order in which they are to be located. */
export function handlesFor({ selected, mode, moveEnd, canEdit, tool, question, inset, hasBar }) {
    if (!canEdit || tool || question) return [];
    const unlocked = selected.filter(({ locked }) => !locked);
    if (unlocked.length) return clearOf(inset, selectionHandles(unlocked, { mode, moveEnd, inset, hasBar }));
    return mode === 'top' ? clearOf(inset, CAMERA_HANDLES) : [];
}
