import { Router } from 'express';
import { promptSchema } from 'storyboard-core/project/generation.js';
import { z } from 'zod';

const requestSchema = z.object({ prompt: promptSchema });

export function generationRoutes({ services: { generations }, guards: { signedIn, smallBody } }) {
    return Router()
        .get('/generations', signedIn, async ({ user }, response) => {
            response.json(await generations.overview(user));
        })
        .post('/generations', signedIn, smallBody, async ({ user, body }, response) => {
            response.status(202).json(await generations.request(user, requestSchema.parse(body).prompt));
        })
        .get('/generations/:jobId', signedIn, async ({ user, params }, response) => {
            response.json(await generations.find(user, params.jobId));
        });
}
