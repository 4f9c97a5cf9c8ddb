const SLICE_MS = 12;

let sliceStart = 0;

/** Awaited between the steps of long work, it lets the screen draw about once a frame. */
export async function breathe() {
    if (Date.now() - sliceStart < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = Date.now();
}
