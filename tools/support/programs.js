import { existsSync } from 'node:fs';
import path from 'node:path';

// Debian keeps servers in sbin, which an ordinary user's PATH leaves out.
const folders = () => [...process.env.PATH.split(path.delimiter), '/usr/sbin'];

/** The full path of the first of these programs that is installed. */
export const findProgram = (...names) =>
    names.flatMap((name) => folders().map((folder) => path.join(folder, name))).find(existsSync);
