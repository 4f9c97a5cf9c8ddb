// Letters the export watermark in DM Sans and writes it as a mask, since a phone's GL context can draw no text.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { deflateSync } from 'fflate';
import { chromiumOptions } from './support/chromium.js';
import { FRONTEND, ROOT } from './support/paths.js';

const SIZE = { width: 640, height: 72 };
const FONT = path.join(ROOT, 'node_modules/@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');

async function letter({ width, height, font }) {
    globalThis.document.fonts.add(await new globalThis.FontFace('DM Sans', `url(data:font/ttf;base64,${font})`).load());
    const context = new globalThis.OffscreenCanvas(width, height).getContext('2d');
    Object.assign(context, { font: '44px "DM Sans"', textAlign: 'center' });
    context.fillText('Made with 3D Storyboard', width / 2, 51);
    return [...context.getImageData(0, 0, width, height).data.filter((_, at) => at % 4 === 3)];
}

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
const coverage = await page.evaluate(letter, { ...SIZE, font: readFileSync(FONT, 'base64') });
await browser.close();

const pixels = Buffer.from(deflateSync(Uint8Array.from(coverage), { level: 9 })).toString('base64');
writeFileSync(
    path.join(FRONTEND, 'src/stage/picture/watermarkLettering.js'),
    `// Written by tools/draw-watermark.js: deflated coverage, top row first.
export const LETTERING = {
    width: ${SIZE.width},
    height: ${SIZE.height},
    pixels: '${pixels}',
};
`,
);
