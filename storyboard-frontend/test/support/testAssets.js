import { PNG } from 'pngjs';

/** A PNG whose pixel is `colorAt(x, y)`, with x and y from 0 to 1 from the top left. */
export function paintedPng(width, height, colorAt) {
    const png = new PNG({ width, height });
    for (let at = 0; at < width * height; at++) {
        png.data.set(colorAt(((at % width) + 0.5) / width, (Math.floor(at / width) + 0.5) / height), at * 4);
    }
    return PNG.sync.write(png);
}

const padded = (bytes, fill) => Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3, fill)]);
const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);

/** A GLB of an upright 1 m square that shows `png`. Its node's transform stands it on the floor. */
export function squareGlb(png) {
    const corners = [-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, -1, 0, 1, 1, 0, -1, 1, 0];
    const uvs = [0, 1, 1, 1, 1, 0, 0, 1, 1, 0, 0, 0];
    const binary = padded(Buffer.concat([Buffer.from(Float32Array.from([...corners, ...uvs]).buffer), png]), 0);
    const view = (byteOffset, byteLength) => ({ buffer: 0, byteOffset, byteLength });
    const floats = (bufferView, type) => ({ bufferView, type, componentType: 5126, count: 6 });
    const description = {
        asset: { version: '2.0' },
        scenes: [{ nodes: [0] }],
        nodes: [{ mesh: 0, translation: [0, 0.5, 0], scale: [0.5, 0.5, 0.5] }],
        meshes: [{ primitives: [{ attributes: { POSITION: 0, TEXCOORD_0: 1 }, material: 0 }] }],
        materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
        textures: [{ source: 0 }],
        images: [{ bufferView: 2, mimeType: 'image/png' }],
        accessors: [{ ...floats(0, 'VEC3'), min: [-1, -1, 0], max: [1, 1, 0] }, floats(1, 'VEC2')],
        bufferViews: [view(0, 72), view(72, 48), view(120, png.length)],
        buffers: [{ byteLength: binary.length }],
    };
    const json = padded(Buffer.from(JSON.stringify(description)), ' ');
    const header = [Buffer.from('glTF'), words(2, 28 + json.length + binary.length)];
    return Buffer.concat([
        ...header,
        words(json.length),
        Buffer.from('JSON'),
        json,
        words(binary.length),
        Buffer.from('BIN\0'),
        binary,
    ]);
}
