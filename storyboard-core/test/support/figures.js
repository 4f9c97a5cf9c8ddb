import { DEFAULT_LOOK, buildFigure, poseFigure } from '../../src/catalogue/figures.js';

export const EXTREME_LOOKS = [
    { heightCm: 90, ageGroup: 'child', bodyType: 'slim' },
    { heightCm: 90, gender: 'female', bodyType: 'heavy' },
    { heightCm: 220, gender: 'female', bodyType: 'slim' },
    { heightCm: 220, bodyType: 'heavy' },
].map((look) => ({ ...DEFAULT_LOOK, hairStyle: 'bald', ...look }));

export const gap = (a, b) => Math.hypot(...a.map((value, axis) => value - b[axis]));

/** The lowest and highest points of a character's skinned mesh, as the GPU would place them. */
export function heightsOf(character, take, figure = buildFigure(character.look)) {
    poseFigure(figure, character, take);
    const { position, skinIndex, skinWeight } = figure.geometry.attributes;
    const { boneMatrices } = figure.skeleton;
    let [lowest, highest] = [Infinity, -Infinity];
    for (let vertex = 0; vertex < position.count; vertex++) {
        const [x, y, z] = position.array.subarray(vertex * 3, vertex * 3 + 3);
        let height = 0;
        for (let slot = vertex * 4; slot < vertex * 4 + 4; slot++) {
            const row = skinIndex.array[slot] * 16 + 1;
            const moved =
                boneMatrices[row] * x + boneMatrices[row + 4] * y + boneMatrices[row + 8] * z + boneMatrices[row + 12];
            height += (moved * skinWeight.array[slot]) / 255;
        }
        lowest = Math.min(lowest, height);
        highest = Math.max(highest, height);
    }
    return { lowest, highest };
}
