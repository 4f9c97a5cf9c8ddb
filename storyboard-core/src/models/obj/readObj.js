import { Vector3 } from 'three';
import { newVertex } from '../ModelBuilder.js';
import { damaged } from '../refusals.js';
import { readMaterials } from './materials.js';
import { parseObj } from './parseObj.js';
import { triangulate } from './triangulate.js';

const holds = (list, index) => index >= 0 && index * 3 < list.length;

/** Returns `addFace(firstCorner, cornerCount)` for the faces of one material. */
function faceAdder({ positions, colors, brightest, uvs, normals, corners }, material, model) {
    const builder = model.meshFor(uvs.length ? material : { ...material, image: null });
    const [uOffset = 0, vOffset = 0] = material.uvOffset;
    const [uScale = 1, vScale = 1] = material.uvScale;
    const vertex = newVertex();
    const added = new Map();

    function add(corner) {
        const point = corners.array[corner * 3];
        const uv = corners.array[corner * 3 + 1];
        const normal = corners.array[corner * 3 + 2];
        const key = `${point}/${uv}/${normal}`;
        if (added.has(key)) return added.get(key);
        if (!holds(positions, point)) throw damaged('a face uses a point that does not exist');
        vertex.position.fromArray(positions.array, point * 3);
        if (holds(normals, normal)) vertex.normal.fromArray(normals.array, normal * 3);
        else vertex.normal.set(0, 0, 0);
        // OBJ counts a picture's rows from the bottom, and glTF from the top.
        vertex.uv.set(uOffset + uScale * uvs.array[uv * 3], 1 - vOffset - vScale * (uvs.array[uv * 3 + 1] || 0));
        if (material.image || colors.array[point * 3] < 0) vertex.color.fromArray(material.color);
        else
            vertex.color
                .fromArray(colors.array, point * 3)
                .multiplyScalar(1 / brightest)
                .convertSRGBToLinear();
        added.set(key, builder.addVertex(vertex));
        return added.get(key);
    }

    return (first, count) => {
        if (count === 3) return builder.addTriangle(add(first), add(first + 1), add(first + 2));
        const indices = [];
        const points = [];
        for (let corner = first; corner < first + count; corner += 1) {
            indices.push(add(corner));
            points.push(new Vector3().fromArray(positions.array, corners.array[corner * 3] * 3));
        }
        for (const [a, b, c] of triangulate(points)) builder.addTriangle(indices[a], indices[b], indices[c]);
    };
}

/** Adds an OBJ file's faces to `model`. three's own loader cannot pause, and fills concave faces wrongly. */
export async function readObj({ file, bytes }, files, model, work) {
    const obj = await parseObj(bytes, work.share(0, 0.55));
    const materialNamed = await readMaterials(obj.libraryLines, file, files, work.share(0.55, 0.55));
    const adders = [];
    for (const name of obj.materialNames) adders.push(faceAdder(obj, await materialNamed(name), model));
    const faces = obj.faces.array;
    await work.share(0.55, 1).repeat(obj.faces.length / 3, (face) => {
        adders[faces[face * 3 + 2]](faces[face * 3], faces[face * 3 + 1]);
    });
    const point = new Vector3();
    await work.share(1, 1).repeat(obj.loosePoints.length, (at) => {
        const index = obj.loosePoints.array[at];
        if (holds(obj.positions, index)) model.addLoosePoint(point.fromArray(obj.positions.array, index * 3));
    });
}
