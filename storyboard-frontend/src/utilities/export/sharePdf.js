import { printToFileAsync } from 'expo-print';
import { pagesHtml } from 'storyboard-core/board/pagesHtml.js';
import { shareFile } from '../shareFile';
import { takeTemporaryFile } from '../temporaryFile.js';
import { inGroups } from './boardShots.js';
import { dataUri } from '../dataUri.js';
import { joinPdfs } from './joinPdfs.js';

// The print engine holds every picture of its document, decoded, at 8 MB each.
const PICTURES_PER_BATCH = 6;
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function* printInBatches(pages, { name, perPage }) {
    for await (const batch of inGroups(pages, Math.floor(PICTURES_PER_BATCH / perPage))) {
        const { width, height } = batch[0];
        const html = pagesHtml(batch, name);
        const { uri } = await printToFileAsync({ html, width, height, margins: NO_MARGINS, textZoom: 100 });
        yield await takeTemporaryFile(uri);
    }
}

/** `makePages(job, uriOf)` yields the pages. iOS prints only pictures that are inlined. */
export function sharePdf(job, makePages) {
    const pieces = joinPdfs(printInBatches(makePages(job, dataUri), job));
    return shareFile({ name: `${job.name}.pdf`, mimeType: 'application/pdf', pieces });
}
