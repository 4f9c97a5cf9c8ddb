import express, { Router } from 'express';
import { FORMAT_VERSION } from 'storyboard-core/project/records.js';
import { MAX_PUSH_BYTES, pushSchema } from 'storyboard-core/project/syncProtocol.js';
import { z } from 'zod';
import { CURSOR } from '../service/changePage.js';
import { problems } from '../service/problems.js';
import { projectIdOf } from './params.js';

const count = z.coerce.number().int().min(0);
const changesQuery = z.object({
    since: count.default(0),
    savedAt: count.default(0),
    cursor: z.string().regex(CURSOR).optional(),
});
const deleteQuery = z.object({ version: count.optional() });

/** A newer format is told apart before its records, which this server cannot know, are checked. */
function pushOf({ body, user }) {
    if (body?.accountId !== undefined && body.accountId !== user.id) throw problems.wrongAccount();
    if (body?.format > FORMAT_VERSION) throw problems.newerFormat();
    return pushSchema.parse(body);
}

export function projectRoutes({ services: { projects }, guards: { signedIn } }) {
    return Router()
        .get('/projects', signedIn, async ({ user }, response) => {
            response.json({ projects: await projects.list(user) });
        })
        .get('/projects/:projectId', signedIn, async (request, response) => {
            response.json(
                await projects.changes(request.user, projectIdOf(request), changesQuery.parse(request.query)),
            );
        })
        .put('/projects/:projectId', signedIn, express.json({ limit: MAX_PUSH_BYTES }), async (request, response) => {
            response.json(await projects.push(request.user, projectIdOf(request), pushOf(request)));
        })
        .delete('/projects/:projectId', signedIn, async (request, response) => {
            await projects.remove(request.user, projectIdOf(request), deleteQuery.parse(request.query));
            response.sendStatus(204);
        });
}
