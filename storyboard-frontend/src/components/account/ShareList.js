import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { shareLabelSchema } from 'storyboard-core/project/accountFields.js';
import { changeRole, invite, listShares, revokeShare } from '../../api/shares.js';
import { shared } from '../../styles/theme.js';
import { showingErrors } from '../../utilities/messages.js';
import { shareLink } from '../../utilities/shareLink';
import useMenu from '../../utilities/useMenu.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChoiceField from '../ChoiceField.js';
import LinkRow from '../LinkRow.js';
import Notice from '../Notice.js';
import TextField from '../TextField.js';
import { nameOf } from './accountActions.js';
import { submitting } from './submitting.js';
import useServerData from './useServerData.js';

const ROLES = [
    { value: 'view', label: 'Can view' },
    { value: 'edit', label: 'Can edit' },
];
const STATUSES = { invited: 'Invited', accepted: 'Accepted', revoked: 'Revoked' };

const titleOf = ({ recipient, label }) => (recipient ? nameOf(recipient) : label || 'Unnamed invitation');

function detailOf({ role, status, expiresAt }) {
    if (status === 'invited' && expiresAt < Date.now()) return 'Expired';
    return status === 'revoked'
        ? STATUSES.revoked
        : `${STATUSES[status]} · ${ROLES.find(({ value }) => value === role).label}`;
}

/** Invitations to a project that is on the server, and the people who have it. */
export default function ShareList({ remoteId, title }) {
    const { data: shares = [], error, mutate } = useServerData(['shares', remoteId], () => listShares(remoteId));
    const form = useForm({ defaultValues: { label: '', role: 'view' } });
    const [link, setLink] = useState(null);
    const showMenu = useMenu();

    const create = submitting(form, 'label', async (invitation) => {
        setLink((await invite(remoteId, invitation)).link);
        form.resetField('label');
        mutate();
    });
    const showMenuOf = (share) =>
        showMenu(titleOf(share), [
            ...ROLES.filter(({ value }) => value !== share.role).map(({ value, label }) => ({
                label,
                onPress: () => changeRole(share, value).then(() => mutate()),
            })),
            { label: 'Revoke', destructive: true, onPress: () => revokeShare(share).then(() => mutate()) },
        ]);

    return (
        <>
            <TextField
                control={form.control}
                name="label"
                label="Who is it for?"
                hint="Only you see this."
                schema={shareLabelSchema}
            />
            <ChoiceField control={form.control} name="role" label="Access" options={ROLES} />
            <Button icon="link-variant" label="Create a link" busy={form.formState.isSubmitting} onPress={create} />
            {link && (
                <View style={[shared.card, styles.link]}>
                    <AppText selectable testID="invitation-link">
                        {link}
                    </AppText>
                    <AppText variant="caption">It works once, for one person, and is not shown again.</AppText>
                    <Button
                        icon="export-variant"
                        label="Send the link"
                        onPress={showingErrors(() => shareLink(`The storyboard for ${title}:`, link))}
                    />
                </View>
            )}
            {error && <Notice warns message={error.message} action={{ label: 'Retry', onPress: () => mutate() }} />}
            {shares.map((share) => (
                <LinkRow
                    key={share.id}
                    icon="account-outline"
                    label={titleOf(share)}
                    detail={detailOf(share)}
                    onPress={share.status === 'revoked' ? undefined : () => showMenuOf(share)}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    link: { gap: 8, padding: 12 },
});
