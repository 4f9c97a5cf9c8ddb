const SLICE_MS = 30;

/** Cuts long work into slices, so that the screen can draw and take touches between them. */
export function createPace(onProgress, sliceMs = SLICE_MS) {
    let sliceStart = Date.now();
    return {
        isDue: () => Date.now() - sliceStart > sliceMs,
        async pause(fraction) {
            onProgress?.(fraction);
            await new Promise((resolve) => setTimeout(resolve, 0));
            sliceStart = Date.now();
        },
    };
}
