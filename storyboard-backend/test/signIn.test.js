import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { clientOf } from './support/client.js';
import { CLIENT_ID, OTHER_CLIENT_ID, startIdentityProvider } from './support/identityProvider.js';
import { listen } from './support/listen.js';
import { startBackend } from './support/servers.js';

// Never fetched: the flow stops when it is sent here.
const REDIRECT_URI = 'http://127.0.0.1/signed-in';

/** The authorization code flow with PKCE, as the app's browser would walk it. */
async function idTokenFor(person, { authorizationEndpoint, tokenEndpoint, clientId }) {
    const verifier = randomBytes(32).toString('base64url');
    const client = { client_id: clientId, redirect_uri: REDIRECT_URI };
    const challenge = {
        code_challenge: createHash('sha256').update(verifier).digest('base64url'),
        code_challenge_method: 'S256',
    };
    const query = new URLSearchParams({
        ...client,
        ...challenge,
        response_type: 'code',
        scope: 'openid email',
        login_hint: person,
    });
    let address = new URL(`${authorizationEndpoint}?${query}`);
    const cookies = [];
    for (let hops = 0; hops < 5 && !address.searchParams.has('code'); hops++) {
        const response = await fetch(address, { redirect: 'manual', headers: { Cookie: cookies.join('; ') } });
        cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
        address = new URL(response.headers.get('Location'), address);
    }
    const grant = { grant_type: 'authorization_code', code: address.searchParams.get('code'), code_verifier: verifier };
    const response = await fetch(tokenEndpoint, { method: 'POST', body: new URLSearchParams({ ...client, ...grant }) });
    return (await response.json()).id_token;
}

test('an OpenID Connect token signs in once, and only if it was issued for this app', async (t) => {
    const identity = await startIdentityProvider(REDIRECT_URI);
    const server = await startBackend({ OIDC_ISSUER: identity.issuer, OIDC_CLIENT_ID: CLIENT_ID });
    t.after(() => Promise.all([identity.close(), server.close()]));
    const { call } = clientOf(server.url);
    const provider = (await call('GET', '/auth/provider')).body;
    const signIn = (token) => call('POST', '/auth/provider', { provider: 'oidc', token });

    const token = await idTokenFor('editor', provider);
    const { body: session } = await signIn(token);
    assert.equal((await clientOf(server.url, session).call('GET', '/me')).body.email, 'editor@example.com');
    assert.equal((await signIn(await idTokenFor('editor', provider))).status, 200);

    const [header, , signature] = token.split('.');
    const altered = [header, (await idTokenFor('producer', provider)).split('.')[1], signature].join('.');
    const forAnotherApp = await idTokenFor('editor', { ...provider, clientId: OTHER_CLIENT_ID });
    for (const refused of [token, altered, forAnotherApp, 'not a token'])
        assert.equal((await signIn(refused)).status, 401);
    assert.equal((await call('POST', '/auth/code', { email: 'editor@example.com' })).status, 400);
});

test('a terminal code works once, for its own email, and not after five wrong tries', async (t) => {
    const server = await startBackend();
    t.after(server.close);
    const statusOf = async (email, token) =>
        (await clientOf(server.url).call('POST', '/auth/provider', { provider: 'code', token, email })).status;
    const email = 'director@example.com';
    const code = await server.getCode(email);
    assert.deepEqual(
        [
            await statusOf('other@example.com', code),
            await statusOf(' Director@Example.com', code),
            await statusOf(email, code),
        ],
        [401, 200, 401],
    );

    const next = await server.getCode(email);
    for (let tries = 0; tries < 5; tries++) await statusOf(email, 'wrong');
    assert.equal(await statusOf(email, next), 401);
});

test('a session token is stored only as a hash, and signing out ends it and its socket', async (t) => {
    const server = await startBackend();
    t.after(server.close);
    const phone = await server.signIn('director@example.com');
    const tablet = await server.signIn('director@example.com');
    const stored = readdirSync(server.dataDir)
        .filter((name) => name.includes('sqlite'))
        .map((name) => readFileSync(path.join(server.dataDir, name), 'latin1'))
        .join('');
    assert.ok(stored.includes('director@example.com') && !stored.includes(phone.token));

    const { socket } = await listen(phone);
    await Promise.all([once(socket, 'disconnect'), phone.call('POST', '/auth/signout')]);
    assert.deepEqual([(await phone.call('GET', '/me')).status, (await tablet.call('GET', '/me')).status], [401, 200]);
});
