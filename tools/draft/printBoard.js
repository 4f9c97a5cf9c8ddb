import { chromium } from '@playwright/test';
import { format } from 'date-fns/format';
import { boardPage } from 'storyboard-core/board/boardPage.js';
import { boardShot } from 'storyboard-core/board/boardShot.js';
import { USUAL_FIELDS } from 'storyboard-core/board/fields.js';
import { pagesHtml } from 'storyboard-core/board/pagesHtml.js';
import { projectOf } from 'storyboard-core/project/selectors.js';
import { openStudio } from '../studio.js';
import { chromiumOptions } from '../support/chromium.js';

const BOARD = { paper: 'a4', perPage: 6, fields: USUAL_FIELDS, units: 'metric' };

/** A PDF of the takes, six to a page. */
export async function printBoard(parts, takes) {
    const studio = await openStudio();
    const shots = [];
    for (const take of takes) {
        const picture = await studio.still(take, { width: 960, format: 'jpeg' });
        shots.push({ ...boardShot(parts, take, BOARD), bytes: picture });
    }
    await studio.close();

    const { title } = projectOf(parts);
    const pageCount = Math.ceil(shots.length / BOARD.perPage);
    const header = { title, date: format(new Date(), 'd MMM yyyy'), pageCount };
    const pages = Array.from({ length: pageCount }, (_, index) =>
        boardPage(shots.slice(index * BOARD.perPage, (index + 1) * BOARD.perPage), {
            ...BOARD,
            ...header,
            pageNumber: index + 1,
        }),
    );
    const browser = await chromium.launch(chromiumOptions());
    const page = await browser.newPage();
    await page.setContent(pagesHtml(pages, title, ({ bytes }) => `data:image/jpeg;base64,${bytes.toString('base64')}`));
    return page.pdf({ preferCSSPageSize: true }).finally(() => browser.close());
}
