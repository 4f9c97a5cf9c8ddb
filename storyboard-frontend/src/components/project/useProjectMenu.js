import { useNavigation } from '@react-navigation/native';
import { projectOf } from 'storyboard-core/project/selectors.js';
import { useCanEdit, useProject, useSession, useSessionState } from '../../utilities/projectHooks.js';
import useMenu from '../../utilities/useMenu.js';

export default function useProjectMenu() {
    const navigation = useNavigation();
    const { projectId } = useSession();
    const { title, scriptAssetId } = useProject(projectOf);
    const role = useSessionState((state) => state.role);
    const canEdit = useCanEdit();
    const showMenu = useMenu();
    const opens = (screen) => () => navigation.navigate(screen, { projectId });

    return () =>
        showMenu(title, [
            role === 'owner' && { label: 'Share', onPress: opens('ShareProject') },
            canEdit && {
                label: scriptAssetId ? 'Import revised script' : 'Import script',
                onPress: opens('ScriptImport'),
            },
            canEdit && { label: 'Restore points', onPress: opens('RestorePoints') },
        ]);
}
