import { catchDownload, expect, expectAccessibleControls, pickFile, saveScreenshot, test } from './harness/index.js';
import { button } from './support/editor.js';
import { addSavedScene, chooseFromCard, createProject, openMenu, sceneCards } from './support/saving.js';

test('a project comes back from a restore point, from Recently deleted and from its file', async ({
    page,
    newDevice,
}) => {
    await createProject(page, 'Harbour');
    await addSavedScene(page, 'EXT. QUAY - DAY');
    await page.reload();
    await addSavedScene(page, 'INT. MISTAKE - DAY');
    await page.goto('/');

    await chooseFromCard(page, 'Harbour', 'Restore points');
    await expect(page.getByText('2 scenes · 0 shots')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'saving-restore-points');
    await button(page, /^Restore Today/)
        .last()
        .tap();
    await button(page, 'Go back').tap();
    await expect(page.getByText(/^Restored to/)).toBeVisible();
    await button(page, 'Back').tap();

    await chooseFromCard(page, 'Harbour', 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
    await button(page, 'Recently deleted').tap();
    await expect(page.getByText('1 scene · 30 days left')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'saving-recently-deleted');
    await button(page, 'Restore Harbour').tap();
    await button(page, 'Back').tap();

    await openMenu(page, 'Actions for Harbour');
    const { name, bytes } = await catchDownload(page, button(page, 'Share project file'));
    expect(name).toBe('Harbour.storyboard');
    const file = { name, mimeType: 'application/zip', buffer: Buffer.from(bytes) };
    const other = await newDevice();
    await other.goto('/');
    await pickFile(other, button(other, 'Open project file'), { ...file, buffer: file.buffer.subarray(0, 300) });
    await expect(other.getByText('This file is not a 3D Storyboard project.')).toBeVisible();
    await pickFile(other, button(other, 'Open project file'), file);
    await expect(sceneCards(other)).toHaveCount(1);

    // On the free plan, a second project file opens for viewing, beside the first.
    await other.goto('/');
    await openMenu(other, 'Add project');
    await pickFile(other, button(other, 'Open project file'), file);
    await expect(other.getByText(/open for viewing/)).toBeVisible();
    await other.goto('/');
    await expect(button(other, 'Open Harbour')).toHaveCount(2);
});

test('a full disk is shown and loses nothing, and two tabs cannot overwrite each other', async ({ page }) => {
    await createProject(page, 'Harbour');
    await page.evaluate(() => {
        const { put } = IDBObjectStore.prototype;
        globalThis.freeSpace = () => (IDBObjectStore.prototype.put = put);
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
    });
    await addSavedScene(page, 'EXT. QUAY - DAY', 'Not saved: device is full');
    await saveScreenshot(page, 'saving-full-disk');
    await page.evaluate(() => globalThis.freeSpace());
    await expect(page.getByText('Saved on this device')).toBeVisible();

    const secondTab = await page.context().newPage();
    await secondTab.goto(page.url());
    await addSavedScene(secondTab, 'INT. CABIN - NIGHT');
    await expect(page.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
    await button(page, 'OK').tap();
    await expect(sceneCards(page)).toHaveCount(2);
    await expect(secondTab.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
});

test('a browser that blocks site data is told what to allow', async ({ page, errors }) => {
    errors.allow(/Access is denied/);
    await page.addInitScript(() => {
        const deny = () => {
            throw new DOMException('Access is denied', 'SecurityError');
        };
        IDBFactory.prototype.open = deny;
        Object.defineProperty(window, 'localStorage', { get: deny });
    });
    await page.goto('/');
    await expect(page.getByText(/allows data for this site/)).toBeVisible();
    await saveScreenshot(page, 'saving-blocked');
});
