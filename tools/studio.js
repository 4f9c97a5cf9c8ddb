// Draws with the app's own picture path from Node, in a page of the installed Chromium.
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { chromiumOptions } from './support/chromium.js';
import { FRONTEND } from './support/paths.js';

const STUDIO_PAGE = `
    export { catalogueTake } from './src/stage/picture/catalogueTake.js';
    export { default as Darkroom } from './src/stage/picture/Darkroom.js';
    export { openStillSurface } from './src/stage/stillSurface.web.js';
`;

/** Bundles `source`, whose imports start from the frontend, and runs it in a page as `globalThis.bundle`. */
export async function openPage(source, { args = [] } = {}) {
    const { outputFiles } = await build({
        stdin: { contents: source, resolveDir: FRONTEND },
        bundle: true,
        write: false,
        globalName: 'bundle',
        define: { 'process.env.NODE_ENV': '"production"' },
        resolveExtensions: ['.web.js', '.js'],
    });
    const options = chromiumOptions();
    const browser = await chromium.launch({ ...options, args: [...options.args, ...args] });
    const page = await browser.newPage();
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    await page.addScriptTag({ content: outputFiles[0].text });
    return { page, close: () => browser.close() };
}

async function developInPage({ take, objects, framing, assets = {}, ...options }) {
    const { Darkroom, catalogueTake, openStillSurface } = globalThis.bundle;
    globalThis.darkroom ??= new Darkroom(await openStillSurface());
    const readAsset = async (hash) => Uint8Array.from(atob(assets[hash]), (character) => character.charCodeAt(0));
    const shown = take ?? catalogueTake(objects, framing, options.ratio);
    const { bytes } = await globalThis.darkroom.develop(shown, { ...options, readAsset });
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Each picture is a Buffer. Options are `{ width, ratio, format, watermark, assets: { hash: base64 } }`. */
export async function openStudio() {
    const { page, close } = await openPage(STUDIO_PAGE);
    const develop = async (request) => Buffer.from(await page.evaluate(developInPage, request), 'base64');
    return {
        still: (take, options) => develop({ width: 960, ...options, take }),
        catalogue: (objects, options) => develop({ width: 256, ratio: 1, ...options, objects }),
        close,
    };
}
