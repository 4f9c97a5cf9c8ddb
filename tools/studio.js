// Draws with the app's own picture path from Node, in a page of the installed Chromium.
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { chromiumOptions } from './support/chromium.js';
import { FRONTEND } from './support/paths.js';

export const STUDIO_PAGE = `
    export { catalogueTake } from './src/stage/picture/catalogueTake.js';
    export { default as Darkroom } from './src/stage/picture/Darkroom.js';
    export { openStillSurface } from './src/stage/stillSurface.web.js';
    export { toBase64 } from '@exodus/bytes/base64.js';
`;

/** Bundles `source`, whose imports start from the frontend, as a script that defines `globalThis.bundle`. */
export async function bundleForPage(source) {
    const { outputFiles } = await build({
        stdin: { contents: source, resolveDir: FRONTEND },
        bundle: true,
        write: false,
        globalName: 'bundle',
        define: { 'process.env.NODE_ENV': '"production"' },
        resolveExtensions: ['.web.js', '.js'],
    });
    return outputFiles[0].text;
}

export async function openPage(source, { args = [] } = {}) {
    const content = await bundleForPage(source);
    const options = chromiumOptions();
    const browser = await chromium.launch({ ...options, args: [...options.args, ...args] });
    const page = await browser.newPage();
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    await page.addScriptTag({ content });
    return { page, close: () => browser.close() };
}

async function developInPage({ take, objects, framing, assets = {}, ...options }) {
    const { Darkroom, catalogueTake, openStillSurface, toBase64 } = globalThis.bundle;
    globalThis.darkroom ??= new Darkroom(await openStillSurface());
    const readAsset = async (hash) => Uint8Array.from(atob(assets[hash]), (character) => character.charCodeAt(0));
    const shown = take ?? catalogueTake(objects, framing, options.ratio);
    const { bytes } = await globalThis.darkroom.develop(shown, { ...options, readAsset });
    return toBase64(bytes);
}

/** On a page that runs STUDIO_PAGE. Pictures are Buffers; options are `{ width, ratio, format, watermark, assets }`. */
export function studioOn(page) {
    const develop = async (request) => Buffer.from(await page.evaluate(developInPage, request), 'base64');
    return {
        still: (take, options) => develop({ width: 960, ...options, take }),
        catalogue: (objects, options) => develop({ width: 256, ratio: 1, ...options, objects }),
    };
}

export async function openStudio() {
    const { page, close } = await openPage(STUDIO_PAGE);
    return { ...studioOn(page), close };
}
