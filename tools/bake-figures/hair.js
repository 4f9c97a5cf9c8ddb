import { sculpt, sphere } from './fields.js';
import { BLUNT, HAIR_BOX, aboveHairline, cap, hanging, lock, onScalp } from './locks.js';
import { bell, curveThrough, jitter, lerp, plus, ramp, series } from './maths.js';
import { joinParts, mirroredPart, shell } from './meshes.js';
import { CRANIUM } from './skull.js';

const onBothSides = (make) => [1, -1].flatMap(make);

/** Short locks that lie back over the ears and down to the nape. */
const shortBackAndSides = () => [
    ...onBothSides((sign) => [
        lock(
            [
                [54 * sign, 22],
                [78 * sign, 14, 0.006],
                [112 * sign, 2, 0.005],
            ],
            { width: 0.016, depth: 0.006, rows: 6 },
        ),
        lock(
            [
                [72 * sign, 14, 0.002],
                [74 * sign, -6, 0.003],
                [76 * sign, -28, 0.002],
            ],
            { width: 0.009, depth: 0.004, rows: 5 },
        ),
    ]),
    ...series(7, (share, index) => {
        const round = lerp(118, 242, share);
        const end = -48 + 18 * Math.abs(share * 2 - 1) ** 2 + 4 * jitter(index);
        return lock(
            [
                [round, 16, 0.003],
                [round, -14, 0.006],
                [lerp(round, 180, 0.2), end, 0.004],
            ],
            { width: 0.021, depth: 0.006, rows: 6 },
        );
    }),
];

const crownLocks = (lift) =>
    series(7, (share, index) => {
        const round = lerp(112, 248, share);
        return lock(
            [
                [180, 62, 0.004],
                [lerp(round, 180, 0.15), 34, lift],
                [round, -6 + 6 * jitter(index), lift * 0.9],
            ],
            { width: 0.025, rows: 7 },
        );
    });

const parted = () => [
    cap(),
    ...shortBackAndSides(),
    ...crownLocks(0.01),
    lock(
        [
            [34, 32, 0.002],
            [10, 36, 0.018],
            [-22, 29, 0.017],
            [-52, 14, 0.008],
        ],
        { width: 0.017, depth: 0.011, rows: 10 },
    ),
    lock(
        [
            [35, 36, 0.002],
            [6, 46, 0.019],
            [-34, 39, 0.023],
            [-68, 18, 0.013],
        ],
        { width: 0.021, depth: 0.012, rows: 10 },
    ),
    lock(
        [
            [42, 47, 0.002],
            [2, 62, 0.014],
            [-52, 50, 0.02],
            [-84, 20, 0.014],
        ],
        { width: 0.023, depth: 0.011, rows: 10 },
    ),
    lock(
        [
            [58, 57, 0.002],
            [0, 79, 0.012],
            [-76, 56, 0.017],
            [-102, 18, 0.011],
        ],
        { width: 0.024, depth: 0.01, rows: 10 },
    ),
    lock(
        [
            [92, 63, 0.002],
            [180, 85, 0.011],
            [-106, 56, 0.015],
            [-120, 18, 0.011],
        ],
        { width: 0.024, depth: 0.01, rows: 10 },
    ),
    lock(
        [
            [130, 60, 0.002],
            [185, 68, 0.013],
            [-135, 48, 0.014],
            [-140, 16, 0.011],
        ],
        { width: 0.022, rows: 9 },
    ),
    ...[
        [38, 34],
        [48, 46],
        [68, 56],
        [102, 60],
    ].map(([round, up], index) =>
        lock(
            [
                [round, up, 0.002],
                [round + 20 - index * 3, up - 13, 0.011],
                [round + 46 - index * 9, 10, 0.008],
            ],
            { width: 0.019 },
        ),
    ),
];

const tousled = () => [
    cap(),
    ...shortBackAndSides(),
    ...crownLocks(0.013),
    ...series(11, (share, index) => {
        const round = lerp(-100, 100, share);
        const end = 17 - 10 * Math.abs(share * 2 - 1) + 5 * jitter(index + 4);
        return lock(
            [
                [round * 1.25, 66, 0.006],
                [round + 4, 44, 0.016],
                [round - 9 + 5 * jitter(index), end, 0.01],
            ],
            { width: 0.019, depth: 0.009 },
        );
    }),
    ...series(9, (share, index) => {
        const round = lerp(-160, 160, share) + 10 * jitter(index);
        const end = 46 + 12 * (Math.abs(round) / 160) + 6 * jitter(index + 9);
        return lock(
            [
                [180, 76, 0.004],
                [round, 70, 0.017],
                [round - 16, end - 6, 0.023],
            ],
            { width: 0.02, depth: 0.01, rows: 7 },
        );
    }),
];

