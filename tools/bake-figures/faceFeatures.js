import { SKULL } from 'storyboard-core/catalogue/figures/skeleton.js';
import { normalAt, surfaceAlong } from './fields.js';
import { bell, clamp, curveThrough, lerp, normalized, plus, ramp, series } from './maths.js';
import { joinMeshes, sheet } from './meshes.js';
import { LID_THICKNESS } from './skull.js';

// Lids, brows and lips are rings of vertices laid on the face. Controls move them but never change their number.
// A `head` is a frame of skull.js with its `face` field. Eyes and brows are made on the left and mirrored.

const [EYE_X, , EYE_Z] = SKULL.eye;
const EYE_SEGMENTS = 24;
const MOUTH_SEGMENTS = 32;
const MOUTH_WIDTH = 0.025;

/** The holes that the rings fill: a centre, a half width, and the reach above and below. */
export const eyeHole = () => ({ centre: [EYE_X, 0], width: 0.0255, up: 0.0215, down: 0.0185 });
export const mouthHole = ({ mouthY }) => ({ centre: [0, mouthY], width: 0.034, up: 0.0135, down: 0.0175 });

const onHole = ({ centre, width, up, down }, cos, sin, size) => [
    centre[0] + width * cos * size,
    centre[1] + (sin > 0 ? up : down) * sin * size,
];

/** Clockwise as seen from the front, so that rings listed from the inside out face forward. */
const ring = (count, make) =>
    Array.from({ length: count }, (_, index) => {
        const angle = (-index / count) * 2 * Math.PI;
        return make(Math.cos(angle), Math.abs(Math.sin(angle)) < 1e-9 ? 0 : Math.sin(angle));
    });
const turnedOver = (mesh) => ({ ...mesh, triangles: [...mesh.triangles].reverse() });
const loops = (rings) => sheet(rings, { isLoop: true });

function onFace({ face }, [x, y], lift = 0) {
    const point = surfaceAlong(face, [x, y, 0], [0, 0, 1], 0.13);
    return { point: plus(point, [0, 0, lift]), normal: normalAt(face, point, 0.004), paint: 'skin' };
}

function lidEdge({ eyeOpening, lashes }, controls, cos, sin) {
    const { eyesClosed = 0, eyesWide = 0, squint = 0, browsAngry = 0, browsSad = 0, droop = 0 } = controls;
    const arch = Math.abs(sin) ** 1.12;
    const lower = -0.0088 * eyeOpening * arch * (1 + 0.12 * cos);
    const upper = 0.0102 * eyeOpening * arch * (1 - 0.14 * cos);
    const slant =
        arch *
        (browsAngry * (0.0034 - 0.0036 * cos) + browsSad * (0.0008 + 0.003 * cos) + droop * (0.002 + 0.001 * cos));
    const shut = lower * 0.55;
    const y =
        sin > 0
            ? lerp(upper * (1 + 0.42 * eyesWide - 0.14 * squint) - slant, shut - 0.0004 * arch, eyesClosed)
            : lerp(lower * (1 + 0.2 * eyesWide - 0.5 * squint), shut, eyesClosed);
    return [EYE_X + 0.0178 * cos, y - 0.0012 + cos * (0.0004 + 0.0008 * lashes)];
}

export function eyelids(head, controls) {
    const rings = [0, 1, 2, 3, 4, 5, 6].map((step) =>
        ring(EYE_SEGMENTS, (cos, sin) => {
            const isUpper = sin >= 0;
            const edge = lidEdge(head, controls, cos, sin);
            const lash = isUpper
                ? 0.0016 * head.lashes * (0.85 + 0.6 * cos)
                : 0.0005 + 0.0003 * head.lashes * Math.max(0, cos);
            const wing = isUpper ? 0.0011 * head.lashes ** 2 * ramp(0.7, 1, cos) : 0;
            const lashEdge = [
                edge[0] + cos * lash * 0.5 + wing,
                edge[1] + Math.sign(sin || 1) * lash * (0.4 + 0.6 * Math.abs(sin)),
            ];
            const outer = onHole(eyeHole(), cos, sin, 0.93);
            const towardsOuter = (share) => lashEdge.map((value, axis) => lerp(value, outer[axis], share));
            const margin = isUpper ? { paint: 'dark' } : { shade: 0.5, flush: 0.7 };
            return [
                () => ({ ...onFace(head, edge, -LID_THICKNESS * 2), ...margin }),
                () => ({ ...onFace(head, edge, isUpper ? 0.0006 : 0), ...margin }),
                () => ({ ...onFace(head, lashEdge, isUpper ? 0.0012 : 0), ...margin }),
                () => ({ ...onFace(head, towardsOuter(0.04)), shade: 0.86, flush: 0.32 }),
                () => ({ ...onFace(head, towardsOuter(0.3)), shade: 0.94, flush: 0.24 }),
                () => ({
                    ...onFace(head, towardsOuter(0.58)),
                    shade: 0.97 - 0.2 * Math.max(0, sin),
                    flush: 0.2 + 0.2 * Math.max(0, sin),
                }),
                () => ({ ...onFace(head, outer), shade: 1, flush: 0.12, isRim: true }),
            ][step]();
        }),
    );
    return loops(rings);
}

