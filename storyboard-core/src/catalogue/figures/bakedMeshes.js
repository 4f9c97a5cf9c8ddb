import { fromBase64 } from '@exodus/bytes/base64.js';
import { POSITION_UNIT, layoutOf, morphLayoutOf } from './bakedFormat.js';
import { BONES, BONE_INDEX } from './skeleton.js';

const otherSide = (name) => name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
const OPPOSITE_BONES = BONES.map(({ name }) => BONE_INDEX[otherSide(name)]);

/** Four bytes, the first `first`, for each of `count` vertices. */
const repeated = (first, count) => new Uint8Array(new Uint32Array(count).fill(first).buffer);

function decode(baked) {
    const { vertexCount, isRigid } = baked;
    const layout = layoutOf(baked, fromBase64(baked.data));
    const positions = new Float32Array(layout.positions);
    for (let at = 0; at < positions.length; at++) positions[at] *= POSITION_UNIT;
    const rigid = isRigid && { bones: repeated(BONE_INDEX.head, vertexCount), weights: repeated(255, vertexCount) };
    return { ...layout, ...rigid, positions, vertexCount, morphs: baked.morphs };
}

function mirrorImage(mesh) {
    const positions = mesh.positions.slice();
    const normals = mesh.normals.slice();
    for (let at = 0; at < positions.length; at += 3) {
        positions[at] = -positions[at];
        normals[at] = -normals[at];
    }
    const bones = mesh.bones.slice();
    for (let at = 0; at < bones.length; at++) bones[at] = OPPOSITE_BONES[bones[at]];
    return { ...mesh, positions, normals, bones, indices: mesh.indices.slice().reverse(), original: mesh };
}

const decoded = new Map();

function once(baked, read) {
    if (!decoded.has(baked)) decoded.set(baked, read(baked));
    return decoded.get(baked);
}

/** A baked entry's meshes: the one stored, and its mirror image if only the left half was. Decoded on first use. */
export const meshesOf = (baked) =>
    once(baked, () => {
        const mesh = decode(baked);
        return baked.isHalf ? [mesh, mirrorImage(mesh)] : [mesh];
    });

export const morphOf = (baked) =>
    once(baked, () => ({ ...morphLayoutOf(baked.count, fromBase64(baked.data)), unit: baked.unit }));
