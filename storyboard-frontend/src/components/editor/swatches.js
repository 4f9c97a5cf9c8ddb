const swatches = (colors) => Object.entries(colors).map(([label, value]) => ({ label, value }));

export const PAINT_COLORS = swatches({
    Original: null,
    White: '#f2f0eb',
    Cream: '#e6d8bc',
    Sage: '#a3b39a',
    'Pale blue': '#a5bfd1',
    Oak: '#b98d5c',
    Walnut: '#64432c',
    Grey: '#8b8d92',
    Black: '#232326',
    Red: '#b3302c',
    Orange: '#dd7a2e',
    Yellow: '#e5bf45',
    Green: '#3f7a4b',
    Teal: '#2b7f82',
    Blue: '#31569b',
    Purple: '#6a4590',
    Pink: '#df9bb0',
});

export const LIGHT_COLORS = swatches({
    Candle: '#ffa857',
    Tungsten: '#ffd9a8',
    'Warm white': '#fff4e5',
    Daylight: '#ffffff',
    Moonlight: '#a9c4ff',
    Fluorescent: '#dcffe6',
    Red: '#ff3b30',
    Magenta: '#ff4fd0',
    Blue: '#3d6bff',
    Green: '#3dff7a',
});

export const GROUND_COLORS = swatches({
    Studio: null,
    Grass: '#6f8f4e',
    Earth: '#7d6245',
    Sand: '#d9c398',
    Concrete: '#a3a19c',
    Asphalt: '#48494d',
    Snow: '#f0f4f8',
    Water: '#4a7d9c',
});
