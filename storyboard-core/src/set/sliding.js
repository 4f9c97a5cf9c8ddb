import { subtract } from '../camera/vectors.js';
import { shifted } from './arranging.js';
import { isArchitecture, toLocal, toWorld } from './footprint.js';
import { mountedNear } from './mounting.js';
import { hitLevel, isResting, isSeatedOn, landingOf, ridersOf, seatingIn, takeSeat, topsFor } from './resting.js';
import { isJoined, moveCorners, wallEnds, wallsOf } from './rooms.js';
import { snapLength, snapToGrid, snapToWalls } from './snapping.js';

// A slide is `{ anchor, to(ray) }`. The finger carries `anchor`, a point in the set. `to` takes the ray through
// where that point has been carried on the screen, and returns changes by object id, or null to stay as before.

const MOUNT_REACH = 0.6;
const STANDING = { poseId: 'stand', poseAdjust: null };

const onGround = ([x, , z]) => [x, 0, z];

function slideTogether(objects, grid) {
    const anchor = onGround(objects[0].position);
    const to = (ray) => {
        const point = hitLevel(ray, 0);
        return point && shifted(objects, snapToGrid(subtract(point, anchor), grid));
    };
    return { anchor, to };
}

/** One wall of a room moves square to itself, and the walls and floor that meet it stretch. */
function pushWall(wall, objects, grid) {
    const to = (ray) => {
        const point = hitLevel(ray, wall.position[1]);
        if (!point) return null;
        const pushed = { ...wall, position: toWorld(wall, [0, 0, snapLength(toLocal(wall, point)[2], grid)]) };
        return moveCorners(
            objects,
            wallEnds(wall).map((end, index) => [end, wallEnds(pushed)[index]]),
        );
    };
    return { anchor: wall.position, to };
}

function slideCharacter(character, others, grid) {
    const tops = topsFor(character, others);
    const seating = seatingIn(others);
    const wasSeated = seating.some((prop) => isSeatedOn(character, prop));
    const to = (ray) => {
        const point = landingOf(ray, tops);
        if (!point) return null;
        const onFoot = { position: snapToGrid(point, grid), ...(wasSeated && STANDING) };
        return { [character.id]: takeSeat(character, point, seating, others) ?? onFoot };
    };
    return { anchor: character.position, to };
}

function slideObject(object, riders, others, grid) {
    const isHung = object.kind === 'light' || (!object.heldBy && !isResting(object, others));
    const tops = isHung ? [] : topsFor(object, others);
    const walls = grid && object.kind !== 'light' ? wallsOf(others) : [];
    const holder = others.find(({ id }) => id === object.heldBy?.characterId);
    const to = (ray) => {
        const point = landingOf(ray, tops);
        if (!point) return null;
        const [x, y, z] = snapToGrid(point, grid);
        const loose = { ...object, position: [x, isHung ? object.position[1] : y, z] };
        const placed = mountedNear(loose, walls, MOUNT_REACH) ?? { position: snapToWalls(loose, walls) };
        return {
            ...shifted(riders, subtract(placed.position, object.position)),
            [object.id]: { ...placed, ...(object.heldBy && { heldBy: null }) },
        };
    };
    return { anchor: isHung ? onGround(object.position) : (holder ?? object).position, to };
}

/** Starts dragging `moving`, which are among the take's objects. */
export function startSlide(take, moving, grid) {
    const [first] = moving;
    const riders = ridersOf(moving, take.objects);
    const others = take.objects.filter((object) => !moving.includes(object) && !riders.includes(object));
    if (moving.length === 1 && first.kind === 'wall' && isJoined(first, others))
        return pushWall(first, take.objects, grid);
    if (moving.length > 1 || isArchitecture(first)) return slideTogether([...moving, ...riders], grid);
    return first.kind === 'character' ? slideCharacter(first, others, grid) : slideObject(first, riders, others, grid);
}
