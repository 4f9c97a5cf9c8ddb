import express from 'express';
import { Problem } from '../service/problems.js';

export const tokenOf = (request) => /^Bearer (\S+)$/i.exec(request.get('Authorization'))?.[1];

/** The middleware that routes share. Both guards set `request.user` and apply a rate limit. */
export function createGuards({ settings, services: { sessions, createLimit } }) {
    const limitUser = createLimit('requests', { times: settings.REQUESTS_PER_MINUTE, seconds: 60 });
    const limitAddress = createLimit('signIns', { times: settings.SIGN_INS_PER_MINUTE, seconds: 60 });
    return {
        async signedIn(request, response, next) {
            request.user = await sessions.userOf(tokenOf(request));
            await limitUser(request.user.id);
            next();
        },
        async anyone(request, response, next) {
            await limitAddress(request.ip);
            request.user = await sessions.userOf(tokenOf(request)).catch((error) => {
                if (!(error instanceof Problem)) throw error;
            });
            next();
        },
        smallBody: express.json({ limit: '32kb' }),
    };
}
