import { REACH } from './sizes.js';
import { clamp, dot, middleOf, subtract } from './vectors.js';

const SIDE_MARGIN = { alone: 0.07, together: 0.13 };
// Any nearer and the lens would touch the nose.
const NEAREST_M = 0.24;

/** What a frame of one size has to hold of some bodies, measured from the point between their eyes. */
export function targetOf(bodies, size) {
    const anchor = middleOf(bodies.map(({ eyes }) => eyes));
    const hangsFromEyes = bodies.length === 1 && size.eyeLine !== undefined;
    const reach = size.reach ?? REACH.head;
    const parts = hangsFromEyes ? [] : bodies.flatMap((body) => body.parts.filter((part) => part.reach <= reach));
    return {
        anchor,
        eyeLine: hangsFromEyes ? size.eyeLine : null,
        parts: parts.map(({ at, radius }) => ({ offset: subtract(at, anchor), radius })),
        side: bodies.length > 1 ? SIDE_MARGIN.together : SIDE_MARGIN.alone,
        top: size.top ?? 0.08,
        bottom: size.bottom ?? 0.08,
        // A frame that cuts the body keeps its headroom; one that holds it all shares any spare height.
        holdsAll: reach === REACH.feet,
        leastHeight: Math.max(...bodies.map(size.leastHeight)),
    };
}

/**
 * Along one axis of the frame, the parts must lie between two planes through the lens, of slopes `low` and `high`.
 * With the lens `depth` behind the anchor it may then be from `least(depth)` to `most(depth)` off it.
 */
function roomAlong(parts, axis, forward, low, high) {
    const lowLength = Math.hypot(1, low);
    const highLength = Math.hypot(1, high);
    let least = -Infinity;
    let most = Infinity;
    for (const { offset, radius } of parts) {
        const across = dot(offset, axis);
        const beyond = dot(offset, forward);
        least = Math.max(least, across - high * beyond + radius * highLength);
        most = Math.min(most, across - low * beyond - radius * lowLength);
    }
    return {
        leastDepth: (least - most) / (high - low),
        least: (depth) => least - high * depth,
        most: (depth) => most - low * depth,
    };
}

/**
 * Where a camera with these axes stands to hold the target as tightly as its size allows.
 * `eyeX` is where across the frame the eyes should be, if there is room; without it the target is centred.
 */
export function fitCamera(target, { right, up, forward }, { width, height }, { eyeX, leastDepth = 0 } = {}) {
    const { anchor, parts, side, top, bottom, eyeLine, holdsAll, leastHeight } = target;
    const halfWidth = width * (0.5 - side);
    const across = roomAlong(parts, right, forward, -halfWidth, halfWidth);
    const upward = roomAlong(parts, up, forward, height * (bottom - 0.5), height * (0.5 - top));
    const depth = Math.max(across.leastDepth, upward.leastDepth, leastHeight / height, leastDepth, NEAREST_M);
    const [leftmost, rightmost] = [across.least(depth), across.most(depth)];
    const centred = parts.length ? (leftmost + rightmost) / 2 : 0;
    const x = eyeX === undefined ? centred : clamp((0.5 - eyeX) * width * depth, leftmost, rightmost);
    let y = upward.least(depth);
    if (eyeLine !== null) y = (eyeLine - 0.5) * height * depth;
    else if (holdsAll) y = (y + upward.most(depth)) / 2;
    const position = anchor.map((value, axis) => value + right[axis] * x + up[axis] * y - forward[axis] * depth);
    return { position, depth };
}
