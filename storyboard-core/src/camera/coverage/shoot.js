import { jointsOf, poseById } from '../../catalogue/figures.js';
import { sizeOf } from '../../set/footprint.js';
import { lineCrossings, sideToKeep } from '../axis.js';
import { bodyOf } from '../body.js';
import { frameSubject } from '../framing.js';
import { shotProblem, sightOf } from '../obstruction.js';
import { dolly, placementOf } from '../operate.js';
import { objectsWithIds } from '../subject.js';
import { distance } from '../vectors.js';
import { coverageOf, projectorOf } from '../view.js';

const SAME_PLACE_M = 0.35;
const PLAIN_LENS_CHANGE = 0.3;
const HEAD_M = 0.22;
const SHOULDERS_M = 0.4;
const FACES_THAT_MATTER = 5;
const LONG_PROP_M = 0.7;
const PUSH_IN = 0.22;

/** There is no shoulder to look over when two people sit side by side, or the nearer lies down or holds up a sword. */
function hasShoulder(take, objectIds) {
    const [seen, near] = objectsWithIds(take, objectIds);
    const isInTheWay = (object) => object.heldBy?.characterId === near.id && Math.max(...sizeOf(object)) > LONG_PROP_M;
    const isFacing = Math.cos(seen.rotation[1] - near.rotation[1]) < 0.5;
    return isFacing && poseById(near.poseId).group !== 'lying' && !take.objects.some(isInTheWay);
}

/** Whether the set hides all but the head of someone whom a shot is of, or over whose shoulder it looks. */
function isCluttered(take) {
    const { framing, objectIds } = take.camera.subject;
    const sight = sightOf(take, take.camera);
    return objectsWithIds(take, objectIds.slice(0, framing === 'single' ? 1 : 2))
        .map((object) => bodyOf(object, take))
        .some((body) => body.isCharacter && !body.isLying && sight.isBehindFurniture(body));
}

const isOnePortrait = (a, b) =>
    a.framing === 'single' &&
    b.framing === 'single' &&
    a.size === b.size &&
    a.angle === b.angle &&
    a.objectIds[0] === b.objectIds[0];

/** Cutting between two shots of one size on one person is a jump, as it is from one place with much the same lens. */
function isSameFrame(camera, other) {
    if (isOnePortrait(camera.subject, other.subject)) return true;
    const lensChange = Math.abs(Math.log(camera.focalMm / other.focalMm));
    return distance(camera.camPosition, other.camPosition) < SAME_PLACE_M && lensChange < PLAIN_LENS_CHANGE;
}

/** Whether one of a group's faces is behind another, or a bystander stands across a single. */
function isMasked(take) {
    const { framing, objectIds } = take.camera.subject;
    if (framing !== 'group' && framing !== 'single') return false;
    const project = projectorOf(take.camera);
    const { width, height } = coverageOf(take.camera);
    const facesOf = (objects) =>
        objects.filter(({ kind }) => kind === 'character').map((actor) => project(jointsOf(actor, take).eyes));
    const [count, clearance] = framing === 'group' ? [FACES_THAT_MATTER, HEAD_M] : [1, SHOULDERS_M];
    const featured = facesOf(objectsWithIds(take, objectIds.slice(0, count)));
    const masks = (near, far) =>
        near.depth > 0 &&
        near.depth < far.depth &&
        Math.abs(near.x - far.x) * width * near.depth < clearance &&
        (near.y - far.y) * height * near.depth < HEAD_M;
    return facesOf(take.objects).some((near) => featured.some((far) => masks(near, far)));
}

/** A framing on a lens that suits it, or on the lens of the shot that it answers. */
function matchedFraming(take, request, earlier) {
    const answers = ({ camera: { subject } }) =>
        subject.framing === request.framing &&
        subject.size === request.size &&
        subject.objectIds.join() === [...request.objectIds].reverse().join();
    const focalMm = request.objectIds.length === 2 && earlier.findLast(answers)?.camera.focalMm;
    const free = frameSubject(take, { ...request, chooseLens: true });
    if (!focalMm || focalMm === free.focalMm) return free;
    return frameSubject({ ...take, camera: { ...take.camera, focalMm } }, request);
}

/**
 * Tries `requests` for frameSubject in order, and returns the take of the first that shows its subject,
 * keeps to the line that the `earlier` takes have settled, and cuts with the one before it. Only talk `mayReturn`
 * to an earlier frame.
 */
export function shoot(take, requests, earlier, { mayReturn }) {
    const masterPlace = (earlier[0] ?? take).camera.camPosition;
    let best = { faults: Infinity };
    for (const request of requests) {
        if (request.framing === 'overShoulder' && !hasShoulder(take, request.objectIds)) continue;
        const pair = request.objectIds.slice(0, 2);
        const sideOf = (pair.length === 2 && sideToKeep(earlier, take, pair)) || masterPlace;
        const camera = { ...take.camera, ...matchedFraming(take, { ...request, sideOf }, earlier) };
        const framed = { ...take, camera };
        const crosses = lineCrossings([...earlier, framed]).at(-1);
        const repeats = earlier.slice(mayReturn ? -1 : 0).some((other) => isSameFrame(camera, other.camera));
        const faults =
            8 * crosses +
            4 * Boolean(shotProblem(framed)) +
            repeats +
            (isMasked(framed) || isCluttered(framed)) +
            2 * (request.isLastResort ?? 0);
        if (faults < best.faults) best = { faults, framed };
        if (!faults || (request.isLastResort && best.faults <= 2)) break;
    }
    return best.framed;
}

const STRONG_FEELINGS = ['crying', 'sad', 'afraid', 'surprised', 'angry', 'worried', 'suspicious'];
const LONG_SPEECH = 250;

/** Which shot earns a push-in, or -1: a single in the scene's second half, on a strong feeling or else a long speech. */
export function peakOf(moments, takes) {
    const isRoomySingle = ({ framing, size }) =>
        framing === 'single' && ['medium', 'mediumCloseUp', 'closeUp'].includes(size);
    const candidates = moments.map(
        (moment, index) =>
            2 * index >= moments.length && moment.subject && isRoomySingle(takes[index].camera.subject) && moment,
    );
    const feels = (moment) => moment && STRONG_FEELINGS.includes(moment.states.get(moment.subject).expression);
    const holdsForth = (moment) =>
        moment &&
        moment.speakers.length === 1 &&
        moment.lines.some(({ kind, text }) => kind === 'dialogue' && text.length > LONG_SPEECH);
    return candidates.findLastIndex(candidates.some(feels) ? feels : holdsForth);
}

/** The camera with a slow dolly in, which is shorter where the frame is already tight. */
export function pushedIn({ camera }) {
    const share = camera.subject.size === 'closeUp' ? PUSH_IN / 2 : PUSH_IN;
    return {
        ...camera,
        move: placementOf(dolly(camera, share * distance(camera.camPosition, camera.subject.positions[0]))),
    };
}
