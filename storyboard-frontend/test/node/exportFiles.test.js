import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';
import { joinPdfs } from '../../src/utilities/export/joinPdfs.js';
import { safeFileName } from '../../src/utilities/safeFileName.js';
import { readPdf } from '../browser/harness/printing.js';

/** A page for each number, with that number as its text and as its picture's width. */
async function pdfOf(numbers, useObjectStreams) {
    const pdf = await PDFDocument.create();
    for (const number of numbers) {
        const png = new PNG({ width: number, height: 3 });
        png.data.fill(255);
        const page = pdf.addPage();
        page.drawText(`Café ${number}`, { x: 50, y: 50 });
        page.drawImage(await pdf.embedPng(new Uint8Array(PNG.sync.write(png))));
    }
    return PDFDocument.load(await pdf.save({ useObjectStreams }));
}

test('joined PDFs keep their pages, text and pictures in order, and need no repair', async () => {
    const joined = await buffer(joinPdfs([pdfOf([1, 2], true), pdfOf([3], false), pdfOf([4, 5], true)]));
    const { pages, pictures } = readPdf(joined);
    const numbers = [1, 2, 3, 4, 5];
    assert.deepEqual(
        pages.map((text) => text.trim()),
        numbers.map((number) => `Café ${number}`),
    );
    assert.deepEqual(
        pictures,
        numbers.map((number) => [number, 3]),
    );
    assert.equal(spawnSync('pdftotext', ['-', '-'], { input: joined, encoding: 'utf8' }).stderr, '');
});

test('a file name keeps its letters and extension, and is never a path', () => {
    assert.equal(safeFileName('Café 镜头 القارب - 1A.pdf'), 'Café 镜头 القارب - 1A.pdf');
    const unit = fc.constantFrom('../', '\\', ':', '\n', '\0', '?', 'a', '镜', '🎬', '👨‍👩‍👧‍👦', ' ');
    const property = fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (title) => {
        const name = safeFileName(`a${title}.pdf`);
        assert.match(name, /^[^/\\:?\n\0]+\.pdf$/);
        assert.ok(Buffer.byteLength(name) <= 255 && name.isWellFormed());
    });
    fc.assert(property, { seed: 8 });
});
