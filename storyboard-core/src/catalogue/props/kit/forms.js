import { Quaternion, ShapeUtils, Vector2, Vector3 } from 'three';
import { pointsOf, scatter, times } from './parts.js';

// A form is `{ points, faces, crease }`: convex faces that index the points, shaded smoothly across any edge that bends
// less than `crease` degrees. A closed form may wind either way, since the mesher turns it outwards.

// 'Up to this radius, so many sides.'
const ROUND_SIDES = pointsOf('1.3,6 2.5,8 4,12 14,14 40,16 Infinity,18');
const TUBE_SIDES = pointsOf('2,5 6,6 15,8 Infinity,10');
const FAR_TUBE_SIDES = pointsOf('8,3 Infinity,5');
const sidesAt = (table, radius) => table.find(([limit]) => radius < limit)[1];

function sidesFor(part, radius, isFar) {
    if (part.sides) return isFar ? Math.min(part.sides, 10) : part.sides;
    const sides = sidesAt(ROUND_SIDES, radius);
    return isFar ? Math.max(4, sides / 2) : sides;
}

/** Joins rings of equal length, or of one point, and caps the two ends. */
function loft(rings, { capped = true } = {}) {
    const points = [];
    const indexed = rings.map((ring) => ring.map((point) => points.push(point) - 1));
    const faces = indexed.slice(1).flatMap((upper, level) => {
        const lower = indexed[level];
        const edge = (ring, from, to) => (ring.length > 1 ? [ring[from % ring.length], ring[to % ring.length]] : ring);
        return times(Math.max(lower.length, upper.length), (i) => [...edge(lower, i, i + 1), ...edge(upper, i + 1, i)]);
    });
    if (capped) faces.push([...indexed[0]].reverse(), indexed[indexed.length - 1]);
    return { points, faces: faces.filter((face) => face.length > 2) };
}

const circle = (sides, pointAt) =>
    times(sides, (i) => {
        const angle = (2 * Math.PI * (i + 0.5)) / sides;
        return pointAt(Math.sin(angle), Math.cos(angle));
    });

function box({ size: [width, height, depth], round = 0, taper = [1, 1] }, isFar) {
    const ring = (y, inset, cut) => {
        const x = (width / 2) * (1 + ((taper[0] - 1) * y) / height) - inset;
        const z = (depth / 2) * (1 + ((taper[1] - 1) * y) / height) - inset;
        const half = cut ? [x - cut, z, x, z - cut, x, cut - z, x - cut, -z] : [x, z, x, -z];
        return [1, -1].flatMap((sign) =>
            times(half.length / 2, (i) => [sign * half[2 * i], y, sign * half[2 * i + 1]]),
        );
    };
    if (!round || isFar) return { ...loft([ring(0, 0), ring(height, 0)]), crease: 30 };
    const waist = loft([ring(round, 0, round), ring(height - round, 0, round)], { capped: false });
    const points = [...waist.points, ...ring(0, round), ...ring(height, round)];
    const bevels = (rim, cap) => [
        ...times(4, (i) => [rim + 2 * i, rim + 2 * i + 1, cap + i]),
        ...times(4, (i) => [rim + 2 * i + 1, rim + ((2 * i + 2) % 8), cap + ((i + 1) % 4), cap + i]),
        times(4, (i) => cap + i),
    ];
    const underside = bevels(0, 16).map((face) => face.reverse());
    return { points, faces: [...waist.faces, ...underside, ...bevels(8, 20)], crease: 58 };
}

function patch({ size: [width, height] }) {
    const points = [-1, 1, 1, -1].map((sign, i) => [(sign * width) / 2, i > 1 ? height : 0, 0]);
    return { points, faces: [[0, 1, 2, 3]], crease: 1, isOpen: true };
}

const turned = (profile, sides) =>
    profile.map(([radius, y]) => (radius ? circle(sides, (sin, cos) => [radius * sin, y, radius * cos]) : [[0, y, 0]]));

/** Pushes each point in or out by chance. The quads are then no longer flat, so they are split. */
function roughened({ points, faces, crease }, { rough, at }) {
    const seed = at[0] + at[1] * 3 + at[2] * 7;
    const swell = (i) => 1 + rough * (2 * scatter(seed + i) - 1);
    return {
        points: points.map(([x, y, z], i) => [x * swell(i), y * (1 + (swell(i) - 1) / 3), z * swell(i)]),
        faces: faces.flatMap((face) => (face.length === 4 ? [face.slice(0, 3), [face[0], face[2], face[3]]] : [face])),
        crease,
    };
}

function lathe(part, isFar) {
    const { profile, hollow } = part;
    const sides = sidesFor(part, Math.max(...profile.map(([radius]) => radius)), isFar);
    const rings = turned(hollow ? [...profile, profile[0]] : profile, sides);
    const form = { ...loft(rings, { capped: !hollow }), crease: part.sides < 7 ? 30 : sides < 8 ? 65 : 48 };
    return part.rough ? roughened(form, part) : form;
}

