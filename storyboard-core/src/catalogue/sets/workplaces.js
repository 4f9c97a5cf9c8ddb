const LINO = '#aab3b0';

export const WORKPLACES = [
    {
        id: 'office',
        name: 'Office',
        words: 'office, study, library, lab, laboratory, studio, precinct, police station, newsroom, bank, bureau, buro, oficina, escritorio, офис, кабинет',
        room: {
            size: [6.8, 6],
            walls: '#cdd3d9',
            floor: '#68737f',
            back: [
                ['window', -1.5],
                ['window', 0.1],
                ['bookcase', 1.7],
                ['bookcase', 2.65],
                ['filing-cabinet', -2.9],
            ],
            left: [
                ['noticeboard', -0.8],
                ['water-cooler', 0.6],
                ['wall-clock', 1.5],
            ],
            right: [
                ['doorway', 0.5],
                ['painting', -1.2],
                ['coat-rack', 1.6],
            ],
        },
        pieces: [
            [
                'desk',
                -1.2,
                -1.75,
                90,
                {
                    top: [
                        ['desk-lamp', 0.55, -0.15],
                        ['laptop', 0, 0, 180],
                        ['papers', -0.45, 0.1],
                    ],
                },
            ],
            ['office-chair', -1.95, -1.75, 90],
            ['chair', -0.4, -1.75, -90],
            ['potted-plant', 2.7, -1.9],
            ['strip-light', 0, -0.5],
        ],
        lamps: [
            [0, 2.4, 0.9],
            [-1.2, 1.5, -2.1],
        ],
    },
    {
        id: 'meeting-room',
        name: 'Meeting room',
        words: 'meeting room, conference room, boardroom, board room, briefing room, situation room, jury room, переговорная',
        isSeated: true,
        room: {
            size: [7.6, 6.4],
            walls: '#d5d2cb',
            floor: '#56626e',
            back: [
                ['window', -1.9, { width: 2.2 }],
                ['window', 0.7, { width: 2.2 }],
                ['potted-plant', 3.1],
            ],
            left: [
                ['whiteboard', -0.6],
                ['wall-clock', 1.2],
            ],
            right: [
                ['painting', -1],
                ['water-cooler', 0.3],
                ['doorway', 1.6],
            ],
        },
        pieces: [
            [
                'conference-table',
                0,
                0,
                0,
                {
                    top: [
                        ['laptop', 0.45, -0.3, 180],
                        ['papers', -0.5, -0.3],
                        ['jug', 0, 0.15],
                        ['cup', -1.3, 0.2],
                    ],
                },
            ],
            ['office-chair', -2.05, 0, 90],
            ['office-chair', 2.05, 0, -90],
            ...[-1.3, -0.45, 0.45, 1.3].map((x) => ['office-chair', x, -1]),
            ['strip-light', 0, -0.4],
        ],
        lamps: [[0, 2.4, 0.9]],
    },
    {
        id: 'interrogation-room',
        name: 'Interrogation room',
        words: 'interrogation room, interrogation, interview room, visiting room, допросная',
        room: {
            size: [5.2, 5.4],
            walls: '#8f9a9b',
            floor: '#686c6e',
            back: [
                ['security-camera', -2],
                ['wall-clock', 1.7],
            ],
            left: [['radiator', -0.6]],
            right: [['doorway', 0.9]],
        },
        pieces: [
            ['dining-table', 0, -1.3, 90, { color: '#8b9094', top: [['papers', 0.1, 0.1]] }],
            ['folding-chair', -0.8, -1.3, 90],
            ['folding-chair', 0.8, -1.3, -90],
            ['folding-chair', 0.8, -1.95, -80],
            ['pendant-lamp', 0, -1.3],
        ],
        lamps: [
            [0, 2.4, 0.6],
            [0, 1.7, -1.3],
        ],
    },
    {
        id: 'hospital-room',
        name: 'Hospital room',
        words: 'hospital, ward, clinic, icu, infirmary, emergency room, morgue, surgery, больница, палата',
        room: {
            size: [6.4, 6],
            walls: '#d3e4df',
            floor: LINO,
            back: [
                ['hospital-bed', -1],
                ['nightstand', -2, { color: '#e6e9ea', top: [['vase', 0, 0]] }],
                ['wall-lamp', -1],
                ['wall-clock', 0.5],
                ['window', 1.9],
            ],
            left: [
                ['washbasin', 0.5],
                ['mirror', 0.5],
            ],
            right: [
                ['privacy-screen', -1.3],
                ['doorway', 1],
            ],
        },
        pieces: [
            ['chair', 0.1, -2.1, -75, { color: '#5f8a93' }],
            ['iv-stand', -1.75, -1.7],
            ['heart-monitor', -2.6, -2.5, 30],
            ['wheelchair', 2.2, -2.2, -30],
            ['strip-light', 0, -0.6],
        ],
        lamps: [[0, 2.4, 0.8]],
    },
    {
        id: 'classroom',
        name: 'Classroom',
        words: 'classroom, class, school, lecture hall, college, university, aula, класс, школа',
        room: {
            size: [9, 7.4],
            height: 3.1,
            walls: '#dfe0c0',
            floor: '#b49b76',
            back: [
                ['blackboard', 0],
                ['wall-clock', 2],
                ['bookcase', 3.6],
                ['noticeboard', -2.9],
            ],
            left: [
                ['window', -2],
                ['window', 0],
                ['window', 2],
                ['radiator', 0],
            ],
            right: [
                ['lockers', -1.4],
                ['doorway', 0.8],
            ],
        },
        pieces: [
            [
                'desk',
                -1.9,
                -2.5,
                0,
                {
                    top: [
                        ['globe', 0.4, 0],
                        ['book-stack', -0.4, 0],
                    ],
                },
            ],
            ['chair', -1.9, -3.15],
            ...[-3.6, -2.5, 2.5, 3.6].flatMap((x) =>
                [-0.8, 0.8].flatMap((z) => [
                    ['school-desk', x, z, 180],
                    ['chair', x, z + 0.45, 180],
                ]),
            ),
            ['strip-light', -2, -1],
            ['strip-light', 2, -1],
        ],
        lamps: [
            [0, 2.7, 0.8],
            [0, 2.7, -2],
        ],
    },
    {
        id: 'corridor',
        name: 'Corridor',
        words: 'corridor, hallway, hall, passage, lobby, stairwell, entrance, station, corredor, pasillo, couloir, flur, коридор',
        room: {
            size: [3.4, 15],
            walls: '#d7d9cf',
            floor: LINO,
            back: [
                ['window', 0],
                ['exit-sign', 0, { y: 2.35 }],
            ],
            left: [
                ...[-5.6, -2.2, 4.6].flatMap((z) => [['doorway', z]]),
                ['waiting-seats', -3.9],
                ['noticeboard', -0.3],
                ['painting', 2],
            ],
            right: [
                ...[-5, -0.9, 3].flatMap((z) => [['doorway', z]]),
                ['potted-plant', -6.8],
                ['water-cooler', -3],
                ['wall-clock', 0.8],
            ],
        },
        pieces: [-5.5, -2, 1.5, 5].flatMap((z) => [['strip-light', 0, z]]),
        lamps: [
            [0, 2.4, 1.2],
            [0, 2.4, -4],
        ],
    },
    {
        id: 'warehouse',
        name: 'Warehouse',
        words: 'warehouse, factory, garage, hangar, workshop, mill, basement, cellar, storage, storeroom, depot, vault, gym, gymnasium, attic, склад',
        room: {
            size: [15, 13],
            height: 5,
            walls: '#8d8f8c',
            floor: '#7b7a76',
            ceiling: '#6f7377',
            back: [
                ['pallet-rack', -5.4],
                ['pallet-rack', -2.5],
                ['garage-door', 1.6],
                ['pallet-rack', 5.4],
                ['window', 1.6, { width: 3, sill: 3.4, height: 1.1 }],
            ],
            left: [
                ['window', -3, { width: 3, sill: 2.6, height: 1.5 }],
                ['window', 2, { width: 3, sill: 2.6, height: 1.5 }],
                ['workbench', -1],
                ['lockers', 1.2],
            ],
            right: [
                ['pallet-rack', -3],
                ['pallet-rack', 0],
                ['doorway', 3.5],
            ],
        },
        pieces: [
            ['steel-column', -3.6, -2.8, 0, { scale: 1.1 }],
            ['steel-column', 3.6, -2.8, 0, { scale: 1.1 }],
            ['crate', -2.4, -2.2, 20],
            ['crate', -1.2, -3.6, -10, { top: [['crate', 0, 0, 25]] }],
            ['oil-drum', 2.5, -2.4],
            ['oil-drum', 2.9, -1.7, 0, { color: '#a8432f' }],
            ['pallet', 4.4, -0.5, 15, { top: [['cardboard-box', 0, 0]] }],
            ['pendant-lamp', 0, -1, 0, { scale: 1.6 }],
        ],
        lamps: [
            [0, 3, 0.8],
            [0, 3.4, -4],
        ],
    },
    {
        id: 'cell',
        name: 'Cell',
        words: 'cell, prison, jail, dungeon, тюрьма, камера',
        room: {
            size: [5.2, 5.2],
            walls: '#8e938e',
            floor: '#6f716e',
            ceiling: '#85857f',
            back: [
                ['single-bed', -1.95],
                ['window', 0, { width: 0.7, sill: 1.8, height: 0.5 }],
                ['toilet', 1.9],
                ['washbasin', 1],
            ],
            right: [['doorway', -0.2, { width: 1.9, height: 2.35 }]],
        },
        pieces: [
            ['cell-bars', 2.6, -0.2, 90],
            ['stool', -0.5, -1.9, -40],
        ],
        lamps: [[0, 2.4, 0.8]],
    },
];
