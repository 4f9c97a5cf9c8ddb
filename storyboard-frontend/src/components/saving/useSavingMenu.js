import { useNavigation } from '@react-navigation/native';
import { PROJECT_FILE, writeProjectFile } from 'storyboard-core/project/projectFile.js';
import { breathe } from '../../storage/breathe.js';
import { library, sync } from '../../storage/library.js';
import { askChoice, askToConfirm } from '../../utilities/dialogs.js';
import { showMessage, showingErrors } from '../../utilities/messages.js';
import { passPaywall } from '../../utilities/plan.js';
import { shareFile } from '../../utilities/shareFile';
import { STORAGE_PLACES } from '../../utilities/storagePlaces.js';

const LEAVING_SERVER = {
    title: 'Keep it only on this device?',
    message:
        'Once all of it is here, it leaves your account. Your other devices and anyone you shared it with lose it.',
    confirmLabel: 'Move',
};

async function move(project, navigation) {
    const storage = await askChoice({
        title: `Move “${project.title}”`,
        message: 'The old copy goes only once the new one is confirmed.',
        choices: STORAGE_PLACES.filter(({ value }) => value !== project.storage),
    });
    if (!storage || (storage === 'local' && project.remoteId && !(await askToConfirm(LEAVING_SERVER)))) return;
    await library.move(project.id, storage);
    if (sync.hasAccount || (storage === 'local' && !project.remoteId)) return;
    showMessage('It moves once you sign in.', { label: 'Sign in', onPress: () => navigation.navigate('SignIn') });
}

export async function shareProjectFile({ id, title }) {
    showMessage('Packing the project file…');
    const pieces = writeProjectFile(await library.contents(id), breathe);
    await shareFile({ name: `${title}.${PROJECT_FILE.extension}`, mimeType: PROJECT_FILE.mimeType, pieces });
}

function allowEditing({ id }) {
    const allow = showingErrors(() => library.allowEditing(id));
    if (passPaywall({ action: 'addProject' }, null, allow)) allow();
}

/** Returns a function that gives the menu items about saving for one of the library's projects. */
export default function useSavingMenu() {
    const navigation = useNavigation();
    const showRestorePoints = ({ id }) => navigation.navigate('RestorePoints', { projectId: id });
    return (project) => {
        if (project.problem) return [];
        return [
            project.isViewOnly && { label: 'Allow editing', onPress: () => allowEditing(project) },
            project.role === 'owner' && { label: 'Move to…', onPress: () => move(project, navigation) },
            { label: 'Share project file', onPress: () => shareProjectFile(project) },
            project.role !== 'view' && { label: 'Restore points', onPress: () => showRestorePoints(project) },
        ];
    };
}
