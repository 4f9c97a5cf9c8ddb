import { useState } from 'react';
import { webAddressSchema } from 'storyboard-core/project/accountFields.js';
import { describeProvider, tradeForSession } from '../api/auth.js';
import { ADDRESS_INPUT } from '../components/account/accountActions.js';
import CodeSignIn from '../components/account/CodeSignIn.js';
import ProviderSignIn from '../components/account/ProviderSignIn.js';
import useServerData from '../components/account/useServerData.js';
import WelcomeCard, { pill } from '../components/account/WelcomeCard.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { askForm } from '../utilities/dialogs.js';
import { keepSession, suggestedServer } from '../utilities/session.js';

export default function SignIn({ navigation, route }) {
    const { hasExpired, server, leadsToProjects } = route.params ?? {};
    const [address, setAddress] = useState(server ?? suggestedServer);
    const {
        data: provider,
        error,
        isLoading,
        mutate,
    } = useServerData(address ? ['provider', address] : null, () => describeProvider(address));

    async function changeServer() {
        const fields = [
            { name: 'address', label: 'Server address', initial: address, schema: webAddressSchema, ...ADDRESS_INPUT },
        ];
        const answer = await askForm({ title: 'Your server', fields });
        if (answer) setAddress(webAddressSchema.parse(answer.address));
    }
    async function signIn(proof) {
        await keepSession({ ...(await tradeForSession(address, proof)), address });
        if (leadsToProjects) navigation.popTo('ProjectList');
        else navigation.goBack();
    }

    const problem =
        error?.message ?? (provider && !provider.provider && 'There is no 3D Storyboard server at that address.');
    return (
        <ScreenFrame title="Sign in">
            <WelcomeCard>
                <AppText variant="title">3D Storyboard</AppText>
                <AppText>
                    {hasExpired
                        ? 'Your sign-in has ended. Your work is safe on this device, and syncs once you sign in again.'
                        : 'Sign in to keep projects in the cloud or on a file host, share them, and generate props.'}
                </AppText>
                {isLoading && <Button busy label="Reaching the server" style={pill} />}
                {problem && <Notice warns message={problem} action={{ label: 'Retry', onPress: () => mutate() }} />}
                {provider?.provider === 'code' && (
                    <CodeSignIn
                        key={address}
                        address={address}
                        hint={provider.hint}
                        buttonStyle={pill}
                        onProof={signIn}
                    />
                )}
                {provider?.provider === 'oidc' && (
                    <ProviderSignIn provider={provider} buttonStyle={pill} onProof={signIn} />
                )}
                <AppText variant="caption">Server: {address || 'none yet'}</AppText>
                <Button
                    look="plain"
                    label={address ? 'Change server' : 'Choose a server'}
                    style={pill}
                    onPress={changeServer}
                />
            </WelcomeCard>
        </ScreenFrame>
    );
}
