import { addObject } from 'storyboard-core/project/objectEdits.js';
import { chooseDrag, chooseViewDrag } from './chooseDrag.js';
import { NO_GESTURE, useGesture } from './gestureStore.js';

function commit(editor, drag, change) {
    if (change.added?.length) {
        const outcome = editor.editScene(drag.label, (tx, cursor) =>
            change.added.forEach((fields) => addObject(tx, cursor, fields)),
        );
        if (outcome && editor.tool === 'room') editor.setTool(null);
    } else if (change.camera || change.objects) {
        editor.commitChange(drag.label, drag.finish?.(change) ?? change);
        if (drag.selects) editor.select(drag.selects);
    }
}

/**
 * Turns recognised gestures into one drag at a time. A drag is previewed on the stage while it lasts,
 * with other people's changes held back, and becomes a single edit when the last finger lifts.
 */
export function createTouchController(session) {
    let editor = null;
    let context = null;
    let current = null;
    let start = null;
    let hasDragged = false;

    function begin(drag) {
        hasDragged = true;
        if (!drag) return;
        current = { drag, change: null, releaseRemoteChanges: session.holdRemoteChanges() };
        context.stage.setInteracting(true);
        if (drag.selects) context.stage.setSelection(drag.selects);
    }

    function show(change) {
        if (!change) return;
        const { camera, objects, readout = null, draft = null } = change;
        current.change = change;
        useGesture.setState({ isEditing: true, handleId: current.drag.handleId, readout, draft });
        if (draft) context.stage.invalidate();
        else context.stage.preview({ camera, objects });
    }

    function end({ keeps }) {
        if (!current) return;
        const { drag, change, releaseRemoteChanges } = current;
        const { stage } = context;
        current = null;
        useGesture.setState(NO_GESTURE);
        if (drag.selects) stage.setSelection(editor.selection);
        if (change && keeps) commit(editor, drag, change);
        else if (change) stage.preview(null);
        stage.setInteracting(false);
        stage.invalidate();
        releaseRemoteChanges();
    }

    // A second finger means the view: whatever the first had started to move goes back.
    function giveWayToTwoFingers() {
        if (!current?.drag.takesTwoFingers) {
            end({ keeps: false });
            begin(chooseViewDrag(editor, context));
        }
        if (current) current.hadTwoFingers = true;
    }

    return {
        /** Call with the editor's state and what drags need of it, whenever either changes. */
        follow(latestEditor, latestContext) {
            editor = latestEditor;
            context = latestContext;
        },
        touchDown(point) {
            start = point;
            hasDragged = false;
        },
        // A finger that rested before it dragged has also made a long press, which is then no longer meant.
        tap: (handler, point) => !hasDragged && handler(editor, context, point),
        move(step) {
            if (step.fingers > 1) giveWayToTwoFingers();
            // Two fingers never lift together, and the last must not nudge what they have just set.
            else if (current?.hadTwoFingers) return;
            else if (!current) begin(chooseDrag(editor, context, start));
            show(current?.drag.move(step));
        },
        pinch(factor, focus) {
            giveWayToTwoFingers();
            show(current?.drag.pinch(factor, focus));
        },
        end,
    };
}
