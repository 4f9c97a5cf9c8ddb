export const plus = (a, b, times = 1) => [a[0] + b[0] * times, a[1] + b[1] * times, a[2] + b[2] * times];
export const minus = (a, b) => plus(a, b, -1);
export const scaled = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
export const lengthOf = (a) => Math.sqrt(dot(a, a));
export const normalized = (a) => scaled(a, 1 / (lengthOf(a) || 1));
export const between = (a, b, share) => plus(a, minus(b, a), share);
export const lerp = (a, b, share) => a + (b - a) * share;
export const clamp = (value, low = 0, high = 1) => Math.min(high, Math.max(low, value));
export const radians = (degrees) => (degrees * Math.PI) / 180;

/** 0 at `from` and 1 at `to`, eased between. `from` may be the larger. */
export function ramp(from, to, value) {
    const share = clamp((value - from) / (to - from));
    return share * share * (3 - 2 * share);
}

/** 1 at `centre`, fading over `width`. */
export const bell = (value, centre, width) => Math.exp(-(((value - centre) / width) ** 2));

/** `count` values of `make(share, index)`, the share running from 0 to 1. */
export const series = (count, make) => Array.from({ length: count }, (_, index) => make(index / (count - 1), index));

/** A repeatable stand-in for chance, from -1 to 1, so that every bake gives the same bytes. */
export const jitter = (seed) => ((((Math.sin(seed * 91.7 + 3.1) * 4375.85) % 1) + 1) % 1) * 2 - 1;

/** A smooth curve through `[at, value]` rows, level beyond its ends. */
export function curveThrough(rows) {
    const slopes = rows.map((_, index) => {
        const before = rows[Math.max(0, index - 1)];
        const after = rows[Math.min(rows.length - 1, index + 1)];
        return (after[1] - before[1]) / (after[0] - before[0]);
    });
    return (at) => {
        let index = 0;
        while (index < rows.length - 2 && at > rows[index + 1][0]) index++;
        const span = rows[index + 1][0] - rows[index][0];
        const t = clamp((at - rows[index][0]) / span);
        const bow = slopes[index] * (1 - t) - slopes[index + 1] * t;
        return lerp(rows[index][1], rows[index + 1][1], t * t * (3 - 2 * t)) + span * t * (1 - t) * bow;
    };
}
