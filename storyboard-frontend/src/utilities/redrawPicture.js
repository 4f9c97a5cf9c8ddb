import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { newId } from 'storyboard-core/project/ids.js';
import { takeTemporaryFile } from './temporaryFile.js';

async function renderSmall(context, sizeFor) {
    const whole = await context.renderAsync();
    const size = sizeFor(whole);
    if (size.width === whole.width && size.height === whole.height) return whole;
    whole.release();
    return context.resize(size).renderAsync();
}

async function redrawFile(uri, { keepsAlpha, quality, sizeFor }) {
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
        image = await renderSmall(context, sizeFor);
        const saved = await image.saveAsync({
            format: keepsAlpha ? SaveFormat.PNG : SaveFormat.JPEG,
            compress: quality,
        });
        return { bytes: await takeTemporaryFile(saved.uri), width: saved.width, height: saved.height };
    } finally {
        // A photo's bitmap is tens of megabytes that the garbage collector is slow to notice.
        image?.release();
        context.release();
    }
}

/** Pictures go in and out as files: turning megabytes into base64 would hold a phone's screen for seconds. */
export async function redrawPicture({ uri, bytes }, options) {
    if (uri) return redrawFile(uri, options);
    const file = new File(Paths.cache, `picture-${newId()}`);
    try {
        file.write(bytes);
        return await redrawFile(file.uri, options);
    } finally {
        if (file.exists) file.delete();
    }
}
