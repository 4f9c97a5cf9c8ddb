import { useNavigation } from '@react-navigation/native';
import { sceneOf, shotsOf } from 'storyboard-core/project/selectors.js';
import useMenu from '../../utilities/useMenu.js';
import useArSupport from '../ar/useArSupport.js';
import useDraftScene from '../draft/useDraftScene.js';
import useSetCopies from '../project/useSetCopies.js';
import { useEditor } from './EditorContext.js';
import { useEditorSettings } from './editorSettings.js';
import useBackdropMenu from './useBackdropMenu.js';

/** Returns the function that shows what can be done with the scene as a whole. `showPicker` takes PickerDialog's props. */
export default function useSceneMenu(title, showPicker) {
    const editor = useEditor();
    const navigation = useNavigation();
    const showMenu = useMenu();
    const setCopiesFor = useSetCopies(showPicker);
    const draft = useDraftScene();
    const hasAr = useArSupport();
    const showBackdropMenu = useBackdropMenu();
    const snaps = useEditorSettings((settings) => settings.snaps);
    const { projectId, sceneId, cursor, parts, canEdit, hasChanges } = editor;
    const hasShots = shotsOf(parts, sceneId).length > 0;

    const openAtShot = (screen) => () => navigation.navigate(screen, { projectId, sceneId, shotId: cursor.shotId });
    const openWhenSettled = (screen) => async () => {
        if (await editor.settleSetup()) navigation.navigate(screen, { projectId, sceneId });
    };

    return () =>
        showMenu(title, [
            draft && { icon: 'auto-fix', label: 'Draft coverage', onPress: draft },
            (hasShots || hasChanges) && {
                icon: 'play-circle-outline',
                label: 'Play',
                onPress: openWhenSettled('Playback'),
            },
            (hasShots || hasChanges) && { icon: 'export-variant', label: 'Export', onPress: openWhenSettled('Export') },
            hasShots && { icon: 'compare', label: 'Compare shots', onPress: openAtShot('CompareShots') },
            canEdit && hasAr && { icon: 'cube-scan', label: 'AR', onPress: openAtShot('ArMode') },
            canEdit && { icon: 'palette-outline', label: 'Style', onPress: () => editor.openPanel('style') },
            canEdit && { icon: 'image-outline', label: 'Backdrop', onPress: showBackdropMenu },
            ...(canEdit ? setCopiesFor(sceneOf(parts, sceneId)) : []),
            canEdit && {
                icon: 'magnet',
                label: snaps ? 'Turn snapping off' : 'Turn snapping on',
                onPress: () => useEditorSettings.setState({ snaps: !snaps }),
            },
            {
                icon: 'gesture-tap',
                label: 'Show the gestures',
                onPress: () => useEditorSettings.setState({ hintedModes: [] }),
            },
            canEdit &&
                hasChanges && {
                    icon: 'backup-restore',
                    label: 'Discard changes',
                    destructive: true,
                    onPress: editor.discardChanges,
                },
        ]);
}
