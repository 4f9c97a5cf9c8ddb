import { startBackend } from '../../../storyboard-backend/test/support/servers.js';
import { expect, expectAccessibleControls, saveScreenshot } from './harness/index.js';
import { FAILED_REQUESTS, chooseServer, signIn, test } from './support/accounts.js';
import { addScene, button, field, nextFrames, openEmptyScene } from './support/editor.js';
import { createProject } from './support/saving.js';

const LOCKERS = 'Tall rusty blue lockers';

async function openGenerateTab(page) {
    await button(page, 'Add').tap();
    await page.getByRole('tab', { name: 'Generate' }).tap();
}

async function openGenerator(page) {
    await openGenerateTab(page);
    await button(page, 'Generate a prop').tap();
}

async function generate(page, prompt) {
    await field(page, 'Describe a prop').fill(prompt);
    await button(page, 'Generate').tap();
}

test('acceptance 9: offline or signed out, Generate is disabled with the reason', async ({ page, standIn }) => {
    await openEmptyScene(page);
    const scene = page.url();
    await openGenerator(page);
    await expect(page.getByText('Sign in to generate props')).toBeVisible();
    await expect(button(page, 'Generate')).toBeDisabled();

    await signIn(page, standIn);
    await page.goto(scene);
    await openGenerator(page);
    await expect(button(page, 'Generate')).toBeEnabled();
    await page.context().setOffline(true);
    await expect(page.getByText(/^You are offline/)).toBeVisible();
    await expect(button(page, 'Generate')).toBeDisabled();
    await saveScreenshot(page, 'generator-offline');

    // The job ends while this device hears nothing.
    const elsewhere = await standIn.signIn('director@example.com');
    await elsewhere.call('POST', '/generations', { prompt: 'a marble statue' });
    await expect.poll(async () => (await elsewhere.call('GET', '/generations')).body.job.status).toBe('done');
    await page.context().setOffline(false);
    await expect(page.getByRole('img', { name: 'Preview of Marble statue' })).toBeVisible();
    await generate(page, 'a red sofa');
    await expect(page.getByRole('progressbar', { name: /Making|Waiting/ })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Preview of Red sofa' })).toBeVisible();
});

async function signInWithCode(page, server) {
    await chooseServer(page, server);
    await field(page, 'Email').fill('director@example.com');
    const [code] = await Promise.all([server.nextCode('director@example.com'), button(page, 'Get a code').tap()]);
    await field(page, 'Code').fill(code);
    await field(page, 'Code').press('Enter');
    await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
}

async function expectLockersOnSet(page) {
    await button(page, 'Objects').tap();
    await expect(page.getByRole('region')).toContainText(LOCKERS);
    await openGenerateTab(page);
    await expect(button(page, LOCKERS).locator('img')).toBeAttached();
}

test('a generated prop is placed, synced, and there after a reload', async ({ page, errors, newDevice }) => {
    errors.allow(...FAILED_REQUESTS);
    const server = await startBackend();
    try {
        await signInWithCode(page, server);
        await createProject(page, 'Gym', 'Cloud');
        await addScene(page, 'INT. GYM - DAY');
        await button(page, /^Scene 1:/).tap();
        await openGenerator(page);

        await generate(page, 'ab');
        await expect(page.getByText('Use at least 3 characters')).toBeVisible();
        await generate(page, 'the smell of regret');
        await expect(page.getByText(/was not made, and was not counted/)).toBeVisible();
        await expect(page.getByText('20 of 20 left today')).toBeVisible();
        await saveScreenshot(page, 'generator-failed');

        await generate(page, 'a tall rusty blue locker with graffiti');
        await expect(page.getByRole('img', { name: `Preview of ${LOCKERS}` }).locator('img')).toBeAttached();
        await expect(page.getByText('Left out: graffiti')).toBeVisible();
        await expect(page.getByText('19 of 20 left today')).toBeVisible();
        await expectAccessibleControls(page);
        await saveScreenshot(page, 'generator-preview');
        await button(page, 'Add to library').tap();
        await button(page, LOCKERS).tap();
        await expect(page.getByRole('toolbar')).toContainText(LOCKERS);

        const other = await newDevice();
        await signInWithCode(other, server);
        await button(other, 'Open Gym').tap();
        await button(other, /^Scene 1:/).tap();
        await expectLockersOnSet(other);
    } finally {
        await server.close();
    }

    await page.reload();
    await expectLockersOnSet(page);
    await nextFrames(page);
    await saveScreenshot(page, 'generator-placed');
});
