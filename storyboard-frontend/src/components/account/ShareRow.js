import { format } from 'date-fns';
import { changeShareRole, revokeShare } from '../../api/shares.js';
import { askToConfirm } from '../../utilities/dialogs.js';
import useMenu from '../../utilities/useMenu.js';
import LinkRow from '../LinkRow.js';
import { SHARE_ROLES, nameOf, shareRoleOf } from './fields.js';

const ICONS = { invited: 'email-outline', accepted: 'account-check-outline', revoked: 'account-off-outline' };

function statusOf({ status, role, expiresAt, recipient, label }) {
    if (status === 'revoked') return 'Revoked';
    const access = shareRoleOf(role).label;
    if (status === 'invited') {
        return expiresAt < Date.now() ? 'Expired' : `${access} · Invited, until ${format(expiresAt, 'd MMM')}`;
    }
    return `${access} · Accepted${label ? ` by ${nameOf(recipient)}` : ''}${recipient.isGuest ? ' as a guest' : ''}`;
}

export default function ShareRow({ share, onChanged }) {
    const showMenu = useMenu();
    const who = share.label || (share.recipient ? nameOf(share.recipient) : 'Invitation');
    const other = SHARE_ROLES.find(({ value }) => value !== share.role);

    async function revoke() {
        const message =
            share.status === 'accepted'
                ? 'They lose the project at once. Changes that they had not sent stay with them, as a copy.'
                : 'The link stops working.';
        if (await askToConfirm({ title: `Revoke ${who}?`, message, confirmLabel: 'Revoke' })) {
            await revokeShare(share);
            onChanged();
        }
    }
    const items = [
        { label: `Change to “${other.label}”`, onPress: () => changeShareRole(share, other.value).then(onChanged) },
        { label: 'Revoke access', destructive: true, onPress: revoke },
    ];
    const onPress = share.status === 'revoked' ? undefined : () => showMenu(who, items);
    return <LinkRow icon={ICONS[share.status]} label={who} detail={statusOf(share)} onPress={onPress} />;
}
