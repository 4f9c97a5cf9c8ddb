import { letterbox } from 'storyboard-core/camera/lens.js';
import { distance } from 'storyboard-core/camera/vectors.js';
import { isFixedTo, separates, wildIds } from 'storyboard-core/catalogue/wildWalls.js';
import { freeCamera, planCamera, shotCamera } from './cameras.js';
import { vector } from './placement.js';

export const NO_SELECTION = new Set();

// An object's radius, in drawn pixels, from which it gets its full geometry.
const LARGE_PIXELS = { fine: 45, quick: 80 };
const FIXTURES = { camera: [], top: ['fixture', 'camera'], free: ['fixture', 'camera', 'frustum'] };

/** As in a doll's house: no ceilings, and no wall that stands between the eye and its own room, nor its fittings. */
function droppedForLooking({ objects }, { mode, target }, camera) {
    const eye = camera.position.toArray();
    const floors = objects.filter(({ kind }) => kind === 'floor');
    const roomOf = ({ position }) =>
        floors.reduce(
            (best, floor) =>
                best && distance(best, position) < distance(floor.position, position) ? best : floor.position,
            null,
        ) ?? vector(target).toArray();
    const walls = objects.filter(
        (object) => object.kind === 'wall' && (mode === 'top' || separates(object, eye, roomOf(object))),
    );
    // From above nothing seems to float, and the plan needs its doors and cupboards.
    const fittings = mode === 'top' ? [] : objects.filter((object) => walls.some((wall) => isFixedTo(wall, object)));
    return new Set([...floors, ...walls, ...fittings].map(({ id }) => id));
}

/** Where in a space of `size` the view goes: the letterbox of the camera view, or all of it. */
export const frameRectOf = (take, { mode }, size) =>
    mode === 'camera' && !take.isSeeThrough ? letterbox(size, take.camera.aspect) : { x: 0, y: 0, ...size };

/** A way of looking at a take: its `camera`, the walls and ceilings `dropped`, and the `shownFixtures`. */
export function outlookOf(take, viewpoint, ratio) {
    const { mode } = viewpoint;
    const isPicture = mode === 'camera';
    const camera = isPicture
        ? shotCamera(take.camera, ratio)
        : (mode === 'top' ? planCamera : freeCamera)(viewpoint, ratio);
    const dropped = isPicture ? wildIds(take) : droppedForLooking(take, viewpoint, camera);
    return { camera, isPicture, dropped, showsStubs: !isPicture, shownFixtures: FIXTURES[mode] };
}

/**
 * What the painter draws: an outlook at `size` points and `scale` pixels to the point. A fine view is for a
 * picture at rest; a quick one leaves out contact shading, depth of field and smoothing.
 */
export function viewOf(outlook, size, { name, scale, isFine, selection = NO_SELECTION }) {
    const [width, height] = [size.width, size.height].map((points) => Math.max(1, Math.round(points * scale)));
    const { camera } = outlook;
    const reach = (camera.projectionMatrix.elements[0] * width) / 2 / LARGE_PIXELS[isFine ? 'fine' : 'quick'];
    const isLarge = ({ center, radius }, leeway) =>
        radius * leeway * reach > (camera.isPerspectiveCamera ? center.distanceTo(camera.position) : 1);
    const sunMapSize = isFine && width > 700 ? 2048 : 1024;
    return { ...outlook, name, width, height, scale, isFine, selection, isLarge, sunMapSize };
}

/** A catalogue shows lamps as things, and opens a room as the free view does. */
export function catalogueOutlook(take, ratio) {
    const outlook = outlookOf(take, { mode: 'camera' }, ratio);
    const dropped = droppedForLooking(take, { target: take.camera.camPosition }, outlook.camera);
    return { ...outlook, dropped, showsStubs: true, shownFixtures: ['fixture'] };
}
