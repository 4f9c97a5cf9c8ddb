import { useNavigation } from '@react-navigation/native';
import { PROJECT_FILE, writeProjectFile } from 'storyboard-core/project/projectFile.js';
import { fetchFileHost } from '../../api/account.js';
import { breathe } from '../../storage/breathe.js';
import { library, sync } from '../../storage/library.js';
import { askChoice, askToConfirm } from '../../utilities/dialogs.js';
import { showBusy, showMessage, showingErrors } from '../../utilities/messages.js';
import { passPaywall } from '../../utilities/plan.js';
import { shareFile } from '../../utilities/shareFile';
import { STORAGE_PLACES } from '../../utilities/storagePlaces.js';

const LEAVING_SERVER = {
    title: 'Keep it only on this device?',
    message:
        'Once all of it is here, it leaves your account. Your other devices and anyone you shared it with lose it.',
    confirmLabel: 'Move',
};

// Offline there is no telling, and the project's status says so later.
const lacksFileHost = () =>
    fetchFileHost().then(
        ({ linked, hasDefault }) => !linked && !hasDefault,
        () => false,
    );

async function move(project, navigation) {
    const storage = await askChoice({
        title: `Move “${project.title}”`,
        message: 'The old copy goes only once the new one is confirmed.',
        choices: STORAGE_PLACES.filter(({ value }) => value !== project.storage),
    });
    if (!storage || (storage === 'local' && project.remoteId && !(await askToConfirm(LEAVING_SERVER)))) return;
    await library.move(project.id, storage);
    if (storage === 'filehost' && sync.hasAccount && (await lacksFileHost())) return navigation.navigate('FileHost');
    if (sync.hasAccount || (storage === 'local' && !project.remoteId)) return;
    showMessage('It moves once you sign in.', { label: 'Sign in', onPress: () => navigation.navigate('SignIn') });
}

export const moveItem = (project, navigation) =>
    project.role === 'owner' && {
        icon: 'cloud-upload-outline',
        label: 'Move to…',
        onPress: () => move(project, navigation),
    };

/** The message ends with the packing, since the share sheet may then stay open. */
async function* packed(projectId) {
    const endBusy = showBusy('Packing the project file…');
    try {
        yield* writeProjectFile(await library.contents(projectId), breathe);
    } finally {
        endBusy();
    }
}

export async function shareProjectFile({ id, title }) {
    const pieces = packed(id);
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
            project.isViewOnly && {
                icon: 'lock-open-variant-outline',
                label: 'Allow editing',
                onPress: () => allowEditing(project),
            },
            moveItem(project, navigation),
            { icon: 'file-send-outline', label: 'Share project file', onPress: () => shareProjectFile(project) },
            project.role !== 'view' && {
                icon: 'history',
                label: 'Restore points',
                onPress: () => showRestorePoints(project),
            },
        ];
    };
}
