import { moveNameOf, shotSizeOf } from '../camera/describe.js';
import { SENSORS, aspectLabel } from '../camera/lens.js';
import { linesOf, sceneOf, shotNumberOf } from '../project/selectors.js';
import { formatLength } from '../project/units.js';

const trimmed = (value) => String(Number(value.toFixed(1)));

export function linesOfShot(parts, take) {
    const covered = new Set(take.camera.lineIds);
    return linesOf(parts, take.sceneId).filter(({ id }) => covered.has(id));
}

export const spellLine = ({ speaker, text }) => (speaker ? `${speaker}: ${text}` : text);

/** A stored shot in words, by board field. */
export function shotFacts(parts, take, units) {
    const { camera, sceneId, shotId } = take;
    const scene = sceneOf(parts, sceneId);
    return {
        scene: scene.displayNumber,
        number: shotNumberOf(parts, sceneId, shotId),
        heading: scene.heading,
        size: shotSizeOf(take),
        sensor: SENSORS[camera.sensor].label,
        lens: `${trimmed(camera.focalMm)} mm`,
        ratio: aspectLabel(camera.aspect),
        height: formatLength(camera.camPosition[1], units),
        fStop: `f/${trimmed(camera.fStop)}`,
        move: moveNameOf(take) ?? '',
        duration: `${trimmed(camera.durationSec)} s`,
        notes: camera.notes.trim(),
        lines: linesOfShot(parts, take).map(spellLine).join('\n'),
    };
}
