import { capsulesOf } from '../catalogue/figures.js';
import { wildIds } from '../catalogue/wildWalls.js';
import { bodyOf } from './body.js';
import { solidOf } from './solids.js';
import { featuredCount, featuredIn, objectsWithIds } from './subject.js';
import { along, clamp, distance, dot, mix, subtract } from './vectors.js';
import { axesOf, isInFrame, projectorOf } from './view.js';

// Room for the matte box, and a little less when only asking whether a camera is truly inside something.
const CLEARANCE_M = { framing: 0.16, judging: 0.02 };
const MOST_HIDDEN = 1 / 3;
const SOLID_KINDS = new Set(['prop', 'shape', 'image', 'model', 'wall']);

/** Written out, since every obstacle meets it for every line of sight. */
function isNearSegment(point, from, to, reach) {
    const runX = to[0] - from[0];
    const runY = to[1] - from[1];
    const runZ = to[2] - from[2];
    const x = point[0] - from[0];
    const y = point[1] - from[1];
    const z = point[2] - from[2];
    const share = (x * runX + y * runY + z * runZ) / (runX * runX + runY * runY + runZ * runZ || 1);
    const t = share < 0 ? 0 : share > 1 ? 1 : share;
    return (x - runX * t) ** 2 + (y - runY * t) ** 2 + (z - runZ * t) ** 2 < reach * reach;
}

/** The point of a capsule's axis that is nearest to the line through two points. */
function nearestOnAxis({ start, end }, from, to) {
    const sight = subtract(to, from);
    const across = (vector) => along(vector, sight, -dot(vector, sight) / (dot(sight, sight) || 1));
    const axis = across(subtract(end, start));
    return mix(start, end, clamp(dot(subtract(from, start), axis) / (dot(axis, axis) || 1), 0, 1));
}

/** Adds a sphere round the capsule, which rules out most lines of sight cheaply. */
const withBounds = ({ start, end, radius }) => ({
    start,
    end,
    radius,
    centre: mix(start, end, 0.5),
    reach: distance(start, end) / 2 + radius,
});

/** A figure with the methods of a Solid. */
function figureObstacle(character, take) {
    let capsules;
    const some = (test) => (capsules ??= capsulesOf(character, take).map(withBounds)).some(test);
    const { hips, stature } = bodyOf(character, take);
    return {
        id: character.id,
        isFigure: true,
        centre: hips,
        radius: stature * 0.7,
        contains: (point, margin) =>
            some(({ start, end, radius }) => isNearSegment(point, start, end, radius + margin)),
        isCrossedBy: (from, to) =>
            some(
                (capsule) =>
                    isNearSegment(capsule.centre, from, to, capsule.reach) &&
                    isNearSegment(nearestOnAxis(capsule, from, to), from, to, capsule.radius),
            ),
    };
}

const obstaclesByTake = new WeakMap();

function obstaclesOf(take) {
    if (!obstaclesByTake.has(take)) {
        const obstacles = take.objects.flatMap((object) => {
            if (object.kind === 'character') return figureObstacle(object, take);
            return SOLID_KINDS.has(object.kind) && !object.heldBy ? solidOf(object) : [];
        });
        obstaclesByTake.set(take, obstacles);
    }
    return obstaclesByTake.get(take);
}

/** What one camera can see on a take's set. Walls that the stage drops for it hide nothing. */
export function sightOf(take, camera, clearance = CLEARANCE_M.framing) {
    const lens = camera.camPosition;
    const obstacles = obstaclesOf(take);
    const { right, up } = axesOf(camera.camRotation);
    let wild;
    const isWild = ({ id }) => (wild ??= wildIds({ ...take, camera })).has(id);
    const sight = { passesWildWall: false };

    const near = (point, margin) =>
        obstacles.filter(({ centre, radius }) => isNearSegment(centre, lens, point, radius + margin));
    const blocks = (obstacle, point) => {
        if (!obstacle.isCrossedBy(lens, point)) return false;
        if (!obstacle.isWall || !isWild(obstacle)) return true;
        sight.passesWildWall = true;
        return false;
    };

    sight.isInside = () =>
        near(lens, clearance).some(
            (obstacle) => obstacle.contains(lens, clearance) && !(obstacle.isWall && isWild(obstacle)),
        );

    /** How many of `points` on one body are hidden. What the body is in or on, such as a bed, cannot be avoided. */
    sight.countHidden = (body, points) => {
        const inTheWay = near(points[0], body.head).filter(({ id }) => id !== body.id);
        const isHidden = (point) =>
            inTheWay.some((obstacle) => blocks(obstacle, point) && !obstacle.contains(points[0], 0));
        return points.filter(isHidden).length;
    };

    const isBehindScenery = (point, seen) =>
        near(point, 0).some((obstacle) => !obstacle.isFigure && blocks(obstacle, point) && !obstacle.contains(seen, 0));

    /** Whether furniture hides someone up to the shoulders, so that only a head shows over it. */
    sight.isBehindFurniture = ({ eyes, chest }) => isBehindScenery(mix(chest, eyes, 0.4), chest);

    /** Whether something nearer to the lens than to a body hides its lower half, and so looms in the frame. */
    sight.hasForeground = ({ hips }) => isBehindScenery(mix(lens, hips, 0.55), hips);

    /** From 0 for a clear face to 1, by its cheeks and mouth as well as its eyes. */
    sight.faceHidden = (body) => {
        const { eyes, head } = body;
        const points = [
            eyes,
            along(eyes, right, head * 0.3),
            along(eyes, right, -head * 0.3),
            along(eyes, up, -head * 0.4),
        ];
        return Math.min(1, sight.countHidden(body, points) / 2);
    };

    return sight;
}

/** Why a shot fails to show its subject: 'inside' something, 'outOfFrame', 'hidden'. Null if it shows them. */
export function shotProblem(take) {
    const { camera } = take;
    const sight = sightOf(take, camera, CLEARANCE_M.judging);
    if (sight.isInside()) return 'inside';
    const project = projectorOf(camera);
    const { subject } = camera;
    const meant = subject ? objectsWithIds(take, subject.objectIds.slice(0, featuredCount(subject))) : featuredIn(take);
    const bodies = meant.map((object) => bodyOf(object, take));
    if (bodies.some(({ eyes }) => !isInFrame(project(eyes)))) return 'outOfFrame';
    const hidden = bodies.filter((body) => sight.faceHidden(body) === 1);
    return hidden.length > bodies.length * MOST_HIDDEN ? 'hidden' : null;
}
