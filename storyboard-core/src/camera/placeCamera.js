import { sideOfLine } from './axis.js';
import { toRadians } from './lens.js';
import { sightOf } from './obstruction.js';
import { equivalentOn, nearestPrime } from './primes.js';
import { REACH } from './sizes.js';
import { subtract } from './vectors.js';
import { standAt } from './viewpoints.js';
import { coverageOf, isInFrame, projectorOf } from './view.js';

// What each fault costs, in the same units as a compromise.
const COSTS = {
    wrongSide: 200,
    inside: 100,
    facesHidden: 40,
    chestHidden: 1,
    foreground: 2.5,
    intruder: 1.8,
    headlessIntruder: 3.4,
    wildWall: 0.5,
};
// With a free choice of lens, the farther back through a wall, the more of the set's edge would show.
const WILD_WALL_WHEN_CHOOSING = { perMetre: 0.8, most: 3.6 };
// On full frame. Anything wider bends faces and rooms.
const SHORTEST_CHOSEN_MM = 18;
// The search gives up sooner once it has a camera that shows every face.
const MOST_TRIES = { withClearView: 20, without: 90 };
const CLEAR_VIEW_COST = 6;

const SWINGS = [0, 15, -14, 30, 48, -42, -60, 70, -85, 100, -120, 140, 180];
const LIFTS = [0, 12, 30];
const SHORTER_LENSES = [0.72, 0.5, 0.33];

/** Every way to give ground, the smallest first: round to one side, up, or closer on a shorter lens. */
function compromises(lensCost) {
    const all = [1, ...SHORTER_LENSES].flatMap((_, lensStep) =>
        LIFTS.flatMap((lift) =>
            SWINGS.map((swing) => ({
                lensStep,
                lift: toRadians(lift),
                swing: toRadians(swing),
                cost: (Math.abs(swing) / 36) ** 1.5 + (swing < 0 ? 0.1 : 0) + lift / 7 + lensCost(lensStep),
            })),
        ),
    );
    return all.sort((a, b) => a.cost - b.cost);
}

const KEEPING_THE_LENS = compromises((step) => (step ? 6 + step : 0));
const CHOOSING_THE_LENS = compromises((step) => step * 0.7);

function lensesFrom(idealMm, sensor) {
    const shortest = equivalentOn(sensor, SHORTEST_CHOSEN_MM);
    const shorter = SHORTER_LENSES.map((factor) => nearestPrime(Math.max(shortest, idealMm * factor)));
    return [idealMm, ...new Set(shorter.filter((focalMm) => focalMm < idealMm))];
}

/** The cost of someone who is not in the shot showing in front of its subject, if only by a shoulder. */
function intrusion(body, project, depth, width) {
    const isInFront = [body.eyes, body.chest, body.hips].some((point) => {
        const seen = project(point);
        return seen.depth < depth * 0.85 && isInFrame(seen, body.head / (seen.depth * width));
    });
    if (!isInFront) return 0;
    return isInFrame(project(body.eyes), -0.15) ? COSTS.intruder : COSTS.headlessIntruder;
}

/** The cost of a camera's faults. Lines of sight are slow, so it stops looking once the cost reaches `enough`. */
function faultsOf(camera, shot, enough) {
    const { take, bodies, bystanders, size, angle, target, chooseLens } = shot;
    const project = projectorOf(camera);
    const { depth } = project(target.anchor);
    const { width } = coverageOf(camera);
    const { perMetre, most } = WILD_WALL_WHEN_CHOOSING;
    const wildWall = chooseLens && angle.value !== 'overhead' ? Math.min(most, perMetre * depth) : COSTS.wildWall;
    const sight = sightOf(take, camera);
    let cost = Math.max(0, ...bystanders.map((body) => intrusion(body, project, depth, width)));
    const total = () => cost + (sight.passesWildWall ? wildWall : 0);
    for (const body of bodies) {
        if (total() >= enough) return total();
        cost += (sight.faceHidden(body) * COSTS.facesHidden) / bodies.length;
    }
    const [first] = bodies;
    if (bodies.length === 1 && size.reach >= REACH.chest) {
        cost += sight.countHidden(first, [first.chest]) * COSTS.chestHidden;
    }
    if (bodies.length > 1 && size.reach >= REACH.waist) {
        for (const body of bodies.slice(0, 2)) if (sight.hasForeground(body)) cost += COSTS.foreground;
    }
    return total() + (sight.isInside() ? COSTS.inside : 0);
}

/** Tries the ideal viewpoint, then ever larger compromises, until none could beat the best camera so far. */
function bestPlacement(viewpointAt, shot) {
    const { take, focalMm: idealMm, chooseLens, line, subject } = shot;
    const lenses = lensesFrom(idealMm, take.camera.sensor);
    let best = { cost: Infinity };
    let tries = 0;
    for (const { lensStep, lift, swing, cost: given } of chooseLens ? CHOOSING_THE_LENS : KEEPING_THE_LENS) {
        const mostTries = best.cost < CLEAR_VIEW_COST ? MOST_TRIES.withClearView : MOST_TRIES.without;
        if (given >= best.cost || tries >= mostTries) break;
        const focalMm = lenses[lensStep];
        if (!focalMm) continue;
        const coverage = coverageOf({ ...take.camera, focalMm });
        const viewpoint = viewpointAt(swing, coverage);
        viewpoint.elevation += lift * shot.liftShare;
        const placement = { ...standAt(viewpoint, shot, coverage), focalMm };
        const crosses = line && sideOfLine(line.from, line.to, placement.camPosition) === -line.side;
        if (!crosses) tries += 1;
        const camera = { ...take.camera, ...placement, subject: { ...subject, framedFrom: placement.camPosition } };
        const cost = given + (crosses ? COSTS.wrongSide : faultsOf(camera, shot, best.cost - given));
        // By a margin, so that rounding cannot favour a camera whose faults were only partly counted.
        if (cost < best.cost - 1e-9) best = { cost, placement };
    }
    return best.placement;
}

/** The camera for a shot. If a long shot cannot avoid someone, it opens up rather than cut off their head. */
export function placeCamera(viewpointAt, shot) {
    const { take, target, bystanders, size } = shot;
    const placement = bestPlacement(viewpointAt, shot);
    if (!(size.reach >= REACH.knees)) return placement;
    const project = projectorOf({ ...take.camera, ...placement });
    const isBeheaded = ({ hips, eyes }) => isInFrame(project(hips)) && project(eyes).y < 0.1;
    const heads = bystanders
        .filter(isBeheaded)
        .map(({ parts: [{ at, radius }] }) => ({ offset: subtract(at, target.anchor), radius }));
    if (!heads.length) return placement;
    return bestPlacement(viewpointAt, { ...shot, target: { ...target, parts: [...target.parts, ...heads] } });
}
