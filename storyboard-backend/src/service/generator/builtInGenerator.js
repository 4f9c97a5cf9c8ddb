import { buildProp } from 'storyboard-core/catalogue/props.js';
import { hexOf } from 'storyboard-core/catalogue/props/kit/paints.js';
import { writeGlb } from 'storyboard-core/models/writeGlb.js';
import { Color, MathUtils, Triangle, Vector3 } from 'three';
import { drawTexture } from './patterns.js';
import { readPrompt } from './readPrompt.js';

const GLASS = { opacity: 0.35, alphaMode: 'BLEND' };
const TILE_METRES = { min: 0.3, max: 1.5 };

const sized = (geometry, size) => geometry.toNonIndexed().scale(...size);
const trianglesOf = ({ attributes }) => Array.from({ length: attributes.position.count / 3 }, (_, index) => index * 3);

/** Lays the texture flat on a triangle, from whichever axis it most faces, upright on upright faces. */
function uvsOf(positions, first, tile) {
    const face = new Triangle().setFromAttributeAndIndices(positions, first, first + 1, first + 2);
    const [x, y, z] = face.getNormal(new Vector3()).toArray().map(Math.abs);
    const [across, up] = y > Math.max(x, z) ? 'zx' : x > z ? 'zy' : 'xy';
    return [face.a, face.b, face.c].flatMap((corner) => [corner[across] / tile, -corner[up] / tile]);
}

/** A mesh for the GLB writer, from the triangles that start at the vertices `firsts`. */
function meshOf({ attributes }, firsts, material) {
    const gather = ({ array }) => Float32Array.from(firsts.flatMap((at) => [...array.subarray(at * 3, at * 3 + 9)]));
    return {
        positions: gather(attributes.position),
        normals: gather(attributes.normal),
        colors: gather(attributes.color).map((value) => Math.min(1, value)),
        indices: Uint32Array.from({ length: firsts.length * 3 }, (_, index) => index),
        material,
    };
}

/** The parts that the catalogue lets a person recolour take the texture. Handles, wheels and glass stay as they are. */
function solidMeshes(solid, image, tile) {
    const { position, tint } = solid.attributes;
    const hasBody = tint.array.some(Boolean);
    const isBody = (at) => !hasBody || tint.getX(at) > 0;
    const body = trianglesOf(solid).filter(isBody);
    const trim = trianglesOf(solid).filter((at) => !isBody(at));
    const textured = {
        ...meshOf(solid, body, { image }),
        uvs: Float32Array.from(body.flatMap((at) => uvsOf(position, at, tile))),
        colors: Float32Array.from(body.flatMap((at) => Array(9).fill(Math.min(1, tint.getX(at) || 1)))),
    };
    return [textured, meshOf(solid, trim, {})];
}

/** Resizes and textures one of the catalogue's props. It invents no shapes. */
export const builtInGenerator = {
    kind: 'builtIn',

    async make(prompt) {
        const { prop, name, ignored, size: stretch = [1, 1, 1], wear, shade = 1, color, material } = readPrompt(prompt);
        const size = prop.size.map((side, axis) => side * stretch[axis]);
        const paint = new Color(color ?? hexOf(material?.paint) ?? prop.color).multiplyScalar(shade);
        const texture = drawTexture({ pattern: material?.pattern ?? 'smooth', color: paint, wear });
        const tile = MathUtils.clamp(Math.max(...size) / 1.5, TILE_METRES.min, TILE_METRES.max);
        const { solid, glass } = buildProp(prop.id);
        const panes = glass && sized(glass, stretch);
        const meshes = [
            ...solidMeshes(sized(solid, stretch), { bytes: texture, mimeType: 'image/png' }, tile),
            ...(panes ? [meshOf(panes, trianglesOf(panes), GLASS)] : []),
        ].filter(({ indices }) => indices.length);
        const triCount = meshes.reduce((sum, { indices }) => sum + indices.length / 3, 0);
        return { bytes: await writeGlb({ meshes }), name, triCount, size, ignored };
    },
};
