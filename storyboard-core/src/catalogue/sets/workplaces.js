const LINO = '#aab3b0';

const across = (places, make) => places.flatMap(make);

const tableForTwo = ([x, z]) => [
    ['restaurant-table', x, z],
    ['chair', x - 0.75, z, 90],
    ['chair', x + 0.75, z, -90],
];

export const WORKPLACES = [
    {
        id: 'office',
        name: 'Office',
        words: 'office, study, library, lab, laboratory, studio, precinct, police station, newsroom, conference room, bank, bureau, buro, oficina, escritorio, офис, кабинет',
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
        id: 'bar',
        name: 'Bar',
        words: 'bar, pub, club, nightclub, saloon, tavern, inn, kneipe, бар',
        room: {
            size: [8, 7.4],
            height: 3,
            walls: '#5d3f37',
            floor: '#5c4636',
            ceiling: '#4a342c',
            back: [
                ['bar-shelf', -1.2],
                ['bar-shelf', 0.9],
                ['jukebox', 3],
                ['barrel', -3.2],
            ],
            left: [
                ['wall-lamp', -1.6],
                ['painting', -0.4],
                ['wall-lamp', 0.8],
                ['doorway', 2.2],
            ],
            right: [
                ['window', -1.4],
                ['booth', 0.4],
                ['window', 2.2],
            ],
        },
        pieces: [
            [
                'bar-counter',
                -0.15,
                -2.2,
                0,
                {
                    top: [
                        ['bottle', 0.9, 0.1],
                        ['drinking-glass', -0.4, 0.2],
                        ['tankard', 0.4, 0.2],
                    ],
                },
            ],
            ['bar-stool', -0.75, -1.45, 60],
            ['bar-stool', 0.45, -1.45, -60],
            ['round-table', 2.8, 0.4, 0, { top: [['wine-glass', 0, 0]] }],
            ['round-table', -3, -0.6],
            ['stool', -3, 0.2, 180],
            ...across([-1.2, 0.9], (x) => [['pendant-lamp', x, -2.2]]),
        ],
        lamps: [
            [0, 2.4, 0.8],
            [-0.15, 2, -2.4],
        ],
    },
    {
        id: 'restaurant',
        name: 'Restaurant',
        words: 'restaurant, diner, cafe, coffee shop, cafeteria, canteen, bistro, restaurante, кафе, ресторан',
        isSeated: true,
        room: {
            size: [9, 8],
            height: 3.1,
            walls: '#d9b98f',
            floor: '#70503c',
            back: [
                ['window', -2.9],
                ['painting', -1],
                ['wall-lamp', 0],
                ['painting', 1],
                ['window', 2.9],
            ],
            left: [
                ['bar-shelf', -0.6],
                ['mirror', 0.9],
                ['painting', -2.4],
                ['potted-plant', -3.2],
                ['doorway', 2],
            ],
            right: [
                ['window', -1.6],
                ['window', 0.6],
                ['wall-lamp', -0.5],
                ['painting', 2.3],
                ['potted-plant', -3.2],
            ],
        },
        pieces: [
            [
                'round-table',
                0,
                0,
                0,
                {
                    color: '#f1ece2',
                    top: [
                        ['plate', -0.22, 0],
                        ['plate', 0.22, 0],
                        ['wine-glass', -0.1, -0.25],
                        ['wine-glass', 0.12, 0.25],
                    ],
                },
            ],
            ['chair', -0.7, 0, 90],
            ['chair', 0.7, 0, -90],
            ['chair', 0, -0.95],
            ...across(
                [
                    [-2.6, -2.6],
                    [0.2, -2.9],
                    [3, -2.2],
                ],
                tableForTwo,
            ),
            ...across([-2.6, 0, 3], (x) => [['pendant-lamp', x, -2.5]]),
        ],
        lamps: [
            [0, 2.4, 0.8],
            [0, 2.1, -2.4],
        ],
    },
    {
        id: 'shop',
        name: 'Shop',
        words: 'shop, store, supermarket, grocery, pharmacy, mall, checkout, market, tienda, loja, laden, магазин',
        room: {
            size: [8, 7],
            height: 3,
            walls: '#e4e6d9',
            floor: '#c3bcae',
            back: [
                ['shop-shelf', -2.8],
                ['shop-shelf', -0.95],
                ['shop-shelf', 0.9],
                ['fridge', 2.4],
                ['vending-machine', 3.35],
            ],
            left: [
                ['shop-shelf', -1.4],
                ['shop-shelf', 0.5],
            ],
            right: [
                ['window', -1.4, { width: 2.2, sill: 0.5, height: 1.9 }],
                ['doorway', 1.4],
            ],
        },
        pieces: [
            ['shop-counter', 2.6, -1, -90],
            ['shopping-cart', -2.5, -1.7, 30],
            ['cardboard-box', -3, 2],
            ['strip-light', -1.5, -1],
            ['strip-light', 1.5, -1],
        ],
        lamps: [
            [0, 2.6, 0.8],
            [0, 2.6, -2],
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
            ...across([-3.6, -2.5, 2.5, 3.6], (x) =>
                across([-0.8, 0.8], (z) => [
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
                ...across([-5.6, -2.2, 4.6], (z) => [['doorway', z]]),
                ['waiting-seats', -3.9],
                ['noticeboard', -0.3],
                ['painting', 2],
            ],
            right: [
                ...across([-5, -0.9, 3], (z) => [['doorway', z]]),
                ['potted-plant', -6.8],
                ['water-cooler', -3],
                ['wall-clock', 0.8],
            ],
        },
        pieces: across([-5.5, -2, 1.5, 5], (z) => [['strip-light', 0, z]]),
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
        words: 'cell, prison, jail, dungeon, interrogation room, тюрьма, камера',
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
    {
        id: 'carriage',
        name: 'Plane or train',
        words: 'plane, airplane, aeroplane, aircraft, airliner, jet, 747, flight, train, train car, carriage, subway, subway car, bus, coach, поезд, самолет',
        isSeated: true,
        room: {
            size: [4.6, 9],
            height: 2.3,
            walls: '#dfe2e6',
            floor: '#4d5a70',
            back: [
                ['doorway', 1.3],
                ['exit-sign', 0.2, { y: 1.9 }],
            ],
            ...Object.fromEntries(
                ['left', 'right'].map((side) => [
                    side,
                    across([-3.2, -1.6, 0, 1.6], (z) => [['window', z, { width: 0.6, height: 0.5, sill: 0.9 }]]),
                ]),
            ),
        },
        pieces: across([0, -1.6, -3.2], (z) =>
            [-1.3, -0.35, 1.65].map((x) => ['armchair', x, z, 0, { color: '#35598c' }]),
        ),
        lamps: [
            [0, 2, 1.2],
            [0, 2, -2],
        ],
    },
    {
        id: 'car',
        name: 'Car interior',
        words: 'car, taxi, cab, truck, van, jeep, suv, limo, limousine, sedan, chevy, chevrolet, cadillac, buick, pickup, cruiser, ambulance, carro, coche, voiture, auto, машина',
        setting: 'both',
        isSeated: true,
        isConfined: true,
        ground: '#77866a',
        pieces: [
            ...across([-24, -12, 0, 12], (z) => [['road', -1.6, z]]),
            ['car', 0, 0, 0, { y: 0.06, color: '#38688f' }],
            ...across([-22, -9, 4], (z) => [
                ['utility-pole', 3.2, z],
                ['tree', -8.5, z + 3, z * 20],
                ['bush', 4.5, z + 6],
            ]),
            ['hill', 18, -30],
            ['house', 13, -6, -90],
        ],
        lamps: [[0, 1.15, 0.95]],
    },
];
