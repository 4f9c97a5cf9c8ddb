import Refusal from '../project/Refusal.js';
import { centreOf } from '../set/marks.js';
import { pointOnSide, sideOfLine } from './axis.js';
import { bodyOf, standInAt } from './body.js';
import { measuredSize } from './describe.js';
import { targetOf } from './fit.js';
import { SENSORS, aspectRatio } from './lens.js';
import { placeCamera } from './placeCamera.js';
import { equivalentOn, nearestPrime } from './primes.js';
import { angleNamed, sizeNamed } from './sizes.js';
import { charactersOf, featuredCount, featuredIn, objectsWithIds, partnerOf, rememberedSubject } from './subject.js';
import { along, bearing, clamp, distance, leastBy, middleOf, wrapAngle } from './vectors.js';
import { axesOf, coverageOf, rotationTowards } from './view.js';
import { frameHeightAtShoulder, overShoulder, single, together } from './viewpoints.js';

const MOST_SUBJECTS = 50;
// Clear of the viewer's own nose and hair.
const AHEAD_OF_THE_EYES_M = 0.2;
const REVERSE_PIVOT_M = 4;
const ACTING_AREA_M = 8;

/** The objects of a framing, with the first one's partner added where it needs or can use one. */
function castOf(take, objectIds, framing) {
    const objects = objectsWithIds(take, [...new Set(objectIds)]).slice(0, MOST_SUBJECTS);
    if (framing === 'group') return objects;
    if (!objects.length) throw new Refusal('Choose someone who is in this shot.');
    if (objects.length > 1 || framing === 'pointOfView') return objects.slice(0, 2);
    const partner = objects[0].kind === 'character' && partnerOf(objects[0], take);
    if (partner) return [objects[0], partner];
    if (framing !== 'single') throw new Refusal('This framing needs two characters.');
    return objects;
}

/** A set with nobody on it is framed as if someone stood in its acting area, or by its nearest piece if that is far. */
function middleOfSet(take) {
    const centre = centreOf(take.objects);
    const places = take.objects.filter(({ kind }) => kind !== 'light').map(({ position }) => position);
    const nearest = leastBy(places, (place) => distance(place, centre));
    const [x, , z] = nearest && distance(nearest, centre) > ACTING_AREA_M ? nearest : centre;
    return standInAt([x, 0, z], bearing([x, 0, z], take.camera.camPosition));
}

function chosenLens({ sensor, aspect }, { framing, size, bodies, other, target }) {
    if (framing !== 'overShoulder') return nearestPrime(equivalentOn(sensor, size.fullFrameMm));
    // The lens on which the frame grows from its height at the shoulder to the size's height at the face.
    const growth = (target.leastHeight - frameHeightAtShoulder(other, size)) / distance(bodies[0].eyes, other.eyes);
    const focalMm = SENSORS[sensor].widthMm / aspectRatio(aspect) / Math.max(growth, 0.01);
    return nearestPrime(clamp(focalMm, equivalentOn(sensor, 32), equivalentOn(sensor, 100)));
}

function pointOfView(camera, { bodies, other, size, target, chooseLens }, viewer) {
    const seen = other ? bodies[0].eyes : along(viewer.eyes, viewer.gaze, 3);
    const apart = Math.max(0.01, distance(viewer.eyes, seen));
    const { forward } = axesOf(rotationTowards(viewer.eyes, seen));
    const camPosition = along(viewer.eyes, forward, Math.min(AHEAD_OF_THE_EYES_M, apart / 2));
    const fittingMm = (camera.focalMm * coverageOf(camera).height * distance(camPosition, seen)) / target.leastHeight;
    const chosenMm = other ? fittingMm : equivalentOn(camera.sensor, size.fullFrameMm);
    const focalMm = chooseLens ? nearestPrime(chosenMm) : camera.focalMm;
    const [up, left] = rotationTowards(camPosition, seen);
    // Another's eyes go on the upper third.
    const eyeLine = other && bodies[0].isCharacter ? Math.atan(coverageOf({ ...camera, focalMm }).height / 6) : 0;
    return { camPosition, camRotation: [up - eyeLine, left, 0], focalMm };
}

function lineToKeep([first, second], sideOf) {
    const side = sideOf && second && sideOfLine(first.position, second.position, sideOf);
    return side ? { from: first.position, to: second.position, side } : null;
}

function viewpointsFor(shot) {
    if (shot.framing === 'overShoulder') return overShoulder(shot);
    return shot.bodies.length > 1 ? together(shot) : single(shot);
}

