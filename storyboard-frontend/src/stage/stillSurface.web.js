import { WebGLRenderer } from 'three';
import { decodeImage } from './decodeImage.web.js';

/** A GL context for stills, on a canvas that is never shown. */
export async function openStillSurface() {
    const renderer = new WebGLRenderer({ depth: false });
    return {
        renderer,
        decodeImage,
        fit: Math.round,
        isLost: () => renderer.getContext().isContextLost(),
        async capture({ width, height }, format, draw) {
            const canvas = renderer.domElement;
            if (canvas.width !== width || canvas.height !== height) renderer.setSize(width, height, false);
            draw(null);
            const blob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, 0.9));
            return new Uint8Array(await blob.arrayBuffer());
        },
        close() {
            renderer.dispose();
            renderer.getContext().getExtension('WEBGL_lose_context')?.loseContext();
        },
    };
}
