import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import Refusal from 'storyboard-core/project/Refusal.js';

/** True in a browser's sign-in window, which hands its answer to the app that opened it and is then closed. */
export const isSignInWindow = maybeCompleteAuthSession().type === 'success';

async function authorize({ clientId, authorizationEndpoint, tokenEndpoint }) {
    const client = { clientId, redirectUri: makeRedirectUri({ path: 'signed-in' }) };
    const request = new AuthRequest({ ...client, scopes: ['openid', 'email', 'profile'], usePKCE: true });
    const result = await request.promptAsync({ authorizationEndpoint });
    if (result.type === 'error') throw result.error;
    if (result.type !== 'success') return null;
    const grant = { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } };
    return (await exchangeCodeAsync(grant, { tokenEndpoint })).idToken;
}

/** Signs in at the server's provider, in the system's browser. Resolves to an ID token, or null if cancelled. */
export const askProvider = (provider) =>
    authorize(provider).catch((error) => {
        throw new Refusal(`Signing in with ${provider.name} did not finish. ${error?.message ?? ''}`);
    });
