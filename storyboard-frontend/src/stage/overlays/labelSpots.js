import { ACTOR_RADIUS } from 'storyboard-core/set/plan.js';

// A little more than a letter's badge, in points.
const PITCH = 21;
const STEPS = [0, -1, 1, -2, 2, -3, 3].map((step) => step * PITCH);
const NEAREST_FIRST = STEPS.flatMap((y) => STEPS.map((x) => ({ x, y }))).sort(
    (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);
export const WIDEST_LABEL = 110;

// Text cannot be measured within a frame, so this is a little more than capitals take.
const widthOf = (text) => Math.min(WIDEST_LABEL, 12 + 9 * text.length);

const overlap = (a, b) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 1 && Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 1;

/**
 * Where each mark's label is drawn, by id. One that would cover an actor or another label takes the nearest free
 * place. Shots' letters go first, so that they land in the same places whichever other marks are given.
 */
export function labelSpots(stage, marks) {
    const across = (2 * ACTOR_RADIUS) / stage.metresPerPoint(stage.view.target);
    const taken = stage.take.objects
        .filter(({ kind }) => kind === 'character')
        .map(({ position }) => ({ ...stage.project(position), width: across, height: across }));
    const spots = {};
    for (const kind of ['shot', 'actor', 'line']) {
        for (const { id, label } of marks.filter((mark) => mark.label?.kind === kind)) {
            const { x, y } = stage.project(label.at);
            const clearance = (across + PITCH) / 2;
            // A name stays by its actor: above, below or to a side.
            const width = widthOf(label.text);
            const beside = (across + width) / 2;
            const byActor = [
                { x: 0, y: -clearance },
                { x: 0, y: clearance },
                { x: -beside, y: 0 },
                { x: beside, y: 0 },
            ];
            const shifts = kind === 'actor' ? [...byActor, ...NEAREST_FIRST] : NEAREST_FIRST;
            const boxAt = (shift) => ({ x: x + shift.x, y: y + shift.y, width, height: PITCH });
            const box = boxAt(
                shifts.find((shift) => !taken.some((other) => overlap(other, boxAt(shift)))) ?? shifts[0],
            );
            taken.push(box);
            spots[id] = { x: box.x, y: box.y };
        }
    }
    return spots;
}
