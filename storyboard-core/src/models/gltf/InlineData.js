import { fromBase64 } from '@exodus/bytes/base64.js';

const SLICE = 64 * 1024;
const PLACEHOLDER = /<(\d+)>/;

// In JSON, a whole piece of text with none of these lies inside one long string, and splits no escape.
const isInsideString = (piece) => ['"', ',', '}', '\\', ' ', '\t', '\n'].every((sign) => !piece.includes(sign));

/** A document's `data:` addresses. Their bulk is kept from `JSON.parse`, which cannot pause. */
export default class InlineData {
    #setAside = [];
    #wasInside = false;

    /** The next piece of the document's text, or a placeholder for it. */
    shorten(piece) {
        const wasInside = this.#wasInside;
        this.#wasInside = piece !== '' && isInsideString(piece);
        return wasInside && this.#wasInside ? `<${this.#setAside.push(piece) - 1}>` : piece;
    }

    async bytesOf(uri, work) {
        const written = uri.slice(uri.indexOf(',') + 1).split(PLACEHOLDER);
        const parts = written.map((part, place) => (place % 2 ? this.#setAside[part] : part));
        const bytes = new Uint8Array(Math.ceil(parts.reduce((sum, part) => sum + part.length, 0) * 0.75));
        let length = 0;
        const append = (base64) => {
            const decoded = fromBase64(base64);
            bytes.set(decoded, length);
            length += decoded.length;
        };
        let text = '';
        for (const part of parts) {
            for (text += part; text.length > SLICE; text = text.slice(SLICE)) {
                append(text.slice(0, SLICE));
                await work.reach(0);
            }
        }
        append(text);
        return bytes.subarray(0, length);
    }
}
