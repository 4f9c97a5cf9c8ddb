const tableForTwo = ([x, z]) => [
    ['restaurant-table', x, z],
    ['chair', x - 0.75, z, 90],
    ['chair', x + 0.75, z, -90],
];

const boothForFour = ([x, z]) => [
    [
        'dining-table',
        x,
        z,
        90,
        {
            color: '#e9e4d8',
            scale: 0.85,
            top: [
                ['cup', -0.25, 0.2],
                ['cup', -0.3, -0.2],
                ['plate', 0.3, 0],
            ],
        },
    ],
    ['booth', x - 0.72, z, 90],
    ['booth', x + 0.72, z, -90],
];

export const VENUES = [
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
                ['portrait', -3.1],
                ['wall-clock', 3],
            ],
            left: [
                ['mirror', -2.6],
                ['wall-lamp', -1.6],
                ['painting', -0.4],
                ['wall-lamp', 0.8],
                ['doorway', 2.2],
            ],
            right: [
                ['window', -1.4],
                ['booth', 0.4],
                ['wall-lamp', 0.4],
                ['noticeboard', -2.8],
                ['window', 2.2],
            ],
            front: [
                ['painting', -2.4],
                ['wall-lamp', -1.2],
                ['mirror', 0],
                ['wall-lamp', 1.2],
                ['portrait', 2.4],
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
            ...[-1.2, 0.9].flatMap((x) => [['pendant-lamp', x, -2.2]]),
        ],
        lamps: [
            [0, 2.4, 0.8],
            [-0.15, 2, -2.4],
        ],
    },
    {
        id: 'restaurant',
        name: 'Restaurant',
        words: 'restaurant, cafe, coffee shop, cafeteria, canteen, bistro, restaurante, кафе, ресторан',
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
            ...[
                [-2.6, -2.6],
                [0.2, -2.9],
                [3, -2.2],
            ].flatMap(tableForTwo),
            ...[-2.6, 0, 3].flatMap((x) => [['pendant-lamp', x, -2.5]]),
        ],
        lamps: [
            [0, 2.4, 0.8],
            [0, 2.1, -2.4],
        ],
    },
    {
        id: 'diner',
        name: 'Diner',
        words: 'diner, truck stop, burger joint, fast food, закусочная',
        isSeated: true,
        room: {
            size: [8.4, 7.4],
            height: 3,
            walls: '#bfdcd3',
            floor: '#b9b2a6',
            back: [
                ['kitchen-counter', -1.6, { top: [['coffee-maker', 0, 0]] }],
                ['fridge', -0.2],
                ['stove', 0.7],
                ['noticeboard', 2],
                ['jukebox', 3.5],
                ['wall-clock', -1.6],
            ],
            left: [
                ['window', -1.8, { width: 1.9 }],
                ['window', 0.4, { width: 1.9 }],
                ['doorway', 2.4],
            ],
            right: [
                ['window', -1.8, { width: 1.9 }],
                ['window', 0.4, { width: 1.9 }],
                ['coat-rack', 2.4],
            ],
        },
        pieces: [
            ...[
                [0, 0],
                [3.1, -0.9],
            ].flatMap(boothForFour),
            ['shop-counter', -2.3, -2.3, 0, { top: [['cash-register', -0.5, 0]] }],
            ['shop-counter', -0.44, -2.3, 0, { top: [['cake', 0.3, 0]] }],
            ...[-2.7, -1.9, -1.1].map((x) => ['bar-stool', x, -1.7, 150]),
            ...[-2.3, -0.4].map((x) => ['pendant-lamp', x, -2.3]),
        ],
        lamps: [
            [0, 2.4, 0.9],
            [-1.3, 2.1, -2.2],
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
];
