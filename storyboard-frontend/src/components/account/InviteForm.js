import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { shareLabelSchema } from 'storyboard-core/project/accountFields.js';
import { isOnlyForThisComputer } from '../../api/invitationLinks.js';
import { createShare } from '../../api/shares.js';
import { shared } from '../../styles/theme.js';
import { showingErrors } from '../../utilities/messages.js';
import AppText from '../AppText.js';
import ChoiceField from '../ChoiceField.js';
import Dialog from '../Dialog.js';
import Notice from '../Notice.js';
import TextField from '../TextField.js';
import { SHARE_ROLES, shareRoleOf } from './fields.js';
import { sendLink } from './sendLink';
import SubmitButton from './SubmitButton.js';
import useServerForm from './useServerForm.js';

export default function InviteForm({ remoteId, title, onInvited }) {
    const [link, setLink] = useState(null);
    const form = useServerForm({ label: '', role: 'view' }, async (values) => {
        setLink((await createShare(remoteId, values)).link);
        onInvited();
    });
    const { control } = form;
    const role = useWatch({ control, name: 'role' });
    const close = () => {
        setLink(null);
        form.reset({ label: '', role });
    };
    const send = showingErrors(() => sendLink({ text: `Open “${title}” in 3D Storyboard:`, link }));
    return (
        <>
            <TextField
                control={control}
                name="label"
                label="Who is it for?"
                placeholder="A name or a role (optional)"
                schema={shareLabelSchema}
            />
            <ChoiceField
                control={control}
                name="role"
                label="Access"
                hint={shareRoleOf(role).hint}
                options={SHARE_ROLES}
            />
            <SubmitButton form={form} icon="link-variant" label="Create invitation" />
            {link && (
                <Dialog
                    title="Invitation ready"
                    message="It works once, for whoever accepts it first. It is shown only now."
                    buttons={[
                        { label: 'Done', look: 'plain', onPress: close },
                        { label: 'Send link', onPress: send },
                    ]}
                    onDismiss={close}
                >
                    <AppText selectable style={shared.input}>
                        {link}
                    </AppText>
                    {isOnlyForThisComputer(link) && (
                        <Notice message="This address works only on this computer. For others, set PUBLIC_URL on the server." />
                    )}
                </Dialog>
            )}
        </>
    );
}
