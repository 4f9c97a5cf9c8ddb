import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import { problems } from '../service/problems.js';

/** What an invitation shows where the web app was never built, as under `npm start`. */
const handOverPage = (invitation, server) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>3D Storyboard</title>
<body style="font: 18px/1.4 sans-serif; color: #342E37; max-width: 26em; margin: 3em auto; padding: 0 1em">
<h1>A storyboard was shared with you</h1>
<p><a style="color: #B80F52" href="storyboard://invite/${invitation}?${new URLSearchParams({ server })}">Open it in the app</a></p>
<p>Or copy this page’s address, and in 3D Storyboard choose Account, then Open an invitation.</p>
</body>
</html>`;

/** Any address that is not the API's is a screen of the web app. */
export function webAppRoutes({ WEB_DIR, PUBLIC_URL }) {
    const isBuilt = () => existsSync(path.join(WEB_DIR, 'index.html'));
    return Router()
        .get(/^\/invite\/([\w-]+)$/, (request, response, next) => {
            if (isBuilt()) return next();
            response.send(handOverPage(request.params[0], PUBLIC_URL ?? `${request.protocol}://${request.host}`));
        })
        .get('/{*screen}', (request, response, next) => {
            if (!isBuilt() || path.extname(request.path) || request.accepts('html', 'json') !== 'html') return next();
            response.sendFile('index.html', { root: WEB_DIR });
        })
        .use(() => {
            throw problems.noRoute();
        });
}
