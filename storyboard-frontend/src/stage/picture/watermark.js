import { inflateSync } from 'fflate';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RedFormat } from 'three';
import { LETTERING } from './watermarkLettering.js';

const SHARE_OF_WIDTH = 0.34;

export function watermarkMask() {
    const packed = Uint8Array.from(atob(LETTERING.pixels), (character) => character.charCodeAt(0));
    return Object.assign(new DataTexture(inflateSync(packed), LETTERING.width, LETTERING.height, RedFormat), {
        magFilter: LinearFilter,
        minFilter: LinearMipmapLinearFilter,
        generateMipmaps: true,
        needsUpdate: true,
    });
}

/** Low in the middle of the frame, in pixels from its bottom left. */
export function watermarkRect({ width, height }) {
    const bandWidth = width * SHARE_OF_WIDTH;
    const bandHeight = (bandWidth * LETTERING.height) / LETTERING.width;
    return [(width - bandWidth) / 2, height * 0.05, bandWidth, bandHeight].map(Math.round);
}
