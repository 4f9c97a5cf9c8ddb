import { Triangle, Vector3 } from 'three';
import NumberList from './NumberList.js';
import { damaged } from './refusals.js';

const LISTS = ['positions', 'normals', 'uvs', 'colors'];

const usable = (number) => (number > -1e30 && number < 1e30 ? number : 0);

/** Collects the triangles that one draw call will show. Every list holds three numbers for each vertex. */
export default class MeshBuilder {
    indices = new NumberList(Uint32Array);
    hasArea = false;
    #lacksNormals = false;
    #face = new Triangle();

    /** `extent` is shared by a model's meshes: its `box`, and an `origin` that keeps far-off coordinates precise. */
    constructor(material, extent) {
        Object.assign(this, { material, extent });
        for (const list of LISTS) this[list] = new NumberList(Float32Array);
    }

    /** Returns the vertex's index. A `normal` of zero is worked out later. */
    addVertex({ position, normal, uv, color }) {
        if (!(position.lengthSq() < 1e30)) throw damaged('one of its points is not a number');
        const origin = (this.extent.origin ??= position.clone());
        const length = normal.length();
        this.extent.box.expandByPoint(position);
        this.positions.pushThree(position.x - origin.x, position.y - origin.y, position.z - origin.z);
        if (length > 0 && length < Infinity) {
            this.normals.pushThree(normal.x / length, normal.y / length, normal.z / length);
        } else {
            this.normals.extend(3);
            this.#lacksNormals = true;
        }
        this.uvs.pushThree(usable(uv.x), usable(uv.y), 0);
        this.colors.pushThree(usable(color.r), usable(color.g), usable(color.b));
        return this.positions.length / 3 - 1;
    }

    addTriangle(a, b, c) {
        this.indices.pushThree(a, b, c);
        this.hasArea ||= this.#faceAt(this.indices.length - 3).getArea() > 0;
    }

    #faceAt(at) {
        const [points, corners] = [this.positions.array, this.indices.array];
        this.#face.a.fromArray(points, corners[at] * 3);
        this.#face.b.fromArray(points, corners[at + 1] * 3);
        this.#face.c.fromArray(points, corners[at + 2] * 3);
        return this.#face;
    }

    #copyVertex(index) {
        for (const list of LISTS) this[list].pushThree(...this[list].array.subarray(index * 3, index * 3 + 3));
        return this.positions.length / 3 - 1;
    }

    async #fillNormals(isFaceted, work) {
        const given = this.normals.array.slice(0, this.normals.length);
        const [facing, sum] = [new Vector3(), new Vector3()];
        await work.repeat(this.indices.length / 3, (triangle) => {
            this.#faceAt(triangle * 3).getNormal(facing);
            for (let at = triangle * 3; at < triangle * 3 + 3; at += 1) {
                const start = this.indices.array[at] * 3;
                if (given[start] || given[start + 1] || given[start + 2]) continue;
                sum.fromArray(this.normals.array, start);
                if (isFaceted && sum.lengthSq() > 0) this.indices.array[at] = this.#copyVertex(start / 3);
                (isFaceted ? facing : sum.add(facing)).toArray(this.normals.array, this.indices.array[at] * 3);
            }
        });
    }

    /** The finished mesh, moved by `offset`. One colour throughout goes to the material, not the vertices. */
    async finish({ offset, isFaceted }, work) {
        if (this.#lacksNormals) await this.#fillNormals(isFaceted, work.share(0, 0.6));
        const [positions, normals, tripledUvs, colors, indices] = [...LISTS, 'indices'].map((list) =>
            this[list].array.subarray(0, this[list].length),
        );
        const count = positions.length / 3;
        const uvs = new Float32Array(count * 2);
        const vector = new Vector3();
        let isOneColor = true;
        await work.share(0.6, 1).repeat(count, (index) => {
            const at = index * 3;
            vector.fromArray(positions, at).add(offset).toArray(positions, at);
            if (this.#lacksNormals) {
                if (!vector.fromArray(normals, at).lengthSq()) vector.y = 1;
                vector.normalize().toArray(normals, at);
            }
            uvs[index * 2] = tripledUvs[at];
            uvs[index * 2 + 1] = tripledUvs[at + 1];
            isOneColor &&= colors[at] === colors[0] && colors[at + 1] === colors[1] && colors[at + 2] === colors[2];
        });
        return {
            positions,
            normals,
            indices,
            uvs: this.material.image ? uvs : null,
            colors: isOneColor ? null : colors,
            material: { ...this.material, color: isOneColor ? [...colors.subarray(0, 3)] : [1, 1, 1] },
        };
    }
}
