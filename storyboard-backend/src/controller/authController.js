import { Router } from 'express';
import { emailSchema } from 'storyboard-core/project/accountFields.js';
import { z } from 'zod';
import { tokenOf } from './guards.js';

const codeRequestSchema = z.object({ email: emailSchema });
const proofSchema = z.object({ provider: z.string().min(1), token: z.string().min(1), email: emailSchema.optional() });

export function authRoutes({ services: { provider, accounts, sessions }, guards: { anyone, signedIn, smallBody } }) {
    return Router()
        .get('/auth/provider', anyone, async (request, response) => {
            response.json(await provider.describe());
        })
        .post('/auth/code', anyone, smallBody, async ({ body }, response) => {
            await provider.sendCode(codeRequestSchema.parse(body).email);
            response.sendStatus(204);
        })
        .post('/auth/provider', anyone, smallBody, async ({ body, user }, response) => {
            response.json(await accounts.signIn(proofSchema.parse(body), user));
        })
        .post('/auth/signout', signedIn, async (request, response) => {
            await sessions.end(tokenOf(request));
            response.sendStatus(204);
        });
}
