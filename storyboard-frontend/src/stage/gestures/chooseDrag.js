import { isLandscape } from 'storyboard-core/set/actingArea.js';
import { isArchitecture } from 'storyboard-core/set/footprint.js';
import { TOUCH_SIZE } from '../../styles/theme.js';
import { carryCamera, operateCamera } from './cameraDrags.js';
import { slideObjects } from './objectDrags.js';
import { pickNear } from './pickNear.js';
import { drawRoom, drawWall } from './roomDrags.js';
import { orbit, panView, zoomView } from './viewMoves.js';

const DRAWING_TOOLS = { room: drawRoom, wall: drawWall };

function moveView({ stage }) {
    return {
        takesTwoFingers: true,
        move: ({ dx, dy, fingers }) => (fingers === 1 && stage.view.mode === 'free' ? orbit : panView)(stage, dx, dy),
        pinch: (factor, focus) => zoomView(stage, factor, focus),
    };
}

/** What two fingers do, and one finger on nothing in particular. */
export function chooseViewDrag(editor, context) {
    if (editor.mode !== 'camera') return moveView(context);
    return editor.canEdit ? operateCamera(context) : null;
}

export function handleAt({ stage, handles }, { x, y }) {
    const [nearest] = handles
        .map((handle) => ({ handle, spot: handle.locate(stage) }))
        .filter(({ spot }) => spot)
        .map(({ handle, spot }) => ({ handle, gap: Math.hypot(spot.x - x, spot.y - y) }))
        .sort((a, b) => a.gap - b.gap);
    return nearest?.gap <= TOUCH_SIZE / 2 + 4 ? nearest.handle : null;
}

// Actors and lights are there to be moved. A set piece in the 3D view has to be selected first, so that orbiting
// in a full room shifts nothing by accident. A close-up fills the camera's view, so there only handles move things.
function isLoose(object, { mode, selection }) {
    if (object.locked || mode === 'camera') return false;
    if (isArchitecture(object)) return object.kind === 'wall' && mode === 'top' && selection.includes(object.id);
    if (selection.includes(object.id) || (mode === 'top' && !isLandscape(object))) return true;
    return object.kind === 'character' || object.kind === 'light';
}

function dragWhatIsUnder(editor, context, start) {
    const id = pickNear(context.stage, start);
    if (id === 'camera') return carryCamera(context, start);
    const object = context.take.objects.find((candidate) => candidate.id === id);
    if (!object || !isLoose(object, editor)) return null;
    const isSelected = editor.selection.includes(id);
    const moving = isSelected ? editor.selected.filter(({ locked }) => !locked) : [object];
    return { ...slideObjects(context, start, moving), selects: isSelected ? null : [id] };
}

/** What one finger does, going by what it came down on. */
export function chooseDrag(editor, context, start) {
    if (!editor.canEdit || editor.question) return chooseViewDrag(editor, context);
    if (editor.tool) return DRAWING_TOOLS[editor.tool]?.(context, start) ?? chooseViewDrag(editor, context);
    const handle = handleAt(context, start);
    if (handle) return { ...handle.begin(context, start), handleId: handle.id };
    return dragWhatIsUnder(editor, context, start) ?? chooseViewDrag(editor, context);
}
