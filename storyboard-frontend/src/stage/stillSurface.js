import { GLView } from 'expo-gl';
import { PixelRatio, Platform } from 'react-native';
import { WebGLRenderTarget, WebGLRenderer } from 'three';
import { takeTemporaryFile } from '../utilities/temporaryFile.js';
import { decodeImage } from './decodeImage';

/** A GL context for stills, with no view. It has no framebuffer of its own, so they are drawn into a target. */
export async function openStillSurface() {
    const gl = await GLView.createContextAsync();
    const ignore = () => {};
    const canvas = { width: 1, height: 1, getContext: () => gl, addEventListener: ignore, removeEventListener: ignore };
    const renderer = new WebGLRenderer({ canvas });
    const target = new WebGLRenderTarget(1, 1, { depthBuffer: false });
    // iOS shrinks a snapshot to whole points.
    const step = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return {
        renderer,
        decodeImage,
        fit: (pixels) => Math.round(pixels / step) * step,
        isLost: () => false,
        async capture({ width, height }, format, draw) {
            target.setSize(width, height);
            draw(target);
            gl.flushEXP();
            const framebuffer = renderer.properties.get(target).__webglFramebuffer;
            const rect = { x: 0, y: 0, width, height };
            const { uri } = await GLView.takeSnapshotAsync(gl, { framebuffer, rect, format, compress: 0.9 });
            return takeTemporaryFile(uri);
        },
        close() {
            target.dispose();
            renderer.dispose();
            GLView.destroyContextAsync(gl);
        },
    };
}
