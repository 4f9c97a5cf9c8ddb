import { exchangeCodeAsync, makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import Refusal from 'storyboard-core/project/Refusal.js';
import { showingErrors } from '../../utilities/messages.js';
import Button from '../Button.js';

const RETURN_PATH = 'signed-in';

// On the web the provider sends people back to the app in a pop-up, which hands the answer to its opener.
// Anywhere else the call could only throw, in a browser that blocks site data.
if (globalThis.location?.pathname.includes(RETURN_PATH)) maybeCompleteAuthSession();

const SCOPES = ['openid', 'email', 'profile'];

const failed = (reason) => new Refusal(`Signing in did not work: ${reason}`);

/** OpenID Connect, by the authorization code flow with PKCE. */
export default function ProviderSignIn({ provider, onProof, buttonStyle }) {
    const client = { clientId: provider.clientId, redirectUri: makeRedirectUri({ path: RETURN_PATH }) };
    const [request, , prompt] = useAuthRequest({ ...client, scopes: SCOPES }, provider);
    const [isBusy, setIsBusy] = useState(false);

    async function signIn() {
        const { type, params, error } = await prompt();
        if (type === 'error') throw failed(error.message);
        if (type !== 'success') return;
        const exchange = { ...client, code: params.code, extraParams: { code_verifier: request.codeVerifier } };
        const { idToken } = await exchangeCodeAsync(exchange, provider).catch(({ message }) =>
            Promise.reject(failed(message)),
        );
        await onProof({ provider: 'oidc', token: idToken });
    }
    const press = showingErrors(() => {
        setIsBusy(true);
        return signIn().finally(() => setIsBusy(false));
    });

    return (
        <Button
            label={`Sign in with ${provider.name}`}
            busy={isBusy}
            disabled={!request}
            style={buttonStyle}
            onPress={press}
        />
    );
}
