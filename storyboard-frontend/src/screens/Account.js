import { StyleSheet, View } from 'react-native';
import { useAccount } from '../components/account/AccountProvider.js';
import { nameOf } from '../components/account/fields.js';
import FileHostRow from '../components/account/FileHostRow.js';
import { askForInvitation, askForServer, askToDeleteAccount, askToSignOut } from '../components/account/questions.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Icon from '../components/Icon.js';
import LinkRow from '../components/LinkRow.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { palette } from '../styles/theme.js';
import { showingErrors } from '../utilities/messages.js';

function standingOf(user) {
    if (!user) return 'The app works without an account. Sign in to sync your projects and share them.';
    if (user.isGuest)
        return 'You are a guest, and can open what was shared with you. Sign in to sync your own projects too.';
    return user.name && user.email ? user.email : 'Signed in';
}

export default function Account({ navigation }) {
    const account = useAccount();
    const { user, address, isOnline } = account;
    return (
        <ScreenFrame title="Account" topLevel scrolls>
            <View style={styles.person}>
                <View style={styles.badge}>
                    <Icon name={user ? 'account-check' : 'account-outline'} size={40} />
                </View>
                <AppText variant="heading" style={styles.text}>
                    {user ? nameOf(user) : 'Not signed in'}
                </AppText>
                <AppText color={palette.slate} style={styles.text}>
                    {standingOf(user)}
                </AppText>
            </View>
            {(!user || user.isGuest) && <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
            {user && !isOnline && (
                <Notice message="Not connected. Your work is saved on this device, and syncs when the server is back." />
            )}
            <LinkRow
                icon="server"
                label="Server"
                detail={address ?? 'None set'}
                onPress={showingErrors(() => askForServer(account))}
            />
            <FileHostRow />
            <LinkRow
                icon="email-open-outline"
                label="Open an invitation"
                detail="Paste a link that you were sent"
                onPress={showingErrors(askForInvitation)}
            />
            {user && (
                <>
                    <Button
                        look="plain"
                        icon="logout"
                        label="Sign out"
                        onPress={showingErrors(() => askToSignOut(user))}
                    />
                    <Button look="link" label="Delete account" onPress={showingErrors(askToDeleteAccount)} />
                </>
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    person: { alignItems: 'center', gap: 6, paddingVertical: 8 },
    badge: { padding: 16, borderRadius: 40, backgroundColor: palette.mint },
    text: { maxWidth: '100%', textAlign: 'center' },
});
