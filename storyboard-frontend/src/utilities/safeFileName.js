import filenamify from 'filenamify/browser';

// expo-file-system leaves these unescaped in a file's address, which Android then refuses.
const STAND_INS = { '[': '(', ']': ')', '^': '-' };

// Short enough that a name in any script fits a file system's 255 bytes.
export const safeFileName = (name) =>
    filenamify(name, { replacement: '-', maxLength: 70 }).replace(/[[\]^]/g, (character) => STAND_INS[character]);