/** Locks combed from all along the hairline to one place behind. */
const combedBack = (end, { lift, quiff = 0, spread = 0 }) =>
    onBothSides((sign) =>
        [
            [
                [7, 28],
                [14, 58],
                [150, 76],
            ],
            [
                [22, 27],
                [40, 54],
                [130, 60],
            ],
            [
                [38, 23],
                [62, 42],
                [126, 44],
            ],
            [
                [54, 12],
                [82, 28],
                [130, 28],
            ],
            [
                [68, -3],
                [94, 12],
                [134, 12],
            ],
            [
                [106, -12],
                [128, -6],
                [150, 0],
            ],
            [
                [128, -40],
                [146, -24],
                [162, -8],
            ],
            [
                [162, -50],
                [168, -30],
                [174, -10],
            ],
        ]
            .slice(0, spread ? 5 : 8)
            .map((places, index) => {
                const lifts = [0.001, lift + quiff * ramp(4, 0, index), lift];
                const path = places.map(([round, up], step) => [round * sign, up, lifts[step]]);
                const last = [(180 - spread * (index + 0.4)) * sign, end - spread * index * 0.3, 0.007];
                return lock([...path, last], {
                    width: 0.02,
                    depth: 0.007 + quiff * 0.3,
                    taper: BLUNT,
                    rows: index < 5 ? 11 : 6,
                });
            }),
    );

const swept = () => [cap(), ...shortBackAndSides(), ...combedBack(-8, { lift: 0.011, quiff: 0.014, spread: 11 })];

const wisps = () =>
    onBothSides((sign) =>
        lock(
            [
                [22 * sign, 36, 0.006],
                [46 * sign, 20, 0.011],
                [62 * sign, -4, 0.007],
            ],
            {
                tail: [hanging(66 * sign, -0.02, 1.03), hanging(64 * sign, -0.058, 0.97)],
                width: 0.01,
                depth: 0.005,
                rows: 9,
            },
        ),
    );

const hairTie = (centre, radius) =>
    mirroredPart(
        shell({ field: sphere(centre, radius), box: HAIR_BOX, cell: 0.004, triangles: [40, 0], paint: 'cloth' }),
    );

function ponytail() {
    const knot = onScalp([180, 22, 0.012]);
    const spine = [
        [0, 0, 0],
        [0, 0.008, -0.034],
        [0, -0.04, -0.058],
        [0, -0.12, -0.05],
        [0, -0.21, -0.034],
    ].map((step) => plus(knot, step));
    const girths = [0.004, 0.013, 0.019, 0.015, 0.004];
    const depthAt = curveThrough([...spine.slice(1)].reverse().map(([, y, z]) => [y, z]));
    const strands = series(7, (_, index) => {
        const angle = (index / 7) * 2 * Math.PI;
        const offsets = (step) =>
            step < 2 ? [Math.cos(angle), -Math.sin(angle), 0] : [Math.cos(angle), 0.8 * jitter(index), Math.sin(angle)];
        const tail = spine.map((point, step) => plus(point, offsets(step), girths[step]));
        return lock([], {
            tail,
            width: 0.017,
            depth: 0.011,
            rows: 10,
            axis: ([, y, z]) => (y > knot[1] - 0.02 ? [0, knot[1], z + 0.003] : [0, y, depthAt(y)]),
        });
    });
    return [
        cap(),
        ...combedBack(22, { lift: 0.007 }),
        ...wisps(),
        hairTie(plus(knot, [0, 0.002, -0.004]), 0.02),
        ...strands,
    ];
}

function bun() {
    const centre = onScalp([180, 46, 0.032]);
    const coils = series(8, (_, index) => {
        const turn = (index / 8) * 2 * Math.PI;
        const tail = series(6, (share) => {
            const [rise, round] = [lerp(-1.1, 1.45, share), turn + share * 1.6];
            const [x, along, z] = [
                Math.cos(round) * Math.cos(rise),
                Math.sin(rise) * 0.85,
                Math.sin(round) * Math.cos(rise),
            ];
            return plus(centre, [x, (along + z) * 0.707, (z - along) * 0.707], 0.035);
        });
        return lock([], { tail, width: 0.017, depth: 0.009, taper: BLUNT, axis: () => centre });
    });
    return [cap(), ...combedBack(40, { lift: 0.008 }), ...wisps(), hairTie(centre, 0.034), ...coils];
}

