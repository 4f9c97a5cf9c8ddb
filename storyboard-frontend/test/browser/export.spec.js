import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { SHOTS_PER_PAGE, boardPage } from 'storyboard-core/board/boardPage.js';
import { USUAL_FIELDS } from 'storyboard-core/board/fields.js';
import { pagesHtml } from 'storyboard-core/board/pagesHtml.js';
import { shotListPages } from 'storyboard-core/board/shotList.js';
import { readScreenplay } from 'storyboard-core/screenplay/readScreenplay.js';
import { picturesIn } from '../../../storyboard-core/test/support/finalDraftPictures.js';
import { joinPdfs } from '../../src/utilities/export/joinPdfs.js';
import { printPages } from '../../src/utilities/export/printPages.js';
import { catchDownload, expect, expectAccessibleControls, saveScreenshot, test } from './harness/index.js';
import { catchPdf, readPdf } from './harness/printing.js';
import { openBoardedProject } from './support/board.js';
import { button, choice } from './support/editor.js';
import { openMenu } from './support/saving.js';

const ASPECTS = [2.39, 1.33, 1.77, 1.5, 1.85, 2.35];

/** The number of pixels that differ between two pictures, in their upper and lower halves. */
function differences(first, second) {
    const [a, b] = [first, second].map((bytes) => PNG.sync.read(Buffer.from(bytes)).data);
    const counts = [0, 0];
    for (let at = 0; at < a.length; at += 4) if (a[at] !== b[at]) counts[at < a.length / 2 ? 0 : 1]++;
    return counts;
}

test('on a phone, frames go into the PDF as they are, and never through the print engine', async ({ page }) => {
    const shots = [];
    for (const width of [40, 50, 60]) {
        const bytes = new Uint8Array(await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width, height: 30 } }));
        shots.push({ bytes, aspect: 1.77, facts: { notes: `Café ${width}` } });
    }
    const options = { paper: 'a4', perPage: 2, fields: ['notes'], title: '', date: '', pageNumber: 1, pageCount: 2 };
    const sheets = [shots.slice(0, 2), shots.slice(2)].map((some) => boardPage(some, options));
    async function print(html) {
        expect(html).not.toContain('image/jpeg');
        await page.setContent(html);
        return page.pdf({ preferCSSPageSize: true });
    }
    const pdf = await buffer(joinPdfs(printPages(sheets, 'The Boat', print)));
    const { pages, pictures } = readPdf(pdf);
    expect(pictures).toEqual([40, 50, 60].map((width) => [width, 30]));
    expect(pages.map((text) => text.match(/Café \d+/g))).toEqual([['Café 40', 'Café 50'], ['Café 60']]);
    expect(shots.every(({ bytes }) => pdf.includes(bytes))).toBe(true);
});

test('a shot’s data is printed whole in the wide font that stands in for a missing Helvetica', async ({ page }) => {
    const facts = {
        number: '12A',
        scene: '12',
        heading: "INT. MARA'S APARTMENT - KITCHEN - MORNING",
        move: 'Dolly in',
        size: 'Medium over-the-shoulder',
        lens: '65 mm',
        sensor: 'Full frame 35mm',
        ratio: '16:9',
        notes: 'Hold on her hands as she moves the map round.',
        lines: 'TOMAS: We embark on Monday, 23 May, at 0600.',
    };
    const options = { paper: 'a4', fields: USUAL_FIELDS, title: '', date: '', pageNumber: 1, pageCount: 1 };
    const boards = SHOTS_PER_PAGE.map((perPage) => boardPage([{ aspect: 1.77, facts }], { ...options, perPage }));
    await page.setContent(pagesHtml([...boards, ...shotListPages([facts], options)], '', () => ''));
    await page.addStyleTag({ content: 'p { font-family: "DejaVu Sans", Verdana; }' });
    const cut = await page
        .locator('p')
        .evaluateAll((all) =>
            all.filter((text) => text.scrollHeight > text.clientHeight + 4).map((text) => text.innerText),
        );
    expect(cut).toEqual([]);
});

test('acceptance 11: six shots, four to a page, camera view only, make two pages with no data', async ({ page }) => {
    await openBoardedProject(page, (place) => ({ aspect: ASPECTS[place], notes: 'Hold on her hands.' }));
    await button(page, 'Export').tap();
    await expectAccessibleControls(page);
    await choice(page, '4').tap();
    await page.getByRole('checkbox', { name: 'Camera view only' }).tap();
    await saveScreenshot(page, 'export-choices');
    const start = button(page, 'Export 6 shots');

    await start.tap();
    await button(page, 'Cancel').tap();
    await expect(page.getByText('Exporting')).toBeHidden();
    await expect(page.locator('#print-sheet')).toHaveCount(0);

    const { pages, pictures } = readPdf(await catchPdf(page, start));
    expect(pages.map((text) => text.trim())).toEqual(['', '']);
    expect(pictures).toEqual([803, 1440, 1080, 1280, 1038, 817].map((height) => [1920, height]));

    await page.getByRole('checkbox', { name: 'Camera view only' }).tap();
    await choice(page, 'Shot list PDF').tap();
    const list = readPdf(await catchPdf(page, start));
    expect(list.pages).toHaveLength(1);
    for (const text of ['1A', '2C', 'Hold on her hands.', 'TOMAS: Gone at noon.'])
        expect(list.pages[0]).toContain(text);
});

test('acceptance 4: a 2.39 shot shows its ratio in its data, and goes to every target', async ({ page }) => {
    const notes = `=Café <b>镜头推近</b>\nالقارب\n${'Hold on her hands. '.repeat(400)}`.trim();
    await openBoardedProject(page, () => ({ aspect: 2.39, notes }));
    await button(page, /^Scene 1:/).tap();
    await openMenu(page, 'Shot menu');
    const shared = await catchDownload(page, button(page, 'Share this shot'));
    expect(shared.name).toBe('The Boat - 1A.jpg');
    expect([...shared.bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);

    await openMenu(page, 'Shot menu');
    await button(page, 'Export').tap();
    await choice(page, 'This shot').tap();
    await choice(page, 'Letter').tap();
    const start = button(page, 'Export 1 shot');
    const { pages, pictures } = readPdf(await catchPdf(page, start));
    expect(pictures).toEqual([[1920, 803]]);
    expect(pages).toHaveLength(1);
    for (const text of ['The Boat', 'Page 1 of 1', '1A', '2.39:1', '=Café <b>', '镜头推近']) {
        expect(pages[0]).toContain(text);
    }
    expect(pages[0].normalize('NFKC')).toMatch(/\p{Script=Arabic}{6}/u);

    await choice(page, 'Final Draft file').tap();
    const script = (await catchDownload(page, start)).bytes;
    const { scenes } = await readScreenplay(script);
    expect(scenes.map(({ heading }) => heading)).toEqual(['INT. KITCHEN - DAY', 'EXT. BEACH - DUSK']);
    const [marked] = picturesIn(script.toString());

    await button(page, 'Remove').tap();
    await button(page, 'Choose lifetime').tap();
    await choice(page, 'Production service').tap();
    await choice(page, 'PNG').tap();
    const files = unzipSync((await catchDownload(page, start)).bytes);
    expect(Object.keys(files)).toEqual(['1 1A.png', 'shot-list.csv']);
    expect(strFromU8(files['shot-list.csv'])).toContain(`"'${notes}"`);
    const [above, below] = differences(marked, files['1 1A.png']);
    expect(above).toBe(0);
    expect(below, 'the watermark has gone').toBeGreaterThan(10000);
});
