import { Color, SRGBColorSpace } from 'three';
import { PLAIN_MATERIAL } from '../ModelBuilder.js';
import { stemOf } from '../ModelFiles.js';
import { eachStatement, numberOf } from '../text.js';

const MAP_OPTION = /^-(?:(?:[ost]|mm)((?:\s+[-+.\d][-+.\de]*(?=\s)){1,3})|[a-z]+\s+\S+)\s+/i;

/** The name after a keyword. A comment's `#` stands alone, since 3ds Max writes names such as `Material #25`. */
export const restOf = (line) =>
    line
        .replace(/^\S+\s*|\s#(?:\s.*)?$/g, '')
        .trim()
        .replaceAll('\\ ', ' ')
        .replace(/^"([^"]*)"$/, '$1');

/** A map's `path`, which may hold spaces, and the offset `o` and scale `s` among the options before it. */
function mapOf(line) {
    const map = { o: [], s: [], path: restOf(line) };
    for (let option = MAP_OPTION.exec(map.path); option; option = MAP_OPTION.exec(map.path)) {
        if (option[1]) map[option[0][1]] = option[1].trim().split(/\s+/).map(numberOf);
        map.path = map.path.slice(option[0].length);
    }
    return { ...map, path: map.path.replaceAll('"', '') };
}

async function readLibrary(file, files, written, work) {
    let current = {};
    await eachStatement(await files.read(file, work), work, (words, line) => {
        const keyword = words[0].toLowerCase();
        if (keyword === 'newmtl') written.set(restOf(line), (current = { file }));
        else if (keyword === 'kd') current.color = [1, 2, 3].map((at) => numberOf(words[at] ?? words[1]));
        else if (keyword === 'd') current.opacity = numberOf(words.at(-1));
        else if (keyword === 'tr') current.opacity ??= 1 - numberOf(words[1]) || 1;
        else if (keyword === 'map_kd' && restOf(line)) current.map = mapOf(line);
        else if (keyword === 'map_d') current.hasHoles = true;
    });
}

/** One `mtllib` line names one file with spaces in it, or several files. */
function librariesOf(lines, owner, files) {
    const found = lines.flatMap((line) => {
        const paths = files.find(line, owner) ? [line] : line.split(/(?<=\.mtl)\s+/i);
        return paths.map((path) => ({ path, file: files.find(path, owner) }));
    });
    // A model and its library are often renamed together, and the old name stays inside.
    const namesake = found.length === 1 && !found[0].file && files.find(`${stemOf(owner.name)}.mtl`, owner);
    if (namesake) return [namesake];
    for (const { path, file } of found) if (!file) files.noteMissing(path, owner);
    return found.flatMap(({ file }) => file ?? []);
}

/** Returns `materialNamed(name)`, which reads a material's picture when first asked. */
export async function readMaterials(libraryLines, owner, files, work) {
    const written = new Map();
    for (const file of librariesOf(libraryLines, owner, files)) await readLibrary(file, files, written, work);
    return async (name) => {
        const only = name === null && written.size === 1 ? [...written.values()][0] : {};
        const { file, color, opacity, map, hasHoles } = written.get(name) ?? only;
        const image = map ? await files.readImage(map.path, file, work) : null;
        const hasColor = color?.every(Number.isFinite) && !(map && Math.max(...color) === 0);
        const plain = hasColor ? new Color().setRGB(...color, SRGBColorSpace).toArray() : PLAIN_MATERIAL.color;
        return {
            color: image ? [1, 1, 1] : plain,
            opacity: opacity < 1 ? opacity : 1,
            alphaMode: opacity < 1 ? 'BLEND' : hasHoles ? 'MASK' : 'OPAQUE',
            image,
            uvOffset: map?.o ?? [],
            uvScale: map?.s ?? [],
        };
    };
}
