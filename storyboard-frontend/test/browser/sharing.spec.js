import { readdirSync } from 'node:fs';
import { CLIENT_ID, startIdentityProvider } from '../../../storyboard-backend/test/support/identityProvider.js';
import { startWebDav } from '../../../storyboard-backend/test/support/programs.js';
import { startBackend } from '../../../storyboard-backend/test/support/servers.js';
import { expect, expectAccessibleControls, saveScreenshot } from './harness/index.js';
import { FAILED_REQUESTS, chooseServer, signIn, test } from './support/accounts.js';
import { addScene, button, choice, field } from './support/editor.js';
import { addSavedScene, chooseFromCard, createProject, openMenu, sceneCards, shown } from './support/saving.js';

test.use({ plan: 'lifetime' });

const back = (page) => button(page, 'Back').filter({ visible: true }).tap();
const scene = (page, heading) => button(page, new RegExp(`^Scene \\w+: ${heading}`));

async function rename(page, number, heading) {
    await openMenu(page, `Menu for scene ${number}`);
    await button(page, 'Edit heading and number').tap();
    await field(page, 'Heading').fill(heading);
    await button(page, 'Save').tap();
}

/** From the project list to the Share screen, with a new link on it. */
async function createLink(page, access) {
    await chooseFromCard(page, 'Harbour', 'Share');
    await choice(page, access).tap();
    await button(page, 'Create a link').tap();
    return page.getByTestId('invitation-link').innerText();
}

async function openLink(page, link) {
    await page.goto('/account');
    await button(page, 'Open an invitation').tap();
    await field(page, 'Invitation link').fill(`The storyboard: ${link}`);
    await button(page, 'Open').tap();
}

test('two accounts share a project, merge offline edits, and keep both sides of a clash', async ({
    page,
    newDevice,
    standIn,
}) => {
    const other = await newDevice();
    await signIn(page, standIn);
    await createProject(page, 'Harbour', 'Cloud');
    await addSavedScene(page, 'EXT. QUAY', 'Saved to the cloud');
    await addSavedScene(page, 'INT. SHED', 'Saved to the cloud');
    await back(page);
    const link = await createLink(page, 'Can edit');
    await signIn(other, standIn, 'camera@example.com');
    await openLink(other, link);
    await expect(other.getByText(/director@example.com invites you to edit/)).toBeVisible();
    await saveScreenshot(other, 'invitation');
    await button(other, 'Accept').tap();
    await expect(sceneCards(other)).toHaveCount(2);
    await expect(page.getByText('Accepted · Can edit')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'share');
    await back(page);
    await button(page, 'Open Harbour').tap();

    async function editApart(mine, theirs) {
        await page.context().setOffline(true);
        await rename(page, ...mine);
        await expect(shown(page, 'Offline · changes waiting')).toBeVisible();
        await rename(other, ...theirs);
        await expect(shown(other, 'Saved to the cloud')).toBeVisible();
        await page.context().setOffline(false);
    }
    await editApart([1, 'EXT. PIER'], [2, 'INT. LOFT']);
    for (const device of [page, other]) await expect(scene(device, '(EXT. PIER|INT. LOFT)')).toHaveCount(2);

    await editApart([1, 'EXT. SLIPWAY'], [1, 'EXT. JETTY']);
    await expect(page.getByText(/clashed/)).toBeVisible();
    await expect(scene(page, 'EXT. JETTY')).toBeVisible();
    await expect(shown(page, 'Saved to the cloud')).toBeVisible();
    await back(page);
    await button(page, 'Open Harbour (conflicted copy)').tap();
    await expect(scene(page, 'EXT. SLIPWAY')).toBeVisible();
    await expect(shown(page, /^Saved (to|on)/)).toBeVisible();
    await back(page);

    await button(page, 'Open Harbour').tap();
    standIn.setFault({ fault: 409 });
    await addScene(page, 'EXT. SEA');
    await expect(scene(other, 'EXT. SEA')).toBeVisible();
    await back(page);
    await expect(button(page, 'Open Harbour (conflicted copy)')).toHaveCount(2);
    await saveScreenshot(page, 'conflicted-copies');
});

test('a project moves to a file host, and a guest views it until the share is revoked', async ({
    page,
    newDevice,
    standIn,
}) => {
    const host = await startWebDav();
    await createProject(page, 'Harbour');
    await addSavedScene(page, 'EXT. QUAY');
    await signIn(page, standIn);
    await page.getByRole('tab', { name: 'Account' }).tap();
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
    await saveScreenshot(page, 'account');
    await page.getByRole('tab', { name: 'Projects' }).tap();
    await chooseFromCard(page, 'Harbour', 'Move to…');
    // With no host linked yet, the move goes on to ask for one.
    await button(page, 'File host').tap();
    await field(page, 'WebDAV address').fill(host.url);
    await field(page, 'User name').fill(host.username);
    await page.getByLabel('Password').fill('wrong');
    await button(page, 'Link').tap();
    await expect(page.getByText(/That file host refused/)).toBeVisible();
    await saveScreenshot(page, 'file-host');
    await page.getByLabel('Password').fill(host.password);
    await button(page, 'Link').tap();
    await expect(page.getByText(`Linked as ${host.username}`)).toBeVisible();

    await back(page);
    await expect
        .poll(() => readdirSync(host.folder, { recursive: true }).some((name) => /Harbour .*project\.json$/.test(name)))
        .toBe(true);

    const guest = await newDevice({ plan: 'none' });
    await openLink(guest, await createLink(page, 'Can view'));
    await field(guest, 'Your name').fill('Gaffer');
    await button(guest, 'Accept').tap();
    await expect(sceneCards(guest)).toHaveCount(1);
    await expect(button(guest, 'Add scene')).toHaveCount(0);
    await openMenu(page, 'Gaffer');
    await button(page, 'Revoke').tap();
    await expect(guest.getByText('This project is no longer here')).toBeVisible();
    await host.stop();
});

test('an OpenID Connect provider signs a person in, and a refused session keeps their work', async ({
    page,
    errors,
    baseURL,
}) => {
    errors.allow(...FAILED_REQUESTS);
    const identity = await startIdentityProvider(`${baseURL}/signed-in`);
    const server = await startBackend({
        OIDC_ISSUER: identity.issuer,
        OIDC_CLIENT_ID: CLIENT_ID,
        OIDC_NAME: 'Studio ID',
    });
    await chooseServer(page, server);
    await expect(button(page, 'Sign in with Studio ID')).toBeEnabled();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'sign-in');
    await button(page, 'Sign in with Studio ID').tap();
    await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
    await createProject(page, 'Harbour', 'Cloud');
    await addSavedScene(page, 'EXT. QUAY', 'Saved to the cloud');

    const { token } = JSON.parse(await page.evaluate(() => localStorage.session)).state.session;
    await fetch(`${server.url}/auth/signout`, { method: 'POST', headers: { Authorization: `Bearer ${token}` } });
    await expect(page.getByText(/Your sign-in has ended/)).toBeVisible();
    await back(page);
    await addSavedScene(page, 'INT. SHED', 'On this device · sign in to sync');
    await Promise.all([server.close(), identity.close()]);
});
