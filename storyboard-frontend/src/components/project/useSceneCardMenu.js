import { scenesOf } from 'storyboard-core/project/selectors.js';
import { useSession } from '../../utilities/projectHooks.js';
import useMenu from '../../utilities/useMenu.js';
import useSceneActions from './useSceneActions.js';
import useSetCopies, { sceneOption } from './useSetCopies.js';

/** Returns `showMenu(scene)`. `showPicker` takes PickerDialog's props. */
export default function useSceneCardMenu(showPicker) {
    const session = useSession();
    const showMenu = useMenu();
    const actions = useSceneActions();
    const setItemsFor = useSetCopies(showPicker);

    return (scene) => {
        const scenes = scenesOf(session.store.getState().parts);
        const place = scenes.findIndex(({ id }) => id === scene.id);
        const choosePlace = () => {
            const others = scenes.filter(({ id }) => id !== scene.id);
            const after = others.map((other, index) => ({ ...sceneOption(other), value: index + 1 }));
            showPicker({
                title: `Move scene ${scene.displayNumber} after`,
                options: [{ label: 'The start', value: 0 }, ...after],
                onPick: (toIndex) => actions.move(scene, toIndex),
            });
        };
        showMenu(`Scene ${scene.displayNumber}`, [
            { icon: 'pencil-outline', label: 'Edit heading and number', onPress: () => actions.rename(scene) },
            scenes.length > 1 && { icon: 'swap-vertical', label: 'Move after…', onPress: choosePlace },
            { icon: 'playlist-plus', label: 'Insert a scene after', onPress: () => actions.add(place + 1) },
            { icon: 'content-copy', label: 'Duplicate', onPress: () => actions.duplicate(scene) },
            ...setItemsFor(scene),
            {
                icon: 'format-strikethrough-variant',
                label: scene.omitted ? 'Restore' : 'Omit',
                onPress: () => actions.setOmitted(scene, !scene.omitted),
            },
            { icon: 'trash-can-outline', label: 'Delete', destructive: true, onPress: () => actions.remove(scene) },
        ]);
    };
}
