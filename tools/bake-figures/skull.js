import { SKULL } from 'storyboard-core/catalogue/figures/skeleton.js';
import { ellipsoid, sculpt, sphere, symmetric, trunk, tube } from './fields.js';

// Heads are modelled about the middle of the skull, level with the eyes, facing +Z.

export const LID_THICKNESS = 0.0026;

/** What every head shares, so that any hair fits any of them. */
export const CRANIUM = sculpt(ellipsoid([0, 0.028, -0.008], [0.084, 0.097, 0.102]), [
    ellipsoid([0, -0.028, -0.022], [0.06, 0.058, 0.06]),
    0.02,
]);

const UPPER_FACE = [
    [-0.01, 0.079, 0.086, -0.06],
    [0.03, 0.077, 0.089, -0.06],
    [0.07, 0.06, 0.074, -0.06],
];

/** `jaw` is the lower face as rows of [y, half width, front, back]. Most of the rest scale a feature. */
export const HEAD_FRAMES = {
    male: {
        jaw: [
            [-0.121, 0.022, 0.08, 0.044],
            [-0.109, 0.038, 0.089, 0.014],
            [-0.09, 0.058, 0.087, -0.02],
            [-0.069, 0.067, 0.092, -0.036],
            [-0.04, 0.072, 0.089, -0.055],
        ],
        mouthY: -0.069,
        cheek: 0.85,
        brow: 1,
        nose: 1,
        lips: 0.85,
        lipColor: 0.56,
        lashes: 0.85,
        eyeOpening: 0.8,
        browWeight: 1.15,
    },
    female: {
        jaw: [
            [-0.112, 0.01, 0.074, 0.054],
            [-0.101, 0.025, 0.082, 0.03],
            [-0.084, 0.043, 0.085, 0.002],
            [-0.064, 0.058, 0.091, -0.024],
            [-0.038, 0.072, 0.089, -0.05],
        ],
        mouthY: -0.064,
        cheek: 0.98,
        brow: 0.2,
        nose: 0.72,
        lips: 1.15,
        lipColor: 0.95,
        lashes: 1.6,
        eyeOpening: 1,
        browWeight: 0.8,
    },
    child: {
        jaw: [
            [-0.102, 0.013, 0.07, 0.044],
            [-0.093, 0.03, 0.08, 0.02],
            [-0.077, 0.05, 0.085, -0.008],
            [-0.058, 0.065, 0.091, -0.03],
            [-0.035, 0.078, 0.089, -0.054],
        ],
        mouthY: -0.059,
        cheek: 1.08,
        brow: 0,
        nose: 0.58,
        lips: 0.85,
        lipColor: 0.6,
        lashes: 1.05,
        eyeOpening: 1.08,
        browWeight: 0.8,
    },
};

function noseOf({ nose, mouthY }) {
    const tip = [0, mouthY + 0.031, 0.087 + 0.016 * nose];
    const size = 0.45 + 0.55 * nose;
    return sculpt(
        tube(
            [0, 0.004, 0.072 + 0.009 * nose],
            [0, tip[1] + 0.005, tip[2] - 0.004],
            0.008,
            0.0085 * size,
            0.0098 * size,
        ),
        [sphere(tip, 0.0112 * size), 0.006],
        [
            ellipsoid(
                [0.0125 * size, tip[1] - 0.0035, tip[2] - 0.012 * size],
                [0.008 * size, 0.0072 * size, 0.009 * size],
            ),
            0.005,
        ],
    );
}

// An ear stands out from the head at the back.
function ear(x, y, z) {
    const out = (x - 0.085) * 0.85 + (z + 0.008) * 0.52;
    const along = (z + 0.008) * 0.85 - (x - 0.085) * 0.52 + (y + 0.016) * 0.18;
    return EAR(out, y + 0.016, along);
}
const EAR = sculpt(
    ellipsoid([0, 0.003, -0.002], [0.0075, 0.024, 0.017]),
    [sphere([0.001, -0.018, 0], 0.0075), 0.006],
    [ellipsoid([0.008, 0.002, 0], [0.007, 0.0155, 0.0098]), -0.004],
);

export function faceOf(frame) {
    const { jaw, cheek, brow, mouthY } = frame;
    return symmetric(
        sculpt(
            CRANIUM,
            [trunk([...jaw, ...UPPER_FACE], 2.1), 0.008],
            [sphere([0.036, mouthY + 0.028, 0.049], 0.027 * cheek), 0.016],
            [tube([0.01, 0.028, 0.075 + 0.005 * brow], [0.046, 0.028, 0.058 + 0.005 * brow], 0.011), 0.016],
            [ellipsoid([0.034, 0.002, 0.098], [0.021, 0.014, 0.017]), -0.014],
            [sphere(SKULL.eye, SKULL.eyeRadius + LID_THICKNESS), 0.008],
            [noseOf(frame), 0.01],
        ),
    );
}

export const withEars = (face) => sculpt(face, [symmetric(ear), 0.005]);
