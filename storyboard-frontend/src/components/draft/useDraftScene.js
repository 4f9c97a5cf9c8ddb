import { draftScene } from 'storyboard-core/camera/coverage/draftScene.js';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { discardSetup } from 'storyboard-core/project/setupEdits.js';
import { useEditor } from '../editor/EditorContext.js';

/** Returns the function that drafts the editor's scene, or null if the scene already has shots. */
export default function useDraftScene() {
    const { parts, sceneId, take, canEdit, editScene, setShotId, setMode, showWholeSet } = useEditor();
    if (!canEdit || shotsOf(parts, sceneId).length) return null;
    return () => {
        const outcome = editScene('Draft coverage', (tx, cursor) => {
            draftScene(tx, sceneId, take);
            // Its blocking now lives on in the shots.
            discardSetup(tx, cursor);
            return shotsOf(tx.parts, sceneId)[0].id;
        });
        if (!outcome) return;
        setShotId(outcome.result);
        showWholeSet();
        setMode('camera');
    };
}
