import { useNavigation } from '@react-navigation/native';
import { lookFor } from 'storyboard-core/catalogue/figures.js';
import { addCastMember, deleteCastMember } from 'storyboard-core/project/castEdits.js';
import { characterNameSchema } from 'storyboard-core/project/records/characterFields.js';
import { castOf, scenesOf } from 'storyboard-core/project/selectors.js';
import { askForm, askToConfirm } from '../../utilities/dialogs.js';
import { showMessage, showingErrors } from '../../utilities/messages.js';
import { useEdit, useSession } from '../../utilities/projectHooks.js';

export default function useCastActions() {
    const navigation = useNavigation();
    const session = useSession();
    const edit = useEdit();

    const open = (member) =>
        navigation.navigate('CharacterEditor', { projectId: session.projectId, castMemberId: member.id });

    async function add() {
        const answer = await askForm({
            title: 'New cast member',
            fields: [{ name: 'name', label: 'Name', schema: characterNameSchema, autoCapitalize: 'words' }],
            confirmLabel: 'Add',
        });
        if (!answer) return;
        const name = answer.name.trim();
        const added = edit(`Add ${name}`, (tx) =>
            addCastMember(tx, { name, look: lookFor(name, { index: castOf(tx.parts).length }) }),
        );
        if (added) open(added.result);
    }

    /** Resolves to true if the member was deleted. */
    async function remove(member) {
        const isSure = await askToConfirm({
            title: `Delete ${member.name}?`,
            message: 'Characters already placed in scenes stay as they are, no longer linked to the cast.',
            confirmLabel: 'Delete',
        });
        if (!isSure) return false;
        const sceneIds = scenesOf(session.store.getState().parts).map(({ id }) => id);
        const deleted = await session.withScenes(sceneIds, () =>
            edit(`Delete ${member.name}`, (tx) => deleteCastMember(tx, member.id)),
        );
        if (!deleted) return false;
        showMessage(`Deleted ${member.name}`, { label: 'Undo', onPress: showingErrors(() => session.undo()) });
        return true;
    }

    return { open, add, remove: showingErrors(remove) };
}
