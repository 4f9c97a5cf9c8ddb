import { bodyOf } from './body.js';
import { bearing, distance, groundDistance, leastBy, middleOf, wrapAngle } from './vectors.js';
import { isInFrame, projectorOf } from './view.js';

const MOVED_M = 0.15;
const FARTHEST_PARTNER_M = 12;

export const charactersOf = (take) => take.objects.filter(({ kind }) => kind === 'character');

export const objectsWithIds = (take, ids) => ids.flatMap((id) => take.objects.find((object) => object.id === id) ?? []);

/** How many of a framing's ids it is a picture of. The others are a shoulder, a viewer or an eyeline. */
export const featuredCount = ({ framing, objectIds }) => {
    if (framing === 'twoShot' || framing === 'group') return objectIds.length;
    return framing === 'pointOfView' && objectIds.length === 1 ? 0 : 1;
};

/** What the shot was framed on, unless the camera has since been taken somewhere else by hand. */
export function rememberedSubject({ camera }) {
    const { subject } = camera;
    if (!subject?.positions.length) return null;
    const anchor = middleOf(subject.positions.slice(0, featuredCount(subject) || 1));
    if (distance(subject.framedFrom, camera.camPosition) > 0.3 * distance(subject.framedFrom, anchor)) return null;
    return featuredCount(subject) === 0 || isInFrame(projectorOf(camera)(anchor), 0.1) ? subject : null;
}

/** The characters whose head or trunk is in the picture, the one whom it is most about first. */
export function charactersInFrame(take) {
    const project = projectorOf(take.camera);
    return charactersOf(take)
        .flatMap((character) => {
            const body = bodyOf(character, take);
            const eyes = project(body.eyes);
            const showsEyes = isInFrame(eyes);
            if (!showsEyes && !isInFrame(project(body.chest)) && !isInFrame(project(body.hips))) return [];
            const facing = Math.cos(bearing(body.eyes, take.camera.camPosition) - body.facing);
            const presence = (showsEyes ? 1 : 0.1) * (facing > -0.4 ? 1 : 0.15);
            const offCentre = Math.min(1, Math.abs(eyes.x - 0.5));
            return { character, weight: (presence * (1.1 - offCentre)) / Math.max(0.1, eyes.depth) };
        })
        .sort((a, b) => b.weight - a.weight)
        .map(({ character }) => character);
}

/** The objects that the shot is a picture of: those it was framed on, or else its most evident character. */
export function featuredIn(take) {
    const subject = rememberedSubject(take);
    const framed = subject ? objectsWithIds(take, subject.objectIds.slice(0, featuredCount(subject))) : [];
    return framed.length ? framed : charactersInFrame(take).slice(0, 1);
}

/** Metres from the lens to the subject's eyes, or null if the shot has no subject. */
export function subjectDistanceOf(take) {
    const featured = featuredIn(take);
    if (!featured.length) return null;
    return distance(take.camera.camPosition, middleOf(featured.map((object) => bodyOf(object, take).eyes)));
}

/** Whom a character is playing the scene with: the one they look at, or the nearest, favouring who is in front. */
export function partnerOf(character, take) {
    const others = charactersOf(take).filter(({ id }) => id !== character.id);
    const watched = others.find(({ id }) => id === character.lookAt);
    if (watched) return watched;
    const { facing } = bodyOf(character, take);
    const remoteness = ({ position }) =>
        groundDistance(character.position, position) *
        (1 + Math.abs(wrapAngle(bearing(character.position, position) - facing)));
    const near = others.filter(({ position }) => groundDistance(character.position, position) < FARTHEST_PARTNER_M);
    return leastBy(near, remoteness) ?? null;
}

/** Whether someone whom the shot was framed on has since walked, sat or stood up. */
export function hasSubjectMoved(take) {
    const subject = rememberedSubject(take);
    if (!subject) return false;
    const mattering = subject.framing === 'single' ? subject.objectIds.slice(0, 1) : subject.objectIds;
    return mattering.some((id, index) => {
        const [object] = objectsWithIds(take, [id]);
        return Boolean(object) && distance(bodyOf(object, take).eyes, subject.positions[index]) > MOVED_M;
    });
}
