import { LIMITS } from '../project/limits.js';
import { tooLarge } from './refusals.js';

// Best first, for a download that holds one model in several formats.
export const MODEL_TYPES = ['glb', 'gltf', 'obj'];
const COMMON_IMAGE_TYPES = ['png', 'jpg', 'jpeg', 'webp'];
const IMAGE_SIGNS = {
    'image/png': /^\x89PNG/,
    'image/jpeg': /^\xff\xd8/,
    'image/webp': /^RIFF[^]{4}WEBP/,
    'image/gif': /^GIF8/,
    'image/bmp': /^BM/,
    'image/avif': /^[^]{4}ftypavif/,
};

export const fileNameOf = (path) => path.split(/[/\\]/).pop();
export const extensionOf = (path) => /\.([^./\\]+)$/.exec(path)?.[1].toLowerCase() ?? '';
export const stemOf = (path) => fileNameOf(path).replace(/\.[^.]+$/, '');
export const firstCharacters = (bytes, count) => String.fromCharCode(...bytes.subarray(0, count));

function tidyPath(path) {
    const folders = [];
    for (const name of path.split(/[/\\]+/)) {
        if (name === '..' && folders.length && folders.at(-1) !== '..') folders.pop();
        else if (name && name !== '.') folders.push(name);
    }
    return folders.join('/');
}

// Libraries swap spaces for underscores, and Windows and macOS ignore letter case.
const loosely = (path) => tidyPath(path).normalize().toLowerCase().replace(/ /g, '_');

/** The files that came with a model, each `{ name, size, read(work) }`. Nothing outside them is ever fetched. */
export default class ModelFiles {
    /** Paths that the model names and that are absent. */
    missing = new Set();
    /** Pictures that are present but of a kind that a phone cannot decode. */
    unreadable = new Set();
    #byName = new Map();
    #contents = new Map();
    #bytesRead = 0;

    constructor(files) {
        this.files = files.map((file) => ({ ...file, key: loosely(file.name) }));
        for (const file of this.files) {
            const name = fileNameOf(file.key);
            if (!this.#byName.has(name)) this.#byName.set(name, []);
            this.#byName.get(name).push(file);
        }
    }

    /** One file for each model, in its best format. */
    models() {
        const best = new Map();
        for (const type of MODEL_TYPES) {
            const bettered = new Set([...best.values()].map(({ key }) => stemOf(key)));
            for (const file of this.files) {
                if (extensionOf(file.key) === type && !bettered.has(stemOf(file.key))) best.set(file.key, file);
            }
        }
        return [...best.values()];
    }

    /** The file that `owner` calls `path`. A picker loses folders and an artist's paths are their own, so a name will do. */
    find(path, owner) {
        const key = loosely(`${owner.name}/../${path}`);
        const namesakes = this.#byName.get(fileNameOf(key)) ?? [];
        const isBeside = (file) => file.key.startsWith(owner.key.replace(/[^/]*$/, ''));
        return namesakes.find((file) => file.key === key) ?? namesakes.find(isBeside) ?? namesakes[0];
    }

    noteMissing(path, owner) {
        const isLocal = !/^(?:[a-z]+:|[/\\])/i.test(path);
        const shown = isLocal ? tidyPath(`${owner.name}/../${path}`) : fileNameOf(path);
        this.missing.add(shown);
        return shown;
    }

    read(file, work) {
        if (!this.#contents.has(file)) {
            this.#bytesRead += file.size;
            if (this.#bytesRead > LIMITS.modelBytes) throw tooLarge();
            this.#contents.set(file, file.read(work));
        }
        return this.#contents.get(file);
    }

    /** `{ name, bytes, mimeType }`, or null if the picture is unreadable. */
    imageOf(name, bytes) {
        const start = firstCharacters(bytes, 12);
        const mimeType = Object.keys(IMAGE_SIGNS).find((type) => IMAGE_SIGNS[type].test(start));
        if (!mimeType) this.unreadable.add(name);
        return mimeType ? { name, bytes, mimeType } : null;
    }

    /** The picture that `owner` calls `path`, or null. Libraries often convert textures and keep the old name inside. */
    async readImage(path, owner, work) {
        const conversions = COMMON_IMAGE_TYPES.map((type) => path.replace(/\.[^./\\]*$/, `.${type}`));
        const paths = COMMON_IMAGE_TYPES.includes(extensionOf(path)) ? [path, ...conversions] : [...conversions, path];
        const file = paths.map((tried) => this.find(tried, owner)).find(Boolean);
        if (file) return this.imageOf(fileNameOf(file.name), await this.read(file, work));
        this.noteMissing(path, owner);
        return null;
    }
}
