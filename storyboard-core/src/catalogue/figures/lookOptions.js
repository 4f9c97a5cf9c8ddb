const options = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
const swatches = (values) => Object.entries(values).map(([label, value]) => ({ value, label }));

export const HEIGHT_CM = { min: 90, max: 220 };
export const GENDERS = options({ female: 'Female', male: 'Male' });
export const AGE_GROUPS = options({ adult: 'Adult', child: 'Child' });
export const BODY_TYPES = options({ slim: 'Slim', average: 'Average', athletic: 'Athletic', heavy: 'Heavy' });

export const HAIR_STYLES = options({
    parted: 'Side parting',
    tousled: 'Tousled',
    swept: 'Swept back',
    cropped: 'Cropped',
    curly: 'Curly',
    bob: 'Bob',
    long: 'Long',
    ponytail: 'Ponytail',
    bun: 'Bun',
    balding: 'Balding',
    bald: 'Bald',
});

export const OUTFITS = options({
    tshirt: 'T-shirt',
    shirt: 'Shirt',
    hoodie: 'Hoodie',
    suit: 'Suit',
    coat: 'Long coat',
    dress: 'Dress',
    tunic: 'Tunic',
});

export const FACES = options({
    oval: 'Oval',
    round: 'Round',
    square: 'Square',
    long: 'Long',
    heart: 'Heart',
    broad: 'Broad',
    aged: 'Aged',
});

export const SKIN_COLORS = swatches({
    Porcelain: '#f2cbb2',
    Fair: '#ebba98',
    Beige: '#e2ad87',
    Olive: '#cf9a6e',
    Tan: '#b97f55',
    Bronze: '#9e6a48',
    Brown: '#83523a',
    Deep: '#68412c',
});

export const HAIR_COLORS = swatches({
    Black: '#26201f',
    'Dark brown': '#46302a',
    Brown: '#70482f',
    Auburn: '#8e3f24',
    Ginger: '#c4692c',
    Blond: '#d8b068',
    Grey: '#96959a',
    White: '#e4e1dc',
    Blue: '#3c62a8',
    Pink: '#d9719c',
});

export const EYE_COLORS = swatches({
    Brown: '#6b4024',
    Dark: '#38241a',
    Hazel: '#8d7435',
    Green: '#4c8552',
    Blue: '#4382b8',
    Grey: '#7c8b96',
});

export const CLOTHING_COLORS = swatches({
    Blue: '#3d6a9c',
    Red: '#ab3a3a',
    Charcoal: '#3f4049',
    Mustard: '#cc9c3c',
    Green: '#437a55',
    Brown: '#7d5a3c',
    Purple: '#6f5291',
    White: '#e4e0d6',
    Orange: '#cc6d36',
    Navy: '#2f3f66',
    Teal: '#348b8e',
    Pink: '#d2869f',
    Olive: '#6f7441',
    Grey: '#8e939a',
});
