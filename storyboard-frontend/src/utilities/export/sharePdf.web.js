import { pagesHtml } from 'storyboard-core/board/pagesHtml.js';

const SHEET_ID = 'print-sheet';
let pictureUris = [];

// Browsers do not all say when printing is over, so a document stays until the next one.
function clearLastSheet() {
    document.getElementById(SHEET_ID)?.remove();
    pictureUris.forEach((uri) => URL.revokeObjectURL(uri));
    pictureUris = [];
}

function blobUri(bytes, type) {
    pictureUris.push(URL.createObjectURL(new Blob([bytes], { type })));
    return pictureUris.at(-1);
}

/** A browser makes PDFs in its print dialog, so that is given the same HTML as a phone's print engine. */
export async function sharePdf(job, makePages) {
    clearLastSheet();
    const pages = [];
    for await (const page of makePages(job, blobUri)) pages.push(page);
    const sheet = Object.assign(document.createElement('iframe'), { id: SHEET_ID, srcdoc: pagesHtml(pages, job.name) });
    sheet.setAttribute('aria-hidden', 'true');
    sheet.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
        sheet.onload = resolve;
        document.body.append(sheet);
    });
    sheet.contentWindow.print();
}
