import { fitModel } from 'storyboard-core/models/fit.js';
import { fileNameOf } from 'storyboard-core/models/ModelFiles.js';
import { readModel } from 'storyboard-core/models/readModel.js';
import { tooLarge } from 'storyboard-core/models/refusals.js';
import { writeGlb } from 'storyboard-core/models/writeGlb.js';
import { newId } from 'storyboard-core/project/ids.js';
import { LIMITS } from 'storyboard-core/project/limits.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { dataUri } from '../../utilities/dataUri.js';
import { askChoice } from '../../utilities/dialogs.js';
import { preparePicture } from '../../utilities/pictures.js';

const MOST_CHOICES = 30;

export const cancelled = () => new Refusal('The import was cancelled.', { isCancelled: true });

async function chooseAmong(paths) {
    const choices = paths
        .slice(0, MOST_CHOICES)
        .map((path, value) => ({ label: fileNameOf(path), look: 'plain', value }));
    const message =
        paths.length > MOST_CHOICES &&
        `These are the first ${MOST_CHOICES} of ${paths.length}. For another, unzip the pack and choose its files.`;
    const place = await askChoice({ title: 'Which model?', message, choices });
    if (place === null) throw cancelled();
    return place;
}

/** The stage loads only PNG and JPEG of a modest size. A texture that this device cannot convert is named, and left off. */
async function convertTextures(model) {
    const converted = new Map();
    for (const { material } of model.meshes.filter((mesh) => mesh.material.image)) {
        const { name, bytes, mimeType } = material.image;
        if (!converted.has(bytes)) {
            const preparing = preparePicture(dataUri(bytes, mimeType), { keepsAlpha: mimeType !== 'image/jpeg' });
            converted.set(bytes, await preparing.catch(() => void model.unreadable.push(name)));
        }
        material.image = converted.get(bytes);
    }
}

const within = (onProgress, from, to) => ({ onProgress: (fraction) => onProgress(from + (to - from) * fraction) });

/** The picked files' model, with a `glb` in the file's own units for the preview. */
export async function openModel(files, onProgress) {
    const model = await readModel(files, { ...within(onProgress, 0, 0.85), choose: chooseAmong });
    await convertTextures(model);
    return { ...model, previewId: newId(), glb: await writeGlb(model, within(onProgress, 0.85, 1)) };
}

/** Stores the model at its chosen size, and resolves to its asset record. */
export async function storeModel(session, model, { name, fit }, onProgress) {
    const fitted = await fitModel(model, fit, within(onProgress, 0, 0.4));
    const bytes = await writeGlb(fitted, within(onProgress, 0.4, 0.6));
    if (bytes.length > LIMITS.modelBytes) throw tooLarge();
    const id = await session.putAsset(bytes);
    onProgress(1);
    const facts = {
        mimeType: 'model/gltf-binary',
        sizeBytes: bytes.length,
        triCount: model.triangles,
        size: fitted.size,
    };
    return { id, type: 'asset', assetType: 'model3d', source: 'device', name, ...facts };
}
