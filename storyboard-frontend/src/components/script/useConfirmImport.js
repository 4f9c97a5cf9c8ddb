import { useNavigation } from '@react-navigation/native';
import { addLines, importScreenplay } from 'storyboard-core/screenplay/importEdits.js';
import { applyRevision, scenesToRewrite } from 'storyboard-core/screenplay/revisionEdits.js';
import { library } from '../../storage/library.js';
import { showingErrors, showMessage } from '../../utilities/messages.js';
import { passPaywall } from '../../utilities/plan.js';
import { useEdit, useSession } from '../../utilities/projectHooks.js';
import { useSettings } from '../../utilities/settings.js';

/** Returns `confirm({ title, isRevision, skipped, cast })`, which imports into the open project, or a new one. */
export default function useConfirmImport({ file, screenplay, plan }) {
    const navigation = useNavigation();
    const session = useSession();
    const edit = useEdit();

    async function createProject(title, choices) {
        if (!passPaywall({ action: 'addProject' })) return;
        const { storage, sensor, aspect } = useSettings.getState();
        const projectId = await library.create({
            title,
            storage,
            sensor,
            aspect,
            assets: [file.bytes],
            recipe: (tx) => importScreenplay(tx, screenplay, { file, ...choices, leavesLines: true }),
            fillScene: (tx, { id, scriptIndex }) => addLines(tx, id, screenplay.scenes[scriptIndex]),
        });
        navigation.replace('Project', { projectId });
    }

    return showingErrors(async ({ title, isRevision, ...choices }) => {
        const add = (tx) => importScreenplay(tx, screenplay, { file, ...choices });
        const revise = (tx) => applyRevision(tx, screenplay, plan, { file, ...choices });
        if (!session) return createProject(title, choices);
        const becomesProjectScript = isRevision || !plan;
        if (becomesProjectScript) await session.putAsset(file.bytes);
        const isDone = isRevision
            ? await session.withScenes(scenesToRewrite(plan), () => edit('Revise script', revise))
            : edit('Import script', add);
        if (!isDone) return;
        navigation.goBack();
        showMessage(isRevision ? 'Script revised' : 'Script imported');
    });
}
