import {
    around,
    ball,
    beam,
    box,
    corners,
    disc,
    drum,
    hoop,
    lathe,
    limb,
    lump,
    mirror,
    rod,
    row,
    side,
} from '../kit/parts.js';
import { spokedWheel } from './common.js';

const gun = (fields) => ({ rests: 'side', grip: [0, 0, 0], ...fields });
const barrel = (radius, y, from, to, paint = 'iron') => rod(paint, radius, `0,${y},${from} 0,${y},${to}`, { sides: 6 });
const triggerGuard = (y, z) =>
    rod('iron', 0.35, `0,${y},${z} 0,${y - 3},${z + 0.5} 0,${y - 3},${z + 4} 0,${y},${z + 5}`, { sides: 3 });
const stock = (reach) =>
    side('main', `-34,-9 -33,3 -10,3 -3,2 4,5 ${reach},5 ${reach},2.4 6,0 -2,-3 -8,-3`, 4, [0, 0, 0], { round: 1 });

export default {
    pistol: gun({
        words: 'gun, handgun',
        color: 'black',
        parts: () => [
            side('main', '-3.6,-6 1.4,-6 3,3 13,3.4 13,4.6 -3,4.6 -1.8,2.6', 2.8),
            box('grey', [2.6, 2.8, 18.5], [0, 4.6, 5.6], { round: 0.5 }),
            barrel(0.7, 6, 14, 15.6),
            triggerGuard(3, 2.4),
        ],
    }),
    revolver: gun({
        words: 'six shooter',
        color: 'walnut',
        parts: () => [
            side('main', '-5,-6 -0.6,-6 0.4,-1 2.4,2.4 -1,4 -3.4,0', 2.8, [0, 0, 0], { round: 0.7 }),
            side('steel', '-1,3 9,2.6 9,7.6 1,7.6 -2,9 -0.6,6', 1.6),
            barrel(2.2, 5, 3, 7.6, 'grey'),
            barrel(0.9, 6.4, 9, 22, 'steel'),
            box('steel', [0.4, 1, 1.4], [0, 7.2, 21]),
            triggerGuard(2.8, 2),
        ],
    }),
    rifle: gun({
        words: 'hunting rifle, sniper rifle, musket',
        color: 'walnut',
        parts: () => [
            stock(48),
            barrel(1, 5.6, 2, 78),
            limb('black', '0,10,0,2 0,10,6,1.3 0,10,20,1.3 0,10,28,2.3'),
            box('iron', [1.4, 4, 10], [0, 5, 13]),
            triggerGuard(0, 3),
        ],
    }),
    shotgun: gun({
        color: 'oak',
        parts: () => [
            stock(10),
            box('iron', [4.4, 6, 17], [0, 0.6, 13]),
            barrel(1.3, 5.4, 20, 68),
            barrel(1.1, 2.4, 20, 58),
            barrel(2.5, 2.2, 30, 48, 'main'),
            triggerGuard(0.6, 3),
        ],
    }),
    'assault-rifle': gun({
        words: 'machine gun',
        color: 'black',
        parts: () => [
            side('main', '-32,-3 -32,9 40,9.6 40,4.4 18,3 3,3 1,-7 -3.6,-6 -2,3 -12,4', 4),
            side('iron', '10,3 17,3 19,-6 23,-13 16,-15 12,-7', 2.6),
            barrel(1, 7, 40, 58),
            side('iron', '43,7 47,7 46,14 45,14', 1),
            beam('iron', 1.4, '0,9,-2 0,13,0 0,13,14 0,9,16'),
            triggerGuard(3, 3),
        ],
    }),
    'ray-gun': gun({
        words: 'blaster, laser gun',
        color: 'red',
        parts: () => [
            side('black', '-3.4,-6 1,-6 2.6,4 -2,4', 2.8),
            limb('main', '0,6.5,-8,0 0,6.5,-3,3.6 0,6.5,5,3.4 0,6.5,11,1.2 0,6.5,21,0.8'),
            row(3, [0, 0, 2.6], disc('steel', 2.8, 0.6, [0, 6.5, 12])),
            ball('go', 1.5, [0, 6.5, 22]),
            side('steel', '-7,14 -3,9 4,9', 0.5),
        ],
    }),
    'rocket-launcher': gun({
        words: 'bazooka',
        color: 'olive',
        parts: () => [
            limb('main', '0,10,-62,6.5 0,10,-50,3.4 0,10,34,3.4'),
            limb('main-', '0,10,34,2 0,10,44,5.4 0,10,52,5.4 0,10,70,0.6'),
            row(2, [0, 0, 20], box('black', [3, 13, 4], [0, -6, 0])),
            box('black', [2, 7, 8], [0, 13, 12]),
        ],
    }),
    grenade: {
        color: 'olive',
        grip: [0, 4.5, 0],
        parts: () => [
            ball('main', [3.2, 4.3, 3.2], [0, 4.3, 0], { facets: true, sides: 8 }),
            drum('grey', 1.2, 2.6, [0, 8, 0]),
            beam('grey', 0.7, '0,10.6,0 2.6,9.6,0 3.9,3,0'),
            hoop('steel', 1.4, 0.18, [-2.2, 9.2, 0.6]),
        ],
    },
    dynamite: {
        words: 'bomb, explosives',
        color: 'red',
        grip: [0, 10, 0],
        parts: () => [
            around(5, drum('main', 1.7, 21, [0, 0, 2.7])),
            row(2, [0, 11, 0], drum('black', 4.7, 1.8, [0, 4, 0])),
            rod('linen', 0.3, '0,19,0 1,26,0 5,29,0'),
            ball('ember', 1.1, [5.4, 29.2, 0], { sides: 5 }),
        ],
    },
    cannon: {
        color: 'black',
        parts: () => [
            lathe('main', '0,-72 6,-66 4,-60 17,-54 16,0 12,96 15,100 15,108 9,108 9,80', [0, 78, 0], {
                turn: [80, 0, 0],
                sides: 10,
            }),
            side('oak', '-150,0 -128,0 24,46 24,72 -30,68 -150,14', 34),
            mirror(spokedWheel('walnut', 'oak', 55, 5, [42, 5])),
            rod('iron', 4, '-46,55,5 46,55,5'),
        ],
    },
    catapult: {
        words: 'trebuchet',
        color: 'oak',
        parts: () => [
            mirror(
                box('main', [18, 20, 340], [70, 28, 0]),
                box('main', [16, 150, 16], [70, 48, 50]),
                beam('main-', 12, '70,46,155 70,175,55'),
            ),
            corners(drum('walnut', 34, 12, [92, 34, 120], { turn: [0, 0, 90], sides: 10 })),
            box('main', [170, 20, 20], [0, 180, 50]),
            row(3, [0, 0, 150], box('main-', [124, 16, 16], [0, 30, -150])),
            beam('main+', 14, '0,44,20 0,170,-190'),
            lathe('iron', '12,0 28,20 24,20', [0, 168, -200]),
            lump('stone', 20, [0, 196, -200], { facets: true }),
        ],
    },
    handcuffs: {
        words: 'shackles, manacles',
        color: 'steel',
        rests: 'back',
        grip: [0, 0, 0],
        parts: () => [
            mirror(hoop('main', 3.6, 0.5, [8, 0, 0]), box('main', [2, 3.4, 1.2], [4, -1.7, 0])),
            rod('main-', 0.4, '-3.4,0 -1,-1.2 1,-1.2 3.4,0'),
        ],
    },
};
