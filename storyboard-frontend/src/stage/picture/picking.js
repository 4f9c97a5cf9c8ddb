import { wallBoxes } from 'storyboard-core/catalogue/architecture.js';
import { capsulesOf } from 'storyboard-core/catalogue/figures.js';
import { buildProp, propById } from 'storyboard-core/catalogue/props.js';
import { Matrix4, Ray, Sphere, Vector3 } from 'three';
import { boxOf, placementOf, vector } from './placement.js';

// In points: how far a finger may miss, and the size below which a thing is hard to hit at all.
const NEAR_MISS = 9;
const TINY = 30;
// Things this wide are what others stand on, in or before.
const BACKGROUND_METRES = 2.6;
const STUB_HEIGHT = 0.12;

const [a, b, c, hit, onRay] = Array.from({ length: 5 }, () => new Vector3());
const [localRay, toLocal, reach] = [new Ray(), new Matrix4(), new Sphere()];

/** Finds the nearest of the points that `test(localRay, found)` reports, as a distance in the world. */
function nearestIn({ matrix }, ray, test) {
    localRay.copy(ray).applyMatrix4(toLocal.copy(matrix).invert());
    let nearest = Infinity;
    test(localRay, (point) => {
        if (point) nearest = Math.min(nearest, point.applyMatrix4(matrix).distanceTo(ray.origin));
    });
    return nearest;
}

function distanceToBoxes(boxes, placement, ray) {
    return nearestIn(placement, ray, (local, found) => boxes.forEach((box) => found(local.intersectBox(box, hit))));
}

/** A prop's light geometry has few triangles, and only those of props that the ray nears are tried. */
function distanceToProp({ assetId }, placement, ray) {
    const shapes = Object.values(buildProp(assetId, 'far')).filter(Boolean);
    return nearestIn(placement, ray, (local, found) => {
        if (!local.intersectsBox(placement.box)) return;
        for (const shape of shapes) {
            const [points, corners] = [shape.attributes.position.array, shape.index.array];
            for (let at = 0; at < corners.length; at += 3) {
                a.fromArray(points, corners[at] * 3);
                b.fromArray(points, corners[at + 1] * 3);
                c.fromArray(points, corners[at + 2] * 3);
                found(local.intersectTriangle(a, b, c, true, hit));
            }
        }
    });
}

function distanceToCapsules(capsules, ray, margin) {
    let nearest = Infinity;
    for (const { start, end, radius } of capsules) {
        const missSquared = ray.distanceSqToSegment(vector(start), vector(end), onRay);
        if (missSquared > (radius + margin) ** 2) continue;
        nearest = Math.min(nearest, onRay.distanceTo(ray.origin) - Math.sqrt(Math.max(0, radius ** 2 - missSquared)));
    }
    return nearest;
}

function wallParts(wall, placement, isDropped, margin) {
    if (!isDropped) return wallBoxes(wall).map(boxOf);
    const stub = placement.box.clone().expandByVector(a.set(0, 0, margin));
    stub.max.y = STUB_HEIGHT;
    return [stub];
}

const isBackground = ({ kind }, { sphere }) =>
    kind === 'wall' || kind === 'floor' || (kind !== 'character' && 2 * sphere.radius > BACKGROUND_METRES);

/** How far along the ray the object itself is (`exact`), and how far a near miss of it is (`loose`). */
function distancesTo(object, take, ray, { dropped, margin }) {
    const placement = placementOf(object, take);
    const toBox = (box) => distanceToBoxes([box], placement, ray);
    if (object.kind === 'character') {
        const capsules = capsulesOf(object, take);
        return { exact: distanceToCapsules(capsules, ray, 0), loose: distanceToCapsules(capsules, ray, margin) };
    }
    if (object.kind === 'wall') {
        const parts = wallParts(object, placement, dropped.has(object.id), dropped.size ? margin : 0);
        return { exact: distanceToBoxes(parts, placement, ray), loose: Infinity };
    }
    const isLarge = isBackground(object, placement);
    const loose = isLarge
        ? Infinity
        : toBox(placement.box.clone().expandByScalar(margin / placement.matrix.getMaxScaleOnAxis()));
    if (propById(object.assetId)) return { exact: distanceToProp(object, placement, ray), loose };
    const exact = placement.bounds.containsPoint(ray.origin) && !isLarge ? Infinity : toBox(placement.box);
    // Of a large model only the box is known, so what stands inside that box comes first.
    const isHollow = isLarge && object.kind === 'model' && exact < Infinity;
    if (!isHollow) return { exact, loose };
    const beyond = exact + 4 * placement.sphere.radius;
    const backwards = new Ray(ray.at(beyond, new Vector3()), ray.direction.clone().negate());
    return { exact: beyond - distanceToBoxes([placement.box], placement, backwards) - 0.01, loose };
}

const nearestBy = (hits, field) =>
    hits.reduce((best, candidate) => (candidate[field] < (best?.[field] ?? Infinity) ? candidate : best), null);

/**
 * What a tap along `ray` means: `{ id, point, distance }` or null. That is what is seen there, unless it is mere
 * background, or something tiny lies just beside the finger. `metresPerPoint(point)` gives the view's scale.
 */
export function pickAlong(ray, objects, take, { dropped, metresPerPoint }) {
    const hits = [];
    for (const object of objects) {
        const placement = placementOf(object, take);
        const { center, radius } = placement.sphere;
        // Limbs reach beyond a character's box, and a finger may miss by a share of the distance.
        const allowance = object.kind === 'character' ? 1.2 : 0.02 * center.distanceTo(ray.origin);
        if (!ray.intersectsSphere(reach.set(center, radius + allowance))) continue;
        const scale = metresPerPoint(center);
        const distances = distancesTo(object, take, ray, { dropped, margin: NEAR_MISS * scale });
        hits.push({
            ...distances,
            object,
            isTiny: 2 * radius < TINY * scale,
            isBackground: isBackground(object, placement),
        });
    }
    const seen = nearestBy(hits, 'exact');
    const yields = (other) => !seen || seen.isBackground || (other.isTiny && !seen.isTiny);
    const beside = nearestBy(
        hits.filter((other) => other !== seen && other.loose <= (seen?.exact ?? Infinity) && yields(other)),
        'loose',
    );
    const distance = beside ? beside.loose : seen?.exact;
    return beside || seen ? { id: (beside ?? seen).object.id, point: ray.at(distance, new Vector3()), distance } : null;
}