/**
 * Returns the camera fields that frame `objectIds`: first who is seen, then the shoulder, partner or viewer.
 * A point of view with one id is that character's. With `sideOf`, a point, the camera keeps to that point's side of
 * the line between the first two. The lens is kept, unless `chooseLens` is set or only a shorter one gets a clear view.
 */
export function frameSubject(take, request) {
    const { objectIds = [], framing = 'single', size = 'medium', angle = 'eye', sideOf, chooseLens } = request;
    if (framing === 'reverse') return reverse(take);
    const objects = castOf(take, objectIds, framing);
    const everyone = objects.map((object) => bodyOf(object, take));
    const ids = objects.map(({ id }) => id);
    const subject = { objectIds: ids, framing, size, angle, positions: everyone.map(({ eyes }) => eyes) };
    const count = featuredCount(subject);
    const bodies = objects.length ? everyone.slice(0, count || 1) : [middleOfSet(take)];
    const isOverShoulder = framing === 'overShoulder';
    const shot = {
        take,
        subject,
        framing,
        bodies,
        chooseLens,
        other: everyone[bodies.length],
        bystanders: charactersOf(take)
            .filter(({ id }) => !ids.slice(0, isOverShoulder ? 2 : count).includes(id))
            .map((character) => bodyOf(character, take)),
        size: sizeNamed(size),
        angle: angleNamed(isOverShoulder && angle === 'overhead' ? 'high' : angle),
        target: targetOf(bodies, sizeNamed(size)),
        floorY: Math.min(...bodies.map(({ floorY }) => floorY)),
        // Rising far would lose the shoulder, and from overhead the only way round a lamp is down.
        liftShare: isOverShoulder ? 0.25 : angle === 'overhead' ? -1 : 1,
        sidePoint: sideOf ?? take.camera.camPosition,
        line: angle === 'overhead' && !isOverShoulder ? null : lineToKeep(objects, sideOf),
    };
    shot.focalMm = chooseLens ? chosenLens(take.camera, shot) : take.camera.focalMm;
    const placement =
        framing === 'pointOfView'
            ? pointOfView(take.camera, shot, everyone[everyone.length - 1])
            : placeCamera(viewpointsFor(shot), shot);
    return {
        ...placement,
        focusM: null,
        focusObjectId: count && framing !== 'group' ? ids[0] : null,
        subject: { ...subject, framedFrom: placement.camPosition },
    };
}

/** Looks back the other way from as far beyond what the camera is aimed at. */
function turnedAround(take, pivot) {
    const { camPosition, camRotation, focalMm, focusM, focusObjectId } = take.camera;
    return {
        camPosition: [2 * pivot[0] - camPosition[0], camPosition[1], 2 * pivot[2] - camPosition[2]],
        camRotation: [camRotation[0], wrapAngle(camRotation[1] + Math.PI), camRotation[2]],
        focalMm,
        focusM,
        focusObjectId,
        subject: null,
    };
}

const OPPOSITE_ANGLES = { high: 'low', low: 'high' };

/** The answering shot: the other character at the same size, on the same lens and the same side of the line. */
function reverse(take) {
    const { camPosition, camRotation } = take.camera;
    const subject = rememberedSubject(take);
    const [seen] = featuredIn(take);
    const [named] = objectsWithIds(take, subject?.objectIds.filter((id) => id !== seen?.id) ?? []);
    const other = seen && (named ?? (seen.kind === 'character' && partnerOf(seen, take)));
    if (!other || subject?.framing === 'group') {
        const pivot = along(camPosition, axesOf(camRotation).forward, REVERSE_PIVOT_M);
        const framed = featuredIn(take).map(({ position }) => position);
        return turnedAround(take, framed.length ? middleOf(framed) : pivot);
    }
    const { framing = 'single', size = measuredSize(take).value, angle = 'eye' } = subject ?? {};
    const objectIds = [other.id, seen.id];
    return frameSubject(take, {
        objectIds,
        framing,
        size,
        angle: OPPOSITE_ANGLES[angle] ?? angle,
        sideOf: camPosition,
    });
}

/** The shot's own framing again, on its subject as they now stand, from the same side. */
export function reframe(take) {
    const { subject, camPosition } = take.camera;
    const [first, second] = objectsWithIds(take, subject.objectIds);
    if (!second) return frameSubject(take, subject);
    // The line has moved with the actors, so the old side is carried over to the new line.
    const side = sideOfLine(subject.positions[0], subject.positions[1], camPosition);
    return frameSubject(take, { ...subject, sideOf: pointOnSide(first.position, second.position, side) });
}
