import { printToFileAsync } from 'expo-print';
import { shareFile } from '../shareFile';
import { takeTemporaryFile } from '../temporaryFile.js';
import { inGroups, stopIfCancelled } from './boardShots.js';
import { joinPdfs } from './joinPdfs.js';
import { printPages } from './printPages.js';

const PICTURES_PER_BATCH = 24;
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function print(html, { width, height }) {
    const { uri } = await printToFileAsync({ html, width, height, margins: NO_MARGINS, textZoom: 100 });
    return takeTemporaryFile(uri);
}

async function* printInBatches(job, pages) {
    for await (const batch of inGroups(pages, PICTURES_PER_BATCH / job.perPage)) {
        yield* printPages(batch, job.name, print);
        stopIfCancelled(job);
    }
}

export function sharePdf(job, pages) {
    const pieces = joinPdfs(printInBatches(job, pages));
    return shareFile({ name: `${job.name}.pdf`, mimeType: 'application/pdf', pieces });
}
