import { PNG } from 'pngjs';
import { ASPECTS, SENSORS } from 'storyboard-core/camera/lens.js';
import { newLight } from 'storyboard-core/set/lights.js';
import { STUDIO_PAGE, bundleForPage, studioOn } from '../../../tools/studio.js';
import { sceneTake } from '../../src/stage/picture/catalogueTake.js';
import { ROOM, lookingAt, placedProp } from '../support/stagedRoom.js';
import { paintedPng, squareGlb } from '../support/testAssets.js';
import { expect, test } from './harness/index.js';

const [WHITE, RED, GREEN, BLUE, CLEAR] = [
    [255, 255, 255, 255],
    [255, 0, 0, 255],
    [0, 255, 0, 255],
    [0, 0, 255, 255],
    [0, 0, 0, 0],
];
const FLAG = paintedPng(32, 32, (x, y) => (y < 0.5 ? GREEN : x < 0.5 ? BLUE : CLEAR));
const ASSETS = {
    white: paintedPng(4, 4, () => WHITE),
    disc: paintedPng(200, 200, (x, y) => (Math.hypot(x - 0.5, y - 0.4) < 0.1 ? RED : WHITE)),
    flag: FLAG,
    square: squareGlb(FLAG),
};
const assets = Object.fromEntries(Object.entries(ASSETS).map(([hash, bytes]) => [hash, bytes.toString('base64')]));
const WIDE = lookingAt([0.3, 1.5, 5], [0, 1.1, 0], { focalMm: 28 });
const SPOT = { ...newLight('spot'), id: 'spot', position: [0.8, 1.6, 2.5], aimAt: 'anna' };

let script;
let still;

test.beforeEach(async ({ page }) => {
    script ??= await bundleForPage(`${STUDIO_PAGE} export { mountStage } from './test/support/mountStage.js';`);
    await page.goto('about:blank');
    await page.addScriptTag({ content: script });
    still = async (fields, options) =>
        PNG.sync.read(await studioOn(page).still(sceneTake(fields), { width: 320, format: 'png', assets, ...options }));
});

const pixelAt = ({ width, height, data }, x, y) => {
    const start = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...data.subarray(start, start + 4)];
};
const brightnessAt = (...place) => pixelAt(...place)[1];
const strongestChannel = (pixel) => 'rgb'[pixel.indexOf(Math.max(...pixel.slice(0, 3)))];
const range = (count) => Array.from({ length: count }, (_, at) => (at + 0.5) / count);
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** How many pixels of a row or column are not white, counting edge pixels in part. */
const inkAcross = (image, y) => sum(range(image.width).map((x) => 1 - brightnessAt(image, x, y) / 255));
const inkDown = (image, x) => sum(range(image.height).map((y) => 1 - brightnessAt(image, x, y) / 255));

/** Mean brightness in 32 by 18 blocks, which is comparable between pictures of different sizes. */
function blocksOf(image) {
    const blockAt = (x, y) =>
        sum(range(6).flatMap((u) => range(6).map((v) => brightnessAt(image, x + (u - 0.5) / 32, y + (v - 0.5) / 18))));
    return range(18).flatMap((y) => range(32).map((x) => blockAt(x, y) / 36));
}

function difference(a, b) {
    const others = blocksOf(b);
    return sum(blocksOf(a).map((value, at) => Math.abs(value - others[at]))) / others.length;
}

const blackTarget = (z) => placedProp('box', [0, 49.5, z], { scale: [1, 1, 0.001], color: '#000000' });
const onWhite = (objects, camera) => ({
    objects,
    backdrop: { id: 'white' },
    camera: { camPosition: [0, 50, 0], camRotation: [0, 0, 0], ...camera },
});

