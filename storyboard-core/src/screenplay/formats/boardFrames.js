// A Final Draft file that this app exported holds a megabyte for each frame. The frames are not part of the script.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { joinBytes } from '../../project/joinBytes.js';
import { LIMITS } from '../../project/limits.js';
import { tooLarge, tooLargeWithFrames } from '../refusals.js';

/** Starts the `Path` of each frame, and tells it from the writer's own pictures. */
export const FRAME_MARK = '3D Storyboard ';

const MARKED_FRAME = new RegExp(`^<Image(?=[^>]*\\sPath="${FRAME_MARK})[^>]*\\sId="([^"]+)"(?:[^>]*[^/>])?>`);
// Release 1.0.0 wrote no mark. Its frames start a line, are named by a shot number, and are PNGs 1,920 px wide.
const UNMARKED_FRAME =
    /^<Image Id="([-\da-f]{36})" Length="\d+" Path="[^"]*[\d-][A-Z]+\.png">7num;\$5s6\\%0-A\.;FFvIJ-QvS/;
const PICTURE = /<Picture\s[^<>]{0,500}\/>/;
const NO_TEXT = /\s*(?:<Text\b[^<>]*(?:\/>|><\/Text>)\s*)?/;
const LINE_START = /(?:\r?\n[ \t]{0,40})?/;
const FRAME_PARTS = new RegExp(
    [
        `${LINE_START.source}<Paragraph\\b[^<>]*>${NO_TEXT.source}${PICTURE.source}${NO_TEXT.source}</Paragraph>`,
        PICTURE.source,
        `${LINE_START.source}<Image Id="[^"<]*"></Image>`,
    ].join('|'),
    'g',
);

const [LINE_FEED, TAG_START, CAPITAL_I] = [10, 60, 73];
const LONGEST_TAG = 1000;
// Room for the tags that each frame leaves until the whole file has been read.
const MOST_KEPT_BYTES = LIMITS.screenplayBytes + 250 * LIMITS.shotsPerProject;

const utf8 = (text) => new TextEncoder().encode(text);
const isFinalDraft = (start) => /^\s*(?:<\?xml[^]*)?<FinalDraft\b/.test(legacyHookDecode(start.subarray(0, 2000)));

function frameIdAt(bytes, at, startsLine) {
    const near = bytes.subarray(at, at + LONGEST_TAG);
    const next = near.indexOf(TAG_START, 1);
    const text = legacyHookDecode(next < 0 ? near : near.subarray(0, next));
    return (MARKED_FRAME.exec(text) ?? (startsLine ? UNMARKED_FRAME.exec(text) : null))?.[1];
}

/** Takes a file piece by piece, and keeps all but the data of its frames. */
class FrameSieve {
    #frameIds = new Set();
    #kept = [];
    #keptLength = 0;
    #waiting = new Uint8Array(0);
    #byteBefore = null;
    #isInFrame = false;

    /** The end of each piece waits for the next, since it may hold half of a tag. */
    add(piece, isLast = false) {
        const bytes = joinBytes([this.#waiting, piece]);
        const end = Math.max(0, bytes.length - (isLast ? 0 : LONGEST_TAG));
        let from = 0;
        for (let at = bytes.indexOf(TAG_START); at >= 0 && at < end; at = bytes.indexOf(TAG_START, at + 1)) {
            if (this.#isInFrame) from = at;
            const id =
                bytes[at + 1] === CAPITAL_I && frameIdAt(bytes, at, (bytes[at - 1] ?? this.#byteBefore) === LINE_FEED);
            this.#isInFrame = Boolean(id);
            if (!id) continue;
            this.#frameIds.add(id);
            this.#keep(joinBytes([bytes.subarray(from, at), utf8(`<Image Id="${id}">`)]));
        }
        if (!this.#isInFrame) this.#keep(bytes.slice(from, end));
        this.#byteBefore = bytes[end - 1] ?? this.#byteBefore;
        this.#waiting = bytes.slice(end);
    }

    #keep(bytes) {
        this.#keptLength += bytes.length;
        if (this.#keptLength > MOST_KEPT_BYTES) throw tooLarge();
        this.#kept.push(bytes);
    }

    finish() {
        this.add(new Uint8Array(0), true);
        const bytes = joinBytes(this.#kept);
        if (!this.#frameIds.size) return bytes;
        const isFrame = (part) => this.#frameIds.has(/<(?:Picture|Image)\b[^>]*\sId="([^"]*)"/.exec(part)?.[1]);
        return utf8(legacyHookDecode(bytes).replace(FRAME_PARTS, (part) => (isFrame(part) ? '' : part)));
    }
}

/**
 * The bytes of a file, `{ size, pieces() }`, less any frames that this app put in it. No more than a script's worth is
 * ever held. `onPiece(fraction)` is awaited between pieces.
 */
export async function withoutFrames({ size, pieces }, onPiece) {
    const plain = [];
    let sieve = null;
    let length = 0;
    for await (const piece of pieces()) {
        if (length === 0) {
            sieve = isFinalDraft(piece) ? new FrameSieve() : null;
            if (!sieve && size > LIMITS.screenplayBytes) throw tooLarge();
            if (size > LIMITS.framedScreenplayBytes) throw tooLargeWithFrames();
        }
        if (sieve) sieve.add(piece);
        else plain.push(piece);
        length += piece.length;
        await onPiece?.(length / size);
    }
    return sieve ? sieve.finish() : joinBytes(plain);
}

const PIECE_BYTES = 1024 * 1024;

/** Bytes in memory, in the shape of a picked file. */
export const fileOfBytes = (bytes) => ({
    size: bytes.length,
    *pieces() {
        for (let start = 0; start < bytes.length; start += PIECE_BYTES)
            yield bytes.subarray(start, start + PIECE_BYTES);
    },
});
