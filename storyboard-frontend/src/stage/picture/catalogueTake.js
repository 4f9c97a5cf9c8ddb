import { rotationTowards } from 'storyboard-core/camera/view.js';
import { jointsOf } from 'storyboard-core/catalogue/figures.js';
import { DEFAULT_CAMERA, DEFAULT_DETAILS } from 'storyboard-core/project/take.js';
import { Box3, Euler, Matrix4, Vector3 } from 'three';
import { posedBounds, vector } from './placement.js';

const DEFAULT_SCENE = { timeOfDay: 'day', sunAngle: 0.7, groundColor: null, styleId: null, styleIntensity: 100 };
const LENS = { sensor: 'ff35', focalMm: 85 };
const SEAT_HEIGHT = 0.4;
const SPREAD = 18 / LENS.focalMm;
const ANGLES = {
    above: { yaw: 0.4, pitch: 0.75 },
    // `heads` is the picture's height in head heights, and `drop` how far its middle lies below the head's.
    face: { yaw: 0.25, pitch: 0.03, heads: 1.7, drop: 0.08 },
    bust: { yaw: 0.3, pitch: 0.05, heads: 2.8, drop: 0.55 },
};

/** A whole take from as few fields as are given. */
export function sceneTake({ objects = [], camera, scene, backdrop = null }) {
    const placed = { position: [0, 0, 0], rotation: [0, 0, 0], scale: [1, 1, 1] };
    return {
        sceneId: null,
        shotId: null,
        camera: { ...DEFAULT_CAMERA, ...DEFAULT_DETAILS, sensor: 'ff35', aspect: 1.77, ...camera },
        backdrop,
        scene: { ...DEFAULT_SCENE, ...scene },
        objects: objects.map((fields, at) => ({ id: `object${at}`, ...placed, ...fields })),
        hiddenObjects: [],
    };
}

const boundsOfAll = (take) => take.objects.reduce((all, object) => all.union(posedBounds(object, take)), new Box3());

/** Flat things read best from above, and long ones from the side, unless they lie on the floor. */
function bestAngle(take) {
    const { x: width, y: height, z: depth } = boundsOfAll(take).getSize(new Vector3());
    const isProp = take.objects.every(({ kind }) => kind === 'prop');
    const isStanding = isProp && height > SEAT_HEIGHT;
    const isFlat = !isStanding && height < 0.25 * Math.max(width, depth);
    return { yaw: depth > 1.6 * width ? 0.95 : 0.55, pitch: isFlat ? 0.95 : 0.3 };
}

function headShot(take, { heads, drop }) {
    const { headTop, chin } = jointsOf(take.objects[0], take);
    const headHeight = vector(headTop).distanceTo(vector(chin));
    const target = vector(headTop).lerp(vector(chin), 0.5 + drop);
    return { target, distance: (heads * headHeight) / 2 / SPREAD };
}

function wholeShot(take, turn, ratio) {
    const bounds = boundsOfAll(take);
    if (bounds.isEmpty()) return { target: new Vector3(), distance: 5 };
    const target = bounds.getCenter(new Vector3());
    const { min, max } = bounds.translate(target.clone().negate());
    const unturn = new Matrix4().makeRotationFromEuler(turn).invert();
    const fitting = (corner) => {
        const pick = (axis) => (corner & (1 << axis) ? min : max).getComponent(axis);
        const { x, y, z } = new Vector3(pick(0), pick(1), pick(2)).applyMatrix4(unturn);
        return z + (1.1 * Math.max(Math.abs(x), Math.abs(y) * ratio)) / SPREAD;
    };
    return { target, distance: Math.max(0.15, ...Array.from({ length: 8 }, (_, corner) => fitting(corner))) };
}

/** Some objects on a light, seamless ground, framed for a picture `ratio` times as wide as it is tall. */
export function catalogueTake(objects, framing = 'whole', ratio = 1) {
    const lifted = objects.map((fields) => (fields.kind === 'light' ? { position: [0, 0.3, 0], ...fields } : fields));
    const take = sceneTake({
        objects: lifted,
        scene: { timeOfDay: 'studio', sunAngle: -0.35, groundColor: '#f6f4f2' },
    });
    const angle = framing === 'whole' ? bestAngle(take) : ANGLES[framing];
    const turn = new Euler(-angle.pitch, angle.yaw, 0, 'YXZ');
    const { target, distance } = angle.heads ? headShot(take, angle) : wholeShot(take, turn, ratio);
    const camPosition = new Vector3(0, 0, distance).applyEuler(turn).add(target).toArray();
    const camera = {
        ...take.camera,
        ...LENS,
        camPosition,
        camRotation: rotationTowards(camPosition, target.toArray()),
    };
    return { ...take, camera, isCatalogue: true };
}
