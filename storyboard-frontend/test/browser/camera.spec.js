import { drag, expect, expectAccessibleControls, saveScreenshot, test } from './harness/index.js';

const named = (role) => (page, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
const [button, radio, tab] = ['button', 'radio', 'tab'].map(named);
const tiles = (page) => button(page, /^Shot 1[A-Z],/);

async function tapEach(page, control, ...names) {
    for (const name of names) await control(page, name).tap();
}

async function openSceneWith(page, ...people) {
    await page.goto('/');
    await button(page, 'New').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill('Lenses');
    await tapEach(page, button, 'Create', 'Add scene', 'Add', /^Scene 1:/);
    for (const person of people) {
        await button(page, 'Add').tap();
        await tab(page, 'Characters').tap();
        await button(page, person).tap();
    }
}

/** From the viewport's pixels: the picture's size between its bars, and how far above its middle a figure reaches. */
async function measurePicture(page) {
    const png = await page.getByTestId('viewport').screenshot();
    return page.evaluate(async (bytes) => {
        const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const { width, height } = bitmap;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.drawImage(bitmap, 0, 0);
        const { data } = context.getImageData(0, 0, width, height);
        const light = (x, y) => data.slice((y * width + x) * 4, (y * width + x) * 4 + 3).reduce((a, b) => a + b);
        const upTo = (count) => Array.from({ length: count }, (_, index) => index);
        const rows = upTo(height).filter((y) => light(2, y) > 160);
        const middle = upTo(width).slice(width * 0.25, width * 0.7);
        const crown = rows.find((y) => middle.some((x) => Math.abs(light(x, y) - light(x - 3, y)) > 60));
        return {
            width,
            height: rows.length,
            barsDiffer: Math.abs(height - rows.length - 2 * rows[0]),
            crownAbove: height / 2 - crown,
        };
    }, Array.from(png));
}

test('acceptance 3 and acceptance 4: Super 35 tightens a 50 mm frame, and 2.39 letterboxes it', async ({ page }) => {
    await openSceneWith(page, 'Man');
    await button(page, 'Camera').tap();
    await radio(page, '50 mm').tap();
    await button(page, 'Frame').tap();
    await radio(page, 'Wide').tap();
    await tapEach(page, button, 'New shot', 'Camera');
    await expect(page.getByText('Field of view 39.6°')).toBeVisible();
    await expectAccessibleControls(page);
    await expect.poll(async () => (await measurePicture(page)).crownAbove).toBeGreaterThan(30);
    const fullFrame = await measurePicture(page);

    await radio(page, 'Super 35mm').tap();
    await expect(page.getByText('Field of view 28.0°')).toBeVisible();
    const tightening = async () => (await measurePicture(page)).crownAbove / fullFrame.crownAbove;
    await expect.poll(tightening).toBeCloseTo(36 / 24.9, 1);

    await radio(page, '2.39:1').tap();
    await expect
        .poll(async () => Math.abs((await measurePicture(page)).height - fullFrame.width / 2.39))
        .toBeLessThan(2);
    expect((await measurePicture(page)).barsDiffer).toBeLessThan(2);
    await saveScreenshot(page, 'camera-lens');

    await tapEach(page, button, /for all shots$/, 'Apply');
    await expect(page.getByText('Every shot in the scene is now Super 35mm at 2.39:1')).toBeVisible();
});

test('a dialogue is framed, given a move, reordered and compared', async ({ page }) => {
    await openSceneWith(page, 'Woman', 'Man');
    await button(page, 'Frame').tap();
    await page.getByRole('checkbox', { name: 'Pick the lens too' }).tap();
    await radio(page, 'Two-shot').tap();
    await tapEach(page, button, 'Face each other', 'New shot');
    await radio(page, 'Over the shoulder').tap();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'camera-framing');
    await tapEach(page, button, 'New shot', 'Reverse', 'Other side', 'New shot', 'Camera');

    await tab(page, 'Operate').tap();
    const height = page.getByRole('group', { name: 'Height' });
    const resting = await height.textContent();
    await drag(page, height, { dx: 60 });
    await expect(height).not.toHaveText(resting);
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'camera-operate');
    await button(page, 'Undo').tap();
    await expect(height).toHaveText(resting);

    await tab(page, 'Focus').tap();
    await radio(page, 'f/1.4').tap();
    await expect(page.getByText(/^Sharp from [\d.]+ m to [\d.]+ m/)).toBeVisible();
    await saveScreenshot(page, 'camera-focus');

    await tab(page, 'Move').tap();
    await radio(page, 'Dolly out').tap();
    await expect(page.getByTestId('move-arrows')).toBeVisible();
    await saveScreenshot(page, 'camera-move');
    await button(page, 'Preview').tap();
    await expect(page.getByTestId('move-arrows')).toBeHidden();
    await button(page, 'Update 1C').tap();

    await tab(page, 'Shot').tap();
    await page.getByRole('checkbox', { name: 'Thirds' }).tap();
    await button(page, 'Shot size').tap();
    await page.getByRole('textbox', { name: 'Size label' }).fill('Dirty single');
    await button(page, 'Save').tap();
    await saveScreenshot(page, 'camera-shot');
    await button(page, 'Close').tap();
    await expect(tiles(page).nth(2)).toHaveAccessibleName('Shot 1C, Dirty single, 3 s, Crosses the line');
    await saveScreenshot(page, 'camera-strip');

    await drag(page, tiles(page).nth(2), tiles(page).nth(1), {
        holdMs: 900,
        beforeLift: () => saveScreenshot(page, 'camera-reorder'),
    });
    await expect(tiles(page).nth(1)).toHaveAccessibleName(/^Shot 1B, Dirty single/);
    await tapEach(page, button, 'Shot menu', 'Notes and duration');
    await page.getByRole('textbox', { name: 'Duration in seconds' }).fill('90');
    await button(page, 'Save').tap();
    await expect(page.getByText('A shot lasts at most 60 s')).toBeVisible();
    await page.getByRole('textbox', { name: 'Duration in seconds' }).fill('4,5');
    await tapEach(page, button, 'Save', 'Shot menu', 'Duplicate');
    await expect(tiles(page).nth(2)).toHaveAccessibleName(/^Shot 1C, Dirty single, 4.5 s/);
    await tapEach(page, button, 'Shot menu', 'Delete');
    await expect(tiles(page)).toHaveCount(3);

    await tapEach(page, button, 'Shot menu', 'Compare');
    for (const name of ['1A', 'Live camera']) await page.getByRole('checkbox', { name }).tap();
    await expect(button(page, /^Open /)).toHaveCount(4);
    await expect(button(page, /^Open /).locator('img')).toHaveCount(4);
    await saveScreenshot(page, 'camera-compare');
    await button(page, 'Open 1A').tap();
    await expect(tiles(page).first()).toHaveAttribute('aria-current', 'true');
});
