import { Texture } from 'three';

/** A texture from PNG or JPEG bytes, top row first. */
export async function decodeImage(bytes) {
    const bitmap = await createImageBitmap(new Blob([bytes]), { premultiplyAlpha: 'none' });
    const texture = Object.assign(new Texture(bitmap), { flipY: false, needsUpdate: true });
    texture.addEventListener('dispose', () => bitmap.close());
    return texture;
}
