const INCH = 0.0254;
const FOOT = 12 * INCH;

const METRES_PER = { mm: 0.001, cm: 0.01, m: 1, in: INCH, ft: FOOT };
const SPELLINGS = [
    [/feet|foot|['′’‘]/g, 'ft'],
    [/inches|inch|["″”“]/g, 'in'],
    [/,/g, '.'],
    [/[−–]/g, '-'],
    [/\s+/g, ' '],
];
const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const ONE_UNIT = new RegExp(`^${NUMBER} ?(mm|cm|m|in|ft)?$`);
const FEET_AND_INCHES = new RegExp(`^${NUMBER} ?ft ?${NUMBER} ?(?:in)?$`);

function formatImperial(metres) {
    const inches = Math.abs(metres) / INCH;
    const rounded = inches < 12 ? Number(inches.toFixed(1)) : Math.round(inches);
    const sign = metres < 0 && rounded ? '-' : '';
    return rounded < 12 ? `${sign}${rounded}"` : `${sign}${Math.floor(rounded / 12)}' ${rounded % 12}"`;
}

/** `units` is 'metric' or 'imperial': "1.75 m", or 5' 9". */
export function formatLength(metres, units) {
    if (!Number.isFinite(metres)) return '∞';
    if (units === 'imperial') return formatImperial(metres);
    return `${Number(metres.toFixed(Math.abs(metres) < 0.1 ? 3 : 2))} m`;
}

/** Metres, or null if the text is no length. Any unit may be typed; a bare number is metres or feet. */
export function parseLength(text, units) {
    const spelled = SPELLINGS.reduce((result, spelling) => result.replace(...spelling), text.toLowerCase()).trim();
    const sign = spelled.startsWith('-') ? -1 : 1;
    const unsigned = spelled.replace(/^[-+] ?/, '');
    const [, feet, inches] = FEET_AND_INCHES.exec(unsigned) ?? [];
    if (feet) return sign * (feet * FOOT + inches * INCH);
    const [, amount, unit = units === 'imperial' ? 'ft' : 'm'] = ONE_UNIT.exec(unsigned) ?? [];
    return amount ? sign * amount * METRES_PER[unit] : null;
}

const ROUND_METRES = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const ROUND_FEET = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** The longest round length that fits in `metres`, for a scale bar. */
export function roundLengthWithin(metres, units) {
    const lengths = units === 'imperial' ? ROUND_FEET.map((feet) => feet * FOOT) : ROUND_METRES;
    return lengths.filter((length) => length <= metres).pop() ?? lengths[0];
}

/** What positions snap to. */
export const gridStep = (units) => (units === 'imperial' ? FOOT / 3 : 0.1);
