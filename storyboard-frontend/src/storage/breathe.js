import { createPace } from 'storyboard-core/screenplay/pace.js';

const pace = createPace(null, 12);

/** Awaited between the steps of long work, it lets the screen draw about once a frame. */
export async function breathe() {
    if (pace.isDue()) await pace.pause();
}
