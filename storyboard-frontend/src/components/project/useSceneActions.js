import { addScene, changeScene, deleteScene, moveScene } from 'storyboard-core/project/sceneEdits.js';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import { parseHeading } from 'storyboard-core/screenplay/heading.js';
import { duplicateScene } from 'storyboard-core/screenplay/sceneCopies.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { askToConfirm } from '../../utilities/dialogs.js';
import { passPaywall } from '../../utilities/plan.js';
import { useEdit, useSession } from '../../utilities/projectHooks.js';
import { askForScene } from './sceneForm.js';

/** What can be done to the scenes of the open project. Each action asks what it needs to, then edits. */
export default function useSceneActions() {
    const session = useSession();
    const edit = useEdit();
    const scenes = () => scenesOf(session.store.getState().parts);
    const editLoaded = (scene, label, recipe) => session.withScenes([scene.id], async () => edit(label, recipe));

    async function add(index) {
        if (!passPaywall({ action: 'addScene' }, session)) return null;
        const fields = await askForScene({ title: 'New scene', confirmLabel: 'Add', others: scenes() });
        if (!fields) return null;
        const timeOfDay = parseHeading(fields.heading).timeOfDay ?? 'day';
        return edit('Add scene', (tx) => addScene(tx, { ...fields, timeOfDay }, index))?.result;
    }

    async function rename(scene) {
        const fields = await askForScene({ title: `Scene ${scene.displayNumber}`, scene, others: scenes() });
        if (!fields) return;
        const numberFromScript = scene.numberFromScript && fields.number !== '';
        edit('Edit scene', (tx) => changeScene(tx, scene.id, { ...fields, numberFromScript }));
    }

    async function duplicate(scene) {
        if (!passPaywall({ action: 'addScene' }, session)) return;
        await editLoaded(scene, 'Duplicate scene', (tx) => duplicateScene(tx, scene.id));
    }

    async function remove(scene) {
        const shotCount = session.store.getState().shotCounts[scene.id];
        const question = {
            title: `Delete scene ${scene.displayNumber}?`,
            message: shotCount ? `Its set and ${counted(shotCount, 'shot')} go with it.` : scene.heading,
            confirmLabel: 'Delete',
        };
        if (await askToConfirm(question)) await editLoaded(scene, 'Delete scene', (tx) => deleteScene(tx, scene.id));
    }

    return {
        add,
        rename,
        duplicate,
        remove,
        move: (scene, toIndex) => edit('Move scene', (tx) => moveScene(tx, scene.id, toIndex)),
        setOmitted: (scene, omitted) =>
            edit(omitted ? 'Omit scene' : 'Restore scene', (tx) => changeScene(tx, scene.id, { omitted })),
    };
}
