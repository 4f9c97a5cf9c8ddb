import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

const PIECE_BYTES = 16 * 1024;

/** Hands the text to `take` a piece at a time. */
export async function eachTextPiece(bytes, work, take) {
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        const end = start + PIECE_BYTES;
        take(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
        await work.reach(Math.min(1, end / bytes.length));
    }
}

const wordsOf = (line) => (line.includes('#') ? line.split(/\s#/)[0].trim() : line).split(/\s+/);

/** Calls `take(words, line, lineNumber)` for each statement of an OBJ or MTL file. The words stop at a comment. */
export async function eachStatement(bytes, work, take) {
    let unfinished = '';
    let continued = '';
    let lineNumber = 0;
    let endedInReturn = false;
    const takeLine = (written) => {
        const line = (continued + written).trim();
        lineNumber += 1;
        continued = line.endsWith('\\') && line[0] !== '#' ? `${line.slice(0, -1)} ` : '';
        if (line && !continued && line[0] !== '#') take(wordsOf(line), line, lineNumber);
    };
    await eachTextPiece(bytes, work, (piece) => {
        // A piece may end between the two characters of a Windows line ending.
        const lines = (endedInReturn ? piece.replace(/^\n/, '') : piece).split(/\r\n|[\r\n]/);
        endedInReturn = piece.endsWith('\r');
        lines[0] = unfinished + lines[0];
        unfinished = lines.pop();
        lines.forEach(takeLine);
    });
    takeLine(unfinished);
}

/** Some exporters write a decimal comma. */
export const numberOf = (word) => Number(word?.replace(',', '.'));
