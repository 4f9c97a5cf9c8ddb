import { BufferAttribute, BufferGeometry } from 'three';
import { SHADE_UNIT } from './bakedFormat.js';
import { meshesOf, morphOf } from './bakedMeshes.js';
import { paletteOf, partsOf } from './wardrobe.js';

// A full flush takes this share of green and blue out of the skin: lips, cheeks and warm shadows.
const FLUSH_GREEN = 0.6 / 255;
const FLUSH_BLUE = 0.5 / 255;
// Normals stay in the baked 127ths, since shaders normalize them; a morph's turns are in 63rds.
const TURN_UNIT = 127 / 63;

function paint(colors, start, { finishes }, palette) {
    for (let at = 0, end = finishes.length; at < end; at += 3) {
        const color = finishes[at] * 3;
        const shade = finishes[at + 1] * SHADE_UNIT;
        const flush = finishes[at + 2];
        colors[start++] = palette[color] * shade;
        colors[start++] = palette[color + 1] * shade * (1 - flush * FLUSH_GREEN);
        colors[start++] = palette[color + 2] * shade * (1 - flush * FLUSH_BLUE);
    }
}

function addMorph(positions, normals, first, { vertices, moves, turns, unit }, amount) {
    const move = unit * amount;
    const turn = TURN_UNIT * amount;
    for (let place = 0, from = 0; place < vertices.length; place++) {
        let to = (first + vertices[place]) * 3;
        for (const end = from + 3; from < end; from++, to++) {
            positions[to] += moves[from] * move;
            normals[to] += turns[from] * turn;
        }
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

    constructor(look, detail) {
        super();
        const meshes = partsOf(look).flatMap((part) => meshesOf(part[detail]));
        const count = meshes.reduce((sum, mesh) => sum + mesh.vertexCount, 0);
        const [positions, normals, colors] = [0, 1, 2].map(() => new Float32Array(count * 3));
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
            if (mesh.original) colors.copyWithin(first * 3, (first - mesh.vertexCount) * 3, first * 3);
            else paint(colors, first * 3, mesh, palette);
            indices.set(mesh.indices, corner);
            const end = corner + mesh.indices.length;
            if (first) for (let at = corner; at < end; at++) indices[at] += first;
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
        this.setAttribute('skinIndex', new BufferAttribute(bones, 4));
        this.setAttribute('skinWeight', new BufferAttribute(weights, 4, true));
        this.#blend({ [look.face]: 1, heavy: Number(look.bodyType === 'heavy') });
        this.#resting = { positions: positions.slice(0, morphingEnd), normals: normals.slice(0, morphingEnd) };
    }

    #blend(amounts) {
        const { position, normal } = this.attributes;
        for (const { first, morphs } of this.#morphing) {
            for (const [name, morph] of Object.entries(morphs)) {
                if (amounts[name]) addMorph(position.array, normal.array, first, morphOf(morph), amounts[name]);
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
