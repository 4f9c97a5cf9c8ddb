import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Triangle, Vector3 } from 'three';
import { buildProp, PROPS } from '../src/catalogue/props.js';

const SMALLEST_AREA = 1e-5;
const SAME_PLANE = 0.0002;
const INNER_POINTS = [
    [1, 1, 1],
    [6, 1, 1],
    [1, 6, 1],
    [1, 1, 6],
];

/** Triangles with their colour apart from shading. Undersides are left out, since nobody looks at them. */
function facesOf({ index, attributes: { position, color } }) {
    const faces = [];
    for (let at = 0; at < index.count; at += 3) {
        const triangle = new Triangle().setFromAttributeAndIndices(
            position,
            index.getX(at),
            index.getX(at + 1),
            index.getX(at + 2),
        );
        const normal = triangle.getNormal(new Vector3());
        const rgb = new Vector3().fromBufferAttribute(color, index.getX(at));
        if (triangle.getArea() > SMALLEST_AREA && normal.y > -0.9)
            faces.push({ triangle, normal, rgb, depth: normal.dot(triangle.a) });
    }
    return faces;
}

const differ = (a, b) => a.angleTo(b) > 0.01 || Math.abs(Math.log(a.length() / b.length())) > 0.25;

function covers(over, { a, b, c }) {
    return INNER_POINTS.some(([u, v, w]) => {
        const point = a
            .clone()
            .multiplyScalar(u)
            .addScaledVector(b, v)
            .addScaledVector(c, w)
            .divideScalar(u + v + w);
        const { x, y, z } = over.getBarycoord(point, new Vector3());
        return Math.min(x, y, z) > 0.001;
    });
}

test('no two faces of different colours overlap in one plane, where they would flicker', () => {
    const flickering = PROPS.flatMap(({ id }) => {
        const faces = facesOf(buildProp(id).solid);
        const clash = faces.find((face) =>
            faces.some(
                (other) =>
                    Math.abs(face.depth - other.depth) < SAME_PLANE &&
                    face.normal.dot(other.normal) > 0.99999 &&
                    differ(face.rgb, other.rgb) &&
                    covers(other.triangle, face.triangle),
            ),
        );
        const rounded = (vector) => vector.toArray().map((value) => value.toFixed(2));
        return clash
            ? [`${id} at ${rounded(clash.triangle.getMidpoint(new Vector3()))} facing ${rounded(clash.normal)}`]
            : [];
    });
    assert.deepEqual(flickering, []);
});
