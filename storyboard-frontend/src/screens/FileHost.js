import { fileHostSchema } from 'storyboard-core/project/accountFields.js';
import { linkFileHost, unlinkFileHost } from '../api/me.js';
import Awaited from '../components/account/Awaited.js';
import { ADDRESS_INPUT, VERBATIM } from '../components/account/fields.js';
import SubmitButton from '../components/account/SubmitButton.js';
import useFileHost from '../components/account/useFileHost.js';
import useServerForm from '../components/account/useServerForm.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import LinkRow from '../components/LinkRow.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import TextField from '../components/TextField.js';
import { askToConfirm } from '../utilities/dialogs.js';
import { showMessage, showingErrors } from '../utilities/messages.js';

const UNLINKING = {
    title: 'Unlink this file host?',
    message: 'Its folders are left as they are, and stop updating. Your projects stay in your account.',
    confirmLabel: 'Unlink',
};

export default function FileHost({ navigation }) {
    const host = useFileHost();
    const { linked, hasDefault } = host.data ?? {};
    const form = useServerForm({ url: '', username: '', password: '' }, async (values) => {
        await linkFileHost(values);
        await host.reload();
        form.reset();
        showMessage('File host linked');
    });
    const field = (name) => ({ ...VERBATIM, control: form.control, name, schema: fileHostSchema.shape[name] });
    const unlink = showingErrors(async () => (await askToConfirm(UNLINKING)) && unlinkFileHost().then(host.reload));
    const signIn = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };

    return (
        <ScreenFrame title="File host" scrolls>
            <AppText>
                Projects saved to “File host” are copied to a folder on your Nextcloud, ownCloud, NAS or other WebDAV
                server.
            </AppText>
            {host.hasAccount ? <Awaited request={host} /> : <Notice message="Sign in to link one." action={signIn} />}
            {linked && (
                <>
                    <LinkRow icon="nas" label={`Linked as ${linked.username}`} detail={linked.url} />
                    <Button look="plain" label="Unlink" onPress={unlink} />
                    <AppText variant="heading">Change host or password</AppText>
                </>
            )}
            {hasDefault && !linked && <Notice message="Until you link your own, they go to the server’s file host." />}
            {host.data && (
                <>
                    <TextField
                        {...field('url')}
                        {...ADDRESS_INPUT}
                        label="WebDAV address"
                        placeholder="https://"
                        hint="Nextcloud shows it under Files settings."
                    />
                    <TextField {...field('username')} label="User name" />
                    <TextField
                        {...field('password')}
                        label="Password"
                        hint="Use an app password if you can. The server keeps it encrypted."
                        secureTextEntry
                        onSubmitEditing={form.submit}
                    />
                    <SubmitButton form={form} label="Link file host" />
                </>
            )}
        </ScreenFrame>
    );
}
