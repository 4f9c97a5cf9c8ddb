import { toDegrees } from 'storyboard-core/camera/lens.js';
import { readProjectFile } from 'storyboard-core/project/projectFile.js';
import { findChromium, testChromiumOptions } from '../../../tools/support/chromium.js';
import { catchDownload, expect, expectAccessibleControls, saveScreenshot, tap, test } from './harness/index.js';
import { button, choice, nextFrames, openEmptyScene, placeCharacter, placeProp, shotTile } from './support/editor.js';
import { openMenu } from './support/saving.js';

const options = testChromiumOptions();
const args = [...options.args, '--use-fake-device-for-media-stream'];
test.use({ launchOptions: { ...options, executablePath: findChromium(), args } });

/** Returns `hold(angles)`, which sets Chromium's own orientation sensor, in degrees. */
async function fakeSensors(page) {
    const cdp = await page.context().newCDPSession(page);
    async function hold(angles) {
        await cdp.send('DeviceOrientation.setDeviceOrientationOverride', { alpha: 0, gamma: 0, ...angles });
        // The sensor is polled, and tells the page a moment later.
        await page.waitForTimeout(400);
    }
    await hold({ beta: 90 });
    return hold;
}

/** Plays the bounce of a walk with the phone on its side, and a rest, on a clock of its own. */
const walk = (page, steps) =>
    page.evaluate((count) => {
        for (let tick = 0; tick < count * 20 + 80; tick++) {
            const x = tick < count * 20 ? 1.5 * Math.sin((Math.PI * tick) / 10) : 0;
            const event = new DeviceMotionEvent('devicemotion', { acceleration: { x, y: 0, z: 0 } });
            window.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: 1e7 + tick * 25 }));
        }
    }, steps);

async function openAr(page) {
    await openMenu(page, 'Scene menu');
    await button(page, 'AR').tap();
    await button(page, 'Start the camera').tap();
}

test('AR is not offered without motion sensors', async ({ page }) => {
    await openEmptyScene(page);
    await openMenu(page, 'Scene menu');
    await expect(button(page, 'Show the gestures')).toBeVisible();
    await expect(button(page, 'AR')).toHaveCount(0);
});

test('a set is anchored over the camera, walked towards, and captured as a shot', async ({ page, context }) => {
    const hold = await fakeSensors(page);
    await openEmptyScene(page);
    await placeCharacter(page, 'Woman');
    await placeProp(page, 'Chair');
    await openAr(page);
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
    await button(page, 'Cancel').last().tap();
    await context.grantPermissions(['camera', 'accelerometer', 'gyroscope', 'magnetometer']);
    await button(page, 'Start the camera').tap();

    const feed = page.getByTestId('feed');
    await expect(button(page, 'Capture shot')).toBeDisabled();
    await expect.poll(() => feed.locator('video').evaluate((video) => video.readyState)).toBe(4);
    await tap(page, feed);
    await expect(page.getByText(/That is not the floor nearby/)).toBeVisible();
    // Ten degrees down from 1.45 m, the middle of the feed is the floor 8.2 m away.
    await hold({ beta: 80 });
    await tap(page, feed);
    await button(page, 'Nearer').tap();
    await nextFrames(page);
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'ar-anchored');

    // On its side, which is how the fake camera's picture lies.
    await page.setViewportSize({ width: 844, height: 390 });
    await hold({ alpha: 90, beta: 0, gamma: -80 });
    await walk(page, 7);
    await hold({ alpha: 100, beta: 0, gamma: -82 });
    await saveScreenshot(page, 'ar-walked');
    await button(page, 'Capture shot').tap();
    await expect(page.getByText('Captured shot 1A')).toBeVisible();
    await button(page, 'Back').last().tap();
    await choice(page, 'Camera view').tap();
    await expect(shotTile(page, '1A').locator('img')).toBeAttached();
    await nextFrames(page);
    await saveScreenshot(page, 'ar-captured');

    await page.goto('/');
    await openMenu(page, 'Actions for Breakfast');
    const { bytes } = await catchDownload(page, button(page, 'Share project file'));
    const records = [];
    for await (const piece of readProjectFile(new Uint8Array(bytes)))
        records.push(...Object.values(piece.records ?? {}));
    const shot = records.find(({ type }) => type === 'shot');
    const [x, , z] = records.find(({ kind }) => kind === 'character').position;
    expect(shot).toMatchObject({ arAnchored: true, focalMm: 27 });
    expect(records.find(({ id }) => id === shot.backdropAssetId)).toMatchObject({ assetType: 'image', width: 640 });
    expect(shot.camPosition).toEqual([x, 1.45, z + 8.22 - 0.1 - 7 * 0.6].map((value) => expect.closeTo(value, 1)));
    expect(shot.camRotation.map(toDegrees)).toEqual([-8, 10, 0].map((value) => expect.closeTo(value, 0)));
});
