import { expect, expectAccessibleControls, pickFile, saveScreenshot, test } from './harness/index.js';
import { button, choice, openEmptyScene, placeCharacter, shotTile } from './support/editor.js';
import { openMenu } from './support/saving.js';

const SCENE = `INT. KITCHEN - DAY

Ines sits with a cup. Tomas stands by the window.

INES
The tide turns at six.

TOMAS
Then we leave at five.

`;

const sceneCard = (page, number) => button(page, new RegExp(`^Scene ${number}:`));

async function importScenes(page, count) {
    await page.goto('/');
    const file = { name: 'Tide.fountain', mimeType: 'text/plain', buffer: Buffer.from(SCENE.repeat(count)) };
    await pickFile(page, button(page, 'Import script'), file);
    await button(page, 'Confirm').tap();
}

test('the free tier drafts three scenes, which undo in one step, and then offers a plan', async ({ page }) => {
    await importScenes(page, 4);
    await expect(page.getByText(/first board for 3 of 4/)).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'draft-offer');
    await button(page, 'Draft coverage').tap();
    await expect(page.getByText('Drafted 9 shots in 3 scenes')).toBeVisible();
    await expect(sceneCard(page, 3)).toHaveAccessibleName(/3 shots/);
    await expect(sceneCard(page, 4)).toHaveAccessibleName(/No shots/);
    await saveScreenshot(page, 'draft-done');

    await button(page, 'Undo').first().tap();
    for (const number of [1, 3]) await expect(sceneCard(page, number)).toHaveAccessibleName(/No shots/);
    await button(page, 'Redo').tap();
    await expect(sceneCard(page, 1)).toHaveAccessibleName(/3 shots/);
    await button(page, 'Draft coverage').tap();
    await expect(button(page, /Restore purchases/)).toBeVisible();
});

test.describe('with a plan', () => {
    test.use({ plan: 'lifetime' });

    test('a long draft can be cancelled, and keeps what it has made', async ({ page }) => {
        await importScenes(page, 400);
        await button(page, 'Draft coverage').tap();
        await expect(page.getByText('Drafting coverage')).toBeVisible();
        await button(page, 'Cancel').tap();
        await expect(page.getByText(/^Drafted \d+ shots/)).toBeVisible();
        await expect(page.getByText(/first board for \d+ empty scenes/)).toBeVisible();
        await sceneCard(page, 1).tap();
        await expect(shotTile(page, '1C')).toBeVisible();
    });

    test('a chosen set and a placed actor are drafted as they stand, with no script', async ({ page }) => {
        await openEmptyScene(page);
        await placeCharacter(page, 'Woman');
        await button(page, 'Add').tap();
        await page.getByRole('tab', { name: 'Sets' }).tap();
        await saveScreenshot(page, 'draft-sets');
        await button(page, 'Dining room').tap();
        await openMenu(page, 'Scene menu');
        await button(page, 'Draft coverage').tap();
        await expect(shotTile(page, '1C')).toBeVisible();
        await expect(choice(page, 'Camera view')).toBeChecked();
        await button(page, 'Undo').first().tap();
        await expect(shotTile(page, '1A')).toBeHidden();
    });
});
