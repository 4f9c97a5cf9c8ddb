import { utf8fromString } from '@exodus/bytes/utf8.js';
import { joinBytes } from '../project/joinBytes.js';
import Work from './Work.js';

const COMPONENT_TYPES = { Uint16Array: 5123, Uint32Array: 5125, Float32Array: 5126 };
const TARGETS = { vertices: 34962, indices: 34963 };
const GLB = { magic: 0x46546c67, version: 2, jsonChunk: 0x4e4f534a, binaryChunk: 0x004e4942 };
const SPACE = 0x20;

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
const words = (...numbers) => bytesOf(Uint32Array.from(numbers));
const paddingAfter = ({ length }) => new Uint8Array(-length & 3);
const unit = (value) => Math.min(1, Math.max(0, value));

async function rangeOf(positions, work) {
    const [min, max] = [Infinity, -Infinity].map((start) => [start, start, start]);
    await work.repeat(positions.length, (at) => {
        if (positions[at] < min[at % 3]) min[at % 3] = positions[at];
        if (positions[at] > max[at % 3]) max[at % 3] = positions[at];
    });
    return { min, max };
}

class GlbDocument {
    lists = { bufferViews: [], accessors: [], images: [], textures: [], materials: [] };
    pieces = [];
    byteLength = 0;
    #textures = new Map();

    #add = (list, entry) => this.lists[list].push(entry) - 1;

    #view(bytes, target) {
        const view = { buffer: 0, byteOffset: this.byteLength, byteLength: bytes.length, target };
        this.pieces.push(bytes, paddingAfter(bytes));
        this.byteLength += bytes.length + paddingAfter(bytes).length;
        return this.#add('bufferViews', view);
    }

    accessor(array, width, range) {
        return this.#add('accessors', {
            bufferView: this.#view(bytesOf(array), width === 1 ? TARGETS.indices : TARGETS.vertices),
            componentType: COMPONENT_TYPES[array.constructor.name],
            count: array.length / width,
            type: width === 1 ? 'SCALAR' : `VEC${width}`,
            ...range,
        });
    }

    #texture({ bytes, mimeType }) {
        if (!this.#textures.has(bytes)) {
            const source = this.#add('images', { bufferView: this.#view(bytes), mimeType });
            this.#textures.set(bytes, { index: this.#add('textures', { source }) });
        }
        return this.#textures.get(bytes);
    }

    material({ color = [1, 1, 1], opacity = 1, alphaMode = 'OPAQUE', image }) {
        const baseColorFactor = [...color, opacity].map(unit);
        const baseColorTexture = image ? this.#texture(image) : undefined;
        const pbrMetallicRoughness = { baseColorFactor, baseColorTexture, metallicFactor: 0 };
        return this.#add('materials', { pbrMetallicRoughness, alphaMode, doubleSided: true });
    }
}

/**
 * One self-contained GLB. A mesh is `{ positions, indices, normals?, uvs?, colors?, material }` in typed arrays, and a
 * material is `{ color?, opacity?, alphaMode?, image?: { bytes, mimeType } }`. Colours are linear.
 */
export async function writeGlb({ meshes }, { onProgress } = {}) {
    const glb = new GlbDocument();
    const primitiveOf = async ({ positions, normals, uvs, colors, indices, material }, work) => ({
        attributes: {
            POSITION: glb.accessor(positions, 3, await rangeOf(positions, work)),
            ...(normals && { NORMAL: glb.accessor(normals, 3) }),
            ...(uvs && { TEXCOORD_0: glb.accessor(uvs, 2) }),
            ...(colors && { COLOR_0: glb.accessor(colors, 3) }),
        },
        indices: glb.accessor(positions.length / 3 < 0xffff ? new Uint16Array(indices) : new Uint32Array(indices), 1),
        material: glb.material(material),
    });
    const primitives = await Work.start(onProgress).divide(meshes, ({ positions }) => positions.length, primitiveOf);
    const json = utf8fromString(
        JSON.stringify({
            asset: { version: '2.0', generator: '3D Storyboard' },
            scene: 0,
            scenes: [{ nodes: [0] }],
            nodes: [{ mesh: 0 }],
            meshes: [{ primitives }],
            buffers: [{ byteLength: glb.byteLength }],
            ...Object.fromEntries(Object.entries(glb.lists).filter(([, list]) => list.length)),
        }),
    );
    const padding = paddingAfter(json).fill(SPACE);
    const jsonLength = json.length + padding.length;
    return joinBytes([
        words(GLB.magic, GLB.version, 28 + jsonLength + glb.byteLength, jsonLength, GLB.jsonChunk),
        json,
        padding,
        words(glb.byteLength, GLB.binaryChunk),
        ...glb.pieces,
    ]);
}
