import { sceneOf } from 'storyboard-core/project/selectors.js';
import { showMessage, showingErrors } from '../../utilities/messages.js';
import { useSession, useSessionState } from '../../utilities/projectHooks.js';
import { useEditor } from './EditorContext.js';

/** Button props for Undo and Redo. The history is the project's, so a step taken in another scene says where. */
export default function useUndoButtons() {
    const session = useSession();
    const { sceneId, changeView } = useEditor();
    const canUndo = useSessionState(({ undoLabel }) => Boolean(undoLabel));
    const canRedo = useSessionState(({ redoLabel }) => Boolean(redoLabel));
    const step = (direction, verb) =>
        showingErrors(async () => {
            changeView({ setChange: null });
            const { label, sceneIds = [] } = (await session[direction]()) ?? {};
            const elsewhere = !sceneIds.includes(sceneId) && sceneOf(session.store.getState().parts, sceneIds[0]);
            if (elsewhere) showMessage(`${verb} “${label}” in scene ${elsewhere.displayNumber}`);
        });
    return [
        { icon: 'undo', label: 'Undo', disabled: !canUndo, onPress: step('undo', 'Undid') },
        { icon: 'redo', label: 'Redo', disabled: !canRedo, onPress: step('redo', 'Redid') },
    ];
}