/** Hair that falls from a parting down both sides and the back. `fall(round, index)` gives each lock's hanging points. */
function loose(parting, fall, rows) {
    const roots = [
        [12, 36],
        [14, 50],
        [20, 64],
        [40, 79],
        [120, 82],
        [160, 72],
        [172, 62],
        [178, 56],
    ];
    return onBothSides((sign) =>
        roots.map(([, rootUp], index) => {
            const round = lerp(68, 172, index / (roots.length - 1));
            const root = [index < 4 ? parting * (1 + index * 0.4) : 180 - parting * (7 - index) * 0.7, rootUp, 0.002];
            const over = [
                lerp(38, 170, index / (roots.length - 1)) * sign + parting * 0.3,
                Math.min(rootUp - 4, 46 - Math.max(0, index - 4) * 4),
                0.013,
            ];
            const tail = fall(round * sign, index + sign * 20);
            return lock([root, over, [round * sign, 4, 0.014]], {
                tail,
                width: index ? 0.027 : 0.021,
                depth: 0.01,
                taper: BLUNT,
                rows,
            });
        }),
    );
}

function bob() {
    const fall = (round, seed) => [
        hanging(round, -0.03, 1.23),
        hanging(round, -0.075, 1.19),
        hanging(round * 0.95, -0.108 + 0.005 * jitter(seed), 0.96),
    ];
    const fringe = series(6, (share, index) => {
        const round = lerp(-42, 42, share);
        return lock(
            [
                [round * 0.5, 68, 0.005],
                [round * 0.85, 42, 0.012],
                [round - 3, 10 + 1.5 * jitter(index), 0.007],
            ],
            { width: 0.019, depth: 0.006, taper: BLUNT },
        );
    });
    return [cap(), ...loose(0, fall, 11), ...fringe];
}

function long() {
    const fall = (round, seed) => {
        const side = Math.abs(round);
        // The first locks fall in front of the shoulder, and the rest gather behind it.
        if (side < 90) {
            const ahead = Math.sign(round) * (side - 12);
            return [
                hanging(round, -0.04, 1.17),
                hanging(round, -0.1, 1.12, -0.005),
                hanging(ahead, -0.17, 1.14, -0.016),
                hanging(ahead, -0.25 + side * 0.0002, 1.02, -0.052),
            ];
        }
        const behind = Math.sign(round) * lerp(side, 180, 0.42);
        const wave = 0.07 * jitter(seed);
        return [
            hanging(round, -0.04, 1.22),
            hanging(lerp(round, behind, 0.4), -0.11, 1.17 + wave),
            hanging(behind, -0.19, 1.26 - wave, 0.012),
            hanging(behind, -0.29 + 0.02 * jitter(seed + 1), 1.2, 0.035),
        ];
    };
    return [cap(), ...loose(14, fall, 14)];
}

function curly() {
    const count = 150;
    const curls = series(count, (share, index) => {
        const up = (Math.asin(lerp(1, -0.85, share)) * 180) / Math.PI;
        const root = onScalp([index * 137.5, up]);
        const fullness = ramp(0, 0.05, aboveHairline(...root)) * ramp(-0.07, 0.05, root[1]);
        const centre = onScalp([index * 137.5, up, lerp(0.002, 0.022, fullness) + 0.003 * jitter(index)]);
        return centre[0] > -0.01 && aboveHairline(...root) > 0.004
            ? [[sphere(centre, lerp(0.014, 0.021, fullness)), 0.004]]
            : [];
    }).flat();
    const core = (x, y, z) =>
        CRANIUM(x, y, z) + 0.003 - 0.028 * ramp(0.005, 0.05, aboveHairline(x, y, z)) * ramp(-0.07, 0.05, y);
    const half = sculpt(core, ...curls);
    const field = (x, y, z) => half(Math.abs(x), y, z);
    const mass = shell({
        field,
        box: HAIR_BOX,
        cell: 0.003,
        keep: [(...point) => CRANIUM(...point)],
        triangles: [1050, 110],
        paint: 'hair',
        shadowReach: 0.012,
    });
    return [cap({ triangles: [130, 24] }), mirroredPart(mass)];
}

const stubble = ({ point }) => ({ shade: 0.8 + 0.12 * jitter(point[0] * 900 + point[2] * 1300), gloss: 0.45 });

const cropped = () => [
    cap({ depth: (x, y) => 0.004 + 0.008 * bell(y, 0.115, 0.05), triangles: [420, 50], finish: stubble }),
];

const balding = () => [
    cap({ keep: [(x, y, z) => 0.05 - y - z * 0.1, (x, y, z) => 0.045 - z], triangles: [130, 24] }),
    ...shortBackAndSides(),
];

const STYLES = { parted, tousled, swept, cropped, curly, bob, long, ponytail, bun, balding };

export const HAIR = Object.fromEntries(
    Object.entries(STYLES).map(([style, parts]) => [style, () => joinParts(...parts())]),
);
