import { Color } from 'three';
import hair from './baked/hair.js';
import heads from './baked/heads.js';
import limbs from './baked/limbs.js';
import skirts from './baked/skirts.js';
import tops from './baked/tops.js';
import { frameOf } from './proportions.js';
import { axisOf } from './rotations.js';
import { SIDES } from './skeleton.js';

const WORN_WITH = {
    tshirt: ['arm', 'trousersUnderTop', 'trainers'],
    shirt: ['trousers', 'shoes'],
    hoodie: ['trousersUnderTop', 'trainers'],
    suit: ['trousers', 'shoes'],
    coat: ['trousersUnderTop', 'shoes'],
    dress: ['arm', 'leg', 'shoes'],
    tunic: ['trousersInBoots', 'boots'],
};

const SKIRTED = new Set(Object.keys(skirts).map((name) => name.split(' ')[0]));
// The sine of the steepest slope at which a thigh still holds cloth up.
const LAP_SLOPE = 0.6;

/** How a look's skirt falls in a posture: 'lapped' on level thighs, and otherwise 'hanging'. */
export function fallOf(look, joints) {
    const isLevel = ({ side }) => Math.abs(axisOf(joints[`${side}Thigh`].rotation, 0, 1, 0).y) < LAP_SLOPE;
    return SKIRTED.has(look.outfit) && SIDES.every(isLevel) ? 'lapped' : 'hanging';
}

/** The baked parts of a look, those that change with expression first. An unknown outfit shows as a T-shirt. */
export function partsOf(look, fall) {
    const frame = frameOf(look);
    const outfit = Object.hasOwn(WORN_WITH, look.outfit) ? look.outfit : 'tshirt';
    const cut = `${outfit} ${frame === 'female' ? 'curved' : 'flat'}`;
    return [
        heads[frame],
        look.beard && heads.beard,
        Object.hasOwn(hair, look.hairStyle) && hair[look.hairStyle],
        tops[cut],
        skirts[`${cut} ${fall}`] ?? skirts[`${outfit} ${fall}`],
        ...['neck', 'hand', ...WORN_WITH[outfit]].map((name) => limbs[name]),
    ].filter(Boolean);
}

// Color parses a string with regular expressions, which is several times slower.
const colorOf = (hex) => new Color().setHex(parseInt(hex.slice(1), 16));

function trousersFor({ outfit, clothingColor }, cloth) {
    if (outfit === 'suit') return clothingColor;
    if (outfit === 'tunic') return '#54463a';
    const isBluish = cloth.b > cloth.r * 1.3;
    if (outfit === 'tshirt' || outfit === 'hoodie') return isBluish ? '#45464e' : '#3c5273';
    return isBluish && outfit === 'shirt' ? '#a08d6c' : '#3a3a42';
}

/** A colour for each paint that baked vertices name. */
export function paletteOf(look) {
    const cloth = colorOf(look.clothingColor);
    const isReddish = cloth.r > cloth.b * 1.5 && cloth.r > cloth.g * 1.5;
    const colors = {
        skin: look.skinColor,
        hair: look.hairColor,
        eye: look.eyeColor,
        white: '#fdfaf6',
        // Brighter than white, so that it still shines in shadow.
        glint: new Color(4, 4, 4),
        dark: '#21181a',
        mouth: '#3d1418',
        tongue: '#b5535a',
        cloth,
        accent: isReddish ? '#27324d' : '#8f2733',
        linen: '#eeebe4',
        trousers: trousersFor(look, cloth),
        shoe: cloth.clone().lerp(colorOf('#44444c'), 0.75),
        leather: '#47301f',
        metal: '#c2b083',
    };
    return Object.fromEntries(
        Object.entries(colors).map(([paint, color]) => [paint, color.isColor ? color : colorOf(color)]),
    );
}