// [radius, paint, shade] from the pupil outward.
const EYE_RINGS = [
    [0, 'dark', 0.3],
    [0.005, 'dark', 0.3],
    [0.0055, 'eye', 1.25],
    [0.0092, 'eye', 0.95],
    [0.0106, 'eye', 0.2],
    [0.0112, 'white', 1],
    [0.017, 'white', 0.92],
    [0.0228, 'white', 0.6],
];

function onEyeball(x, y, lift = 0) {
    const normal = normalized([x, y, Math.sqrt(SKULL.eyeRadius ** 2 - x * x - y * y)]);
    // A flatter normal keeps the whites bright when the light comes from the side.
    return {
        point: plus([EYE_X, 0, EYE_Z], normal, SKULL.eyeRadius + lift),
        normal: normalized(plus(normal, [0, 0.25, 0.6])),
    };
}

export function eyeball() {
    const ball = EYE_RINGS.map(([radius, paint, shade]) =>
        ring(20, (cos, sin) => ({
            ...onEyeball(radius * cos - 0.0006 * (radius < 0.02), radius * sin),
            paint,
            shade: shade * (1 - 0.55 * ramp(-0.002, 0.012, radius * sin)),
            isEyeball: true,
        })),
    );
    return loops(ball);
}

/** The highlight stays on the same side in both eyes, so the mirrored eye passes a `sign` of -1. */
export const glint = (sign) =>
    loops(
        [0, 0.0019].map((radius) =>
            ring(8, (cos, sin) => ({
                ...onEyeball(0.003 * sign + radius * cos, 0.0032 + radius * sin, 0.0004),
                paint: 'glint',
                isFixed: true,
            })),
        ),
    );

const BROW_ARCH = curveThrough([
    [0, 0],
    [0.35, 0.0038],
    [0.65, 0.0046],
    [1, -0.0018],
]);
const BROW_WIDTH = curveThrough([
    [0, 0.45],
    [0.08, 0.95],
    [0.5, 0.95],
    [0.8, 0.62],
    [1, 0.08],
]);

export function eyebrow(head, controls, columns = 11) {
    const { browsUp = 0, browsAngry = 0, browsSad = 0, oneBrow = 0, sneer = 0, bushy = 0 } = controls;
    const row = (across) =>
        series(columns, (share) => {
            const t = share ** 1.25;
            const inner = (1 - t) ** 1.4;
            const rise =
                browsUp * (0.009 + 0.003 * Math.sin(t * Math.PI)) +
                browsAngry * (0.002 - 0.0155 * inner) +
                browsSad * (0.0145 * inner - 0.0045 - 0.002 * Math.sin(t * Math.PI)) +
                oneBrow * (0.004 + 0.008 * bell(t, 0.6, 0.4)) -
                sneer * 0.004 * inner;
            const halfWidth = 0.0036 * head.browWeight * (1 + bushy) * BROW_WIDTH(t);
            const x = 0.0135 + t * 0.045 - (browsAngry * 0.004 + browsSad * 0.002) * inner;
            const y = 0.0268 - 0.0015 * head.brow + BROW_ARCH(t) * (1.1 - 0.35 * head.brow) + rise + across * halfWidth;
            return { ...onFace(head, [x, y], across ? 0.0009 : 0.0026), paint: 'hair', shade: 0.5 };
        });
    return sheet([row(-1), row(0), row(1)]);
}

/** How much a point of the lips at this place round the mouth follows the jaw. */
export const jawShare = (sin) => (sin > 0 ? 0.42 * (1 - sin) ** 2.2 : 0.42 + 0.58 * (-sin) ** 0.75);

