/** How far down the body a frame reaches. */
export const REACH = { head: 0, chest: 1, waist: 2, knees: 3, feet: 4 };

/**
 * From widest to tightest. A size holds the body as far as `reach`, leaving `top` and `bottom` of the frame clear,
 * or else hangs the frame from an `eyeLine`. `leastHeight(body)` keeps the sizes apart when a body is folded or
 * seen from above. `fullFrameMm` is the lens that a crew would reach for.
 */
export const SIZES = [
    {
        value: 'extremeWide',
        label: 'Extreme wide',
        caption: 'EWS',
        reach: REACH.feet,
        top: 0.5,
        bottom: 0.3,
        leastHeight: ({ stature }) => stature * 5,
        fullFrameMm: 21,
    },
    {
        value: 'wide',
        label: 'Wide',
        caption: 'WS',
        reach: REACH.feet,
        top: 0.28,
        bottom: 0.2,
        leastHeight: ({ stature }) => stature * 1.7,
        fullFrameMm: 24,
    },
    {
        value: 'full',
        label: 'Full',
        caption: 'FS',
        reach: REACH.feet,
        top: 0.09,
        bottom: 0.06,
        leastHeight: ({ torso }) => torso * 1.85,
        fullFrameMm: 32,
    },
    {
        value: 'mediumWide',
        label: 'Medium wide',
        caption: 'MWS',
        reach: REACH.knees,
        top: 0.08,
        bottom: 0,
        leastHeight: ({ torso }) => torso * 1.42,
        fullFrameMm: 35,
    },
    {
        value: 'medium',
        label: 'Medium',
        caption: 'MS',
        reach: REACH.waist,
        top: 0.08,
        bottom: 0,
        leastHeight: ({ torso }) => torso * 1.05,
        fullFrameMm: 50,
    },
    {
        value: 'mediumCloseUp',
        label: 'Medium close-up',
        caption: 'MCU',
        reach: REACH.chest,
        top: 0.07,
        bottom: 0,
        leastHeight: ({ torso, head }) => head * 1.3 + torso * 0.36,
        fullFrameMm: 65,
    },
    {
        value: 'closeUp',
        label: 'Close-up',
        caption: 'CU',
        eyeLine: 0.39,
        leastHeight: ({ head }) => head * 1.7,
        fullFrameMm: 85,
    },
    {
        value: 'extremeCloseUp',
        label: 'Extreme close-up',
        caption: 'ECU',
        eyeLine: 0.36,
        leastHeight: ({ head }) => head * 0.7,
        fullFrameMm: 100,
    },
];

export const sizeNamed = (value) => SIZES.find((size) => size.value === value);

/** `degrees` is how far above the subject's eyes the camera is, as the subject sees it. */
export const ANGLES = [
    { value: 'eye', label: 'Eye level', degrees: 0 },
    { value: 'high', label: 'High', degrees: 28 },
    { value: 'low', label: 'Low', degrees: -22 },
    { value: 'overhead', label: 'Overhead', degrees: 82 },
];

export const angleNamed = (value) => ANGLES.find((angle) => angle.value === value);
