import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { guestNameSchema } from 'storyboard-core/project/accountFields.js';
import { newProjectId as newUuid } from 'storyboard-core/project/ids.js';
import { acceptInvitation } from '../../api/shares.js';
import { beginSession } from '../../api/signing.js';
import { sync } from '../../storage/library.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import TextField from '../TextField.js';
import { useAccount } from './AccountProvider.js';
import { nameOf } from './fields.js';
import { askToSignOut } from './questions.js';
import SubmitButton from './SubmitButton.js';
import useServerForm from './useServerForm.js';

export default function AcceptForm({ server, invitation, isAccepted }) {
    const navigation = useNavigation();
    const { user, address } = useAccount();
    // The same key makes a second try the same guest, should the first answer be lost.
    const [key] = useState(newUuid);
    const isSignedInHere = Boolean(user) && address === server;
    const leaveOtherServer = async () => !user || isSignedInHere || askToSignOut(user, 'Sign out of your own server?');

    const form = useServerForm({ name: '' }, async ({ name }) => {
        if (!(await leaveOtherServer())) return;
        const guest = isSignedInHere ? undefined : { name, key };
        const { projectId, session } = await acceptInvitation(server, { invitation, guest });
        if (session) await beginSession(server, session);
        await sync.refresh();
        const localId = sync.localIdOf(projectId);
        const opened = localId ? [{ name: 'Project', params: { projectId: localId } }] : [];
        navigation.reset({ routes: [{ name: 'ProjectList' }, ...opened] });
    });

    if (isSignedInHere) {
        return (
            <>
                <AppText variant="caption">Signed in as {nameOf(user)}</AppText>
                <SubmitButton form={form} label={isAccepted ? 'Open project' : 'Accept'} />
            </>
        );
    }
    const signInFirst = async () => (await leaveOtherServer()) && navigation.navigate('SignIn', { server });
    return (
        <>
            <TextField
                control={form.control}
                name="name"
                label="Your name"
                schema={guestNameSchema}
                autoComplete="name"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label="Accept as a guest" />
            <Button look="link" label="I have an account" onPress={signInFirst} />
        </>
    );
}
