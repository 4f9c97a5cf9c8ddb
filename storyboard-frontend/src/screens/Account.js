import { nameOf, openInvitation, removeAccount, signOut } from '../components/account/accountActions.js';
import { useAccount } from '../components/account/AccountProvider.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import LinkRow from '../components/LinkRow.js';
import ScreenFrame from '../components/ScreenFrame.js';

export default function Account({ navigation }) {
    const { user, address, isOnline } = useAccount();
    const signIn = () => navigation.navigate('SignIn', { leadsToProjects: true });
    if (!user) {
        return (
            <ScreenFrame title="Account" topLevel>
                <EmptyState
                    icon="cloud-outline"
                    title="You are not signed in"
                    message="Everything you make is saved on this device. Sign in for the cloud, a file host, sharing and the prop generator."
                    buttons={[
                        { label: 'Sign in', onPress: signIn },
                        { label: 'Open an invitation', look: 'plain', onPress: openInvitation },
                    ]}
                />
            </ScreenFrame>
        );
    }
    return (
        <ScreenFrame title="Account" topLevel scrolls>
            <LinkRow
                icon="account-circle-outline"
                label={nameOf(user)}
                detail={user.isGuest ? 'Guest' : user.name && user.email}
            />
            <LinkRow
                icon={isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
                label={isOnline ? 'Connected' : 'Not connected'}
                detail={address}
            />
            {user.isGuest ? (
                <LinkRow
                    icon="login"
                    label="Sign in"
                    detail="Keep what was shared with you, and add your own"
                    onPress={signIn}
                />
            ) : (
                <LinkRow
                    icon="nas"
                    label="File host"
                    detail="Nextcloud, ownCloud or a NAS"
                    onPress={() => navigation.navigate('FileHost')}
                />
            )}
            <LinkRow icon="email-open-outline" label="Open an invitation" onPress={openInvitation} />
            <Button look="plain" label="Sign out" onPress={signOut} />
            <Button look="link" label="Delete account" onPress={removeAccount} />
        </ScreenFrame>
    );
}
