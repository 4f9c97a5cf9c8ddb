// The bytes of a baked mesh, as tools/bake-figures.js writes them and bakedMeshes.js reads them.

/** In metres. A figure's vertices stay in these units, and its bones scale them. */
export const POSITION_UNIT = 1 / 16000;
export const SHADE_UNIT = 1 / 160;

/** Typed views laid end to end over `bytes`, or over new bytes. List wider types first, so that they align. */
function viewsOver(bytes, sections) {
    const size = sections.reduce((sum, [, Type, length]) => sum + Type.BYTES_PER_ELEMENT * length, 0);
    const views = { bytes: bytes ?? new Uint8Array(size) };
    let offset = 0;
    for (const [name, Type, length] of sections) {
        views[name] = new Type(views.bytes.buffer, views.bytes.byteOffset + offset, length);
        offset += views[name].byteLength;
    }
    return views;
}

/** `finishes` are a shade, a flush and a gloss for each vertex. A rigid mesh follows the head, and has no weights. */
export const layoutOf = ({ vertexCount, indexCount, isRigid }, bytes) =>
    viewsOver(bytes, [
        ['positions', Int16Array, vertexCount * 3],
        ['indices', Uint16Array, indexCount],
        ['normals', Int8Array, vertexCount * 3],
        ['finishes', Uint8Array, vertexCount * 3],
        ['bones', Uint8Array, isRigid ? 0 : vertexCount * 4],
        ['weights', Uint8Array, isRigid ? 0 : vertexCount * 4],
    ]);

/** How far a morph moves some vertices, and how it turns the normals of some. Turns are in 63rds. */
export const morphLayoutOf = ({ moveCount, turnCount }, bytes) =>
    viewsOver(bytes, [
        ['moved', Uint16Array, moveCount],
        ['turned', Uint16Array, turnCount],
        ['moves', Int8Array, moveCount * 3],
        ['turns', Int8Array, turnCount * 3],
    ]);
