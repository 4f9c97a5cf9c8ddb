import { WebGLRenderer } from 'three';
import { decodeImage } from './decodeImage';
import { isGlAsleep, watchSurface } from './watchSurface';

/**
 * What React Three Fiber's canvas is given as its renderer. A frame here is several passes, and on a phone
 * Fiber shows the buffer after every `render`, so one `render` draws them all.
 */
export function stageRenderer(stage, canvas, { readAsset, requestFrame, onLost }) {
    const renderer = new WebGLRenderer({ canvas, alpha: true, antialias: false, powerPreference: 'high-performance' });
    const { drawFrame, detach } = stage.attach(renderer, { assets: { read: readAsset, decodeImage }, requestFrame });
    const surface = watchSurface(requestFrame);
    canvas.addEventListener('webglcontextlost', onLost);
    return {
        domElement: canvas,
        render: () => isGlAsleep() || drawFrame(),
        getContext: () => renderer.getContext(),
        setPixelRatio: (ratio) => renderer.setPixelRatio(ratio),
        setSize(width, height, updatesStyle) {
            renderer.setSize(width, height, updatesStyle);
            surface.resized();
        },
        dispose() {
            canvas.removeEventListener('webglcontextlost', onLost);
            surface.stop();
            detach();
            renderer.dispose();
        },
        // Browsers allow few contexts, and would keep this one until it is collected.
        forceContextLoss: () => renderer.getContext().getExtension('WEBGL_lose_context')?.loseContext(),
    };
}
