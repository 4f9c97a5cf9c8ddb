import { fromBase64 } from '@exodus/bytes/base64.js';
import { layoutOf, morphLayoutOf } from './bakedFormat.js';
import { BONES, BONE_INDEX } from './skeleton.js';

const otherSide = (name) => name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
const OPPOSITE_BONES = BONES.map(({ name }) => BONE_INDEX[otherSide(name)]);

/** Four bytes, the first `first`, for each of `count` vertices. */
const repeated = (first, count) => new Uint8Array(new Uint32Array(count).fill(first).buffer);

function decode(baked) {
    const { vertexCount, isRigid, paints, morphs } = baked;
    const rigid = isRigid && { bones: repeated(BONE_INDEX.head, vertexCount), weights: repeated(255, vertexCount) };
    return { ...layoutOf(baked, fromBase64(baked.data)), ...rigid, vertexCount, paints, morphs };
}

function mirrorImage(mesh) {
    const positions = mesh.positions.slice();
    const normals = mesh.normals.slice();
    const bones = mesh.bones.slice();
    const opposite = OPPOSITE_BONES;
    for (let x = 0, slot = 0, end = positions.length; x < end; x += 3, slot += 4) {
        positions[x] *= -1;
        normals[x] *= -1;
        // Unused slots come last, and hold bone 0.
        bones[slot] = opposite[bones[slot]];
        if (bones[slot + 1]) bones[slot + 1] = opposite[bones[slot + 1]];
        if (bones[slot + 2]) bones[slot + 2] = opposite[bones[slot + 2]];
        if (bones[slot + 3]) bones[slot + 3] = opposite[bones[slot + 3]];
    }
    return { ...mesh, positions, normals, bones, indices: mesh.indices.slice().reverse() };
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
    once(baked, () => ({ ...morphLayoutOf(baked, fromBase64(baked.data)), unit: baked.unit }));
