import { DataTexture, RepeatWrapping } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

function whiteTexture() {
    return Object.assign(new DataTexture(new Uint8Array(4).fill(255)), { needsUpdate: true });
}

/** Takes textures away from the loader, which would pass their bytes through a Blob: a phone cannot. */
function texturePlugin(parser, decodeImage) {
    const decoded = new Map();
    const decode = async (source) => {
        const bytes = await parser.getDependency('bufferView', parser.json.images[source].bufferView);
        const texture = await decodeImage(new Uint8Array(bytes));
        return Object.assign(texture, { wrapS: RepeatWrapping, wrapT: RepeatWrapping });
    };
    const isBaseColor = (index) =>
        parser.json.materials.some((material) => material.pbrMetallicRoughness?.baseColorTexture?.index === index);
    return {
        name: 'embeddedTextures',
        async loadTexture(index) {
            if (!isBaseColor(index)) return null;
            const { source } = parser.json.textures[index];
            if (!decoded.has(source)) decoded.set(source, decode(source));
            return decoded.get(source);
        },
    };
}

/** The drawable parts of a self-contained GLB, with its node transforms applied. */
export async function loadModel(bytes, decodeImage) {
    const loader = new GLTFLoader().register((parser) => texturePlugin(parser, decodeImage));
    const buffer = bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);
    const { scene } = await loader.parseAsync(buffer, '');
    const parts = [];
    scene.updateMatrixWorld();
    scene.traverse(({ isMesh, geometry: source, material, matrixWorld }) => {
        if (!isMesh) return;
        const isMoved = matrixWorld.elements.some((value, cell) => value !== Number(cell % 5 === 0));
        const geometry = isMoved ? source.clone().applyMatrix4(matrixWorld) : source;
        if (!geometry.hasAttribute('normal')) geometry.computeVertexNormals();
        geometry.morphAttributes = {};
        const { color, opacity, transparent, alphaTest } = material;
        const map = material.map ?? whiteTexture();
        // The shader decodes the texture itself, which keeps mipmaps working on every phone.
        map.colorSpace = '';
        parts.push({ geometry, map, color, opacity, alphaMode: transparent ? 'BLENDED' : alphaTest ? 'CUTOUT' : null });
    });
    return parts;
}

export function disposeParts(parts) {
    for (const { geometry, map } of parts) {
        geometry.dispose();
        map.dispose();
    }
}
