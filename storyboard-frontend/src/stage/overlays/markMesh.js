import { PLAN_INKS } from 'storyboard-core/set/plan.js';
import {
    BufferGeometry,
    Color,
    DoubleSide,
    InterleavedBuffer,
    InterleavedBufferAttribute,
    Mesh,
    ShaderMaterial,
    Sphere,
} from 'three';

// A vertex is a place on the floor, a sideways push in screen points that gives lines their width, and a colour.
const STRIDE = 8;

const vertexShader = `
    attribute vec2 push;
    attribute vec4 ink;
    uniform float metresPerPoint;
    varying vec4 shade;
    void main() {
        vec2 place = position.xy + push * metresPerPoint;
        shade = ink;
        gl_Position = projectionMatrix * viewMatrix * vec4(place.x, 0.02, place.y, 1.0);
    }`;

const fragmentShader = `
    varying vec4 shade;
    void main() {
        gl_FragColor = shade;
        #include <colorspace_fragment>
    }`;

const rgba = (hex, alpha) => hex && [...new Color(hex).toArray(), alpha];

const INKS = Object.fromEntries(
    Object.entries(PLAN_INKS).map(([name, { fill, opacity, stroke, width }]) => [
        name,
        { fill: rgba(fill, opacity), stroke: rgba(stroke, 1), halfWidth: width / 2 },
    ]),
);

function addShape(vertices, { ink, points, isClosed }) {
    const { fill, stroke, halfWidth } = INKS[ink];
    const add = (point, x, z, color) => vertices.push(point[0], point[2], x, z, color[0], color[1], color[2], color[3]);
    for (let index = 2; isClosed && fill && index < points.length; index++) {
        add(points[0], 0, 0, fill);
        add(points[index - 1], 0, 0, fill);
        add(points[index], 0, 0, fill);
    }
    for (let index = isClosed ? 0 : 1; stroke && index < points.length; index++) {
        const from = points[index - 1] ?? points[points.length - 1];
        const to = points[index];
        const scale = halfWidth / (Math.hypot(to[0] - from[0], to[2] - from[2]) || 1);
        const x = (from[2] - to[2]) * scale;
        const z = (to[0] - from[0]) * scale;
        add(from, x, z, stroke);
        add(from, -x, -z, stroke);
        add(to, x, z, stroke);
        add(to, x, z, stroke);
        add(from, -x, -z, stroke);
        add(to, -x, -z, stroke);
    }
}

const verticesByMark = new WeakMap();

function verticesOf(mark) {
    if (!verticesByMark.has(mark)) {
        const vertices = [];
        mark.shapes.forEach((shape) => addShape(vertices, shape));
        verticesByMark.set(mark, new Float32Array(vertices));
    }
    return verticesByMark.get(mark);
}

function geometryFor(length) {
    const buffer = new InterleavedBuffer(new Float32Array(length), STRIDE);
    const geometry = new BufferGeometry();
    geometry.setAttribute('position', new InterleavedBufferAttribute(buffer, 2, 0));
    geometry.setAttribute('push', new InterleavedBufferAttribute(buffer, 2, 2));
    geometry.setAttribute('ink', new InterleavedBufferAttribute(buffer, 4, 4));
    geometry.boundingSphere = new Sphere();
    return geometry;
}

/** All of a plan's marks in one draw call. Zooming changes one uniform, and a drag redraws only its own marks. */
export function createMarkMesh() {
    const uniforms = { metresPerPoint: { value: 0.02 } };
    const flat = { transparent: true, depthTest: false, depthWrite: false, side: DoubleSide, forceSinglePass: true };
    const mesh = new Mesh(
        geometryFor(4096 * STRIDE),
        new ShaderMaterial({ vertexShader, fragmentShader, uniforms, ...flat }),
    );
    mesh.frustumCulled = false;

    function setMarks(marks) {
        const pieces = marks.map(verticesOf);
        const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
        if (length > mesh.geometry.attributes.position.array.length) {
            mesh.geometry.dispose();
            mesh.geometry = geometryFor(length * 2);
        }
        const { data } = mesh.geometry.attributes.position;
        let offset = 0;
        for (const piece of pieces) {
            data.array.set(piece, offset);
            offset += piece.length;
        }
        data.needsUpdate = true;
        mesh.geometry.setDrawRange(0, length / STRIDE);
        mesh.visible = length > 0;
    }

    return {
        mesh,
        setMarks,
        setScale(metresPerPoint) {
            uniforms.metresPerPoint.value = metresPerPoint;
        },
        dispose() {
            mesh.removeFromParent();
            mesh.geometry.dispose();
            mesh.material.dispose();
        },
    };
}
