import { FACE_SLIDERS } from 'storyboard-core/catalogue/figures/expressions.js';
import {
    distantFeatures,
    eyeHole,
    eyeball,
    eyebrow,
    eyelids,
    glint,
    lips,
    mouthHole,
    teethAndTongue,
} from './faceFeatures.js';
import { FACE_SHAPES, warped } from './faceWarp.js';
import { inflated } from './fields.js';
import { bell, curveThrough, lerp, plus, ramp } from './maths.js';
import { joinMeshes, mapVertices, mirrorImage, openEdges, shell, withMirrorImage } from './meshes.js';
import { HEAD_FRAMES, faceOf, withEars } from './skull.js';

const HEAD_BOX = [
    [-1, -0.15, -0.125],
    [0.115, 0.14, 0.135],
];
const MORPHS = { ...Object.fromEntries(FACE_SLIDERS.map(({ id }) => [id, { [id]: 1 }])), ...FACE_SHAPES };

const holeCoordinates = ({ centre, width, up, down }, [x, y]) => [
    (x - centre[0]) / width,
    (y - centre[1]) / (y > centre[1] ? up : down),
];
const outsideHole = (hole) => (x, y, z) =>
    Math.hypot(...holeCoordinates(hole, [x, y])) - 1 + Math.max(0, 0.035 - z) * 100;

/** Fills the gap between a hole in the skin and the outermost ring of the feature inside it. */
function stitched(skin, feature, hole) {
    const mesh = joinMeshes([skin, feature]);
    const pointOf = (index) => mesh.vertices[index].point;
    const angleOf = (index) => Math.atan2(...holeCoordinates(hole, pointOf(index)).reverse());
    const loopOf = (indices) => {
        const loop = indices.map((index) => ({ index, angle: angleOf(index) })).sort((a, b) => a.angle - b.angle);
        return [...loop, { ...loop[0], angle: loop[0].angle + 2 * Math.PI }];
    };
    const outer = loopOf(
        [...new Set(openEdges(skin).flat())].filter((index) => Math.abs(outsideHole(hole)(...pointOf(index))) < 0.02),
    );
    const inner = loopOf(feature.vertices.flatMap(({ isRim }, index) => (isRim ? [index + skin.vertices.length] : [])));
    for (let o = 0, i = 0; o < outer.length - 1 || i < inner.length - 1;) {
        const takesOuter = (outer[o + 1]?.angle ?? Infinity) < (inner[i + 1]?.angle ?? Infinity);
        mesh.triangles.push(inner[i].index, outer[o].index, takesOuter ? outer[++o].index : inner[++i].index);
    }
    return mesh;
}

function complexion(head) {
    return ({ point: [x, y, z], openness }) => {
        const cheek = bell(x, 0.047, 0.022) * bell(y, head.mouthY + 0.032, 0.02) * ramp(0.02, 0.05, z);
        const noseTip = bell(x, 0, 0.016) * bell(y, head.mouthY + 0.031, 0.012) * ramp(0.085, 0.1, z);
        const nostril = bell(x, 0.008, 0.005) * bell(y, head.mouthY + 0.0215, 0.003) * ramp(0.085, 0.092, z);
        const ear = ramp(0.078, 0.09, x) * ramp(0.025, 0.01, y);
        return {
            shade: lerp(0.8, 1, Math.max(openness, ramp(head.mouthY, head.mouthY - 0.015, y))) * (1 - 0.55 * nostril),
            flush: 0.08 + (0.16 + 0.14 * head.lipColor) * cheek + 0.22 * noseTip + 0.28 * ear + 0.35 * (1 - openness),
        };
    };
}

// The face and ears keep far more triangles than the scalp.
const magnifyFace = ([x, y, z]) =>
    plus([x, y, z], [x, y + 0.04, z], 0.9 * ramp(-0.05, 0.06, z) * ramp(0.09, 0.02, y) + 0.8 * ramp(0.07, 0.095, x));

const withMorphs = (build, names) => ({
    ...build({}),
    morphs: Object.fromEntries(names.map((name) => [name, build(MORPHS[name]).vertices])),
});

function headOf(frameName) {
    const frame = HEAD_FRAMES[frameName];
    return { ...frame, face: faceOf(frame) };
}

export function bakeHead(frameName) {
    const head = headOf(frameName);
    const skin = {
        field: withEars(head.face),
        box: HEAD_BOX,
        paint: 'skin',
        finish: complexion(head),
        shadowReach: 0.012,
    };
    const holes = [outsideHole(eyeHole()), outsideHole(mouthHole(head))];
    const { near } = shell({
        ...skin,
        cell: 0.0017,
        normalStep: 0.003,
        keep: holes,
        triangles: [1150, 0],
        magnify: magnifyFace,
        normalWeight: 0.2,
    });
    const { far } = shell({ ...skin, cell: 0.004, triangles: [0, 110] });

    const eyeSide = (controls, sign) =>
        joinMeshes([
            eyebrow(head, { ...controls, oneBrow: controls.oneBrow * (sign > 0) || 0 }),
            eyeball(),
            glint(sign),
        ]);
    const half = stitched(near, eyelids(head, {}), eyeHole());
    const { triangles } = stitched(withMirrorImage(half), lips(head, {}), mouthHole(head));
    const build = (controls) => {
        const { vertices } = joinMeshes([
            withMirrorImage(joinMeshes([near, eyelids(head, controls)])),
            lips(head, controls),
        ]);
        const whole = joinMeshes([
            { vertices, triangles },
            eyeSide(controls, 1),
            mirrorImage(eyeSide(controls, -1)),
            teethAndTongue(head),
        ]);
        return mapVertices(whole, (vertex) => warped(vertex, head, controls));
    };
    return {
        near: withMorphs(build, Object.keys(MORPHS)),
        far: withMirrorImage(joinMeshes([far, distantFeatures(head)])),
    };
}

// The beard's upper edge, by distance from the centre line.
const BEARD_LINE = curveThrough([
    [0, -0.0505],
    [0.016, -0.051],
    [0.034, -0.057],
    [0.052, -0.05],
    [0.068, -0.028],
    [0.078, 0],
]);

export function bakeBeard() {
    const head = headOf('male');
    const mouth = { centre: [0, head.mouthY - 0.001], width: 0.028, up: 0.006, down: 0.0105 };
    const belowLine = (x, y) => BEARD_LINE(Math.abs(x)) - y;
    const strands = (x, y, z) => Math.sin(Math.atan2(x, z + 0.02) * 34 + Math.sin(y * 70));
    const thickness = (x, y, z) =>
        0.0022 +
        ramp(0, 0.012, belowLine(x, y)) *
            (0.0035 + 0.009 * ramp(-0.08, -0.125, y) * ramp(0, 0.06, z) + 0.0009 * strands(x, y, z));
    const { near, far } = shell({
        field: inflated(head.face, thickness),
        box: HEAD_BOX,
        cell: 0.002,
        keep: [belowLine, (x, y, z) => z - 0.002 + (y + 0.03) * -0.12, outsideHole(mouth)],
        triangles: [460, 36],
        hem: 0.005,
        paint: 'hair',
        shadowReach: 0.006,
        finish: ({ point }) => ({ shade: 0.78 + 0.14 * strands(...point), gloss: 0.4 }),
    });
    const whole = withMirrorImage(near);
    const build = (controls) => mapVertices(whole, (vertex) => warped(vertex, head, controls));
    return { near: withMorphs(build, Object.keys(MORPHS)), far: withMirrorImage(far) };
}
