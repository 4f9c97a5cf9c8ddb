import { shotNumberOf } from 'storyboard-core/project/selectors.js';
import { discardSetup, newShot, updateShot } from 'storyboard-core/project/setupEdits.js';
import { changeShot } from 'storyboard-core/project/shotEdits.js';
import { askChoice } from '../../utilities/dialogs.js';

/** What can be done with the live setup: store it, write it to its shot, or let it go. */
export function shotCommands({ parts, cursor, setup, canEdit, editScene, setShotId }) {
    const shotNumber = shotNumberOf(parts, cursor.sceneId, cursor.shotId);

    function storeNewShot(details = {}) {
        const stored = editScene('New shot', (tx) => changeShot(tx, cursor.sceneId, newShot(tx, cursor).id, details));
        if (stored) setShotId(stored.result.id);
        return stored?.result ?? null;
    }

    const updateCurrentShot = (reach) => editScene(`Update ${shotNumber}`, (tx) => updateShot(tx, cursor, reach));

    // Letting go of changes is open to a scene that the free tier has locked.
    const discardChanges = () => editScene('Discard changes', discardSetup, { sceneId: undefined });

    async function settleSetup() {
        if (!setup || !canEdit) return true;
        const choices = [
            shotNumber && { label: `Update ${shotNumber}`, value: updateCurrentShot },
            { label: 'New shot', value: storeNewShot, look: shotNumber ? 'plain' : 'main' },
            { label: 'Discard', value: discardChanges, look: 'plain' },
        ];
        const settle = await askChoice({
            title: shotNumber ? `Keep your changes to ${shotNumber}?` : 'Keep this setup as a shot?',
            message: 'The camera or the blocking has changed, and no shot holds it yet.',
            choices: choices.filter(Boolean),
        });
        return Boolean(settle?.());
    }

    async function showShot(shotId) {
        if (shotId === cursor.shotId) return true;
        if (!(await settleSetup())) return false;
        setShotId(shotId);
        return true;
    }

    return { shotNumber, storeNewShot, updateCurrentShot, discardChanges, settleSetup, showShot };
}
