import { pagesHtml } from 'storyboard-core/board/pagesHtml.js';
import { releaseStills } from '../../stage/stills.js';
import Spool from '../Spool.web.js';

const SHEET_ID = 'print-sheet';
const spool = new Spool();
const pictureUris = [];

// Browsers do not all say when printing is over, so a document stays until the next one.
async function clearLastSheet() {
    document.getElementById(SHEET_ID)?.remove();
    pictureUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
    await spool.discard();
}

async function spooled({ bytes, ...item }) {
    if (!bytes) return item;
    const uri = URL.createObjectURL(await spool.onDisk(new Blob([bytes], { type: 'image/jpeg' })));
    pictureUris.push(uri);
    return { ...item, uri };
}

/** A browser makes PDFs in its print dialog, so that is given the same HTML as a phone's print engine. */
export async function sharePdf(job, madePages) {
    await clearLastSheet();
    const pages = [];
    for await (const page of madePages) pages.push({ ...page, items: await Promise.all(page.items.map(spooled)) });
    await releaseStills();
    const srcdoc = pagesHtml(pages, job.name, ({ uri }) => uri);
    const sheet = Object.assign(document.createElement('iframe'), { id: SHEET_ID, srcdoc });
    sheet.setAttribute('aria-hidden', 'true');
    sheet.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
        sheet.onload = resolve;
        document.body.append(sheet);
    });
    sheet.contentWindow.print();
}
