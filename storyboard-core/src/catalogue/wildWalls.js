import { horizontalFov } from '../camera/lens.js';
import { covers, toLocal, toWorld } from '../set/footprint.js';
import { propById } from './props.js';

const SIGHT_HEIGHT = 1.3;
// From further away than this, a door or window shows too little of the room to be the shot.
const PEEP_DISTANCE = 2.5;
const TOUCHING = 0.3;

/** Whether two points are on opposite sides of a wall's plane. */
export const separates = (wall, a, b) => toLocal(wall, a)[2] * toLocal(wall, b)[2] < 0;

/** How a line of sight meets a wall: null, 'solid', or 'opening' for a door or window close to the eye. */
function crossing(wall, eye, target) {
    const [from, to] = [toLocal(wall, eye), toLocal(wall, target)];
    if (from[2] * to[2] >= 0) return null;
    const share = from[2] / (from[2] - to[2]);
    const [x, y] = [0, 1].map((axis) => from[axis] + (to[axis] - from[axis]) * share);
    if (Math.abs(x) > (wall.scale[0] + wall.scale[2]) / 2 || y > wall.scale[1] + SIGHT_HEIGHT) return null;
    const isThrough = ({ offset, width, sill, height }) =>
        Math.abs(x - offset) < width * 0.4 && y > sill && y < sill + height;
    return Math.hypot(x - from[0], from[2]) < PEEP_DISTANCE && wall.openings?.some(isThrough) ? 'opening' : 'solid';
}

function isWithin(wall, point, margin) {
    const [x, y, z] = toLocal(wall, point);
    const [length, height, thickness] = wall.scale;
    return Math.abs(x) < length / 2 + margin && Math.abs(z) < thickness / 2 + margin && y < height + margin;
}

const endsOf = (wall) => [-0.5, 0.5].map((side) => toWorld(wall, [side * wall.scale[0], 0, 0]));

const meets = (wall, other) => endsOf(wall).some((end) => isWithin(other, end, TOUCHING));

const sightPoint = ({ position: [x, y, z] }) => [x, y + SIGHT_HEIGHT, z];

/** What the camera is there to see, as far as walls might hide it. */
function targetsOf({ camera, objects }, eye, walls) {
    const named = objects.filter(({ id }) => camera.subject?.objectIds.includes(id));
    if (named.length) return named.map(sightPoint);

    const isAhead = ({ position }) => {
        const [x, , z] = toLocal({ position: eye, rotation: camera.camRotation }, position);
        return Math.atan2(Math.abs(x) - 0.5, -z) < horizontalFov(camera) / 2;
    };
    const actors = objects.filter((object) => object.kind === 'character' && isAhead(object)).map(sightPoint);
    if (actors.some((actor) => !walls.some((wall) => crossing(wall, eye, actor)))) return [];
    if (actors.length) return actors;

    const floors = objects.filter(({ kind }) => kind === 'floor');
    const isIndoors = floors.some((floor) => covers(floor, eye));
    return isIndoors ? [] : floors.filter(isAhead).map(sightPoint);
}

function wildWalls(take, eye) {
    const walls = take.objects.filter(({ kind }) => kind === 'wall');
    if (!walls.length) return [];
    const targets = targetsOf(take, eye, walls);
    const blocking = walls.filter((wall) => targets.some((target) => crossing(wall, eye, target) === 'solid'));
    // Seen from outside a corner, the wall beside a blocking one shows its back too.
    const showsItsBack = (wall) =>
        targets.some((target) => separates(wall, eye, target)) && blocking.some((other) => meets(wall, other));
    return walls.filter((wall) => blocking.includes(wall) || isWithin(wall, eye, 0.08) || showsItsBack(wall));
}

export function isFixedTo(wall, { assetId, position }) {
    const prop = propById(assetId);
    return Boolean(prop?.opening || prop?.mount?.on === 'wall') && isWithin(wall, position, prop.size[2] / 2 + 0.05);
}

/**
 * The ids of what drops away for a take's camera, as wild walls are struck on a sound stage: walls, the doors and
 * fittings on them, and the floors whose ceilings go.
 */
export function wildIds(take) {
    const eye = take.camera.camPosition;
    const walls = wildWalls(take, eye);
    const goesToo = (object) =>
        object.kind === 'floor'
            ? object.ceiling && eye[1] > object.position[1] + object.ceiling - 0.1
            : walls.some((wall) => isFixedTo(wall, object));
    return new Set([...walls, ...take.objects.filter(goesToo)].map(({ id }) => id));
}
