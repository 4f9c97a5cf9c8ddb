import { BufferAttribute, BufferGeometry } from 'three';
import { meshesOf, morphOf } from './bakedMeshes.js';
import { paletteOf, partsOf } from './wardrobe.js';

// Normals stay in the baked 127ths, since shaders normalize them; a morph's turns are in 63rds.
const TURN_UNIT = 127 / 63;

/** Vertices are baked in runs of one paint. A run is filled by doubling, which takes no step for each vertex. */
function paint(colors, start, runs, palette) {
    for (const name in runs) {
        const end = start + runs[name] * 3;
        palette[name].toArray(colors, start);
        for (let next = start + 3; next < end; next += next - start) {
            colors.copyWithin(next, start, Math.min(next, start + end - next));
        }
        start = end;
    }
}

/** Adds `first` to a stretch of 16-bit indices, two at a time. Every baked mesh has an even number of them. */
function renumber(indices, start, end, first) {
    const pairs = new Int32Array(indices.buffer);
    const step = first * 0x10001;
    for (let at = start / 2, last = end / 2; at < last; at++) pairs[at] += step;
}

function addChanges(values, vertices, changes, scale) {
    for (let place = 0, from = 0, end = vertices.length; place < end; place++, from += 3) {
        const to = vertices[place] * 3;
        values[to] += changes[from] * scale;
        values[to + 1] += changes[from + 1] * scale;
        values[to + 2] += changes[from + 2] * scale;
    }
}

// Closed lids cannot also narrow or widen, or they would pass through each other.
function withLidsInRange(sliders) {
    const open = 1 - (sliders.eyesClosed ?? 0);
    return { ...sliders, squint: (sliders.squint ?? 0) * open, eyesWide: (sliders.eyesWide ?? 0) * open };
}

/** A look's baked parts joined into one geometry. Expressions are blended here, once, and cost nothing to draw. */
export default class FigureGeometry extends BufferGeometry {
    #morphing = [];
    #resting;
    #sliders = null;

    constructor(look, detail, fall) {
        super();
        const meshes = partsOf(look, fall).flatMap((part) => meshesOf(part[detail]));
        const count = meshes.reduce((sum, mesh) => sum + mesh.vertexCount, 0);
        const [positions, normals, colors, finishes] = [0, 1, 2, 3].map(() => new Float32Array(count * 3));
        const [bones, weights] = [0, 1].map(() => new Uint8Array(count * 4));
        const indices = new Uint16Array(meshes.reduce((sum, mesh) => sum + mesh.indices.length, 0));
        const palette = paletteOf(look);

        let first = 0;
        let corner = 0;
        let morphingEnd = 0;
        for (const mesh of meshes) {
            positions.set(mesh.positions, first * 3);
            normals.set(mesh.normals, first * 3);
            bones.set(mesh.bones, first * 4);
            weights.set(mesh.weights, first * 4);
            finishes.set(mesh.finishes, first * 3);
            paint(colors, first * 3, mesh.paints, palette);
            indices.set(mesh.indices, corner);
            const end = corner + mesh.indices.length;
            if (first) renumber(indices, corner, end, first);
            if (mesh.morphs.smile) {
                this.#morphing.push({ first, morphs: mesh.morphs });
                morphingEnd = (first + mesh.vertexCount) * 3;
            }
            corner = end;
            first += mesh.vertexCount;
        }

        this.setIndex(new BufferAttribute(indices, 1));
        this.setAttribute('position', new BufferAttribute(positions, 3));
        this.setAttribute('normal', new BufferAttribute(normals, 3));
        this.setAttribute('color', new BufferAttribute(colors, 3));
        this.setAttribute('finish', new BufferAttribute(finishes, 3));
        this.setAttribute('skinIndex', new BufferAttribute(bones, 4));
        this.setAttribute('skinWeight', new BufferAttribute(weights, 4, true));
        this.#blend({ [look.face]: 1, heavy: Number(look.bodyType === 'heavy') });
        this.#resting = { positions: positions.slice(0, morphingEnd), normals: normals.slice(0, morphingEnd) };
    }

    #blend(amounts) {
        const { position, normal } = this.attributes;
        for (const { first, morphs } of this.#morphing) {
            for (const name in amounts) {
                if (!amounts[name] || !Object.hasOwn(morphs, name)) continue;
                const { moved, moves, turned, turns, unit } = morphOf(morphs[name]);
                addChanges(position.array.subarray(first * 3), moved, moves, unit * amounts[name]);
                addChanges(normal.array.subarray(first * 3), turned, turns, TURN_UNIT * amounts[name]);
            }
        }
    }

    showExpression(sliders) {
        if (sliders === this.#sliders || !this.#morphing.length) return;
        this.#sliders = sliders;
        const { position, normal } = this.attributes;
        position.array.set(this.#resting.positions);
        normal.array.set(this.#resting.normals);
        this.#blend(withLidsInRange(sliders));
        position.needsUpdate = true;
        normal.needsUpdate = true;
    }
}
