import { lineCrossings, sideToKeep } from '../axis.js';
import { frameSubject } from '../framing.js';
import { shotProblem } from '../obstruction.js';
import { dolly, placementOf } from '../operate.js';
import { objectsWithIds } from '../subject.js';
import { distance } from '../vectors.js';

const SAME_PLACE_M = 0.35;
const PUSH_IN = 0.22;

/** There is no shoulder to look over when two people sit side by side. */
const faceEachOther = ([a, b]) => Math.cos(a.rotation[1] - b.rotation[1]) < 0.5;

/** Two shots in a row from one place would be a jump cut. */
function repeats(camera, previous) {
    return Boolean(previous) && distance(camera.camPosition, previous.camPosition) < SAME_PLACE_M;
}

/**
 * Tries `requests` for frameSubject in order, and returns the take of the first that shows its subject,
 * keeps to the line that the `earlier` takes have settled, and cuts with the one before it.
 */
export function shoot(take, requests, earlier) {
    const masterPlace = (earlier[0] ?? take).camera.camPosition;
    let best = { faults: Infinity };
    for (const request of requests) {
        if (request.framing === 'overShoulder' && !faceEachOther(objectsWithIds(take, request.objectIds))) continue;
        const pair = request.objectIds.slice(0, 2);
        const sideOf = (pair.length === 2 && sideToKeep(earlier, take, pair)) || masterPlace;
        const camera = { ...take.camera, ...frameSubject(take, { ...request, sideOf, chooseLens: true }) };
        const framed = { ...take, camera };
        const crosses = lineCrossings([...earlier, framed]).at(-1);
        const faults = 4 * crosses + 2 * Boolean(shotProblem(framed)) + repeats(camera, earlier.at(-1)?.camera);
        if (faults < best.faults) best = { faults, framed };
        if (!faults) break;
    }
    return best.framed;
}

/** The camera with a slow dolly in, if it is on one person and has room to tighten. */
export function pushedIn({ camera }) {
    const { subject, camPosition } = camera;
    if (subject.framing !== 'single' || !['medium', 'mediumCloseUp'].includes(subject.size)) return camera;
    return { ...camera, move: placementOf(dolly(camera, PUSH_IN * distance(camPosition, subject.positions[0]))) };
}
