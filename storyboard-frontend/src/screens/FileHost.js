import { useForm } from 'react-hook-form';
import { fileHostSchema } from 'storyboard-core/project/accountFields.js';
import { fetchFileHost, linkFileHost, unlinkFileHost } from '../api/account.js';
import { ADDRESS_INPUT } from '../components/account/accountActions.js';
import NeedsAccount from '../components/account/NeedsAccount.js';
import { submitting } from '../components/account/submitting.js';
import useServerData from '../components/account/useServerData.js';
import AppText from '../components/AppText.js';
import Busy from '../components/Busy.js';
import Button from '../components/Button.js';
import LinkRow from '../components/LinkRow.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import TextField from '../components/TextField.js';
import { askToConfirm } from '../utilities/dialogs.js';
import { showingErrors } from '../utilities/messages.js';

const UNLINKING = {
    title: 'Unlink this file host?',
    message: 'Its folders stay as they are, and are no longer updated. Your projects stay on the server.',
    confirmLabel: 'Unlink',
};

function HostForm({ onLinked }) {
    const form = useForm({ defaultValues: { url: '', username: '', password: '' } });
    const field = (name) => ({ control: form.control, name, schema: fileHostSchema.shape[name] });
    const link = submitting(form, 'url', async (host) => onLinked(await linkFileHost(host)));
    return (
        <>
            <TextField label="WebDAV address" placeholder="https://" {...field('url')} {...ADDRESS_INPUT} />
            <TextField label="User name" autoCapitalize="none" autoCorrect={false} {...field('username')} />
            <TextField
                label="Password"
                hint="Use an app password if your host has them. The server keeps it encrypted."
                secureTextEntry
                autoCapitalize="none"
                onSubmitEditing={link}
                {...field('password')}
            />
            <Button label="Link" busy={form.formState.isSubmitting} onPress={link} />
        </>
    );
}

function LinkedHost() {
    const { data, error, mutate } = useServerData(['fileHost'], fetchFileHost);
    if (error) return <Notice warns message={error.message} action={{ label: 'Retry', onPress: () => mutate() }} />;
    if (!data) return <Busy />;
    if (!data.linked) {
        return (
            <>
                {data.hasDefault && (
                    <Notice message="This server has a file host of its own, which is used until you link yours." />
                )}
                <HostForm onLinked={mutate} />
            </>
        );
    }
    const unlink = showingErrors(async () => (await askToConfirm(UNLINKING)) && mutate(await unlinkFileHost()));
    return (
        <>
            <LinkRow icon="nas" label={`Linked as ${data.linked.username}`} detail={data.linked.url} />
            <Button look="plain" label="Unlink" onPress={unlink} />
        </>
    );
}

export default function FileHost() {
    return (
        <ScreenFrame title="File host" scrolls>
            <AppText>
                Projects saved to a file host are also kept in a folder of your own, on any WebDAV server.
            </AppText>
            <NeedsAccount reason="A file host is linked to your account.">
                <LinkedHost />
            </NeedsAccount>
        </ScreenFrame>
    );
}
