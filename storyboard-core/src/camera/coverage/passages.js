import { clamp } from '../vectors.js';

const SHOTS = { fewest: 7, most: 12 };
const WORDS_PER_SHOT = 22;
// In words: how much longer a passage may grow before these are given up.
const KEEP_APART = { entrance: 25, changeOfSpeaker: 6 };

const weightOf = (beats) => beats.reduce((sum, { weight }) => sum + weight, 0);
const hasEntrance = ({ directions }) => directions.some(({ kind }) => kind === 'enters');

function costOfCutting(before, after) {
    if (hasEntrance(after) || hasEntrance(before)) return KEEP_APART.entrance;
    return before.speakers[0] === after.speakers[0] ? 0 : KEEP_APART.changeOfSpeaker;
}

/** Joins beats into the passages that each get one shot. The opening beat stays alone, for the master. */
export function passagesOf(beats) {
    const most = clamp(Math.round(weightOf(beats) / WORDS_PER_SHOT), SHOTS.fewest, SHOTS.most);
    // A very long scene is first joined evenly, since the search below is quadratic.
    const step = Math.ceil(beats.length / 200);
    const rest = beats.slice(1);
    const passages = rest
        .filter((_, index) => index % step === 0)
        .map((_, index) => rest.slice(index * step, (index + 1) * step));
    const weights = passages.map(weightOf);
    while (passages.length >= most) {
        const costs = passages
            .slice(1)
            .map((next, index) => weights[index] + weights[index + 1] + costOfCutting(passages[index].at(-1), next[0]));
        const cheapest = costs.indexOf(Math.min(...costs));
        passages.splice(cheapest, 2, [...passages[cheapest], ...passages[cheapest + 1]]);
        weights.splice(cheapest, 2, weights[cheapest] + weights[cheapest + 1]);
    }
    return [beats.slice(0, 1), ...passages];
}
