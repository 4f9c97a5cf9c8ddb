import { rotationTowards } from 'storyboard-core/camera/view.js';
import { JOINT_HANDLES, dragJoint, jointsOf } from 'storyboard-core/catalogue/figures.js';
import { MathUtils, Plane, Spherical, Vector3 } from 'three';
import { catalogueTake } from '../../stage/picture/catalogueTake.js';
import { posedBounds } from '../../stage/picture/placement.js';

const LENS = { focalMm: 70, aspect: 1.33 };
// The picture's height over the camera's distance.
const SPREAD = 27 / LENS.focalMm;
// Metres from the picture's top to its foot. The least for a whole figure lets a change of height be seen.
const SPANS = { face: 0.46, leastWhole: 2.05 };
const RADIANS_PER_POINT = 0.011;
const PITCH = { min: -0.15, max: 1.1 };
const KEY_LIGHT_TURN = -0.7;
const GRAB_POINTS = 26;

export const FIRST_ANGLE = { yaw: 0.35, pitch: 0.1 };

function framingOf(take, isClose) {
    const [character] = take.objects;
    if (isClose) return { target: new Vector3(...jointsOf(character, take).head), span: SPANS.face };
    // The catalogue pose is framed, so that the picture holds still while a limb is dragged.
    const bounds = posedBounds({ ...character, poseAdjust: null, gazePoint: null }, take);
    const span = Math.max(SPANS.leastWhole, bounds.max.y * 1.16);
    return { target: bounds.getCenter(new Vector3()).setY(Math.min(span * 0.45, bounds.max.y * 0.7)), span };
}

/** The camera and key light for seeing a take's first object from this angle. */
function viewFrom(take, { yaw, pitch }, isClose) {
    const { target, span } = framingOf(take, isClose);
    const camPosition = new Vector3()
        .setFromSpherical(new Spherical(span / SPREAD, Math.PI / 2 - pitch, yaw))
        .add(target)
        .toArray();
    return {
        camera: { ...take.camera, ...LENS, camPosition, camRotation: rotationTowards(camPosition, target.toArray()) },
        scene: { ...take.scene, sunAngle: yaw + KEY_LIGHT_TURN },
    };
}

export function turntableTake(objects, angle, isClose) {
    const take = catalogueTake(objects);
    return { ...take, ...viewFrom(take, angle, isClose) };
}

/** Where each joint's handle is on the screen. */
export function handleSpots(stage) {
    const joints = jointsOf(stage.take.objects[0], stage.take);
    return Object.fromEntries(JOINT_HANDLES.map(({ joint, landmark }) => [joint, stage.project(joints[landmark])]));
}

// A drag is a function from the finger's place to `{ preview, angle }` or `{ preview, changes }`.

export function turningDrag(stage, from, start, isClose) {
    return (to) => {
        const pitch = MathUtils.clamp(start.pitch + (to.y - from.y) * RADIANS_PER_POINT * 0.5, PITCH.min, PITCH.max);
        const angle = { yaw: start.yaw - (to.x - from.x) * RADIANS_PER_POINT, pitch };
        return { angle, preview: viewFrom(stage.take, angle, isClose) };
    };
}

/** The drag of the joint under a finger, in the plane that faces the camera. Null if no joint is there. */
export function jointDrag(stage, from) {
    const spots = handleSpots(stage);
    const gap = ({ joint }) => Math.hypot(spots[joint].x - from.x, spots[joint].y - from.y);
    const handle = JOINT_HANDLES.reduce((nearest, next) => (gap(next) < gap(nearest) ? next : nearest));
    if (gap(handle) > GRAB_POINTS) return null;

    const { take } = stage;
    const [character] = take.objects;
    const grabbed = new Vector3(...jointsOf(character, take)[handle.landmark]);
    const plane = new Plane().setFromNormalAndCoplanarPoint(stage.viewCamera.getWorldDirection(new Vector3()), grabbed);
    const under = ({ x, y }) => stage.rayAt(x, y).intersectPlane(plane, new Vector3());
    const start = under(from);
    const isHead = handle.joint === 'head';
    return (to) => {
        const poseAdjust = dragJoint(character, handle.joint, under(to).sub(start).toArray(), take);
        return {
            name: handle.name,
            // A head that is turned by hand stops following its target.
            changes: { poseAdjust, ...(isHead && { lookAt: null }) },
            preview: { objects: { [character.id]: { poseAdjust, ...(isHead && { gazePoint: null }) } } },
        };
    };
}
