import { useEffect } from 'react';
import { focalLabel, shotSizeOf } from 'storyboard-core/camera/describe.js';
import { countShotsShowing, keepChangeToShot } from 'storyboard-core/project/objectEdits.js';
import { useGesture } from '../../../stage/gestures/gestureStore.js';
import { useEditor } from '../EditorContext.js';
import useEditorLayout from '../useEditorLayout.js';
import GestureHints from './GestureHints.js';
import StageNote from './StageNote.js';

const SET_CHANGE_MS = 8000;

const TOOL_PROMPTS = {
    room: 'Drag from corner to corner',
    wall: 'Drag from end to end',
    door: 'Tap a wall to put a door in it',
    window: 'Tap a wall to put a window in it',
};

function SetChangeNote({ earlier, isPaint, shotCount }) {
    const { editScene, changeView } = useEditor();
    useEffect(() => {
        const timer = setTimeout(() => changeView({ setChange: null }), SET_CHANGE_MS);
        return () => clearTimeout(timer);
    }, [earlier, changeView]);
    const keepToShot = () =>
        editScene('Only this shot', (tx, cursor) =>
            earlier.forEach((object) => keepChangeToShot(tx, cursor, object.id, object)),
        );
    return (
        <StageNote
            text={`Changed ${shotCount} shots`}
            action={isPaint ? null : { label: 'Only this shot', onPress: keepToShot }}
        />
    );
}

/** The one thing most worth saying about what the editor is doing now. */
export default function StageNotes() {
    const editor = useEditor();
    const { parts, sceneId, take, mode, panel, selected, canEdit } = editor;
    const { question, tool, setTool, moveEnd, setMoveEnd, setChange } = editor;
    const { isShort } = useEditorLayout();
    const readout = useGesture((gesture) => gesture.readout);
    const done = (onPress) => ({ label: 'Done', onPress });
    if (readout) return <StageNote text={readout} />;
    if (question) {
        return <StageNote text={question.prompt} action={{ label: 'Cancel', onPress: () => question.answer(null) }} />;
    }
    if (tool) return <StageNote text={TOOL_PROMPTS[tool]} action={done(() => setTool(null))} />;
    if (moveEnd)
        return <StageNote text="Setting the end of the move" action={panel ? null : done(() => setMoveEnd(false))} />;
    const changedIds = setChange?.earlier.map(({ id }) => id);
    const shotCount = changedIds ? countShotsShowing(parts, sceneId, changedIds) : 0;
    if (shotCount > 1) return <SetChangeNote {...setChange} shotCount={shotCount} />;
    if (panel || selected.length) return null;
    // On its side a phone's view is all frame, with no room for a caption.
    const caption = mode === 'camera' && !isShort && (
        <StageNote text={[shotSizeOf(take), focalLabel(take.camera.focalMm)].filter(Boolean).join(' · ')} />
    );
    return canEdit || mode !== 'camera' ? <GestureHints mode={mode}>{caption}</GestureHints> : caption;
}
