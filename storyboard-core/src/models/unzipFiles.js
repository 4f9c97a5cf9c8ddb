import { LIMITS } from '../project/limits.js';
import Refusal from '../project/Refusal.js';
import ZipArchive from '../project/ZipArchive.js';
import { extensionOf, firstCharacters } from './ModelFiles.js';
import { damaged, tooLarge } from './refusals.js';

const isClutter = (path) => /(?:^|[/\\])(?:__MACOSX|\._)|[/\\]$/.test(path);

export const isZip = (bytes) => /^PK[\x03\x05]/.test(firstCharacters(bytes, 3));

async function refusingDamage(unzip) {
    try {
        return await unzip();
    } catch (error) {
        throw error instanceof Refusal ? error : damaged('its zip is cut short, altered or locked with a password');
    }
}

/** The files in a zip, unpacked only when read. */
export async function filesInZip(bytes) {
    const zip = await refusingDamage(() => ZipArchive.open(bytes));
    return zip.paths
        .filter((path) => !isClutter(path))
        .map((path) => ({
            name: path,
            size: zip.sizeOf(path),
            read: (work) => refusingDamage(() => zip.unpackInSlices(path, (fraction) => work.reach(fraction))),
        }));
}

/** Replaces each zip among `files` with what it holds. */
export async function unzipFiles(files, work) {
    const isZipped = ({ name }) => extensionOf(name) === 'zip';
    const zips = files.filter(isZipped);
    if (zips.reduce((sum, { size }) => sum + size, 0) > LIMITS.modelBytes) throw tooLarge();
    const unzipped = await work.divide(
        zips,
        ({ size }) => size,
        async (zip, share) => filesInZip(await zip.read(share)),
    );
    return [...files.filter((file) => !isZipped(file)), ...unzipped.flat()];
}
