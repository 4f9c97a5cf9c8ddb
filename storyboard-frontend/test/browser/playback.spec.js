import { drag, expect, expectAccessibleControls, saveScreenshot, test } from './harness/index.js';
import { openBoardedProject } from './support/board.js';
import { button, choice, shotTile } from './support/editor.js';
import { openMenu, shown } from './support/saving.js';

test('acceptance 12: at 2× a shot of 2 s is shown for 1 s', async ({ page }) => {
    await page.clock.install();
    await openBoardedProject(page, () => ({ durationSec: 2 }));
    await button(page, 'Play').tap();
    await expect(button(page, 'Shot 1A').locator('img')).toBeVisible();
    await expect(page.getByText('INES: You sold the boat.')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'playback-stack');
    await button(page, 'Shot 1B').tap();
    await expect(page.getByText('2 of 3')).toBeVisible();
    await drag(page, { x: 30, y: 200 }, { dx: 320, dy: 0 });
    await expect(page.getByText('1 of 3')).toBeVisible();
    await saveScreenshot(page, 'playback-single');

    await choice(page, 'Play').tap();
    await openMenu(page, 'Speed 1×');
    await button(page, '2×').tap();
    await expect(page.getByText('0:06 / 0:06')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Run on' }).tap();
    // The clock is the test's from here, and it jumps as it would past slow frames.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60000);
    await button(page, 'Resume').tap();
    await expect(button(page, 'Pause')).toBeVisible();
    for (const [ms, number] of [
        [900, '1A'],
        [200, '1B'],
        [800, '1B'],
        [200, '1C'],
        [800, '1C'],
        [200, '2A'],
    ]) {
        await page.clock.fastForward(ms);
        await expect(page.getByTestId('shot-number')).toHaveText(number);
    }
    await page.clock.resume();
    await button(page, 'Pause').tap();
    await page.setViewportSize({ width: 844, height: 390 });
    // The scrubber moves when the screen is laid out sideways, with the caption beside the frame.
    await expect.poll(async () => (await page.getByTestId('shot-number').boundingBox()).x).toBeGreaterThan(422);
    await page.getByRole('slider', { name: 'Time' }).tap();
    await expect(page.getByTestId('shot-number')).toHaveText('2B');
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'playback-landscape');
});

test('a scene’s style reaches its thumbnails', async ({ page }) => {
    await openBoardedProject(page, () => ({}));
    await button(page, /^Scene 1:/).tap();
    await openMenu(page, 'Scene menu');
    await button(page, 'Style').tap();
    await choice(page, 'Noir').tap();
    await expect(shown(page, 'Intensity')).toBeVisible();
    await expect(choice(page, 'Cool night').locator('img')).toBeVisible();
    await saveScreenshot(page, 'style');
    await button(page, 'Close').tap();
    const mostColour = async (picture) => {
        await picture.decode();
        const canvas = new OffscreenCanvas(32, 18).getContext('2d');
        canvas.drawImage(picture, 0, 0, 32, 18);
        const { data } = canvas.getImageData(0, 0, 32, 18);
        return Math.max(
            ...Array.from({ length: 32 * 18 }, (_, pixel) => Math.abs(data[pixel * 4] - data[pixel * 4 + 2])),
        );
    };
    const thumbnail = shotTile(page, '1B').locator('img').last();
    await expect.poll(() => thumbnail.evaluate(mostColour)).toBeLessThan(16);
    await button(page, 'Undo').tap();
    await expect.poll(() => thumbnail.evaluate(mostColour)).toBeGreaterThan(40);
});
