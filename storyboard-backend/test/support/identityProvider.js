import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';

export const CLIENT_ID = 'storyboard';
export const OTHER_CLIENT_ID = 'another-app';

/** A real OpenID Connect issuer on loopback, at which the person named by `login_hint` signs in and consents at once. */
export async function startIdentityProvider(redirectUri) {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const issuer = `http://127.0.0.1:${server.address().port}`;
    const { privateKey } = await generateKeyPair('RS256', { extractable: true });
    const provider = new Provider(issuer, {
        clients: [CLIENT_ID, OTHER_CLIENT_ID].map((id) => ({
            client_id: id,
            redirect_uris: [redirectUri],
            token_endpoint_auth_method: 'none',
        })),
        jwks: { keys: [await exportJWK(privateKey)] },
        cookies: { keys: ['only for tests'] },
        claims: { email: ['email'], profile: ['name'] },
        conformIdTokenClaims: false,
        clientBasedCORS: () => true,
        features: { devInteractions: { enabled: false } },
        ttl: { Interaction: 600, Session: 600, Grant: 600, AccessToken: 600, IdToken: 600 },
        findAccount: (context, id) => ({ accountId: id, claims: () => ({ sub: id, email: `${id}@example.com` }) }),
    });

    async function consent(request, response) {
        const { params } = await provider.interactionDetails(request, response);
        const accountId = params.login_hint ?? 'director';
        const grant = new provider.Grant({ accountId, clientId: params.client_id });
        grant.addOIDCScope(params.scope);
        await provider.interactionFinished(request, response, {
            login: { accountId },
            consent: { grantId: await grant.save() },
        });
    }

    const answer = provider.callback();
    server.on('request', (request, response) =>
        (request.url.startsWith('/interaction/') ? consent : answer)(request, response),
    );
    return { issuer, close: () => server.close().closeAllConnections() };
}
