import { fetchProvider } from '../api/auth.js';
import { serverNamedBy } from '../api/invitationLinks.js';
import { signIn } from '../api/signing.js';
import { useAccount } from '../components/account/AccountProvider.js';
import Awaited from '../components/account/Awaited.js';
import CodeSignIn from '../components/account/CodeSignIn.js';
import { withoutScheme } from '../components/account/fields.js';
import ProviderSignIn from '../components/account/ProviderSignIn.js';
import { askForServer } from '../components/account/questions.js';
import useServerData from '../components/account/useServerData.js';
import WelcomeFrame from '../components/account/WelcomeFrame.js';
import Button from '../components/Button.js';
import LinkRow from '../components/LinkRow.js';
import Notice from '../components/Notice.js';
import { showMessage, showingErrors } from '../utilities/messages.js';

const WAYS_IN = { code: CodeSignIn, oidc: ProviderSignIn };

export default function SignIn({ navigation, route: { params } }) {
    const account = useAccount();
    const named = serverNamedBy(params);
    const address = named ?? account.address;
    const request = useServerData(address ? ['provider', address] : null, () => fetchProvider(address));
    const WayIn = WAYS_IN[request.data?.provider];
    const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('ProjectList'));

    async function finish(proof) {
        await signIn(address, proof);
        showMessage('Signed in');
        if (navigation.getState().routes.at(-2)?.name === 'Account') navigation.popTo('ProjectList');
        else leave();
    }

    return (
        <WelcomeFrame
            title="Sign in"
            heading="3D Storyboard"
            message="Keep your projects in the cloud, and share them with cast and crew."
        >
            {params?.wasSignedOut && (
                <Notice
                    warns
                    message="You were signed out. Your work is safe on this device, and syncs when you sign in again."
                />
            )}
            {address && <Awaited request={request} />}
            {WayIn && <WayIn key={address} address={address} provider={request.data} onProof={finish} />}
            <LinkRow
                icon="server"
                label="Server"
                detail={address ? withoutScheme(address) : 'Enter its address to sign in'}
                onPress={named ? undefined : showingErrors(() => askForServer(account))}
            />
            <Button look="link" label="Not now" onPress={leave} />
        </WelcomeFrame>
    );
}
