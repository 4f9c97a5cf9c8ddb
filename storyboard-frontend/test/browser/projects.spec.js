import {
    drag,
    expect,
    expectAccessibleControls,
    pickFile,
    pointOf,
    samplePath,
    saveScreenshot,
    test,
} from './harness/index.js';
import { catchPdf, readPdf } from './harness/printing.js';
import { openMenu } from './support/saving.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function createProject(page, title) {
    await button(page, 'New').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await button(page, 'Create').tap();
}

test('acceptance 1: a fresh install offers New and Import script', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Create your first project')).toBeVisible();
    await expect(button(page, 'New')).toBeVisible();
    await expect(button(page, 'Import script')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'projects-empty');
});

test('acceptance 10: a second project opens the paywall, and is made after a lifetime purchase', async ({ page }) => {
    await page.goto('/');
    await createProject(page, 'Harbour');
    await button(page, 'Back').tap();
    await button(page, 'Add project').tap();
    await createProject(page, 'Orchard');
    await expect(page.getByText('No money is taken in this build.')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'paywall');
    await button(page, 'Restore purchases').tap();
    await expect(page.getByText('There is no current purchase to restore')).toBeVisible();
    await button(page, 'Choose lifetime').tap();
    await expect(page.getByRole('heading', { name: 'Orchard' })).toBeVisible();

    await page.goto('/');
    const choose = async (title, action) => {
        await button(page, `Actions for ${title}`).tap();
        await button(page, action).tap();
    };
    await choose('Harbour', 'Rename');
    await page.getByRole('textbox', { name: 'Title' }).fill('Harbour at night');
    await page.getByRole('dialog').getByRole('button', { name: 'Rename' }).tap();
    await choose('Orchard', 'Duplicate');
    await expect(page.getByRole('button', { name: /^Open / })).toHaveCount(3);
    await saveScreenshot(page, 'projects');
    await choose('Harbour at night', 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
    await expect(page.getByRole('button', { name: /^Open / })).toHaveCount(2);
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(page.getByText('Lifetime')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'settings');
});

test('a screenplay becomes two shots that survive a reload and print', async ({ page }) => {
    await page.goto('/');
    await pickFile(page, button(page, 'Import script'), samplePath('screenplays/vikings.fdx'));
    await button(page, 'Confirm').tap();
    await page.getByRole('button', { name: /^Scene 1:/ }).tap();
    await button(page, 'Add').tap();
    await button(page, 'Chair').tap();
    await button(page, 'Add').tap();
    await page.getByRole('tab', { name: 'Characters' }).tap();
    await button(page, 'Woman').tap();
    await button(page, 'New shot').tap();

    const thumbnail = (number) => page.getByRole('button', { name: new RegExp(`^Shot ${number}`) }).locator('img');
    const pictureOf = (number) =>
        thumbnail(number).evaluate(async ({ src }) => String(new Uint8Array(await (await fetch(src)).arrayBuffer())));
    const first = await pictureOf('1A');
    await page.getByRole('radio', { name: 'Camera view' }).tap();
    const middle = await pointOf(page.getByTestId('viewport'));
    await drag(page, { x: 30, y: middle.y - 80 }, { dx: 40, dy: 0 });
    await button(page, 'New shot').tap();
    const second = await pictureOf('1B');
    expect(second).not.toBe(first);
    await saveScreenshot(page, 'two-shots');

    await page.reload();
    expect([await pictureOf('1A'), await pictureOf('1B')]).toEqual([first, second]);
    await openMenu(page, 'Scene menu');
    await button(page, 'Export').tap();
    await saveScreenshot(page, 'export');
    const { pages, pictures } = readPdf(await catchPdf(page, button(page, 'Export 2 shots')));
    expect(pages).toHaveLength(1);
    expect(pages[0]).toMatch(/1A[^]*1B/);
    expect(pictures).toEqual([
        [1920, 1080],
        [1920, 1080],
    ]);
});
