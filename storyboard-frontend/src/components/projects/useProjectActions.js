import { useNavigation } from '@react-navigation/native';
import { titleSchema } from 'storyboard-core/project/records/indexRecords.js';
import { library } from '../../storage/library.js';
import { askForm, askToConfirm } from '../../utilities/dialogs.js';
import { showingErrors } from '../../utilities/messages.js';
import { passPaywall } from '../../utilities/plan.js';
import { useSettings } from '../../utilities/settings.js';
import useMenu from '../../utilities/useMenu.js';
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

async function remove({ id, title }) {
    const message = 'You can bring it back from Recently deleted for 30 days.';
    if (await askToConfirm({ title: `Delete “${title}”?`, message, confirmLabel: 'Delete' })) await library.remove(id);
}

export default function useProjectActions() {
    const navigation = useNavigation();
    const showMenu = useMenu();
    const open = (projectId) => navigation.navigate('Project', { projectId });

    const create = showingErrors(async () => {
        const { storage, sensor, aspect } = useSettings.getState();
        const answer = await askForm({ title: 'New project', fields: [titleField('')], confirmLabel: 'Create' });
        if (answer)
            await asAnotherProject(async () => open(await library.create({ storage, sensor, aspect, ...answer })));
    });
    const importScript = () => startScriptImport(navigation);

    return {
        open,
        create,
        importScript,
        showAddMenu: () =>
            showMenu('Add a project', [
                { label: 'New', onPress: create },
                { label: 'Import script', onPress: importScript },
            ]),
        showProjectMenu: (project) =>
            showMenu(project.title, [
                project.role !== 'view' && { label: 'Rename', onPress: () => rename(project) },
                { label: 'Duplicate', onPress: () => asAnotherProject(() => library.duplicate(project.id)) },
                { label: 'Delete', destructive: true, onPress: () => remove(project) },
            ]),
    };
}
