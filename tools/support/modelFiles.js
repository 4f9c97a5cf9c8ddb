import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MODEL_TYPES, extensionOf, stemOf } from 'storyboard-core/models/ModelFiles.js';
import { readModel } from 'storyboard-core/models/readModel.js';

const SIDE_FILE = /^(bin|mtl|png|jpe?g|webp|gif|bmp|avif|ktx2|tga|dds|tiff?)$/;
const DEEPEST = 2;

function entriesOf(folder) {
    try {
        return readdirSync(folder, { withFileTypes: true });
    } catch {
        // A neighbouring folder that may not be read holds nothing of this model's.
        return [];
    }
}

function sideFilesIn(folder, depth = 0) {
    return entriesOf(folder).flatMap((entry) => {
        const file = path.join(folder, entry.name);
        if (entry.isFile()) return SIDE_FILE.test(extensionOf(file)) ? file : [];
        return entry.isDirectory() && depth < DEEPEST && !/^\.|^node_modules$/.test(entry.name)
            ? sideFilesIn(file, depth + 1)
            : [];
    });
}

/** The files beside `file` that differ from it only in letter case or extension. */
function namesakesOf(file) {
    const stem = (name) => stemOf(name).toLowerCase();
    const isModel = (name) => MODEL_TYPES.includes(extensionOf(name));
    return entriesOf(path.dirname(file))
        .filter((entry) => entry.isFile() && stem(entry.name) === stem(file) && !isModel(entry.name))
        .map(({ name }) => path.join(path.dirname(file), name));
}

/**
 * Reads a model on disk as if the side files around it had been picked with it. Those that it names elsewhere, as in
 * `../textures`, are added as it asks for them.
 */
export async function readModelAt(model) {
    const folder = path.dirname(model);
    const paths = new Set([model, ...(MODEL_TYPES.includes(extensionOf(model)) ? sideFilesIn(folder) : [])]);
    const picked = (file) => ({
        name: path.relative(folder, file),
        size: statSync(file).size,
        read: () => readFile(file),
    });
    for (;;) {
        const outcome = await readModel([...paths].map(picked)).catch((error) => error);
        const known = paths.size;
        for (const name of outcome.missing ?? []) {
            for (const file of namesakesOf(path.join(folder, name))) paths.add(file);
        }
        if (paths.size > known) continue;
        if (outcome instanceof Error) throw outcome;
        return outcome;
    }
}
