import { invitationLinkSchema } from 'storyboard-core/project/accountFields.js';
import { deleteAccount } from '../../api/account.js';
import { sync } from '../../storage/library.js';
import { askForm, askToConfirm } from '../../utilities/dialogs.js';
import { showMessage, showingErrors } from '../../utilities/messages.js';
import { openScreen } from '../../utilities/navigator.js';
import { currentSession, forgetSession, keepSession } from '../../utilities/session.js';
import { endSession } from './endedSessions.js';

export const ADDRESS_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false };

export const nameOf = ({ name, email }) => name ?? email ?? 'Someone';

export const signOut = showingErrors(async () => {
    const message = currentSession().user.isGuest
        ? 'A guest cannot sign in again. You would need a new invitation.'
        : 'Your projects stay on this device. Changes that are not yet sent wait for your next sign-in.';
    if (!(await askToConfirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;
    const session = currentSession();
    await forgetSession();
    if (session) await endSession(session);
});

export const removeAccount = showingErrors(async () => {
    const message =
        'Your projects are first copied to this device. Then they leave the server and everyone you shared them with. This cannot be undone.';
    if (!(await askToConfirm({ title: 'Delete your account?', message, confirmLabel: 'Delete' }))) return;
    const session = currentSession();
    await sync.keepProjectsOnDevice();
    try {
        await deleteAccount();
    } catch (error) {
        // The account is still there, so sync starts again.
        if (currentSession()) await keepSession({ ...session });
        throw error;
    }
    await forgetSession();
    showMessage('Your account is deleted');
});

export async function openInvitation() {
    const fields = [{ name: 'link', label: 'Invitation link', schema: invitationLinkSchema, ...ADDRESS_INPUT }];
    const answer = await askForm({ title: 'Open an invitation', fields, confirmLabel: 'Open' });
    if (answer) openScreen('AcceptInvitation', invitationLinkSchema.parse(answer.link));
}
