import { objectsOf, scenesOf } from 'storyboard-core/project/selectors.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { copySet, isSetPiece } from 'storyboard-core/screenplay/sceneCopies.js';
import { otherScenesAtLocation } from 'storyboard-core/screenplay/sceneSearch.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { askChoice } from '../../utilities/dialogs.js';
import { showingErrors, showMessage } from '../../utilities/messages.js';
import { countSceneAsEdited, passPaywall } from '../../utilities/plan.js';
import { useEdit, useSession } from '../../utilities/projectHooks.js';

export const sceneOption = (scene) => ({ value: scene, label: `${scene.displayNumber}  ${scene.heading}` });

const hasSet = (parts, { id }) => objectsOf(parts, id).some(isSetPiece);

/** Resolves to the scenes to copy to and whether their own sets go, or null if cancelled. */
async function settleClashes(parts, targets) {
    const bare = targets.filter((scene) => !hasSet(parts, scene));
    if (bare.length === targets.length) return { targets, replace: false };
    const builtCount = targets.length - bare.length;
    const gentler = bare.length
        ? { label: 'Only the scenes without one', value: { targets: bare, replace: false } }
        : { label: 'Keep both', value: { targets, replace: false } };
    return askChoice({
        title: builtCount === 1 ? 'One scene has a set already' : `${builtCount} scenes have a set already`,
        message: 'Actors and shots stay either way.',
        choices: [gentler, { label: 'Replace', look: 'plain', value: { targets, replace: true } }],
    });
}

/** Returns `menuItemsFor(scene)`. `showPicker` takes PickerDialog's props. */
export default function useSetCopies(showPicker) {
    const session = useSession();
    const edit = useEdit();

    const copy = showingErrors((source, offered) =>
        session.withScenes(
            [source, ...offered].map(({ id }) => id),
            async (parts) => {
                if (!hasSet(parts, source)) throw new Refusal(`Scene ${source.displayNumber} has no set to copy yet.`);
                const { targets, replace } = (await settleClashes(parts, offered)) ?? {};
                const sceneIds = targets?.map(({ id }) => id);
                if (!sceneIds || !passPaywall({ action: 'editScenes', sceneIds }, session)) return;
                const recipe = (tx) => sceneIds.forEach((toId) => copySet(tx, { fromId: source.id, toId, replace }));
                if (!edit('Copy set', recipe)) return;
                sceneIds.forEach((sceneId) => countSceneAsEdited(session, sceneId));
                showMessage(`Copied the set of scene ${source.displayNumber} to ${counted(targets.length, 'scene')}`);
            },
        ),
    );

    function chooseSource(target, neighbours) {
        const { parts, shotCounts } = session.store.getState();
        const rank = (scene) => 2 * Boolean(shotCounts[scene.id]) + neighbours.includes(scene);
        const options = scenesOf(parts)
            .filter(({ id }) => id !== target.id)
            .sort((a, b) => rank(b) - rank(a))
            .map((scene) => ({ ...sceneOption(scene), detail: counted(shotCounts[scene.id] ?? 0, 'shot') }));
        showPicker({ title: 'Copy the set from', options, onPick: (source) => copy(source, [target]) });
    }

    return (scene) => {
        const { parts } = session.store.getState();
        const neighbours = otherScenesAtLocation(parts, scene.id);
        return [
            scenesOf(parts).length > 1 && {
                icon: 'home-import-outline',
                label: 'Copy a set from…',
                onPress: () => chooseSource(scene, neighbours),
            },
            neighbours.length > 0 && {
                icon: 'home-export-outline',
                label: `Apply this set to ${counted(neighbours.length, 'other scene')} here`,
                onPress: () => copy(scene, neighbours),
            },
        ];
    };
}
