import { Group, Ray, Scene, Vector3 } from 'three';
import { noteHeld, noteMovement } from './gestureActivity.js';
import Monitor from './picture/Monitor.js';
import { pickAlong } from './picture/picking.js';
import { CAMERA_ID, cameraAsObject, posedBounds, shownObjects, vector } from './picture/placement.js';
import { NO_SELECTION, frameRectOf, outlookOf } from './picture/views.js';

export { CAMERA_ID };

// How long after the last movement the fine picture is drawn.
const SETTLE_MS = 180;
const FIRST_VIEW = { mode: 'camera', target: [0, 1, 0], distance: 9, yaw: 0.5, pitch: 0.5 };

function withPreview(take, { take: whole = take, camera, scene, objects }) {
    return {
        ...whole,
        ...(camera && { camera: { ...whole.camera, ...camera } }),
        ...(scene && { scene: { ...whole.scene, ...scene } }),
        ...(objects && {
            objects: whole.objects.map((old) => (objects[old.id] ? { ...old, ...objects[old.id] } : old)),
        }),
    };
}

/** Controls one viewport. It outlives the GL contexts that are attached to it, and draws only when asked. */
export function createStage(firstTake, { isSeeThrough = false } = {}) {
    const overlay = new Group();
    const overlayScene = new Scene().add(overlay);
    const frameListeners = new Set();
    const shown = (take) => (isSeeThrough ? { ...take, isSeeThrough } : take);
    const state = { take: shown(firstTake), view: FIRST_VIEW, size: { width: 1, height: 1 } };
    let storedTake = firstTake;
    let lookingView = { ...FIRST_VIEW, mode: 'free' };
    let selection = NO_SELECTION;
    let insetRect = null;
    let outlook = null;
    let attachment = null;
    let isInteracting = false;
    let isDrawing = false;
    let isLastFrameFine = true;
    let settling = null;

    const invalidate = () => void (!isDrawing && attachment?.requestFrame());
    const frameRect = () => frameRectOf(state.take, state.view, state.size);

    function change(changes) {
        Object.assign(state, changes);
        outlook = null;
        invalidate();
    }

    function currentOutlook() {
        if (!outlook) {
            const { width, height } = frameRect();
            outlook = outlookOf(state.take, state.view, width / height);
        }
        return outlook;
    }

    function settle() {
        clearTimeout(settling);
        settling = null;
        if (!isInteracting && !isLastFrameFine) invalidate();
    }

    function move(changes) {
        noteMovement();
        clearTimeout(settling);
        settling = setTimeout(settle, SETTLE_MS);
        change(changes);
    }

    function currentInset() {
        if (!insetRect) return null;
        const viewpoint = state.view.mode === 'camera' ? lookingView : { mode: 'camera' };
        return { ...insetRect, viewpoint, key: JSON.stringify([insetRect, viewpoint]) };
    }

    function metresPerPoint(point) {
        const { camera } = currentOutlook();
        const depth = camera.isPerspectiveCamera ? -vector(point).applyMatrix4(camera.matrixWorldInverse).z : 1;
        return (2 * Math.max(depth, 0.01)) / camera.projectionMatrix.elements[0] / frameRect().width;
    }

    function rayAt(x, y) {
        const { camera } = currentOutlook();
        const rect = frameRect();
        const near = new Vector3((2 * (x - rect.x)) / rect.width - 1, 1 - (2 * (y - rect.y)) / rect.height, -1);
        near.unproject(camera);
        if (!camera.isPerspectiveCamera) return new Ray(near, new Vector3(0, -1, 0));
        return new Ray(camera.position.clone(), near.sub(camera.position).normalize());
    }

    function pickable() {
        const { isPicture, dropped } = currentOutlook();
        const objects = shownObjects(state.take);
        // Of what is dropped, a floor loses only its ceiling, and outside the camera view a wall leaves a stub.
        const seen = objects.filter(
            ({ id, kind }) => !dropped.has(id) || kind === 'floor' || (kind === 'wall' && !isPicture),
        );
        return isPicture ? seen.filter(({ kind }) => kind !== 'light') : [...seen, cameraAsObject(state.take)];
    }

    const stage = {
        overlay,
        invalidate,
        frameRect,
        metresPerPoint,
        rayAt,
        get take() {
            return state.take;
        },
        get view() {
            return state.view;
        },
        get size() {
            return state.size;
        },
        get viewCamera() {
            return currentOutlook().camera;
        },

        setSize: (size) => size.width > 0 && size.height > 0 && change({ size }),
        setTake(take) {
            if (take === storedTake) return;
            storedTake = take;
            change({ take: shown(take) });
        },
        preview(changes) {
            if (changes) move({ take: shown(withPreview(storedTake, changes)) });
            else change({ take: shown(storedTake) });
        },
        setView(changes) {
            const view = { ...state.view, ...changes };
            if (view.mode !== 'camera') lookingView = view;
            else lookingView = { ...view, mode: lookingView.mode };
            (view.mode === state.view.mode ? move : change)({ view });
        },
        setSelection(ids) {
            selection = new Set(ids);
            invalidate();
        },
        setInset(rect) {
            insetRect = rect;
            invalidate();
        },
        setInteracting(isOn) {
            isInteracting = isOn;
            noteHeld(stage, isOn);
            if (!isOn && !settling) settle();
        },
        onFrame(listener) {
            frameListeners.add(listener);
            return () => frameListeners.delete(listener);
        },

        pick(x, y, { ignore = [] } = {}) {
            const objects = pickable().filter(({ id }) => !ignore.includes(id));
            return pickAlong(rayAt(x, y), objects, state.take, { dropped: currentOutlook().dropped, metresPerPoint });
        },
        project(point) {
            const { camera } = currentOutlook();
            const rect = frameRect();
            const seen = vector(point).applyMatrix4(camera.matrixWorldInverse);
            const isInFront = seen.z < 0;
            const { x, y } = seen.applyMatrix4(camera.projectionMatrix);
            return { x: rect.x + ((x + 1) / 2) * rect.width, y: rect.y + ((1 - y) / 2) * rect.height, isInFront };
        },
        boundsOf(id) {
            const object =
                id === CAMERA_ID ? cameraAsObject(state.take) : state.take.objects.find((one) => one.id === id);
            return object ? posedBounds(object, state.take) : null;
        },

        /** Gives the stage a GL context. Returns its `drawFrame`, to be called after `requestFrame`, and `detach`. */
        attach(renderer, { assets, requestFrame }) {
            const monitor = new Monitor(renderer, assets, invalidate);
            const own = { requestFrame };
            attachment = own;
            return {
                drawFrame() {
                    isDrawing = true;
                    try {
                        for (const listener of frameListeners) listener();
                    } finally {
                        isDrawing = false;
                    }
                    isLastFrameFine = !isInteracting && !settling;
                    const layout = { outlook: currentOutlook(), rect: frameRect(), inset: currentInset() };
                    const frame = { ...state, ...layout, selection, overlay: overlayScene, isFine: isLastFrameFine };
                    if (monitor.draw(frame)) requestFrame();
                },
                detach() {
                    monitor.dispose();
                    if (attachment !== own) return;
                    attachment = null;
                    stage.setInteracting(false);
                },
            };
        },
    };
    return stage;
}
