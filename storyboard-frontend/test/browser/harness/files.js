import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { test } from '@playwright/test';

const screenshotFolder = fileURLToPath(new URL('../../../../out/screenshots', import.meta.url));

/** Taps a control that opens the file picker and answers with a path, or `{ name, mimeType, buffer }`. */
export async function pickFile(page, control, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.tap()]);
    await chooser.setFiles(file);
}

/** Taps a control and returns the file that the app then saves. */
export async function catchDownload(page, control) {
    const [download] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), control.tap()]);
    const file = await download.path();
    return { name: download.suggestedFilename(), path: file, bytes: await readFile(file) };
}

export async function saveScreenshot(pageOrLocator, name) {
    const file = path.join(screenshotFolder, `${name}.png`);
    await pageOrLocator.screenshot({ path: file });
    return file;
}

/** The path of an outside sample. Skips the test when there are none. */
export function samplePath(name) {
    test.skip(!process.env.SAMPLES_DIR, 'SAMPLES_DIR is not set');
    return path.join(process.env.SAMPLES_DIR, name);
}
