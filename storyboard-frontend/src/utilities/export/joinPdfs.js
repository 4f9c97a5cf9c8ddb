import {
    PDFContext,
    PDFCrossRefSection,
    PDFHeader,
    PDFName,
    PDFObjectCopier,
    PDFRef,
    PDFTrailer,
    PDFTrailerDict,
} from 'pdf-lib';

const CATALOGUE = PDFRef.of(1);
const PAGE_TREE = PDFRef.of(2);

const ascii = (text) => new TextEncoder().encode(text);

function bytesOf(element) {
    const bytes = new Uint8Array(element.sizeInBytes());
    element.copyBytesInto(bytes, 0);
    return bytes;
}

/**
 * Yields, piece by piece, one PDF with the pages of all the `documents`, which are pdf-lib's.
 * pdf-lib's own merge holds the whole result twice, which a long board would not leave room for.
 */
export async function* joinPdfs(documents) {
    const offsets = [];
    const pageRefs = [];
    let length = 0;
    const counted = (bytes) => {
        length += bytes.length;
        return bytes;
    };
    function* writeObjects(context) {
        for (const [ref, object] of context.enumerateIndirectObjects()) {
            offsets[ref.objectNumber] = length;
            yield* [ascii(`${ref.objectNumber} 0 obj\n`), bytesOf(object), ascii('\nendobj\n')].map(counted);
        }
    }

    yield* [bytesOf(PDFHeader.forVersion(1, 7)), ascii('\n')].map(counted);
    let lastNumber = PAGE_TREE.objectNumber;
    for await (const source of documents) {
        const context = PDFContext.create();
        context.largestObjectNumber = lastNumber;
        const copier = PDFObjectCopier.for(source.context, context);
        for (const { node } of source.getPages()) {
            const page = copier.copy(node);
            page.set(PDFName.of('Parent'), PAGE_TREE);
            pageRefs.push(context.register(page));
        }
        lastNumber = context.largestObjectNumber;
        yield* writeObjects(context);
    }

    const root = PDFContext.create();
    root.assign(CATALOGUE, root.obj({ Type: 'Catalog', Pages: PAGE_TREE }));
    root.assign(PAGE_TREE, root.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }));
    yield* writeObjects(root);
    const table = PDFCrossRefSection.create();
    offsets.forEach((offset, number) => table.addEntry(PDFRef.of(number), offset));
    const trailer = PDFTrailerDict.of(root.obj({ Size: lastNumber + 1, Root: CATALOGUE }));
    for (const element of [table, trailer, PDFTrailer.forLastCrossRefSectionOffset(length)]) {
        yield* [bytesOf(element), ascii('\n')];
    }
}
