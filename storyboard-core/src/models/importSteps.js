import { newId } from '../project/ids.js';
import { LIMITS } from '../project/limits.js';
import { fitModel } from './fit.js';
import { readModel } from './readModel.js';
import { tooLarge } from './refusals.js';
import { writeGlb } from './writeGlb.js';

// A phone holds each texture unpacked, at 22 MB for the largest, so a model's textures share the pixels of four.
const FULL_SIZE_TEXTURES = 4;
// Below this a texture is usually flat colours, which JPEG would smear.
const LOSSLESS_BYTES = 1024 * 1024;

const within = (onProgress, from, to) => ({ onProgress: (fraction) => onProgress(from + (to - from) * fraction) });

/** The stage loads only PNG and JPEG of a modest size. A texture that cannot be redrawn is named, and left off. */
async function redrawTextures(model, redraw, { onProgress }) {
    const materials = model.meshes.map(({ material }) => material).filter(({ image }) => image);
    const textures = [...new Set(materials.map(({ image }) => image.bytes))];
    let longestSide = LIMITS.photoPixels;
    while (textures.length * longestSide ** 2 > FULL_SIZE_TEXTURES * LIMITS.photoPixels ** 2) longestSide /= 2;
    for (const [place, bytes] of textures.entries()) {
        onProgress(place / textures.length);
        const users = materials.filter(({ image }) => image?.bytes === bytes);
        const { name, mimeType } = users[0].image;
        const isClear = users.some(({ alphaMode }) => alphaMode !== 'OPAQUE');
        const keepsAlpha = mimeType !== 'image/jpeg' && (isClear || bytes.length < LOSSLESS_BYTES);
        const image = await redraw({ bytes }, { keepsAlpha, longestSide }).catch(() => null);
        if (!image) model.unreadable.push(name);
        for (const material of users) material.image = image;
    }
}

/**
 * What `readModel` gives, with a `glb` in the file's own units for the preview.
 * `redraw({ bytes }, { keepsAlpha, longestSide })` resolves to a picture's new `{ bytes, mimeType }`.
 */
export async function openModel(files, { onProgress, choose, redraw }) {
    const model = await readModel(files, { ...within(onProgress, 0, 0.7), choose });
    await redrawTextures(model, redraw, within(onProgress, 0.7, 0.9));
    return { ...model, previewId: newId(), glb: await writeGlb(model, within(onProgress, 0.9, 1)) };
}

/** Stores the model at its chosen size, and resolves to its asset record. */
export async function storeModel(model, { name, fit }, { onProgress, putAsset }) {
    const fitted = await fitModel(model, fit, within(onProgress, 0, 0.6));
    const bytes = await writeGlb(fitted, within(onProgress, 0.6, 0.9));
    if (bytes.length > LIMITS.modelBytes) throw tooLarge();
    const id = await putAsset(bytes);
    onProgress(1);
    const facts = {
        mimeType: 'model/gltf-binary',
        sizeBytes: bytes.length,
        triCount: model.triangles,
        size: fitted.size,
    };
    return { id, type: 'asset', assetType: 'model3d', source: 'device', name, ...facts };
}
