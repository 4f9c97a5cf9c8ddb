// A little more than a letter's badge, in points.
const PITCH = 21;
const STEPS = [0, 1, -1, 2, -2, 3, -3].map((step) => step * PITCH);
const NEAREST_FIRST = STEPS.flatMap((y) => STEPS.map((x) => ({ x, y }))).sort(
    (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

/** Where each shot mark's letter is drawn, by id. One that would cover another takes the nearest free place. */
export function letterSpots(stage, marks) {
    const spots = {};
    const taken = [];
    for (const { id, label } of marks) {
        if (label?.kind !== 'shot') continue;
        const { x, y } = stage.project(label.at);
        const isFree = (shift) =>
            taken.every((other) => Math.hypot(other.x - x - shift.x, other.y - y - shift.y) > PITCH - 1);
        const shift = NEAREST_FIRST.find(isFree) ?? NEAREST_FIRST[0];
        spots[id] = { x: x + shift.x, y: y + shift.y };
        taken.push(spots[id]);
    }
    return spots;
}
