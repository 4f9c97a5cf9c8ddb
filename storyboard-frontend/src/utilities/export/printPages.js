// A print engine decodes every picture of its document, at 8 MB a frame, and Android's keeps them until it is collected.
// So it prints a tiny blank where each frame goes, and the frames' JPEGs then take the blanks' places in the PDF.
import { JpegEmbedder, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import { pagesHtml } from 'storyboard-core/board/pagesHtml.js';
import { dataUri } from '../dataUri.js';

const BLANK_HEIGHT = 7;
const BMP_HEADER_BYTES = 54;

// A blank is known by its size.
const blankWidth = (place) => 4 * (place + 2);

function blankUri(place) {
    const width = blankWidth(place);
    const bytes = new Uint8Array(BMP_HEADER_BYTES + 3 * width * BLANK_HEIGHT);
    const onePlaneOf24Bits = 1 + (24 << 16);
    const header = [bytes.length, 0, BMP_HEADER_BYTES, 40, width, BLANK_HEIGHT, onePlaneOf24Bits];
    bytes.set(new TextEncoder().encode('BM'));
    header.forEach((word, at) => new DataView(bytes.buffer).setUint32(2 + 4 * at, word, true));
    return dataUri(bytes, 'image/bmp');
}

const isPicture = ({ kind }) => kind === 'picture';

function blanksIn({ context }) {
    const numberIn = ({ dict }, key) => dict.lookup(PDFName.of(key))?.asNumber?.();
    const blanks = context
        .enumerateIndirectObjects()
        .filter(([, object]) => object instanceof PDFRawStream && numberIn(object, 'Height') === BLANK_HEIGHT);
    return blanks.map(([ref, object]) => ({ ref, width: numberIn(object, 'Width') }));
}

/**
 * Yields PDF documents that together hold `pages`, whose pictures have JPEG `bytes`.
 * `print(html, size)` resolves to the bytes of a PDF.
 */
export async function* printPages(pages, title, print) {
    const printed = async (some, uriOf) =>
        PDFDocument.load(await print(pagesHtml(some, title, uriOf), some[0]), { updateMetadata: false });
    const frames = pages.flatMap(({ items }) => items.filter(isPicture));
    const pdf = await printed(pages, (frame) => blankUri(frames.indexOf(frame)));
    const blanks = blanksIn(pdf);
    const refs = frames.map((_, place) => blanks.filter(({ width }) => width === blankWidth(place)));
    if (refs.every(({ length }) => length === 1)) {
        for (const [place, { bytes }] of frames.entries()) {
            await (await JpegEmbedder.for(bytes)).embedIntoContext(pdf.context, refs[place][0].ref);
        }
        yield pdf;
    } else {
        // This engine resamples or masks pictures, so it gets the frames themselves, a page at a time.
        for (const page of pages) yield printed([page], ({ bytes }) => dataUri(bytes, 'image/jpeg'));
    }
}
