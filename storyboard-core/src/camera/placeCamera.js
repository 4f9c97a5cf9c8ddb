import { sideOfLine } from './axis.js';
import { toRadians } from './lens.js';
import { sightOf } from './obstruction.js';
import { nearestPrime } from './primes.js';
import { REACH } from './sizes.js';
import { standAt } from './viewpoints.js';
import { coverageOf, isInFrame, projectorOf } from './view.js';

// What each fault costs, in the same units as a compromise.
const COSTS = { wrongSide: 200, inside: 100, facesHidden: 40, chestHidden: 1, intruder: 2.1, wildWall: 0.5 };
const WILD_WALL_WHEN_CHOOSING = 2.2;
const MOST_TRIES = 70;

const SWINGS = [0, 15, -14, 30, 48, -42, -60, 70, -85, 100, -120, 140, 180];
const LIFTS = [0, 12, 30];
const LENS_FACTORS = [1, 0.72, 0.5, 0.33];

/** Every way to give ground, the smallest first: round to one side, up, or closer on a shorter lens. */
function compromises(lensCost) {
    const all = LENS_FACTORS.flatMap((lensFactor, lensStep) =>
        LIFTS.flatMap((lift) =>
            SWINGS.map((swing) => ({
                lensFactor,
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

/** Whether someone who is not in the shot shows in front of its subject, if only by a shoulder. */
function intrudes(body, project, depth, width) {
    return [body.eyes, body.chest, body.hips].some((point) => {
        const seen = project(point);
        return seen.depth < depth * 0.85 && isInFrame(seen, body.head / (seen.depth * width));
    });
}

function faultsOf(camera, shot) {
    const { take, bodies, bystanders, size, angle, target, chooseLens } = shot;
    const sight = sightOf(take, camera);
    if (sight.isInside()) return COSTS.inside;
    const project = projectorOf(camera);
    const { depth } = project(target.anchor);
    const { width } = coverageOf(camera);
    const [first] = bodies;
    const facesHidden = bodies.reduce((sum, body) => sum + sight.faceHidden(body), 0) / bodies.length;
    const isChestHidden = bodies.length === 1 && size.reach >= REACH.chest && sight.countHidden(first, [first.chest]);
    const wildWall = chooseLens && angle.value !== 'overhead' ? WILD_WALL_WHEN_CHOOSING : COSTS.wildWall;
    return (
        facesHidden * COSTS.facesHidden +
        (isChestHidden ? COSTS.chestHidden : 0) +
        (bystanders.some((body) => intrudes(body, project, depth, width)) ? COSTS.intruder : 0) +
        (sight.passesWildWall ? wildWall : 0)
    );
}

/** Tries the ideal viewpoint, then ever larger compromises, until none could beat the best camera so far. */
export function placeCamera(viewpointAt, shot) {
    const { take, focalMm: idealMm, chooseLens, line, subject } = shot;
    let best = { cost: Infinity };
    let tries = 0;
    for (const { lensFactor, lift, swing, cost: given } of chooseLens ? CHOOSING_THE_LENS : KEEPING_THE_LENS) {
        if (given >= best.cost || tries >= MOST_TRIES) break;
        const focalMm = lensFactor === 1 ? idealMm : nearestPrime(idealMm * lensFactor);
        const coverage = coverageOf({ ...take.camera, focalMm });
        const viewpoint = viewpointAt(swing, coverage);
        viewpoint.elevation += lift * shot.liftShare;
        const placement = { ...standAt(viewpoint, shot, coverage), focalMm };
        const crosses = line && sideOfLine(line.from, line.to, placement.camPosition) === -line.side;
        if (!crosses) tries += 1;
        const camera = { ...take.camera, ...placement, subject: { ...subject, framedFrom: placement.camPosition } };
        const cost = given + (crosses ? COSTS.wrongSide : faultsOf(camera, shot));
        if (cost < best.cost) best = { cost, placement };
    }
    return best.placement;
}
