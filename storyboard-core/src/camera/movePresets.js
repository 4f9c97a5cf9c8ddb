import { bodyOf } from './body.js';
import { horizontalFov, verticalFov } from './lens.js';
import { dolly, pan, pedestal, placementOf, tilt, truck, zoom } from './operate.js';
import { featuredIn, subjectDistanceOf } from './subject.js';
import { middleOf, mix } from './vectors.js';
import { coverageOf } from './view.js';

const USUAL_DISTANCE_M = 4;

const reachOf = (take) => subjectDistanceOf(take) ?? USUAL_DISTANCE_M;

/** Along the line to the subject's eyes, so that they keep their place in the frame. */
function push(take, share) {
    const { camera } = take;
    const featured = featuredIn(take);
    if (!featured.length) return dolly(camera, share * USUAL_DISTANCE_M);
    const eyes = middleOf(featured.map((object) => bodyOf(object, take).eyes));
    // Towards two or more, a full push would lose the ones at the edges.
    const limited = featured.length > 1 && share > 0 ? share / 2 : share;

    return pedestal({ ...camera, camPosition: mix(camera.camPosition, eyes, limited) }, 0);
}

const slide = (take, share) => truck(take.camera, share * coverageOf(take.camera).width * reachOf(take));
const swing = ({ camera }, share) => pan(camera, share * horizontalFov(camera));
const nod = ({ camera }, share) => tilt(camera, share * verticalFov(camera));
const rise = (take, share) => pedestal(take.camera, share * coverageOf(take.camera).height * reachOf(take));

const preset = (label, operate, amount) => ({ label, endFor: (take) => placementOf(operate(take, amount)) });

/** Common moves, each sized to the frame. `endFor(take)` is the shot's `move`. */
export const MOVE_PRESETS = [
    preset('Dolly in', push, 0.4),
    preset('Dolly out', push, -0.7),
    preset('Pan left', swing, -0.5),
    preset('Pan right', swing, 0.5),
    preset('Truck left', slide, -0.4),
    preset('Truck right', slide, 0.4),
    preset('Tilt up', nod, 0.5),
    preset('Tilt down', nod, -0.5),
    preset('Pedestal up', rise, 0.4),
    preset('Pedestal down', rise, -0.4),
    preset('Zoom in', ({ camera }, factor) => zoom(camera, factor), 1.6),
    preset('Zoom out', ({ camera }, factor) => zoom(camera, factor), 1 / 1.6),
];
