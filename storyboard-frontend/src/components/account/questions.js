import { webAddressSchema } from 'storyboard-core/project/accountFields.js';
import { invitationLinkSchema } from '../../api/invitationLinks.js';
import { chooseServer, foundAddress } from '../../api/serverAddress.js';
import { deleteAccount, signOut } from '../../api/signing.js';
import { askForm, askToConfirm } from '../../utilities/dialogs.js';
import { showMessage } from '../../utilities/messages.js';
import { openScreen } from '../../utilities/navigator.js';
import { ADDRESS_INPUT } from './fields.js';

const WORK_STAYS = 'Your projects stay on this device. Changes that have not been sent wait until you sign in again.';

/** Resolves to true if the person signed out. */
export async function askToSignOut(user, title = 'Sign out?') {
    const message = user.isGuest
        ? 'A guest cannot sign back in. Shared projects stop updating, and you would need a new invitation.'
        : WORK_STAYS;
    if (!(await askToConfirm({ title, message, confirmLabel: 'Sign out' }))) return false;
    await signOut();
    return true;
}

export async function askForServer({ user, address }) {
    const validate = (text) => !text.trim() || webAddressSchema.safeParse(text).error?.issues[0].message;
    const hint = foundAddress() ? `Leave it empty for ${foundAddress()}` : 'Ask whoever runs your server.';
    const field = { ...ADDRESS_INPUT, name: 'address', label: 'Server address', placeholder: 'https://', hint };
    const answer = await askForm({
        title: 'Server',
        fields: [{ ...field, initial: address ?? '', rules: { validate } }],
    });
    if (!answer) return;
    const next = webAddressSchema.safeParse(answer.address).data ?? foundAddress();
    if (next !== address && (!user || (await askToSignOut(user, 'Sign out to change server?')))) chooseServer(next);
}

export async function askToDeleteAccount() {
    const message =
        'Your own projects are first downloaded, and stay on this device. The server then erases them, and everyone ' +
        'you shared them with loses them. This cannot be undone.';
    if (!(await askToConfirm({ title: 'Delete your account?', message, confirmLabel: 'Delete' }))) return;
    showMessage('Downloading your projects…');
    await deleteAccount();
    showMessage('Your account is deleted. Your projects are on this device.');
}

export async function askForInvitation() {
    const answer = await askForm({
        title: 'Open an invitation',
        fields: [{ ...ADDRESS_INPUT, name: 'link', label: 'Invitation link', schema: invitationLinkSchema }],
        confirmLabel: 'Open',
    });
    if (answer) openScreen('AcceptInvitation', invitationLinkSchema.parse(answer.link));
}
