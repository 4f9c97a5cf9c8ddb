// The bytes of a baked mesh, as tools/bake-figures.js writes them and bakedMeshes.js reads them.

export const POSITION_UNIT = 1 / 16000;
export const SHADE_UNIT = 1 / 160;

/** A vertex names one of these, and wardrobe.js gives each a colour for a look. */
export const PAINTS = [
    'skin',
    'hair',
    'eye',
    'white',
    'glint',
    'dark',
    'mouth',
    'tongue',
    'cloth',
    'accent',
    'linen',
    'trousers',
    'shoe',
    'leather',
    'metal',
];

/** Typed views laid end to end over `bytes`, or over new bytes. List wider types first, so that they align. */
function viewsOver(bytes, sections) {
    const size = sections.reduce((sum, [, Type, length]) => sum + Type.BYTES_PER_ELEMENT * length, 0);
    const views = { bytes: bytes ? new Uint8Array(bytes) : new Uint8Array(size) };
    let offset = 0;
    for (const [name, Type, length] of sections) {
        views[name] = new Type(views.bytes.buffer, offset, length);
        offset += views[name].byteLength;
    }
    return views;
}

/** `finishes` are a paint, a shade and a flush for each vertex. A rigid mesh follows the head, and has no weights. */
export const layoutOf = ({ vertexCount, indexCount, isRigid }, bytes) =>
    viewsOver(bytes, [
        ['positions', Int16Array, vertexCount * 3],
        ['indices', Uint16Array, indexCount],
        ['normals', Int8Array, vertexCount * 3],
        ['finishes', Uint8Array, vertexCount * 3],
        ['bones', Uint8Array, isRigid ? 0 : vertexCount * 4],
        ['weights', Uint8Array, isRigid ? 0 : vertexCount * 4],
    ]);

/** The vertices that a morph changes, how far each moves, and how its normal turns, in 63rds. */
export const morphLayoutOf = (count, bytes) =>
    viewsOver(bytes, [
        ['vertices', Uint16Array, count],
        ['moves', Int8Array, count * 3],
        ['turns', Int8Array, count * 3],
    ]);
