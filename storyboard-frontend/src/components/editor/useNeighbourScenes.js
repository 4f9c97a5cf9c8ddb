import { useNavigation } from '@react-navigation/native';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import { useEditor } from './EditorContext.js';

/** Button props for the scenes before and after this one, in the same view. A changed setup waits in its scene. */
export default function useNeighbourScenes() {
    const navigation = useNavigation();
    const { parts, sceneId, mode } = useEditor();
    const scenes = scenesOf(parts).filter(({ id, omitted }) => id === sceneId || !omitted);
    const place = scenes.findIndex(({ id }) => id === sceneId);
    const buttonTo = (scene, icon, label) => ({
        icon,
        label,
        disabled: !scene,
        onPress: () => navigation.setParams({ sceneId: scene.id, shotId: undefined, view: mode }),
    });
    return [
        buttonTo(scenes[place - 1], 'chevron-left', 'Previous scene'),
        buttonTo(scenes[place + 1], 'chevron-right', 'Next scene'),
    ];
}
