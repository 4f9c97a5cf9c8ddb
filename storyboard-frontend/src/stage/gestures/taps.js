import { changeObject } from 'storyboard-core/project/objectEdits.js';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { isArchitecture, toLocal } from 'storyboard-core/set/footprint.js';
import { shotMarks } from 'storyboard-core/set/plan.js';
import { withNewOpening } from 'storyboard-core/set/rooms.js';
import { showMessage } from '../../utilities/messages.js';
import { labelSpots } from '../overlays/labelSpots.js';
import { handleAt } from './chooseDrag.js';
import { pickNear, wallUnder } from './pickNear.js';
import { centreOn, glideTo, groundAt, viewOfSet } from './viewMoves.js';

const LETTER_REACH = 16;

function cutOpening({ stage, tool, editScene }, point) {
    const wall = wallUnder(stage, point);
    if (!wall) return showMessage(`Tap on a wall to put a ${tool} in it.`);
    const [offset] = toLocal(wall, groundAt(stage, point));
    editScene(`Add ${tool}`, (tx, cursor) =>
        changeObject(tx, cursor, wall.id, { openings: withNewOpening(wall, tool, offset) }),
    );
}

function shotLetterAt({ stage, parts, sceneId }, { x, y }) {
    return Object.entries(labelSpots(stage, shotMarks(shotsOf(parts, sceneId))))
        .map(([id, spot]) => ({ id, gap: Math.hypot(spot.x - x, spot.y - y) }))
        .sort((a, b) => a.gap - b.gap)
        .find(({ gap }) => gap < LETTER_REACH);
}

export const toggled = (ids, id) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

function objectAt({ stage, shownTake }, point) {
    const id = pickNear(stage, point);
    return shownTake.objects.find((object) => object.id === id);
}

function selectAt(editor, point) {
    const { selection, isSelectingSeveral, select, mode } = editor;
    const object = objectAt(editor, point);
    if (isSelectingSeveral) return object && object.kind !== 'floor' && select(toggled(selection, object.id));
    // The floor is under nearly every tap, and in a shot so are the walls: a tap on them lets go of the selection.
    const isBackground =
        (object?.kind === 'floor' && selection.length > 0) || (mode === 'camera' && object && isArchitecture(object));
    const letsGo = !object || isBackground;
    select(letsGo ? [] : [object.id]);
}

export function onTap(editor, context, point) {
    const { stage, tool, question, mode } = editor;
    if (question) {
        const object = objectAt(editor, point);
        return object && question.answer(object.id);
    }
    if (tool) return (tool === 'door' || tool === 'window') && cutOpening(editor, point);
    if (handleAt(context, point)) return;
    if (pickNear(stage, point) === 'camera') return editor.setMode('camera');
    const shot = mode === 'top' && shotLetterAt(editor, point);
    return shot ? editor.showShot(shot.id) : selectAt(editor, point);
}

/** Centres on what was tapped, or on the whole set. */
export function onDoubleTap(editor, context, point) {
    const { stage, tool, mode, shownTake, isSelectingSeveral } = editor;
    if (tool || mode === 'camera' || isSelectingSeveral) return;
    const object = objectAt(editor, point);
    if (object && object.kind !== 'floor') return centreOn(stage, [object]);
    editor.select([]);
    glideTo(stage, viewOfSet(stage, shownTake, mode));
}

/** Adds what is held down to the selection, and goes on adding with each tap. */
export function onLongPress(editor, context, point) {
    const object = !editor.tool && !handleAt(context, point) && objectAt(editor, point);
    if (!object || object.kind === 'floor' || !editor.canEdit) return;
    editor.changeView({ isSelectingSeveral: true, selectedIds: [...new Set([...editor.selection, object.id])] });
}
