import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { crc32 } from 'storyboard-core/project/crc32.js';

export const NEWLINE = 10;
const HEAD_BYTES = 10;

const headFor = (json) => `\n${crc32(json).toString(16).padStart(8, '0')} `;

/** One line: a checksum, a space and JSON. It also starts with a newline, which ends any torn line before it. */
export function seal(value) {
    const json = utf8fromStringLoose(JSON.stringify(value));
    const line = new Uint8Array(HEAD_BYTES + json.length + 1);
    line.set(utf8fromStringLoose(headFor(json)));
    line.set(json, HEAD_BYTES);
    line[line.length - 1] = NEWLINE;
    return line;
}

/** The value of every line, with null for one that is torn or damaged. */
export function unseal(bytes) {
    const values = [];
    for (let start = 0; start < bytes.length;) {
        const newline = bytes.indexOf(NEWLINE, start + 1);
        const end = newline < 0 ? bytes.length : newline;
        if (end - start > 1) {
            const json = bytes.subarray(start + HEAD_BYTES, end);
            const isWhole =
                json.length && utf8toStringLoose(bytes.subarray(start, start + HEAD_BYTES)) === headFor(json);
            values.push(isWhole ? JSON.parse(utf8toStringLoose(json)) : null);
        }
        start = end;
    }
    return values;
}
