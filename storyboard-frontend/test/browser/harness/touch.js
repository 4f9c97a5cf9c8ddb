const sessions = new WeakMap();

async function send(page, type, points) {
    if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await sessions.get(page).send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** The page point of a target: a point as it is, or the middle of a locator. */
export async function pointOf(target) {
    if (!target.boundingBox) return target;
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await target.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

const shifted = ({ x, y }, { dx = 0, dy = 0 }, share = 1) => ({ x: x + dx * share, y: y + dy * share });

const pairAround = (centre, gap) => [shifted(centre, { dx: -gap / 2 }), shifted(centre, { dx: gap / 2 })];

/** Moves fingers along `pointsAt(0…1)`. They rest for `holdMs` first, and `beforeLift` runs while they are down. */
export async function gesture(page, pointsAt, { steps = 8, holdMs = 0, beforeLift } = {}) {
    await send(page, 'touchStart', pointsAt(0));
    if (holdMs) await page.waitForTimeout(holdMs);
    for (let step = 1; step <= steps; step++) await send(page, 'touchMove', pointsAt(step / steps));
    await beforeLift?.();
    // Chromium takes a finger that lifts while moving for a fling, and swallows the next tap.
    await page.waitForTimeout(150);
    await send(page, 'touchEnd', []);
}

export const tap = (page, target) => (target.tap ? target.tap() : page.touchscreen.tap(target.x, target.y));

export async function longPress(page, target, holdMs = 900) {
    const point = await pointOf(target);
    await gesture(page, () => [point], { steps: 0, holdMs });
}

/** `to` is a target, or an offset `{ dx, dy }`. */
export async function drag(page, from, to, options) {
    const start = await pointOf(from);
    const end = 'dx' in to || 'dy' in to ? shifted(start, to) : await pointOf(to);
    const offset = { dx: end.x - start.x, dy: end.y - start.y };
    await gesture(page, (share) => [shifted(start, offset, share)], options);
}

export async function twoFingerDrag(page, from, offset, options) {
    const start = await pointOf(from);
    await gesture(page, (share) => pairAround(shifted(start, offset, share), 80), options);
}

/** Two fingers go from 100 points apart to `scale` times that. */
export async function pinch(page, target, scale, options) {
    const centre = await pointOf(target);
    await gesture(page, (share) => pairAround(centre, 100 * (1 + (scale - 1) * share)), options);
}
