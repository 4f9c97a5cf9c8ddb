import { CLOTHING_COLORS, EYE_COLORS, HAIR_COLORS, SKIN_COLORS } from './lookOptions.js';
import { hintsIn } from './nameHints.js';

export const DEFAULT_LOOK = {
    heightCm: 178,
    gender: 'male',
    bodyType: 'average',
    ageGroup: 'adult',
    hairColor: '#46302a',
    skinColor: '#e2ad87',
    eyeColor: '#6b4024',
    clothingColor: '#3d6a9c',
    hairStyle: 'parted',
    outfit: 'tshirt',
    face: 'oval',
    beard: false,
};

const WARDROBES = {
    male: {
        hair: ['parted', 'tousled', 'cropped', 'swept', 'curly', 'parted', 'bald'],
        outfits: ['shirt', 'hoodie', 'shirt', 'tshirt'],
    },
    female: {
        hair: ['long', 'bob', 'ponytail', 'curly', 'bun'],
        outfits: ['shirt', 'dress', 'tshirt', 'shirt', 'hoodie'],
    },
    boy: { hair: ['tousled', 'curly', 'parted', 'cropped'], outfits: ['tshirt', 'hoodie', 'shirt'] },
    girl: { hair: ['ponytail', 'bob', 'long', 'curly'], outfits: ['dress', 'tshirt', 'hoodie'] },
};
// Adults who draw a sober colour wear it tailored.
const TAILORED = { Charcoal: 'suit', Brown: 'coat', Navy: 'suit', Olive: 'coat', Grey: 'suit' };
const BUILDS = ['average', 'slim', 'athletic', 'average', 'heavy', 'average', 'slim'];
const YOUNG_FACES = ['oval', 'square', 'heart', 'round', 'long', 'broad'];
// Past these places in their lists, hair is grey or dyed and skin is dark.
const NATURAL_HAIR_COLORS = 6;
const LIGHT_SKINS = 4;

const usualHeightCm = ({ gender, ageGroup }) => (ageGroup === 'child' ? 128 : { male: 179, female: 167 }[gender]);

function hashOf(text) {
    let hash = 7;
    for (const letter of text) hash = (hash * 131 + letter.codePointAt(0)) % 1000003;
    return hash;
}

const nth = (list, place) => list[place % list.length];

/**
 * A look that suits a name, the same every time. `index` is the character's place in a cast:
 * neighbours differ in skin and hair, and no two of the first fourteen wear one colour.
 */
export function lookFor(name = '', given = {}) {
    const hints = hintsIn(name);
    const gender = given.gender ?? hints.gender;
    const ageGroup = given.ageGroup ?? hints.ageGroup;
    const seed = hashOf(name.toLowerCase());
    const index = given.index ?? seed;
    const isChild = ageGroup === 'child';
    const isElder = hints.isElder && !isChild;
    const wardrobe = WARDROBES[isChild ? { male: 'boy', female: 'girl' }[gender] : gender];
    const cloth = nth(CLOTHING_COLORS, index);
    const skin = (index * 3 + 1) % SKIN_COLORS.length;
    const isLight = skin < LIGHT_SKINS;
    const hair = isElder
        ? NATURAL_HAIR_COLORS + (seed % 2)
        : (index + (seed >> 3)) % (isLight ? NATURAL_HAIR_COLORS : 2);
    return {
        heightCm: usualHeightCm({ gender, ageGroup }) + (seed % 13) - 6,
        gender,
        bodyType: isChild ? 'average' : nth(BUILDS, index),
        ageGroup,
        hairColor: HAIR_COLORS[hair].value,
        skinColor: SKIN_COLORS[skin].value,
        eyeColor: EYE_COLORS[(seed >> 2) % (isLight ? EYE_COLORS.length : 3)].value,
        clothingColor: cloth.value,
        hairStyle: isElder ? { male: 'balding', female: 'bun' }[gender] : nth(wardrobe.hair, index),
        outfit: (!isChild && TAILORED[cloth.label]) || nth(wardrobe.outfits, index),
        face: isElder ? 'aged' : nth(YOUNG_FACES, index),
        beard: gender === 'male' && !isChild && index % 3 === 2,
    };
}

/** A look with some settings changed, and those that follow from them: a child is small, and has no beard. */
export function changedLook(look, changes) {
    const changed = { ...look, ...changes };
    if (changed.ageGroup !== look.ageGroup) changed.heightCm = usualHeightCm(changed);
    const isAnotherPerson = changed.ageGroup !== look.ageGroup || changed.gender !== look.gender;
    return isAnotherPerson ? { ...changed, beard: false } : changed;
}

/** The fields of a new character object, standing at ease. */
export const newCharacter = ({ name = 'Character', look = lookFor(name), castMemberId = null } = {}) => ({
    kind: 'character',
    name,
    look,
    castMemberId,
    poseId: 'stand',
    poseMirrored: false,
    poseAdjust: null,
    expressionPreset: 'neutral',
    expressionCustom: null,
    lookAt: null,
});