test('a 1 m target fills what the lens formula predicts, within 1%, on every sensor and ratio', async () => {
    for (const [sensor, { widthMm }] of Object.entries(SENSORS)) {
        for (const [at, { value: aspect, ratio }] of ASPECTS.entries()) {
            const focalMm = [8, 18, 35, 50, 135, 300][at];
            const metres = Math.ceil((30 * focalMm) / widthMm) / 10;
            const image = await still(onWhite([blackTarget(-metres)], { sensor, aspect, focalMm }));
            const predicted = (image.width * focalMm) / (widthMm * metres);
            expect(Math.abs(image.height - image.width / ratio)).toBeLessThanOrEqual(0.5);
            for (const measured of [inkAcross(image, 0.5), inkDown(image, 0.5)]) {
                expect(Math.abs(measured / predicted - 1), `${sensor} at ${aspect}`).toBeLessThan(0.01);
            }
        }
    }
});

test('the blur of an edge is as wide as the thin lens makes it, and what is in focus stays sharp', async () => {
    const edgeWidth = async (focusM) => {
        const image = await still(onWhite([blackTarget(-6)], { focalMm: 100, fStop: 8, focusM }), { width: 640 });
        const row = range(image.width).map((x) => brightnessAt(image, x, 0.5));
        return row.filter((value) => value > 6 && value < 252).length / 2;
    };
    const circleMm = ((100 ** 2 / (8 * (1500 - 100))) * (6 - 1.5)) / 6;
    expect(await edgeWidth(6)).toBeLessThan(2.5);
    expect(Math.abs((await edgeWidth(1.5)) / ((640 * circleMm) / 36) - 1)).toBeLessThan(0.25);
});

test('the viewport, a thumbnail and an export frame alike, with and without a grade', async ({ page }) => {
    for (const styleId of [null, 'warmFilm']) {
        const fields = { objects: [...ROOM, SPOT], camera: { ...WIDE, focusM: 2 }, scene: { styleId } };
        const address = await page.evaluate(async (take) => {
            const { canvas, drawNow } = await globalThis.bundle.mountStage(take, { width: 480, height: 270 });
            drawNow();
            return canvas.toDataURL();
        }, sceneTake(fields));
        const viewport = PNG.sync.read(Buffer.from(address.split(',')[1], 'base64'));
        expect(difference(viewport, await still(fields, { width: 384 }))).toBeLessThan(1);
        expect(difference(viewport, await still(fields, { width: styleId ? 960 : 1920 }))).toBeLessThan(1);
        const zoomed = { ...fields, camera: { ...fields.camera, focalMm: 29 } };
        expect(difference(viewport, await still(zoomed, { width: 384 }))).toBeGreaterThan(1);
    }
});

test('lamps light and cast shadows, and each grade and the watermark show', async () => {
    const night = { timeOfDay: 'night' };
    const camera = lookingAt([0, 1.5, -1], [0, 1.5, -3], { focalMm: 18 });
    const blocker = placedProp('box', [0.3, 0.5, 0], { scale: [0.4, 2, 0.4] });
    const wall = [ROOM[0], { ...ROOM[1], openings: [] }, blocker];
    const unlit = await still({ objects: wall, camera, scene: night });
    for (const type of ['spot', 'lantern']) {
        const lamp = {
            ...newLight(type),
            intensity: 10,
            position: [0, 1.5, 1.2],
            rotation: [0, Math.PI, 0],
            coneAngle: 90,
        };
        const lit = await still({ objects: [...wall, lamp], camera, scene: night });
        expect(brightnessAt(lit, 0.3, 0.5) - brightnessAt(unlit, 0.3, 0.5), type).toBeGreaterThan(20);
        expect(brightnessAt(lit, 0.75, 0.5), `${type}'s shadow`).toBeLessThan(brightnessAt(unlit, 0.75, 0.5));
    }

    const room = (scene, options) => still({ objects: ROOM, camera: WIDE, scene }, options);
    const plain = await room({});
    expect(difference(plain, await room({ styleId: 'noir', styleIntensity: 0 }))).toBe(0);
    for (const styleId of ['sketch', 'noir', 'warmFilm', 'coolNight']) {
        const full = difference(plain, await room({ styleId }));
        expect(full, styleId).toBeGreaterThan(3);
        expect(difference(plain, await room({ styleId, styleIntensity: 50 })) / full).toBeCloseTo(0.5, 1);
    }
    const marked = await still(onWhite([]), { watermark: true });
    expect(inkAcross(marked, 0.92)).toBeGreaterThan(10);
    expect(inkAcross(marked, 0.5)).toBe(0);
});

