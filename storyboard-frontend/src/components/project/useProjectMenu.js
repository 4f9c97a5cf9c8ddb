import { useNavigation } from '@react-navigation/native';
import { projectOf } from 'storyboard-core/project/selectors.js';
import { library } from '../../storage/library.js';
import { useCanEdit, useProject, useSession, useSessionState } from '../../utilities/projectHooks.js';
import useMenu from '../../utilities/useMenu.js';
import { moveItem } from '../saving/useSavingMenu.js';

export default function useProjectMenu() {
    const navigation = useNavigation();
    const { projectId } = useSession();
    const { title, scriptAssetId } = useProject(projectOf);
    const role = useSessionState((state) => state.role);
    const canEdit = useCanEdit();
    const showMenu = useMenu();
    const opens = (screen) => () => navigation.navigate(screen, { projectId });

    const card = () => library.store.getState().projects.find(({ id }) => id === projectId);

    return () =>
        showMenu(title, [
            role === 'owner' && {
                icon: 'account-multiple-plus-outline',
                label: 'Share',
                onPress: opens('ShareProject'),
            },
            moveItem(card(), navigation),
            canEdit && {
                icon: 'file-document-outline',
                label: scriptAssetId ? 'Import revised script' : 'Import script',
                onPress: opens('ScriptImport'),
            },
            canEdit && { icon: 'history', label: 'Restore points', onPress: opens('RestorePoints') },
        ]);
}
