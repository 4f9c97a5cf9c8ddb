import { Router } from 'express';
import { fileHostSchema } from 'storyboard-core/project/accountFields.js';

export function accountRoutes({ services: { accounts, fileHosts }, guards: { signedIn, smallBody } }) {
    return Router()
        .get('/me', signedIn, ({ user }, response) => {
            response.json(user);
        })
        .delete('/me', signedIn, async ({ user }, response) => {
            await accounts.remove(user);
            response.sendStatus(204);
        })
        .get('/me/file-host', signedIn, async ({ user }, response) => {
            response.json(await fileHosts.describe(user));
        })
        .put('/me/file-host', signedIn, smallBody, async ({ user, body }, response) => {
            response.json(await fileHosts.link(user, fileHostSchema.parse(body)));
        })
        .delete('/me/file-host', signedIn, async ({ user }, response) => {
            response.json(await fileHosts.unlink(user));
        });
}
