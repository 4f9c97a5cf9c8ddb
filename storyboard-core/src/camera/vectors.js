// Plain arrays, as records hold them. Framing runs these thousands of times on an engine with no JIT.
export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
export const groundDistance = (a, b) => Math.hypot(a[0] - b[0], a[2] - b[2]);

export const along = (from, direction, length) => [
    from[0] + direction[0] * length,
    from[1] + direction[1] * length,
    from[2] + direction[2] * length,
];

export const mix = (a, b, t) => [a[0] + (b[0] - a[0]) * t, a[1] + (b[1] - a[1]) * t, a[2] + (b[2] - a[2]) * t];

export const middleOf = (points) => points.reduce((sum, point) => along(sum, point, 1 / points.length), [0, 0, 0]);

export const clamp = (value, min, max) => Math.max(min, Math.min(max, value));

/** The first of the items that cost least, or undefined if there are none. */
export function leastBy(items, costOf) {
    const costs = items.map(costOf);
    return items[costs.indexOf(Math.min(...costs))];
}

/** The same angle, between -π and π. */
export const wrapAngle = (radians) => Math.atan2(Math.sin(radians), Math.cos(radians));

/** The turn about Y that points +Z from one place towards another. */
export const bearing = (from, to) => Math.atan2(to[0] - from[0], to[2] - from[2]);

/** How far above the horizon one place is, seen from another. */
export const elevation = (from, to) => Math.atan2(to[1] - from[1], groundDistance(from, to));
