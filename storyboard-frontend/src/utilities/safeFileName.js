import filenamify from 'filenamify/browser';

// expo-file-system leaves these unescaped in a file's address, which Android then refuses.
const STAND_INS = { '[': '(', ']': ')', '^': '-' };
// filenamify may cut an emoji in two, and half of one cannot go in an address.
const HALF_CHARACTER = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])/g;

// Short enough that a name in any script fits a file system's 255 bytes.
export const safeFileName = (name) =>
    filenamify(name, { replacement: '-', maxLength: 70 })
        .replace(HALF_CHARACTER, '')
        .normalize('NFC')
        .replace(/[[\]^]/g, (character) => STAND_INS[character]);
