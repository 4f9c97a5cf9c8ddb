import { placementOf } from '../camera/operate.js';
import { changeObjects } from '../project/objectEdits.js';
import { changeSetup } from '../project/setupEdits.js';
import { isBlocked, objectInTake, pickFields } from '../project/take.js';

// A change is what one gesture does: `{ camera, objects }`, with each object's new fields under its id.
// The stage previews it as it is, and it is stored once, when the finger lifts.

const MARK_FIELDS = ['position', 'rotation'];

export function applyChange(tx, cursor, { camera, objects = {} }) {
    if (camera) changeSetup(tx, cursor, { shot: camera });
    changeObjects(tx, cursor, objects);
}

function asEndMark(object, fields) {
    const moved = pickFields(fields, MARK_FIELDS);
    if (!isBlocked(object) || !Object.keys(moved).length) return fields;
    return { endMark: { ...pickFields(object.endMark ?? object, MARK_FIELDS), ...moved } };
}

/** The same change made at the end of the shot: it sets the end camera and end marks, and leaves the start alone. */
export function asEndOfMove(take, { camera, objects = {} }) {
    const marks = Object.entries(objects).map(([id, fields]) => [id, asEndMark(objectInTake(take, id), fields)]);
    return {
        camera: camera && { move: placementOf({ ...take.camera, ...take.camera.move, ...camera }) },
        objects: Object.fromEntries(marks),
    };
}

/** The set pieces whose place a change alters in every shot, as they stand before it. */
export function setPiecesMovedBy(take, { objects = {} }) {
    const isPlacement = ({ position, rotation, scale }) => Boolean(position || rotation || scale);
    return take.objects.filter((object) => !isBlocked(object) && isPlacement(objects[object.id] ?? {}));
}
