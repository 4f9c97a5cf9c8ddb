import { seededRandom } from 'three/src/math/MathUtils.js';

/** Seeded choices. The generator is shared, so make one at a time. */
export function chanceFrom(seed) {
    seededRandom(seed);
    const fraction = () => seededRandom();
    const below = (limit) => Math.floor(fraction() * limit);
    return { fraction, below, happens: (odds) => fraction() < odds, pick: (items) => items[below(items.length)] };
}