test('a backdrop, an image prop and a model appear upright and undistorted', async ({ page }) => {
    const camera = lookingAt([0, 0.5, 3], [0, 0.5, 0], { focalMm: 36 });
    const photo = await still({ objects: ROOM.slice(0, 5), camera, backdrop: { id: 'disc' } });
    const discY = 0.5 - (0.1 * 16) / 9;
    expect(inkAcross(photo, discY)).toBeCloseTo(64, -0.5);
    expect(inkDown(photo, 0.5)).toBeCloseTo(64, -0.5);

    const objects = [
        { kind: 'image', assetId: 'flag', asset: { width: 32, height: 32 }, position: [-0.75, 0, 0] },
        { kind: 'model', assetId: 'square', asset: { size: [1, 1, 0] }, position: [0.75, 0, 0] },
    ];
    const image = await still({ objects, camera, backdrop: { id: 'white' } });
    for (const x of [0.25, 0.75]) {
        expect(strongestChannel(pixelAt(image, x, 0.35))).toBe('g');
        expect(strongestChannel(pixelAt(image, x - 0.08, 0.65))).toBe('b');
    }
    expect(pixelAt(image, 0.33, 0.55)).toEqual(WHITE);
    await expect(still({ backdrop: { id: 'missing' } })).rejects.toThrow();

    const alphas = await page.evaluate(
        async (take) => {
            const size = { width: 200, height: 200 };
            const { gl, drawNow } = await globalThis.bundle.mountStage(take, size, { isSeeThrough: true });
            drawNow();
            return [100, 190].map((y) => {
                const pixel = new Uint8Array(4);
                gl.readPixels(100, y, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel);
                return pixel[3];
            });
        },
        sceneTake({ objects: [...ROOM.slice(0, 5), placedProp('box', [0, 0, 0])], camera }),
    );
    expect(alphas).toEqual([255, 0]);
});

test('a stage compiles nothing for a second lamp, draws nothing at rest, and frees what it made', async ({ page }) => {
    const takes = [ROOM, [...ROOM, SPOT], [...ROOM.slice(1), SPOT, { ...newLight('lantern'), position: [0, 2, 0] }]];
    const seen = await page.evaluate(
        async ([bare, lit, other]) => {
            const { stage, gl, counts, drawNow, dispose } = await globalThis.bundle.mountStage(bare, {
                width: 200,
                height: 200,
            });
            const show = (take) => (stage.setTake(take), drawNow(), counts.glObjects);
            const pause = () => new Promise((resolve) => setTimeout(resolve, 400));
            stage.setView({ mode: 'free' });
            stage.setInset({ x: 0, y: 0, width: 80, height: 45 });
            [bare, lit].forEach(show);
            let compiled = 0;
            const link = gl.linkProgram.bind(gl);
            gl.linkProgram = (program) => (compiled++, link(program));
            const held = [bare, lit, other, lit, other, lit].map(show);
            await pause();
            await new Promise(requestAnimationFrame);
            counts.frames = 0;
            await pause();
            dispose();
            return { compiled, held, idleFrames: counts.frames, left: counts.glObjects };
        },
        takes.map((objects) => sceneTake({ objects, camera: WIDE })),
    );
    expect(seen).toMatchObject({ compiled: 0, idleFrames: 0 });
    expect(seen.held[5]).toBe(seen.held[3]);
    expect(seen.left).toBeLessThanOrEqual(0);
});
