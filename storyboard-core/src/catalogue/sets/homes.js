const OAK = '#b58a5c';

export const HOMES = [
    {
        id: 'kitchen',
        name: 'Kitchen',
        words: 'kitchen, bakery, pantry, galley, break room, cozinha, cocina, cuisine, kuche, кухня',
        room: {
            size: [6.2, 5.8],
            walls: '#e9dfc4',
            floor: '#b9a58a',
            back: [
                ['fridge', -2.6],
                [
                    'kitchen-counter',
                    -1.6,
                    {
                        top: [
                            ['bread', 0.3, 0],
                            ['toaster', -0.3, 0],
                        ],
                    },
                ],
                ['kitchen-sink', -0.4],
                ['window', -0.4, { sill: 1.15, height: 1.05 }],
                ['stove', 0.5, { top: [['cooking-pot', 0, 0]] }],
                [
                    'kitchen-counter',
                    1.4,
                    {
                        top: [
                            ['kettle', -0.3, 0],
                            ['fruit-bowl', 0.3, 0],
                        ],
                    },
                ],
                ['wall-cabinet', -1.7],
                ['wall-cabinet', 1.4],
                ['trash-can', 2.6, { scale: 0.7 }],
            ],
            left: [
                ['doorway', 0.2],
                ['wall-clock', -1.2],
                ['noticeboard', 1.7],
            ],
            right: [
                ['window', -0.6],
                ['dresser', 1.6, { top: [['vase', 0, 0]] }],
            ],
        },
        pieces: [
            [
                'round-table',
                2.1,
                -0.9,
                0,
                {
                    top: [
                        ['cup', -0.15, 0.1],
                        ['cup', 0.1, -0.2],
                    ],
                },
            ],
            ['chair', 1.85, -1.6, -5],
            ['chair', 2.75, -0.85, -90],
            ['pendant-lamp', 2.1, -0.9],
        ],
        lamps: [
            [0, 2.3, 0.9],
            [1.9, 1.8, -0.7],
        ],
    },
    {
        id: 'living-room',
        name: 'Living room',
        words: 'living room, lounge, sitting room, den, parlor, parlour, apartment, flat, house, home, drawing room, sala, salon, wohnzimmer, гостиная, квартира',
        room: {
            size: [6.8, 6],
            walls: '#b9c7bf',
            floor: OAK,
            back: [
                ['sofa', -0.3, { color: '#7d4b45' }],
                ['painting', -0.3],
                ['side-table', -1.8, { top: [['table-lamp', 0, 0]] }],
                ['bookcase', -2.7],
                ['window', 2.1],
                ['curtains', 2.1],
            ],
            left: [
                [
                    'fireplace',
                    -0.8,
                    {
                        top: [
                            ['vase', 0.5, 0],
                            ['candle', -0.5, 0],
                        ],
                    },
                ],
                ['mirror', -0.8, { y: 1.45 }],
                ['potted-plant', 1.2],
            ],
            right: [
                ['doorway', 0.6],
                ['tv-stand', -1.1, { top: [['television', 0, 0]] }],
                ['portrait', 2],
            ],
        },
        pieces: [
            ['rug', 0, -0.7, 0, { scale: 1.4 }],
            ['armchair', 1.75, -1.75, -50, { color: '#c9a24d' }],
            ['floor-lamp', 1.1, -2.65],
        ],
        lamps: [
            [0, 2.3, 0.9],
            [-1.7, 1.4, -2.3],
        ],
    },
    {
        id: 'bedroom',
        name: 'Bedroom',
        words: 'bedroom, bedchamber, nursery, dorm, hotel room, motel room, guest room, quarto, dormitorio, chambre, schlafzimmer, спальня',
        room: {
            size: [6, 5.8],
            walls: '#c9c3d6',
            floor: '#a7835e',
            back: [
                ['bed', -1.1],
                ['nightstand', -2.35, { top: [['table-lamp', 0, 0]] }],
                ['nightstand', 0.15, { top: [['alarm-clock', 0, 0]] }],
                ['painting', -1.1],
                ['window', 1.6],
                ['curtains', 1.6],
            ],
            left: [['wardrobe', 0.7]],
            right: [
                ['dresser', -1.1, { top: [['vase', 0.3, 0]] }],
                ['mirror', -1.1],
                ['doorway', 1],
            ],
        },
        pieces: [
            ['rug', 0.3, 0.2],
            ['wing-chair', 2.2, -2.2, -40],
        ],
        lamps: [
            [0, 2.3, 0.9],
            [-2.2, 1.3, -2.3],
        ],
    },
    {
        id: 'dining-room',
        name: 'Dining room',
        words: 'dining room, dining, breakfast room',
        isSeated: true,
        room: {
            size: [6.2, 5.8],
            walls: '#a9685b',
            floor: OAK,
            back: [
                ['window', -1.7],
                ['curtains', -1.7],
                [
                    'dresser',
                    0.4,
                    {
                        top: [
                            ['vase', -0.3, 0],
                            ['candle', 0.3, 0],
                        ],
                    },
                ],
                ['painting', 0.4],
                ['grandfather-clock', 2.2],
            ],
            left: [
                ['portrait', -1],
                ['doorway', 0.8],
            ],
            right: [
                ['fireplace', -0.5],
                ['mirror', -0.5, { y: 1.45 }],
            ],
        },
        pieces: [
            ['rug', 0, -0.2, 0, { scale: 1.5 }],
            [
                'dining-table',
                0,
                -0.2,
                0,
                {
                    top: [
                        ['meal', -0.55, 0, 90],
                        ['meal', 0.55, 0, -90],
                        ['fruit-bowl', 0, 0],
                    ],
                },
            ],
            ['chair', -1, -0.2, 90],
            ['chair', 1, -0.2, -90],
            ['chair', -0.4, -1.15],
            ['chair', 0.4, -1.15],
            ['pendant-lamp', 0, -0.2],
        ],
        lamps: [[0, 2.3, 0.9]],
    },
    {
        id: 'bathroom',
        name: 'Bathroom',
        words: 'bathroom, restroom, toilet, washroom, shower, ванная',
        room: {
            size: [4.4, 4.4],
            height: 2.5,
            walls: '#cfe3e3',
            floor: '#9fb1b5',
            back: [
                ['washbasin', 0.2],
                ['mirror', 0.2],
                ['toilet', 1.4],
                ['bathtub', -1.65],
            ],
            left: [
                ['window', -1.2, { width: 0.8, sill: 1.2, height: 0.9 }],
                ['radiator', 0.6],
            ],
            right: [['doorway', 0.4]],
        },
        pieces: [],
        lamps: [[0, 2.2, 0.7]],
    },
    {
        id: 'hallway',
        name: 'Hallway',
        words: 'foyer, landing, stairs, staircase, entryway, entry, vestibule, doorway, front hall, front door, entrance hall, upstairs hall, upstairs hallway, downstairs hall, downstairs hallway, house hallway, apartment hallway, прихожая',
        room: {
            size: [4.6, 6.4],
            walls: '#cfd3bd',
            floor: OAK,
            back: [
                ['doorway', -0.4],
                ['coat-rack', -1.7],
                ['window', 1.2],
            ],
            left: [
                ['dresser', -1.6, { top: [['table-lamp', 0, 0]] }],
                ['mirror', -0.4],
                ['doorway', 0.9],
                ['portrait', 2.2],
            ],
            right: [
                ['grandfather-clock', -2.4],
                ['bench', -1],
                ['painting', -0.7],
                ['wall-lamp', 0.5],
                ['doorway', 1.7],
            ],
        },
        pieces: [
            ['rug', 0, -0.6, 90],
            ['pendant-lamp', 0, -1.8],
        ],
        lamps: [
            [0, 2.3, 0.9],
            [-1.6, 1.4, -1.6],
        ],
    },
    {
        id: 'plain-room',
        name: 'Plain room',
        words: 'room',
        room: {
            size: [6.4, 6],
            walls: '#d8d2c6',
            floor: '#a08b73',
            back: [
                ['window', -1.3],
                ['side-table', 0.7, { top: [['table-lamp', 0, 0]] }],
                ['painting', 1.7],
            ],
            left: [
                ['window', -0.4],
                ['potted-plant', -2.3],
                ['wall-lamp', -1.5],
                ['bookcase', 1.3],
            ],
            right: [
                ['doorway', -0.6],
                ['portrait', -1.8],
                ['mirror', 0.7],
                ['coat-rack', 2],
            ],
        },
        pieces: [
            ['chair', -0.9, -2.3, 35],
            ['chair', 0.1, -2.35, -25],
        ],
        lamps: [
            [0, 2.3, 0.9],
            [0.7, 1.3, -2.4],
        ],
    },
];
