import { drag, expect, expectAccessibleControls, pinch, test } from './harness/index.js';

test('the harness cuts WebGL down to expo-gl and hears GL errors', async ({ page, errors }) => {
    errors.allow(/renderbufferStorageMultisample/, /INVALID_ENUM/);
    await page.goto('data:text/html,<canvas></canvas>');
    const result = await page.evaluate(() => {
        const gl = document.querySelector('canvas').getContext('webgl2');
        gl.createVertexArray();
        gl.enable(0);
        try {
            gl.renderbufferStorageMultisample(gl.RENDERBUFFER, 4, gl.RGBA8, 8, 8);
        } catch (error) {
            return { refusal: error.message, extension: gl.getExtension('EXT_color_buffer_float') };
        }
    });
    expect(result).toEqual({ refusal: expect.stringContaining('does not implement'), extension: null });
    await expect.poll(() => errors.seen.join()).toMatch(/INVALID_ENUM/);
});

test('the harness touches with one and two fingers, and finds a poor control', async ({ newDevice }) => {
    const page = await newDevice();
    await page.setContent(`<meta name="viewport" content="width=device-width">
        <main style="height: 400px; touch-action: none"><button style="width: 20px; height: 50px"></button></main>`);
    await page.evaluate(() =>
        addEventListener('touchmove', ({ touches }) => (document.title = [...touches].map(({ pageX }) => pageX))),
    );
    await drag(page, { x: 100, y: 200 }, { dx: 60 });
    await expect(page).toHaveTitle('160');
    await pinch(page, page.getByRole('main'), 2);
    await expect(page).toHaveTitle('95,295');
    await expect(expectAccessibleControls(page)).rejects.toThrow(/has no label.*is 20 × 50/s);
});
