import { Color } from 'three';

// One muted palette for everything, so that any props sit well together in a frame.
const MATT = {
    white: '#efede6',
    cream: '#e6dabd',
    linen: '#cfc3a8',
    sand: '#d3b987',
    straw: '#bfa25e',
    pine: '#c79f69',
    oak: '#a3744a',
    walnut: '#6f4a31',
    bark: '#57412f',
    leather: '#84502f',
    tan: '#c08a52',
    earth: '#6d5540',
    brick: '#a35b45',
    clay: '#bd7350',
    stone: '#9b978e',
    concrete: '#b7b4ac',
    slate: '#59616b',
    grey: '#7f8489',
    steel: '#b4bbc2',
    iron: '#45484e',
    black: '#232529',
    brass: '#c59f4a',
    red: '#b23f36',
    wine: '#78303a',
    orange: '#d97d35',
    yellow: '#e3b63f',
    pink: '#dfa09b',
    purple: '#6d5486',
    navy: '#33455f',
    blue: '#4677a6',
    sky: '#a3c2d6',
    water: '#5c9ab0',
    teal: '#4d8386',
    mint: '#a9cbb9',
    green: '#44774f',
    leaf: '#5f8f45',
    fir: '#35603f',
    olive: '#6a7044',
    pane: '#3c5266',
};
const GLOWING = {
    lamp: '#ffdf9b',
    flame: '#ff8f2b',
    ember: '#ffd45e',
    screen: '#8fc3e8',
    signal: '#ee4436',
    go: '#58d68a',
};
const SEE_THROUGH = { glass: '#b9d6e2' };
const SHADES = { '+': 1.3, '-': 0.62 };

export const hexOf = (name) => MATT[name] ?? GLOWING[name] ?? SEE_THROUGH[name];

/** 'main' is the prop's own colour, which a user may change. A trailing + or - lightens or darkens any paint. */
export function paintOf(paint, main) {
    const name = paint.replace(/[+-]$/, '');
    const hex = hexOf(name === 'main' ? main : name);
    if (!hex) throw new Error(`Unknown paint "${paint}"`);
    return {
        color: new Color(hex),
        shade: SHADES[paint.slice(-1)] ?? 1,
        isMain: name === 'main',
        glows: name in GLOWING,
        isGlass: name in SEE_THROUGH,
    };
}
