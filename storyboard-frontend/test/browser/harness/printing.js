import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';

/** Taps `control`, and prints the document that the app gives the print dialog, as "Save as PDF" would. */
export async function catchPdf(page, control, { timeout = 120000 } = {}) {
    const sheet = page.locator('#print-sheet');
    await sheet.evaluateAll((sheets) => sheets.forEach((old) => old.remove()));
    await control.tap();
    await expect(sheet).toBeAttached({ timeout });
    // Pictures are blob addresses, which only a page of the app's own origin can read.
    const printer = await page.context().newPage();
    await printer.route('**/printed', async (route) =>
        route.fulfill({ contentType: 'text/html', body: await sheet.getAttribute('srcdoc') }),
    );
    await printer.goto(new URL('/printed', page.url()).href);
    const pdf = await printer.pdf({ preferCSSPageSize: true });
    await printer.close();
    return pdf;
}

/** A PDF's text page by page, and the pixel size of each of its pictures. */
export function readPdf(pdf) {
    const run = (program, ...args) => execFileSync(program, args, { input: pdf, encoding: 'utf8' });
    const pictureRows = run('pdfimages', '-list', '-').trim().split('\n').slice(2);
    return {
        pages: run('pdftotext', '-', '-').split('\f').slice(0, -1),
        pictures: pictureRows.map((row) => row.trim().split(/\s+/).slice(3, 5).map(Number)),
    };
}
