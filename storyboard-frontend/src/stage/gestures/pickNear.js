import { isArchitecture, sizeOf } from 'storyboard-core/set/footprint.js';
import { nearestWall } from 'storyboard-core/set/rooms.js';
import { TOUCH_SIZE } from '../../styles/theme.js';
import { groundAt } from './viewMoves.js';

const FINGER_RADIUS = TOUCH_SIZE / 2;

/** The wall under a finger in the plan, where it is only a line. */
export function wallUnder(stage, point) {
    const reach = FINGER_RADIUS * stage.metresPerPoint(stage.view.target);
    return nearestWall(stage.take.objects, groundAt(stage, point), reach);
}

function smallThingNear(stage, { x, y }) {
    let nearest = { gap: FINGER_RADIUS };
    for (const object of stage.take.objects) {
        if (isArchitecture(object) || object.heldBy) continue;
        const isActorInPlan = object.kind === 'character' && stage.view.mode === 'top';
        const spot = stage.project(object.position);
        const gap = Math.hypot(spot.x - x, spot.y - y);
        if (!spot.isInFront || gap >= nearest.gap) continue;
        const isSmall = Math.max(...sizeOf(object)) < TOUCH_SIZE * stage.metresPerPoint(object.position);
        if (isSmall || isActorInPlan) nearest = { gap, id: object.id };
    }
    return nearest.id;
}

/** The id of what a finger means: what it is on, unless that is bare set and something smaller than a finger is close. */
export function pickNear(stage, point) {
    const hitId = stage.pick(point.x, point.y)?.id;
    const hit = stage.take.objects.find(({ id }) => id === hitId);
    if (hitId && !(hit && isArchitecture(hit))) return hitId;
    const wall = stage.view.mode === 'top' ? wallUnder(stage, point) : null;
    return smallThingNear(stage, point) ?? wall?.id ?? hitId ?? null;
}
