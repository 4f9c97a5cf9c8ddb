import { createRoot } from '@react-three/fiber';
import { createStage } from '../../src/stage/createStage.js';
import { stageRenderer } from '../../src/stage/stageRenderer.js';

/** A stage on a canvas of a browser page, under React Three Fiber's frame loop as in Viewport, with counters. */
export async function mountStage(take, size, { readAsset, isSeeThrough } = {}) {
    const canvas = globalThis.document.body.appendChild(globalThis.document.createElement('canvas'));
    const stage = createStage(take, { isSeeThrough });
    const root = createRoot(canvas);
    const counts = { frames: 0, drawCalls: 0, triangles: 0, glObjects: 0 };
    let fiber = null;
    let renderer = null;
    stage.setSize(size);
    stage.onFrame(() => counts.frames++);
    await root.configure({
        frameloop: 'demand',
        dpr: 1,
        size: { ...size, top: 0, left: 0 },
        gl: () => (renderer = stageRenderer(stage, canvas, { readAsset, requestFrame: () => fiber?.invalidate() })),
    });
    fiber = root.render(null).getState();

    const gl = renderer.getContext();
    const watch = (name, note) => {
        const call = gl[name].bind(gl);
        gl[name] = (...values) => (note(...values), call(...values));
    };
    const drew = (vertices) =>
        Object.assign(counts, { drawCalls: counts.drawCalls + 1, triangles: counts.triangles + vertices / 3 });
    watch('drawElements', (mode, vertices) => drew(vertices));
    watch('drawArrays', (mode, first, vertices) => drew(vertices));
    for (const kind of ['Buffer', 'Texture', 'Framebuffer', 'Renderbuffer', 'Program', 'VertexArray']) {
        watch(`create${kind}`, () => counts.glObjects++);
        watch(`delete${kind}`, (object) => object && counts.glObjects--);
    }
    return { stage, canvas, gl, counts, drawNow: renderer.render, dispose: renderer.dispose };
}
