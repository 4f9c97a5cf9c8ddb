import { PNG } from 'pngjs';
import { expect, test } from './harness/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' }).last();

// The harness takes every extension away, and losing a context takes one.
test('the view comes back after its GL context is lost, and gives it up on leaving', async ({ browser }) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.goto('/');
    await button(page, 'New').tap();
    await page.getByRole('textbox').first().fill('Lost');
    await button(page, 'Create').tap();
    await button(page, 'Add scene').tap();
    await page.getByRole('textbox', { name: 'Heading' }).fill('EXT. FIELD - DAY');
    await button(page, 'Add').tap();
    await button(page, /^Scene 1/).tap();

    const viewport = page.getByTestId('viewport');
    const brightness = async () => {
        const { width, height, data } = PNG.sync.read(await viewport.screenshot());
        return data[(Math.floor(height * 0.4) * width + Math.floor(width / 2)) * 4 + 1];
    };
    const watchContext = () => viewport.locator('canvas').evaluateHandle((canvas) => canvas.getContext('webgl2'));
    await expect.poll(brightness).toBeGreaterThan(100);
    const first = await watchContext();
    await first.evaluate((gl) => gl.getExtension('WEBGL_lose_context').loseContext());
    await expect.poll(() => first.evaluate((gl) => gl.canvas.isConnected)).toBe(false);
    await expect.poll(brightness).toBeGreaterThan(100);

    const second = await watchContext();
    await button(page, 'Back').tap();
    await expect.poll(() => second.evaluate((gl) => gl.isContextLost())).toBe(true);
    await context.close();
});
