async function loadImage(blob) {
    const image = new Image();
    image.src = URL.createObjectURL(blob);
    try {
        await new Promise((onload, onerror) => Object.assign(image, { onload, onerror }));
        return image;
    } finally {
        URL.revokeObjectURL(image.src);
    }
}

/** The browser decodes and shrinks on another thread. expo-image-manipulator would do both on the page's own. */
export async function redrawPicture({ uri, bytes }, { keepsAlpha, quality, sizeFor }) {
    const blob = uri ? await (await fetch(uri)).blob() : new Blob([bytes]);
    const image = await loadImage(blob);
    const { width, height } = sizeFor(image);
    const shrinking = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' };
    // No bitmap can be made of an SVG file.
    const small = blob.type === 'image/svg+xml' ? image : await createImageBitmap(blob, shrinking);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d', { willReadFrequently: true }).drawImage(small, 0, 0, width, height);
    small.close?.();
    const saved = await new Promise((done) => canvas.toBlob(done, keepsAlpha ? 'image/png' : 'image/jpeg', quality));
    return { bytes: new Uint8Array(await saved.arrayBuffer()), width, height };
}
