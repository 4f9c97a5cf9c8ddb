import filenamify from 'filenamify/browser';

// Short enough that a name in any script fits a file system's 255 bytes.
export const safeFileName = (name) => filenamify(name, { replacement: '-', maxLength: 70 });
