export const VEHICLES = [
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
                    [-3.2, -1.6, 0, 1.6].flatMap((z) => [['window', z, { width: 0.6, height: 0.5, sill: 0.9 }]]),
                ]),
            ),
        },
        pieces: [0, -1.6, -3.2].flatMap((z) =>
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
            ...[-24, -12, 0, 12].flatMap((z) => [['road', -1.6, z]]),
            ['car', 0, 0, 0, { y: 0.06, color: '#38688f' }],
            ...[-22, -9, 4].flatMap((z) => [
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
