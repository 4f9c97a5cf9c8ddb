/**
 * The words that recipes are written in. Each returns plain data. Lengths are centimetres and angles degrees.
 * A list of points is text, as in SVG ('0,0 10,5'), or an array of arrays. See docs/catalogue.md for the options.
 */

const ORIGIN = [0, 0, 0];

export const pointsOf = (points) =>
    typeof points === 'string'
        ? points
              .trim()
              .split(/\s+/)
              .map((point) => point.split(',').map(Number))
        : points;

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Points on an ellipse, anticlockwise from +X. */
export const arc = ([x, y], [radiusX, radiusY], from, to, steps = 6) =>
    times(steps + 1, (step) => {
        const angle = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
        return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
    });

/** The same scatter every time: a number from 0 to 1 for each seed. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 127.1 + 11.7) * 43758.5453) % 1;

/** `at` is the middle of its underside. */
export const box = (paint, size, at = ORIGIN, options) => ({ form: 'box', paint, size, at, ...options });

/** A padded box. */
export const pad = (paint, size, at, options) => box(paint, size, at, { round: Math.min(...size) * 0.3, ...options });

/** An upright rectangle seen from the front only, for markings. `at` is the middle of its lower edge. */
export const patch = (paint, size, at = ORIGIN, options) => ({ form: 'patch', paint, size, at, ...options });

/** Turned about Y from 'radius,height' points. */
export const lathe = (paint, profile, at = ORIGIN, options) => ({
    form: 'lathe',
    paint,
    profile: pointsOf(profile),
    at,
    ...options,
});

export const drum = (paint, radius, height, at, options) =>
    lathe(paint, `${radius},0 ${options?.tip ?? radius},${height}`, at, options);

export const cone = (paint, radius, height, at, options) => drum(paint, radius, height, at, { tip: 0, ...options });

/** A drum that points forward from `at`: a dial, a knob, a lens. */
export const disc = (paint, radius, depth, at, options) =>
    drum(paint, radius, depth, at, { turn: [90, 0, 0], ...options });

/** `radius` is one number or one for each axis, and `at` is its centre. */
export const ball = (paint, radius, at = ORIGIN, options) => ({
    form: 'ball',
    paint,
    radii: Array.isArray(radius) ? radius : [radius, radius, radius],
    at,
    ...options,
});

/** A ball with an uneven skin: foliage, stone, food. */
export const lump = (paint, radius, at, options) => ball(paint, radius, at, { rough: 0.16, ...options });

/** Follows 'x,y,z,radius' points; a fifth number is the radius from side to side. */
export const limb = (paint, path, options) => ({ form: 'tube', paint, path: pointsOf(path), at: ORIGIN, ...options });

/** Follows 'x,y,z' points at one radius. */
export const rod = (paint, radius, path, options) =>
    limb(
        paint,
        pointsOf(path).map(([x, y, z = 0]) => [x, y, z, radius]),
        options,
    );

/** A rod of square section. */
export const beam = (paint, width, path, options) => rod(paint, width * Math.SQRT1_2, path, { sides: 4, ...options });

/** A hoop that faces forward, centred on `at`. */
export const hoop = (paint, radius, thickness, at, options) =>
    rod(paint, thickness, arc([0, 0], [radius, radius], 0, 360, radius < 9 ? 10 : 16), { at, ...options });

/** An outline seen from the front ('x,y'), given a depth. */
export const front = (paint, outline, depth, at = ORIGIN, options) => ({
    form: 'slab',
    paint,
    outline: pointsOf(outline),
    depth,
    at,
    ...options,
});

/** An outline seen from the side ('z,y'), given a width. */
export const side = (paint, outline, width, at, options) =>
    front(paint, outline, width, at, { turn: [0, -90, 0], ...options });

/** An outline seen from above ('x,z'), given a thickness about the height of `at`. */
export const plan = (paint, outline, thickness, at, options) =>
    front(paint, outline, thickness, at, { turn: [90, 0, 0], ...options });

/** A skin seen from both sides, stretched over rows of 'x,y,z' points that '/' separates: cloth, leaves, hulls. */
export const sheet = (paint, rows, options) => ({
    form: 'sheet',
    paint,
    rows: (typeof rows === 'string' ? rows.split('/') : rows).map(pointsOf),
    at: ORIGIN,
    ...options,
});

const copied = (copies, parts) => ({ copies, parts });

/** Moves parts together: `placement` is a position, or `{ at, turn, scale }`. */
export const put = (placement, ...parts) => copied([Array.isArray(placement) ? { at: placement } : placement], parts);

/** Left and right. */
export const mirror = (...parts) => copied([{}, { scale: [-1, 1, 1] }], parts);

/** Front and back. */
export const ends = (...parts) => copied([{}, { scale: [1, 1, -1] }], parts);

export const corners = (...parts) => mirror(ends(...parts));

export const row = (count, step, ...parts) =>
    copied(
        times(count, (index) => ({ at: step.map((length) => length * index) })),
        parts,
    );

/** Evenly about the Y axis. */
export const around = (count, ...parts) =>
    copied(
        times(count, (index) => ({ turn: [0, (360 * index) / count, 0] })),
        parts,
    );

/** Evenly about the Z axis, like spokes. */
export const spokes = (count, ...parts) =>
    copied(
        times(count, (index) => ({ turn: [0, 0, (360 * index) / count] })),
        parts,
    );

/** A copy at each 'x,y,z' point; a fourth number turns it about Y and a fifth scales it. */
export const each = (points, ...parts) =>
    copied(
        pointsOf(points).map(([x, y, z, yaw = 0, scale = 1]) => ({ at: [x, y, z], turn: [0, yaw, 0], scale })),
        parts,
    );
