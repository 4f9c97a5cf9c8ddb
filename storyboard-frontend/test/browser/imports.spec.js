import { strToU8, zipSync } from 'fflate';
import { PNG } from 'pngjs';
import { catchDownload, expect, expectAccessibleControls, pickFile, saveScreenshot } from './harness/index.js';
import { signIn, test } from './support/accounts.js';
import { button, choice, field, openEmptyScene, placeCharacter, shotTile } from './support/editor.js';
import { chooseFromCard, openMenu, shown } from './support/saving.js';

const COLORS = { backdrop: [30, 170, 60], image: [220, 30, 200], texture: [240, 130, 10] };

function pngOf(width, height, colorAt) {
    const png = new PNG({ width, height });
    for (let pixel = 0; pixel < width * height; pixel++)
        png.data.set(colorAt(pixel % width, Math.floor(pixel / width)), pixel * 4);
    return PNG.sync.write(png);
}

const pictureFile = (name, buffer) => ({ name, mimeType: 'image/png', buffer });

// A tent in centimetres, as a library would zip it.
const TENT = zipSync({
    'tent/tent.obj': strToU8(
        'mtllib tent.mtl\nusemtl cloth\nv -60 0 60\nv 60 0 60\nv 60 0 -60\nv -60 0 -60\nv 0 150 0\nvt 0.5 0.5\nf 1/1 2/1 5/1\nf 2/1 3/1 5/1\nf 3/1 4/1 5/1\nf 4/1 1/1 5/1\n',
    ),
    'tent/tent.mtl': strToU8('newmtl cloth\nKd 1 1 1\nmap_Kd cloth.png\n'),
    'tent/cloth.png': pngOf(4, 4, () => [...COLORS.texture, 255]),
});
const TENT_FILE = { name: 'tent.zip', mimeType: 'application/zip', buffer: Buffer.from(TENT) };

/** Which of COLORS a shot's thumbnail shows, in light or shade. */
async function colorsIn(page) {
    const { data } = PNG.sync.read(await shotTile(page, '1A').locator('img').last().screenshot());
    const pixels = Array.from({ length: data.length / 4 }, (_, pixel) => [...data.subarray(pixel * 4, pixel * 4 + 3)]);
    const likeness = (a, b) =>
        a.reduce((sum, value, at) => sum + value * b[at], 0) / Math.hypot(...a) / Math.hypot(...b);
    return Object.keys(COLORS).filter(
        (name) => pixels.filter((pixel) => likeness(pixel, COLORS[name]) > 0.99).length > 12,
    );
}

async function expectEverything(page) {
    await button(page, /^Scene 1:/).tap();
    await expect.poll(() => colorsIn(page)).toEqual(Object.keys(COLORS));
}

test('acceptance 8: a refused permission is explained, with a way to Settings', async ({ page }) => {
    await page.context().grantPermissions([]);
    await openEmptyScene(page);
    await openMenu(page, 'Scene menu');
    await openMenu(page, 'Backdrop', 'Take a photo');
    await button(page, 'Take a photo').tap();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await saveScreenshot(page, 'permission-refused');
    await button(page, 'Open Settings').tap();
    await expect(page.getByText('Site settings')).toBeVisible();
});

test('the settings outlast a reload, and a new project and its lengths follow them', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('tab', { name: 'Settings' }).tap();
    for (const name of ['Feet and inches', 'Cloud', 'Super 35mm', '2.39:1']) await choice(page, name).tap();
    await openEmptyScene(page);
    await expect(shown(page, /sign in/i)).toBeVisible();
    await button(page, 'Camera').tap();
    await expect(choice(page, 'Super 35mm')).toBeChecked();
    await expect(choice(page, '2.39:1')).toBeChecked();
    await button(page, 'Add').tap();
    await page.getByRole('tab', { name: 'Models' }).tap();
    await button(page, 'Import a model').tap();
    await pickFile(page, button(page, 'Choose files'), TENT_FILE);
    await expect(field(page, 'Longest side')).toHaveValue(/^4\D+11\D+$/);
});

test('a backdrop, an image and a model survive a reload, the project file and sync', async ({
    page,
    newDevice,
    standIn,
}) => {
    await openEmptyScene(page);
    await placeCharacter(page, 'Woman');
    await button(page, 'Add').tap();
    await page.getByRole('tab', { name: 'Images' }).tap();
    await openMenu(page, 'Add an image');
    const disc = pngOf(64, 64, (x, y) => [...COLORS.image, Math.hypot(x - 32, y - 32) < 30 ? 255 : 0]);
    await pickFile(page, button(page, 'Choose from library'), pictureFile('Disc.png', disc));
    await button(page, 'Disc').tap();

    await button(page, 'Add').tap();
    await page.getByRole('tab', { name: 'Models' }).tap();
    await button(page, 'Import a model').tap();
    await pickFile(page, button(page, 'Choose files'), {
        name: 'tent.fbx',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from('Kaydara FBX'),
    });
    await expect(page.getByText(/This model is in FBX format/)).toBeVisible();
    await pickFile(page, button(page, 'Choose files'), TENT_FILE);
    await expect(field(page, 'Longest side')).toHaveValue('1.5 m');
    await expect(page.getByRole('img', { name: 'The model beside a person' }).locator('img')).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'model-import');
    await button(page, 'Add to library').tap();
    await button(page, 'tent').tap();
    await button(page, 'New shot').tap();

    await openMenu(page, 'Scene menu');
    await openMenu(page, 'Backdrop', 'Take a photo');
    const location = pngOf(2400, 1200, (x, y) => (y < 400 ? [120, 170, 250, 255] : [...COLORS.backdrop, 255]));
    await pickFile(page, button(page, 'Choose from library'), pictureFile('Field.png', location));
    await expect(choice(page, 'Camera view')).toBeChecked();
    await expect.poll(() => colorsIn(page)).toEqual(Object.keys(COLORS));
    await expect(shown(page, 'Saved on this device')).toBeVisible();
    await saveScreenshot(page, 'backdrop');

    await signIn(page, standIn);
    await openMenu(page, 'Actions for Breakfast');
    const { bytes } = await catchDownload(page, button(page, 'Share project file'));
    const recipient = await newDevice();
    await recipient.goto('/');
    await pickFile(recipient, button(recipient, 'Open project file'), {
        name: 'b.storyboard',
        mimeType: 'application/zip',
        buffer: bytes,
    });
    await expectEverything(recipient);
    await recipient.close();

    await chooseFromCard(page, 'Breakfast', 'Move to…');
    await button(page, 'Cloud').tap();
    await button(page, 'Open Breakfast').tap();
    await expect(shown(page, 'Saved to the cloud')).toBeVisible();
    const tablet = await newDevice();
    await signIn(tablet, standIn);
    await button(tablet, 'Open Breakfast').tap();
    await expectEverything(tablet);
});
