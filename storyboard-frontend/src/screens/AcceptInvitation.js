import { Linking, Platform } from 'react-native';
import { appLinkTo, serverNamedBy } from '../api/invitationLinks.js';
import { foundAddress } from '../api/serverAddress.js';
import { previewInvitation } from '../api/shares.js';
import AcceptForm from '../components/account/AcceptForm.js';
import Awaited from '../components/account/Awaited.js';
import { withoutScheme } from '../components/account/fields.js';
import useServerData from '../components/account/useServerData.js';
import WelcomeFrame from '../components/account/WelcomeFrame.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Notice from '../components/Notice.js';

const ACCESS = { view: 'view, play and export', edit: 'edit' };

export default function AcceptInvitation({ route: { params } }) {
    const server = serverNamedBy(params) ?? foundAddress();
    const { invitation } = params;
    const isWhole = Boolean(server && invitation);
    const request = useServerData(isWhole ? ['invitation', server, invitation] : null, () =>
        previewInvitation(server, invitation),
    );
    const { data: offer, error } = request;

    if (!offer || error) {
        const deadEnd = isWhole ? error?.code === 'invitation_spent' && error.message : 'This link is not complete.';
        return (
            <WelcomeFrame title="Invitation" heading="3D Storyboard">
                {deadEnd ? <Notice warns message={deadEnd} /> : <Awaited request={request} />}
            </WelcomeFrame>
        );
    }
    const message = `${offer.from ?? 'Its owner'} invites you to ${ACCESS[offer.role]} this storyboard.`;
    return (
        <WelcomeFrame title="Invitation" heading={offer.title} message={message}>
            <AppText variant="caption">On {withoutScheme(server)}</AppText>
            <AcceptForm server={server} invitation={invitation} isAccepted={offer.isAccepted} />
            {Platform.OS === 'web' && (
                <Button
                    look="link"
                    label="Open in the app instead"
                    onPress={() => Linking.openURL(appLinkTo({ server, invitation }))}
                />
            )}
        </WelcomeFrame>
    );
}
