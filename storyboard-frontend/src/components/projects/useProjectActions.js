import { useNavigation } from '@react-navigation/native';
import { titleSchema } from 'storyboard-core/project/records/indexRecords.js';
import { library } from '../../storage/library.js';
import { askForm, askToConfirm } from '../../utilities/dialogs.js';
import { showingBusy, showingErrors } from '../../utilities/messages.js';
import { passPaywall } from '../../utilities/plan.js';
import { useSettings } from '../../utilities/settings.js';
import useMenu from '../../utilities/useMenu.js';
import openProjectFile from '../saving/openProjectFile.js';
import StorageField from '../saving/StorageField.js';
import useSavingMenu from '../saving/useSavingMenu.js';
import { startScriptImport } from '../script/startScriptImport.js';

const titleField = (initial) => ({
    name: 'title',
    label: 'Title',
    schema: titleSchema,
    initial,
    selectTextOnFocus: true,
});

/** Runs now if the plan allows another project, or else once the paywall has been passed. */
const asAnotherProject = (action) => passPaywall({ action: 'addProject' }, null, action) && action();

async function rename({ id, title }) {
    const answer = await askForm({ title: 'Rename project', fields: [titleField(title)], confirmLabel: 'Rename' });
    if (answer) await library.rename(id, answer.title);
}

function whatDeletingDoes({ problem, remoteId, role }) {
    if (problem) return 'It cannot be read, so it will be gone for good.';
    const comesBack = 'You can bring it back from Recently deleted for 30 days.';
    if (!remoteId) return comesBack;
    return `${role === 'owner' ? 'It also leaves your other devices and everyone you shared it with.' : 'You will leave the shared project.'} ${comesBack}`;
}

async function remove(project) {
    const question = {
        title: `Delete “${project.title}”?`,
        message: whatDeletingDoes(project),
        confirmLabel: 'Delete',
    };
    if (await askToConfirm(question)) await library.remove(project.id);
}

export default function useProjectActions() {
    const navigation = useNavigation();
    const showMenu = useMenu();
    const savingItems = useSavingMenu();
    const open = (projectId) => navigation.navigate('Project', { projectId });

    const create = showingErrors(async () => {
        const { storage, sensor, aspect } = useSettings.getState();
        const answer = await askForm({
            title: 'New project',
            fields: [titleField('')],
            extraValues: { storage },
            renderExtras: (control) => <StorageField control={control} />,
            confirmLabel: 'Create',
        });
        if (answer) await asAnotherProject(async () => open(await library.create({ sensor, aspect, ...answer })));
    });
    const importScript = () => startScriptImport(navigation);
    const openFile = showingErrors(async () => {
        const projectId = await openProjectFile();
        if (projectId) open(projectId);
    });

    const itemsFor = (project) => [
        project.role === 'owner' && {
            icon: 'account-multiple-plus-outline',
            label: 'Share',
            onPress: () => navigation.navigate('ShareProject', { projectId: project.id }),
        },
        project.role !== 'view' && { icon: 'pencil-outline', label: 'Rename', onPress: () => rename(project) },
        {
            icon: 'content-copy',
            label: 'Duplicate',
            onPress: () => asAnotherProject(() => showingBusy('Duplicating…', library.duplicate(project.id))),
        },
        ...savingItems(project),
    ];

    return {
        open,
        create,
        importScript,
        openFile,
        showAddMenu: () =>
            showMenu('Add a project', [
                { icon: 'file-document-outline', label: 'Import script', onPress: importScript },
                { icon: 'plus', label: 'New', onPress: create },
                { icon: 'folder-open-outline', label: 'Open project file', onPress: openFile },
            ]),
        showProjectMenu: (project) =>
            showMenu(project.title, [
                ...(project.problem ? [] : itemsFor(project)),
                { icon: 'trash-can-outline', label: 'Delete', destructive: true, onPress: () => remove(project) },
            ]),
    };
}
