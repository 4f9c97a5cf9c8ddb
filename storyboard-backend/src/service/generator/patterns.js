import { PNG } from 'pngjs';
import { Color, MathUtils } from 'three';

const PIXELS = 256;
const { lerp, smoothstep } = MathUtils;

function latticeValue(x, y) {
    const mixed = Math.imul(x * 73856093 + y * 19349663 + 1013, 0x9e3779b1);
    return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

/** Smooth noise from 0 to 1, with that many cells each way. It tiles. */
function noise(u, v, across, down = across) {
    const [x, y] = [Math.floor(u * across), Math.floor(v * down)];
    const at = (right, below) => latticeValue(((x + right) % across) + across, (y + below) % down);
    const [s, t] = [u * across - x, v * down - y].map((share) => smoothstep(share, 0, 1));
    return lerp(lerp(at(0, 0), at(1, 0), s), lerp(at(0, 1), at(1, 1), s), t);
}

const clouds = (u, v) => 0.45 * noise(u, v, 5) + 0.3 * noise(u, v, 13) + 0.25 * noise(u, v, 47);
const wave = (turns) => Math.sin(2 * Math.PI * turns);

function bricks(u, v) {
    const row = Math.floor(v * 12);
    const along = (u * 4 + (row % 2) / 2) % 4;
    const isMortar = (v * 12) % 1 < 0.13 || along % 1 < 0.045;
    return isMortar ? 2.2 : 0.7 + 0.5 * latticeValue(Math.floor(along), row);
}

/** How bright the surface is at each place on a tile, around 1. */
const PATTERNS = {
    smooth: (u, v) => 0.94 + 0.12 * clouds(u, v),
    grain: (u, v) => 0.75 + 0.16 * wave(14 * u + 1.6 * noise(u, v, 4, 2)) + 0.45 * noise(u, v, 96, 5),
    brushed: (u, v) => 0.82 + 0.3 * noise(u, v, 3, 128),
    speckled: (u, v) => 0.55 + 0.55 * clouds(u, v) + 0.3 * noise(u, v, 128),
    veined: (u, v) => 0.45 + 0.55 * Math.abs(wave(u + v + 1.2 * clouds(u, v))) ** 0.3,
    woven: (u, v) => 0.9 + 0.25 * wave(32 * u) * wave(32 * v) + 0.15 * clouds(u, v),
    bricks,
};

/** A tiling PNG of a `pattern` in a three.js `color`, with patches of `wear` if there is any. */
export function drawTexture({ pattern, color, wear }) {
    const png = new PNG({ width: PIXELS, height: PIXELS });
    const [pixel, patch] = [new Color(), new Color(wear?.hex ?? color)];
    for (let at = 0; at < PIXELS ** 2; at++) {
        const [u, v] = [(at % PIXELS) / PIXELS, Math.floor(at / PIXELS) / PIXELS];
        pixel.copy(color);
        if (wear) pixel.lerp(patch, wear.strength * smoothstep(clouds(v, u), 0.5, 0.66));
        png.data.writeUInt32BE(pixel.multiplyScalar(PATTERNS[pattern](u, v)).getHex() * 256 + 255, at * 4);
    }
    return PNG.sync.write(png, { colorType: 2 });
}
