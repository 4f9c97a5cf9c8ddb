import { LIMITS } from '../../project/limits.js';
import { firstCharacters } from '../ModelFiles.js';
import { compressed, damaged, nothingToSee, otherFormat, refuseOverTriangles, tooLarge } from '../refusals.js';
import { eachTextPiece } from '../text.js';
import InlineData from './InlineData.js';

const COMPRESSIONS = [
    [/draco/i, 'Draco compression'],
    [/meshopt/i, 'meshopt compression'],
    [/basisu/i, 'KTX2 compressed textures'],
];
const INSTANCING = 'EXT_mesh_gpu_instancing';
const MODES = { triangles: 4, strip: 5, fan: 6 };
const MOST_DEPTH = 500;
const MOST_UNSTORED_VALUES = 1e7;

function chunksOf(glb) {
    const view = new DataView(glb.buffer, glb.byteOffset, glb.length);
    if (view.getUint32(4, true) === 1) throw otherFormat('glTF 1');
    const chunks = {};
    for (let at = 12; at + 8 <= glb.length && !chunks['BIN\0'];) {
        const end = at + 8 + view.getUint32(at, true);
        if (end > glb.length) throw damaged('it is cut short');
        chunks[firstCharacters(glb.subarray(at + 4), 4)] ??= glb.subarray(at + 8, end);
        at = end;
    }
    return { text: chunks.JSON, body: chunks['BIN\0'] };
}

/** A file's `json` and `inline` data, and a GLB's binary `body`. Refuses what cannot be read, before any side file is. */
export async function openDocument(bytes, work) {
    const { text, body } = firstCharacters(bytes, 4) === 'glTF' ? chunksOf(bytes) : { text: bytes };
    const pieces = [];
    const inline = new InlineData();
    await eachTextPiece(text, work, (piece) => pieces.push(inline.shorten(piece.replaceAll('\0', ''))));
    const json = JSON.parse(pieces.join(''));
    if (parseFloat(json.asset.version ?? 1) < 2) throw otherFormat('glTF 1');
    // Some exporters forget to require Draco, though they store no plain copy.
    const isUnstored = json.accessors?.some(({ bufferView, sparse }) => bufferView === undefined && !sparse);
    const isDraco = isUnstored && /draco/i.test(json.extensionsUsed);
    const required = isDraco ? 'draco' : String(json.extensionsRequired);
    const [, method] = COMPRESSIONS.find(([sign]) => sign.test(required)) ?? [];
    if (method) throw compressed(method);
    return { json, body, inline };
}

/** Keeps each node under one parent. The loader would wait for ever on a loop. */
function parentsOf(nodes) {
    const parents = new Map();
    nodes.forEach((node, index) => {
        node.children = (node.children ?? []).filter((child) => {
            if (!Number.isInteger(child) || !nodes[child]) throw damaged();
            return !parents.has(child) && parents.set(child, index);
        });
    });
    for (const start of parents.keys()) {
        for (let at = start, depth = 0; parents.has(at); at = parents.get(at), depth += 1) {
            if (depth > MOST_DEPTH) throw damaged('its parts contain themselves');
        }
    }
    return parents;
}

const isSurface = ({ mode = MODES.triangles }) => Object.values(MODES).includes(mode);

function trianglesUnder(roots, { nodes, meshes, accessors }) {
    const inPrimitive = ({ mode = MODES.triangles, indices, attributes }) => {
        const { count } = accessors[indices ?? attributes.POSITION];
        if (!Number.isInteger(count) || count < 0) throw damaged();
        return mode === MODES.triangles ? Math.floor(count / 3) : Math.max(0, count - 2);
    };
    const inMesh = meshes.map(({ primitives }) =>
        primitives.filter(isSurface).reduce((sum, next) => sum + inPrimitive(next), 0),
    );
    const under = (sum, index) => {
        const { mesh, children, extensions } = nodes[index];
        const [placements] = Object.values(extensions[INSTANCING]?.attributes ?? {});
        return children.reduce(under, sum + (inMesh[mesh] ?? 0) * (accessors[placements]?.count ?? 1));
    };
    return roots.reduce(under, 0);
}

/** Morph targets matter only where the resting pose uses one, and the loader cannot instance points or lines. */
function neededMeshes({ meshes = [] }, nodes) {
    const meshesOf = (isWanted) => new Set(nodes.filter(isWanted).map(({ mesh }) => mesh));
    const weighted = meshesOf(({ weights }) => weights);
    const instanced = meshesOf(({ extensions }) => extensions[INSTANCING]);
    return meshes.map(({ primitives, weights }, index) => {
        const isMorphed = weighted.has(index) || weights?.some(Boolean);
        const isKept = (primitive) =>
            primitive.attributes.POSITION !== undefined && (isSurface(primitive) || !instanced.has(index));
        const needed = ({ extensions, targets, ...primitive }) => (isMorphed ? { ...primitive, targets } : primitive);
        return { weights, primitives: primitives.filter(isKept).map(needed) };
    });
}

/** A small file can ask for any amount of memory, through views that overlap or accessors with nothing stored. */
function refuseOverMemory({ accessors, bufferViews, meshes }) {
    const usedBy = ({ attributes, targets = [] }) => [attributes, ...targets].flatMap(Object.values);
    const used = new Set(meshes.flatMap(({ primitives }) => primitives.flatMap(usedBy)));
    const unstored = [...used].map((index) => accessors[index]).filter(({ bufferView }) => bufferView === undefined);
    const sumOf = (list, field) => list.reduce((sum, entry) => sum + Math.abs(entry[field]), 0);
    if (sumOf(unstored, 'count') > MOST_UNSTORED_VALUES || sumOf(bufferViews, 'byteLength') > 3 * LIMITS.modelBytes) {
        throw tooLarge();
    }
}

/** The document cut down to the shapes of its main scene, for three's loader. Refuses too many triangles, or none. */
export function shapesOf(json) {
    const { accessors = [], skins, materials } = json;
    // Compression that is not required has a plain copy, which is the one to read.
    const bufferViews = (json.bufferViews ?? []).map(({ extensions, ...view }) => view);
    const written = json.nodes ?? (json.meshes ?? []).map((_, mesh) => ({ mesh }));
    // Without names: the loader is slow to make many equal ones unique.
    const nodes = written.map(({ name, camera, extensions, ...node }) => ({
        ...node,
        extensions: extensions?.[INSTANCING] ? { [INSTANCING]: extensions[INSTANCING] } : {},
    }));
    const meshes = neededMeshes(json, nodes);
    refuseOverMemory({ accessors, bufferViews, meshes });
    const parents = parentsOf(nodes);
    const listed = json.scenes?.[json.scene ?? 0]?.nodes;
    const roots = [...new Set(listed?.length ? listed : nodes.keys())].filter((index) => !parents.has(index));
    const document = { asset: { version: '2.0' }, accessors, bufferViews, skins, materials, meshes, nodes };
    const triangles = trianglesUnder(roots, document);
    if (!triangles) throw nothingToSee();
    refuseOverTriangles(triangles);
    return { ...document, scenes: [{ nodes: roots }] };
}