function ball(part, isFar) {
    const { radii, rough } = part;
    const sides = part.sides ?? Math.min(sidesFor(part, Math.max(...radii), false), rough ? 9 : 12);
    const around = isFar ? Math.max(5, Math.round(sides * 0.6)) : sides;
    const bands = Math.max(3, Math.round(around * 0.55));
    const profile = times(bands + 1, (band) => {
        const angle = (Math.PI * band) / bands;
        return [band % bands ? Math.sin(angle) : 0, -Math.cos(angle)];
    });
    const { points, faces } = loft(turned(profile, around));
    const form = { points: points.map((point) => point.map((value, axis) => value * radii[axis])), faces, crease: 85 };
    return rough ? roughened(form, part) : form;
}

/** Adds a point between each two, on a curve through them all. */
function smoothed(path) {
    const at = (index) => path[Math.max(0, Math.min(path.length - 1, index))];
    const between = (i) => at(i).map((v, k) => (9 * (v + at(i + 1)[k]) - at(i - 1)[k] - at(i + 2)[k]) / 16);
    return path.flatMap((point, i) => (i < path.length - 1 ? [point, between(i)] : [point]));
}

function tube(part, isFar) {
    const given = part.path.map(([x, y, z, radius, across = radius]) => [x, y, z, radius, across]);
    const path = part.smooth && !isFar ? smoothed(given) : given;
    const thickest = Math.max(...given.map((point) => point[3]));
    const sides = part.sides ?? sidesAt(isFar ? FAR_TUBE_SIDES : TUBE_SIDES, thickest);
    const centres = path.map((point) => new Vector3().fromArray(point));
    const headings = centres.slice(1).map((centre, i) => centre.clone().sub(centres[i]).normalize());
    const across = Math.abs(headings[0].x) < 0.9 ? new Vector3(1, 0, 0) : new Vector3(0, 0, 1);
    across.projectOnPlane(headings[0]).normalize();
    const rings = path.map(([x, y, z, radius, width], i) => {
        const [arriving, leaving] = [headings[i - 1] ?? headings[i], headings[i] ?? headings[i - 1]];
        const up = arriving.clone().cross(across);
        const mitre = arriving.clone().add(leaving);
        // Each point slides along the tube to the plane that halves the bend, so that a corner keeps its thickness.
        const ring = circle(sides, (sin, cos) => {
            const offset = across
                .clone()
                .multiplyScalar(sin * width)
                .addScaledVector(up, cos * radius);
            offset.addScaledVector(arriving, -offset.dot(mitre) / Math.max(0.5, arriving.dot(mitre)));
            return [x + offset.x, y + offset.y, z + offset.z];
        });
        across.applyQuaternion(new Quaternion().setFromUnitVectors(arriving, leaving));
        return radius > 0 ? ring : [[x, y, z]];
    });
    return { ...loft(rings), crease: part.sides === 4 ? 30 : 80 };
}

/** Moves each corner of an anticlockwise outline inwards. */
function inset(outline, distance) {
    return outline.map((corner, i) => {
        const before = corner
            .clone()
            .sub(outline[(i || outline.length) - 1])
            .normalize();
        const after = outline[(i + 1) % outline.length].clone().sub(corner).normalize();
        const reach = distance / Math.max(0.5, 1 + before.dot(after));
        return new Vector2(corner.x - (before.y + after.y) * reach, corner.y + (before.x + after.x) * reach);
    });
}

function slab({ outline, depth, round = 0 }, isFar) {
    const edge = outline.map(([x, y]) => new Vector2(x, y));
    if (ShapeUtils.isClockWise(edge)) edge.reverse();
    const ring = (corners, z) => corners.map(({ x, y }) => [x, y, z]);
    const half = depth / 2;
    const isRounded = round > 0 && !isFar;
    const face = isRounded ? inset(edge, round) : edge;
    const middle = isRounded ? [ring(edge, round - half), ring(edge, half - round)] : [];
    const { points, faces } = loft([ring(face, -half), ...middle, ring(face, half)], { capped: false });
    const last = points.length - edge.length;
    for (const triangle of ShapeUtils.triangulateShape(face, [])) {
        faces.push(
            triangle.map((i) => i + last),
            [...triangle].reverse(),
        );
    }
    return { points, faces, crease: isRounded ? 50 : 35 };
}

function sheet({ rows, smooth }, isFar) {
    const grid = smooth && !isFar ? rows.map(smoothed) : rows;
    const width = grid[0].length;
    const faces = times(grid.length - 1, (line) =>
        times(width - 1, (i) => [0, 1, width + 1, width].map((step) => line * width + i + step)),
    ).flat();
    const points = grid.flat();
    const backs = faces.map(([a, b, c, d]) => [a, d, c, b].map((i) => i + points.length));
    return { points: [...points, ...points], faces: [...faces, ...backs], crease: 60, isOpen: true };
}

export const FORMS = { box, patch, lathe, ball, tube, slab, sheet };
