import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { problems } from '../problems.js';
import { sha256 } from '../tokens.js';

const TIMEOUT_MS = 6000;
const TOKEN_SECONDS = 600;
const CLOCK_SLACK_SECONDS = 60;

const claimsSchema = z.object({
    sub: z.string().min(1),
    azp: z.string().optional(),
    email: z.string().max(254).optional().catch(undefined),
    email_verified: z.unknown().optional(),
    name: z.string().max(200).optional().catch(undefined),
});

const refused = () => problems.signInRefused('The provider’s answer was not accepted. Try signing in again.');

/** The app signs in at the issuer with PKCE, and trades the ID token here, once, for a session. */
export function openIdProvider({ settings, log, createLimit }) {
    const { OIDC_ISSUER, OIDC_CLIENT_ID: clientId, OIDC_NAME: name } = settings;
    const spendOnce = createLimit('idTokens', { times: 1, seconds: TOKEN_SECONDS + 2 * CLOCK_SLACK_SECONDS });

    function unreachable(err) {
        log.warn({ err }, 'The OpenID Connect issuer is not answering');
        return problems.providerDown();
    }

    async function readDiscovery() {
        const base = OIDC_ISSUER.replace(/\/$/, '');
        const response = await fetch(`${base}/.well-known/openid-configuration`, {
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        const found = await response.json();
        if (found.issuer?.replace(/\/$/, '') !== base) throw new Error('Its discovery document names another issuer');
        return { ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri), { timeoutDuration: TIMEOUT_MS }) };
    }

    let discovery;
    const discover = () =>
        (discovery ??= readDiscovery().catch((error) => {
            discovery = undefined;
            throw unreachable(error);
        }));

    async function verify(token, { keys, issuer }) {
        try {
            const rules = { issuer, audience: clientId, maxTokenAge: TOKEN_SECONDS, requiredClaims: ['exp', 'sub'] };
            return (await jwtVerify(token, keys, { ...rules, clockTolerance: CLOCK_SLACK_SECONDS })).payload;
        } catch (error) {
            const isTokenAtFault = error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout);
            throw isTokenAtFault ? refused() : unreachable(error);
        }
    }

    return {
        async describe() {
            const { authorization_endpoint: authorizationEndpoint, token_endpoint: tokenEndpoint } = await discover();
            return { provider: 'oidc', name, clientId, authorizationEndpoint, tokenEndpoint };
        },

        sendCode() {
            throw problems.invalid(`This server signs in with ${name}, not with a code.`);
        },

        async identify({ provider, token }) {
            if (provider !== 'oidc') throw refused();
            const found = await discover();
            const { data: claims } = claimsSchema.safeParse(await verify(token, found));
            if (!claims || (claims.azp ?? clientId) !== clientId) throw refused();
            // One token can be spelt with several signatures, so it is known by its claims.
            await spendOnce(sha256(token.split('.')[1])).catch(() => Promise.reject(refused()));
            const email = claims.email_verified === false ? null : claims.email;
            return { issuer: found.issuer, subject: claims.sub, email, name: claims.name };
        },
    };
}
