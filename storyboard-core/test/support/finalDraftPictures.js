const STANDS_FOR = { v: '&', w: '<', x: '>' };

function decodeWord(digits) {
    const word = Buffer.alloc(4);
    const valueOf = (digit) => (STANDS_FOR[digit] ?? digit).charCodeAt(0) - 33;
    if (digits !== '~') word.writeUInt32LE([...digits].reduce((sum, digit) => sum * 85 + valueOf(digit), 0));
    return word;
}

/** The bytes of each picture in a Final Draft file. */
export const picturesIn = (xml) =>
    [...xml.matchAll(/<Image [^>]*Length="(\d+)"[^>]*>([^<]*)</g)].map(([, length, data]) =>
        Buffer.concat((data.match(/~|.{5}/g) ?? []).map(decodeWord), Number(length)),
    );
