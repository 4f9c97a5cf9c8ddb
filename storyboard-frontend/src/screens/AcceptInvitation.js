import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Linking, Platform } from 'react-native';
import { guestNameSchema, webAddressSchema } from 'storyboard-core/project/accountFields.js';
import { newId } from 'storyboard-core/project/ids.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { useStore } from 'zustand';
import { acceptInvitation, previewInvitation } from '../api/shares.js';
import { useAccount } from '../components/account/AccountProvider.js';
import useServerData from '../components/account/useServerData.js';
import WelcomeCard, { pill } from '../components/account/WelcomeCard.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import TextField from '../components/TextField.js';
import { library, sync } from '../storage/library.js';
import { foundServer } from '../utilities/foundServer';
import { showingErrors } from '../utilities/messages.js';
import { keepSession } from '../utilities/session.js';

const RIGHTS = { view: 'play and export', edit: 'edit' };

function Offer({ navigation, server, invitation, preview }) {
    const { user } = useAccount();
    const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
    // The same for each try, so that an answer lost on the way does not spend the link.
    const [guestKey] = useState(() => newId() + newId());
    const [remoteId, setRemoteId] = useState(null);
    const arrivedId = useStore(
        library.store,
        ({ projects }) => remoteId && projects.find((project) => project.remoteId === remoteId)?.id,
    );
    useEffect(() => {
        if (arrivedId)
            navigation.reset({
                routes: [{ name: 'ProjectList' }, { name: 'Project', params: { projectId: arrivedId } }],
            });
    }, [arrivedId, navigation]);

    const accept = handleSubmit(
        showingErrors(async ({ name }) => {
            const { projectId, session } = await acceptInvitation(
                server,
                invitation,
                user ? undefined : { name, key: guestKey },
            );
            setRemoteId(projectId);
            await (session ? keepSession({ ...session, address: server }) : sync.refresh());
        }),
    );
    const openInApp = () =>
        Linking.openURL(`storyboard://invite/${encodeURIComponent(invitation)}?server=${encodeURIComponent(server)}`);
    return (
        <>
            <AppText variant="title">{preview.title}</AppText>
            <AppText>
                {preview.from ?? 'Someone'} invites you to {RIGHTS[preview.role]} this storyboard of{' '}
                {counted(preview.sceneCount, 'scene')}.
            </AppText>
            {!user && (
                <TextField
                    control={control}
                    name="name"
                    label="Your name"
                    schema={guestNameSchema}
                    autoComplete="name"
                    onSubmitEditing={accept}
                />
            )}
            <Button label="Accept" busy={formState.isSubmitting || Boolean(remoteId)} style={pill} onPress={accept} />
            {!user && (
                <Button look="link" label="Sign in first" onPress={() => navigation.navigate('SignIn', { server })} />
            )}
            {Platform.OS === 'web' && <Button look="link" label="Open in the app instead" onPress={openInApp} />}
        </>
    );
}

export default function AcceptInvitation({ navigation, route }) {
    const { invitation } = route.params;
    const { address } = useAccount();
    const server = webAddressSchema.safeParse(route.params.server ?? foundServer()).data;
    const isElsewhere = Boolean(address) && address !== server;
    const { data, error, mutate } = useServerData(server && !isElsewhere ? ['invitation', invitation] : null, () =>
        previewInvitation(server, invitation),
    );
    // Accepting as a guest changes who is asking, which must not take the offer off the screen.
    const [preview, setPreview] = useState(null);
    if (data && data !== preview) setPreview(data);

    function content() {
        if (!server) return <Notice warns message="This link is not complete. Ask for a new one." />;
        if (isElsewhere) {
            const account = { label: 'Account', onPress: () => navigation.navigate('Account') };
            return (
                <Notice
                    warns
                    message={`You are signed in to ${address}, and this invitation is from another server. Sign out, then open it again.`}
                    action={account}
                />
            );
        }
        if (preview) return <Offer navigation={navigation} server={server} invitation={invitation} preview={preview} />;
        if (error) return <Notice warns message={error.message} action={{ label: 'Retry', onPress: () => mutate() }} />;
        return <Button busy label="Reading the invitation" style={pill} />;
    }
    return (
        <ScreenFrame title="Invitation">
            <WelcomeCard>
                {content()}
                <AppText variant="caption">Server: {server}</AppText>
            </WelcomeCard>
        </ScreenFrame>
    );
}
