import { startStandIn } from '../../../../storyboard-backend/test/support/servers.js';
import { test as base } from '../harness/index.js';

/** The harness's `test`, with a `standIn` on a free loopback port. */
export const test = base.extend({
    standIn: async ({}, provide) => {
        const server = await startStandIn();
        await provide(server);
        await server.close();
    },
});

function seedOnce(items) {
    if (!location.protocol.startsWith('http') || localStorage.getItem('server')) return;
    for (const [name, value] of Object.entries(items)) localStorage.setItem(name, JSON.stringify(value));
}

/** Before a page's first `goto`: points its app at `server`. */
export const pointAt = (page, server, items) =>
    page.context().addInitScript(seedOnce, { server: { state: { address: server.url }, version: 0 }, ...items });

/** Before a page's first `goto`: starts its app signed in. Resolves to a client that calls the server as that person. */
export async function signInPage(page, server, email = 'director@example.com') {
    const person = await server.signIn(email);
    await pointAt(page, server, { session: { address: server.url, token: person.token, user: person.user } });
    return person;
}
