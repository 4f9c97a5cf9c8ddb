import { startStandIn } from '../../../../storyboard-backend/test/support/servers.js';
import { test as base, expect } from '../harness/index.js';
import { button, field } from './editor.js';

/** What Chromium logs when a request is refused or the network is off. */
export const FAILED_REQUESTS = [/Failed to load resource/, /WebSocket connection to .* failed/];

export const test = base.extend({
    // A file host of the test's own, on loopback, may be linked.
    standIn: async ({ errors }, provide) => {
        errors.allow(...FAILED_REQUESTS);
        const standIn = await startStandIn({ FILE_HOST_ALLOW_PRIVATE: '127.0.0.1', FILE_HOST_DELAY_MS: 20 });
        await provide(standIn);
        await standIn.close();
    },
});

/** From any fresh page to the Sign-in screen of `server`. */
export async function chooseServer(page, server) {
    await page.goto('/account');
    await button(page, 'Sign in').tap();
    await button(page, 'Change server').tap();
    await field(page, 'Server address').fill(server.url);
    await button(page, 'Save').tap();
    await expect(page.getByText(`Server: ${server.url}`)).toBeVisible();
}

/** Signs in to a stand-in through the screens, and ends on the project list. */
export async function signIn(page, standIn, email = 'director@example.com') {
    await chooseServer(page, standIn);
    await field(page, 'Email').fill(email);
    await button(page, 'Get a code').tap();
    await field(page, 'Code').fill('1');
    await field(page, 'Code').press('Enter');
    await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
}
