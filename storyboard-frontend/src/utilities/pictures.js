import { fromBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from 'storyboard-core/project/limits.js';
import Refusal from 'storyboard-core/project/Refusal.js';

async function render(context) {
    try {
        return await context.renderAsync();
    } catch {
        throw new Refusal('This picture cannot be read here. Save it as JPEG or PNG, and choose that.');
    }
}

async function renderSmall(context) {
    const whole = await render(context);
    const longSide = whole.width > whole.height ? 'width' : 'height';
    if (whole[longSide] <= LIMITS.photoPixels) return whole;
    whole.release();
    return render(context.resize({ [longSide]: LIMITS.photoPixels }));
}

/** A picture as the stage can load it: upright, at most 2,048 px, and drawn afresh, so with no location data. */
export async function preparePicture(uri, { keepsAlpha = false } = {}) {
    const format = keepsAlpha ? SaveFormat.PNG : SaveFormat.JPEG;
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
        image = await renderSmall(context);
        const { base64, width, height } = await image.saveAsync({ format, compress: 0.88, base64: true });
        return { bytes: fromBase64(base64), width, height, mimeType: `image/${format}` };
    } finally {
        // A photo's bitmap is tens of megabytes that the garbage collector is slow to notice.
        image?.release();
        context.release();
    }
}

/** Prepares and stores a picture, and resolves to its asset record, for an edit to put. */
export async function storePicture(session, uri, { name, keepsAlpha }) {
    const { bytes, ...picture } = await preparePicture(uri, { keepsAlpha });
    const id = await session.putAsset(bytes);
    return {
        id,
        type: 'asset',
        assetType: 'image',
        source: 'device',
        name: name.slice(0, 200),
        sizeBytes: bytes.length,
        ...picture,
    };
}