export function lips(head, { teeth = 0, sneer = 0, fullLips = 0 }) {
    const fullness = head.lips * (1 + fullLips);
    const rings = [0, 1, 2, 3, 4, 5, 6, 7].map((step) =>
        ring(MOUTH_SEGMENTS, (cos, sin) => {
            const body = Math.abs(sin) ** 1.25;
            const side = Math.sign(sin);
            const isUpper = sin > 0;
            const line = [MOUTH_WIDTH * cos, head.mouthY + 0.003 * cos * cos - 0.0006 * bell(cos, 0, 0.22)];
            const height = fullness * body * (isUpper ? 0.0056 * (1 - 0.2 * bell(cos, 0, 0.16)) : -0.0074);
            const parting = Math.abs(sin) ** 0.6 * (isUpper ? 0.0032 * teeth + 0.003 * sneer : -0.0048 * teeth);
            const pout = fullness * body * (isUpper ? 0.0032 : 0.004);
            const at = (share, lift, wider = 0, parted = 1) => {
                const place = [line[0] + wider * cos, line[1] + height * share + wider * sin];
                const vertex = onFace(head, place, lift);
                return { ...vertex, point: plus(vertex.point, [0, parting * parted, 0]), jaw: jawShare(sin) };
            };
            const tilted = (vertex, tilt) => ({
                ...vertex,
                normal: normalized(plus(vertex.normal, [0, tilt * side * body, 0])),
            });
            const color = { flush: head.lipColor, shade: isUpper ? 0.78 : 0.95 };
            const cavity = (width, reach, z) => ({
                point: [width * cos, head.mouthY + reach * sin, z],
                normal: [0, 0, 1],
                paint: 'mouth',
                jaw: jawShare(sin),
            });
            return [
                () => cavity(0, 0, 0.035),
                () => cavity(0.028, 0.014, 0.056),
                () => ({ ...at(0, -0.004), paint: 'mouth' }),
                () => ({ ...tilted(at(0, pout * 0.2 - 0.0008), -0.9), flush: 1, shade: 0.12 }),
                () => ({ ...tilted(at(0.36, pout * 0.85, 0.0006), -0.55), ...color }),
                () => ({ ...tilted(at(0.9, pout * 0.7, 0.0008), 0.25), ...color }),
                () => ({
                    ...tilted(at(1, pout * 0.3, 0.002, 0.85), 0.4),
                    flush: 0.14,
                    shade: isUpper ? 1 : 1 - 0.1 * body,
                }),
                () => ({ ...onFace(head, onHole(mouthHole(head), cos, sin, 0.93)), flush: 0.1, shade: 1, isRim: true }),
            ][step]();
        }),
    );
    return loops(rings);
}

export function teethAndTongue(head) {
    const front = onFace(head, [0, head.mouthY]).point[2];
    const arc = (y, setBack, jaw) =>
        series(11, (share) => {
            const across = share * 2 - 1;
            const point = [
                across * 0.026,
                head.mouthY + y + 0.003 * across ** 2,
                front - setBack - 0.024 * Math.abs(across) ** 2.2,
            ];
            return {
                point,
                normal: normalized([across * 0.5, 0.2, 1]),
                paint: 'white',
                shade: clamp(1 - 0.6 * across ** 2),
                jaw,
                isFixed: true,
            };
        });
    const tongue = [0, 0.7, 1].map((size) =>
        ring(10, (cos, sin) => ({
            point: [0.016 * cos * size, head.mouthY - 0.001 - 0.005 * size ** 3, front - 0.026 + 0.015 * sin * size],
            normal: [0, 0.7, 0.7],
            paint: 'tongue',
            jaw: 0.85,
            isFixed: true,
        })),
    );
    return joinMeshes([
        sheet([arc(-0.0028, 0.005, 0), arc(0.01, 0.006, 0)]),
        sheet([arc(-0.012, 0.009, 1), arc(-0.003, 0.0075, 1)]),
        turnedOver(loops(tongue)),
    ]);
}

/** At a distance, an eye and half a mouth are a few dark triangles. */
export function distantFeatures(head) {
    const mark = (centre, width, height, paint) =>
        loops(
            [0, 1].map((size) =>
                ring(4, (cos, sin) => ({
                    ...onFace(head, [centre[0] + width * cos * size, centre[1] + height * sin * size], 0.002),
                    ...paint,
                })),
            ),
        );
    return joinMeshes([
        mark([EYE_X, 0], 0.016, 0.011, { paint: 'dark' }),
        mark([0.008, head.mouthY], 0.017, 0.004, { shade: 0.5, flush: 1 }),
        eyebrow(head, {}, 3),
    ]);
}
