import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Refusal from '../project/Refusal.js';
import { readGltf } from './gltf/readGltf.js';
import ModelBuilder from './ModelBuilder.js';
import ModelFiles, { extensionOf, stemOf } from './ModelFiles.js';
import { readObj } from './obj/readObj.js';
import { damaged, noModel, otherFormat } from './refusals.js';
import { filesInZip, isZip, unzipFiles } from './unzipFiles.js';
import Work from './Work.js';

const OTHER_FORMATS = /^(?:fbx|blend|stl|dae|usd[acz]?|3ds|3mf|ply|skp|max|c4d|m[ab]|step|stp)$/;
const OBJ_STATEMENT = /(?:^|[\r\n])[ \t]*(?:v[ \t]+[-+.\d]\S*[ \t]+[-+.\d]|mtllib[ \t])/;

export const fileOfBytes = (name, bytes) => ({ name, size: bytes.length, read: async () => bytes });

/** The content decides, since phones and mail programs do not keep a file's extension. */
function readerFor({ name }, bytes) {
    const start = legacyHookDecode(bytes.subarray(0, 4096));
    if (/^(?:glTF|\s*\{\s*")/.test(start)) return readGltf;
    return OBJ_STATEMENT.test(start) || (extensionOf(name) === 'obj' && !start.includes('\0')) ? readObj : null;
}

const isOtherFormat = ({ name }) => OTHER_FORMATS.test(extensionOf(name));
const holdsModel = (files) => new ModelFiles(files).models().length > 0;

/** Whether a file is meant as a model, readable or not. */
export async function seemsModel(name, bytes) {
    const inside = isZip(bytes) ? await filesInZip(bytes).catch(() => []) : [];
    const files = [{ name }, ...inside];
    const holdsZip = inside.some((file) => extensionOf(file.name) === 'zip');
    return holdsModel(files) || files.some(isOtherFormat) || holdsZip || Boolean(readerFor({ name }, bytes));
}

async function openFiles(chosen, work) {
    let files = await unzipFiles(chosen, work.share(0, 0.5));
    if (files.length === 1 && !holdsModel(files) && !isOtherFormat(files[0])) {
        const bytes = await new ModelFiles(files).read(files[0], work.share(0.5, 0.5));
        if (isZip(bytes)) files = await filesInZip(bytes);
    }
    // Some libraries put the artist's own zip inside theirs.
    return new ModelFiles(holdsModel(files) ? files : await unzipFiles(files, work.share(0.5, 1)));
}

async function mainFile(files, choose) {
    const models = files.models();
    if (models.length > 1) return models[await choose(models.map(({ name }) => name))];
    if (models.length) return models[0];
    const other = files.files.find(isOtherFormat);
    if (other) throw otherFormat(extensionOf(other.name).toUpperCase());
    if (files.files.length !== 1) throw noModel();
    return files.files[0];
}

/**
 * Reads one model from files of `{ name, size, read() }`, zips included, or throws a Refusal that says what to do.
 * Resolves to `{ name, meshes, triangles, size, textured, missing, unreadable }` in the file's units, centred on the
 * origin and standing on y = 0. `missing` and `unreadable` name side files that the model came in without.
 * Points and lines are left off: `hasLines` says that there were some, and `wholeSize` is the size with them.
 * `onProgress(fraction)` is called at each pause, and may throw a Refusal to stop the reading.
 * Among several models, `choose(paths)` gives the place of the one to read.
 */
export async function readModel(chosen, { onProgress, choose = () => 0 } = {}) {
    const work = Work.start(onProgress);
    const files = await openFiles(chosen, work.share(0, 0.05));
    const file = await mainFile(files, choose);
    const bytes = await files.read(file, work.share(0.05, 0.15));
    if (!bytes.length) throw damaged('it is empty');
    const read = readerFor(file, bytes);
    if (!read) throw files.models().length ? damaged('it does not begin as a model does') : noModel();
    const builder = new ModelBuilder();
    await read({ file, bytes }, files, builder, work.share(0.15, 0.85)).catch((error) => {
        // A glTF document can be wrong in any field, and its loader then fails in ways of its own.
        throw error instanceof Refusal || read !== readGltf ? error : Object.assign(damaged(), { cause: error });
    });
    const model = await builder.finish(work.share(0.85, 1));
    return {
        ...model,
        name: stemOf(file.name),
        textured: model.meshes.some(({ material }) => material.image),
        missing: [...files.missing],
        unreadable: [...files.unreadable],
    };
}
