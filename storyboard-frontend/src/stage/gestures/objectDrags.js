import { toDegrees } from 'storyboard-core/camera/lens.js';
import { groundDistance, middleOf } from 'storyboard-core/camera/vectors.js';
import { formatLength } from 'storyboard-core/project/units.js';
import { scaled, shifted, turned } from 'storyboard-core/set/arranging.js';
import { sizeOf } from 'storyboard-core/set/footprint.js';
import { shiningAt } from 'storyboard-core/set/lights.js';
import { endMarkAt } from 'storyboard-core/set/endMarks.js';
import { ridersOf } from 'storyboard-core/set/resting.js';
import { startSlide } from 'storyboard-core/set/sliding.js';
import { snapAngle, snapLength } from 'storyboard-core/set/snapping.js';
import { bearingToFinger, groundAt, rayThrough } from './viewMoves.js';

// A drag is `{ label, move(point) }`. `move` returns the whole change so far, or null to leave the last one standing.

const TURN_PER_POINT = Math.PI / 180;
const POINTS_TO_DOUBLE = 110;

export const nameOf = (objects) => (objects.length === 1 ? objects[0].name : `${objects.length} objects`);

export const canScale = ({ kind }) => kind !== 'character' && kind !== 'light';

const pivotOf = (objects) => middleOf(objects.map(({ position }) => position));

const withRiders = (objects, take) => [...objects, ...ridersOf(objects, take.objects)];

export function slideObjects({ stage, take, grid }, start, objects) {
    const slide = startSlide(take, objects, grid);
    const anchor = stage.project(slide.anchor);
    return {
        label: `Move ${nameOf(objects)}`,
        move({ x, y }) {
            const changes = slide.to(rayThrough(stage, { x: anchor.x + x - start.x, y: anchor.y + y - start.y }));
            return changes && { objects: changes };
        },
    };
}

/** In the plan the objects turn to follow the finger. Elsewhere a sideways drag spins them like a turntable. */
export function turnObjects({ stage, take, grid }, start, objects) {
    const pivot = pivotOf(objects);
    const turning = withRiders(objects, take);
    const yaw = objects[0].rotation[1];
    const angleAt = (point) =>
        stage.view.mode === 'top' ? bearingToFinger(stage, pivot, point) : point.x * TURN_PER_POINT;
    const grabbed = angleAt(start);
    return {
        label: `Rotate ${nameOf(objects)}`,
        move(point) {
            const facing = snapAngle(yaw + angleAt(point) - grabbed, grid);
            return { objects: turned(turning, pivot, facing - yaw), readout: `${Math.round(toDegrees(facing))}°` };
        },
    };
}

export function liftObjects({ stage, take, grid, units }, start, objects) {
    const lifting = withRiders(objects, take);
    const lowest = Math.min(...objects.map(({ position }) => position[1]));
    const metres = stage.metresPerPoint(pivotOf(objects));
    return {
        label: `Raise ${nameOf(objects)}`,
        move({ y }) {
            const height = Math.max(0, snapLength(lowest + (start.y - y) * metres, grid / 2));
            return { objects: shifted(lifting, [0, height - lowest, 0]), readout: formatLength(height, units) };
        },
    };
}

export function scaleObjects({ take, grid, units }, start, objects) {
    const [x, , z] = pivotOf(objects);
    const foot = [x, Math.min(...objects.map(({ position }) => position[1])), z];
    const scaling = withRiders(objects, take);
    const grows = (object) => objects.includes(object) && canScale(object);
    return {
        label: `Resize ${nameOf(objects)}`,
        move(point) {
            const pulled = 2 ** ((point.x - start.x + start.y - point.y) / POINTS_TO_DOUBLE);
            const factor = Math.max(0.05, snapLength(pulled, grid && 0.05));
            const tall = objects.length === 1 ? ` · ${formatLength(sizeOf(objects[0])[1] * factor, units)} high` : '';
            return { objects: scaled(scaling, foot, factor, grows), readout: `${Math.round(factor * 100)}%${tall}` };
        },
    };
}

/** Points a spot at whatever is under the finger. Left on a character, it follows them from then on. */
export function aimSpot({ stage, take }, start, [spot]) {
    const characters = take.objects.filter(({ kind }) => kind === 'character');
    return {
        label: `Aim ${spot.name}`,
        move(point) {
            const hit = stage.pick(point.x, point.y, { ignore: [spot.id, 'camera'] });
            const lit = hit?.point.toArray() ?? groundAt(stage, point);
            if (!lit) return null;
            const target = characters.find(({ id, position }) => id === hit?.id || groundDistance(position, lit) < 0.3);
            const aim = { rotation: shiningAt(spot.position, lit), aimAt: target?.id ?? null };
            return { objects: { [spot.id]: aim }, readout: target && `Follows ${target.name}` };
        },
    };
}

/** Moves where someone ends the shot. They arrive facing the way that they walked. */
export function moveEndMark({ stage }, start, [object]) {
    return {
        label: `Move end mark of ${object.name}`,
        move(point) {
            const ground = groundAt(stage, point);
            return ground && { objects: { [object.id]: { endMark: endMarkAt(object, ground) } } };
        },
    };
}
