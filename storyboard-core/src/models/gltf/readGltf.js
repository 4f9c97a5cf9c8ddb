import { Color, Matrix3, Matrix4, MeshBasicMaterial, Vector3 } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { newVertex } from '../ModelBuilder.js';
import { damaged } from '../refusals.js';
import { openDocument, shapesOf } from './document.js';
import Resources from './Resources.js';

/** Left alone, the loader would build thousands of parts without a pause. It finds these in its cache. */
async function loadInSlices(parser, work) {
    const { scenes, nodes, meshes } = parser.json;
    let loaded = 0;
    async function load(index) {
        for (const child of nodes[index].children) await load(child);
        for (const primitive of meshes[nodes[index].mesh]?.primitives ?? []) {
            await parser.loadGeometries([primitive]);
            await work.reach(loaded / nodes.length);
        }
        await parser.getDependency('node', index);
        await work.reach((loaded += 1) / nodes.length);
    }
    for (const root of scenes[0].nodes) await load(root);
}

/** With these hooks the loader fetches nothing and decodes no picture. */
const loaderPlugin = (parser, resources, work) => ({
    name: 'modelFiles',
    beforeRoot: () => loadInSlices(parser, work),
    loadBufferView: async (index) => new Uint8Array(await resources.bufferView(index)).buffer,
    loadMaterial: async (index) => new MeshBasicMaterial({ userData: { index } }),
});

/** Each place where a mesh appears, as `{ mesh, matrix }`. */
function placementsIn(scene) {
    const placements = [];
    scene.traverse((mesh) => {
        if (!mesh.isMesh || !triangleCountOf({ mesh })) return;
        if (!mesh.isInstancedMesh) placements.push({ mesh, matrix: mesh.matrixWorld });
        for (let copy = 0; mesh.isInstancedMesh && copy < mesh.count; copy += 1) {
            const matrix = new Matrix4().fromArray(mesh.instanceMatrix.array, copy * 16);
            placements.push({ mesh, matrix: matrix.premultiply(mesh.matrixWorld) });
        }
    });
    return placements;
}

const triangleCountOf = ({ mesh: { geometry } }) =>
    Math.floor((geometry.index ?? geometry.attributes.position).count / 3);

async function addPlacement({ mesh, matrix }, material, model, work) {
    const { index: corners, attributes } = mesh.geometry;
    const { position: positions, color: colors } = attributes;
    const uvs = material.image && (attributes[`uv${material.uvSet}`] ?? attributes.uv);
    // A skeleton turns normals too, so they are worked out afresh.
    const normals = !mesh.isSkinnedMesh && attributes.normal;
    const normalMatrix = new Matrix3().getNormalMatrix(matrix);
    const builder = model.meshFor(uvs ? material : { ...material, image: null });
    const tint = colors && material.isDefault ? new Color(1, 1, 1) : new Color().fromArray(material.color);
    const vertex = newVertex();
    vertex.color.copy(tint);
    const added = new Map();
    const add = (at) => {
        const index = corners ? corners.getX(at) : at;
        if (added.has(index)) return added.get(index);
        if (!(index < positions.count)) throw damaged('a face uses a point that does not exist');
        if (mesh.isSkinnedMesh || mesh.morphTargetInfluences) mesh.getVertexPosition(index, vertex.position);
        else vertex.position.fromBufferAttribute(positions, index);
        vertex.position.applyMatrix4(matrix);
        if (normals) vertex.normal.fromBufferAttribute(normals, index).applyMatrix3(normalMatrix);
        if (uvs) vertex.uv.fromBufferAttribute(uvs, index);
        if (uvs && material.uvMatrix) vertex.uv.applyMatrix3(material.uvMatrix);
        if (colors) vertex.color.fromBufferAttribute(colors, index).multiply(tint);
        added.set(index, builder.addVertex(vertex));
        return added.get(index);
    };
    // A mirrored node turns its triangles inside out.
    const [second, third] = matrix.determinant() < 0 ? [2, 1] : [1, 2];
    await work.repeat(triangleCountOf({ mesh }), (triangle) =>
        builder.addTriangle(add(triangle * 3), add(triangle * 3 + second), add(triangle * 3 + third)),
    );
}

async function addPointsAndLines(scene, model, work) {
    const found = [];
    scene.traverse((object) => (object.isLine || object.isPoints) && found.push(object));
    const point = new Vector3();
    for (const { geometry, matrixWorld } of found) {
        const { index: corners, attributes } = geometry;
        await work.repeat((corners ?? attributes.position).count, (at) => {
            point.fromBufferAttribute(attributes.position, corners ? corners.getX(at) : at);
            model.addLoosePoint(point.applyMatrix4(matrixWorld));
        });
    }
}

/** Adds a GLB or glTF file's main scene to `model`, in its resting pose. */
export async function readGltf({ file, bytes }, files, model, work) {
    const document = await openDocument(bytes, work.share(0, 0.1));
    const shapes = shapesOf(document.json);
    await work.reach(0.1);
    const resources = new Resources(document, file, files, work.share(0.2, 1));
    const loader = new GLTFLoader().register((parser) => loaderPlugin(parser, resources, work.share(0.1, 0.2)));
    const { scene } = await loader.parseAsync(shapes, '');
    await work.reach(0.2);
    const placements = placementsIn(scene);
    const materials = new Map();
    for (const index of new Set(placements.map(({ mesh }) => mesh.material.userData.index))) {
        materials.set(index, await resources.material(index));
    }
    await work.share(0.2, 1).divide(placements, triangleCountOf, (placement, share) => {
        return addPlacement(placement, materials.get(placement.mesh.material.userData.index), model, share);
    });
    await addPointsAndLines(scene, model, work.share(1, 1));
}
