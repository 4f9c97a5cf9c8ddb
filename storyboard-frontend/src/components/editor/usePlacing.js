import { addObject } from 'storyboard-core/project/objectEdits.js';
import { placeNew } from 'storyboard-core/set/placing.js';
import { whereViewLooks } from '../../stage/gestures/viewMoves.js';
import { useEditor } from './EditorContext.js';
import { useGrid } from './editorSettings.js';

/** Returns `place(fields)`, which adds an object where the view is looking, selects it, and says whether it did. */
export default function usePlacing() {
    const { stage, take, editScene, changeView } = useEditor();
    const grid = useGrid();
    return (fields) => {
        if (!stage) return false;
        const { asset, ...placed } = placeNew(take, fields, { ...whereViewLooks(stage), grid });
        const outcome = editScene(`Add ${placed.name}`, (tx, cursor) => addObject(tx, cursor, placed));
        if (outcome) changeView({ selectedIds: [outcome.result.id], isSelectingSeveral: false, endOf: null });
        return Boolean(outcome);
    };
}
