import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { extensionOf } from 'storyboard-core/models/ModelFiles.js';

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

/** A model on disk with the side files around it, as if they had all been picked together. */
export function modelFilesAt(model) {
    const folder = path.dirname(model);
    const files = ['glb', 'gltf', 'obj'].includes(extensionOf(model)) ? [model, ...sideFilesIn(folder)] : [model];
    return files.map((file) => ({
        name: path.relative(folder, file),
        size: statSync(file).size,
        read: () => readFile(file),
    }));
}
