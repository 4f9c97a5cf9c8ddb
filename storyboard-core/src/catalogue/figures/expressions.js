/** The face's controls, each from 0 to 1. The baked heads hold a morph for each. */
export const FACE_SLIDERS = [
    { id: 'smile', name: 'Smile' },
    { id: 'frown', name: 'Frown' },
    { id: 'jawOpen', name: 'Open mouth' },
    { id: 'teeth', name: 'Show teeth' },
    { id: 'pucker', name: 'Round lips' },
    { id: 'smirk', name: 'Smirk' },
    { id: 'sneer', name: 'Wrinkle nose' },
    { id: 'browsUp', name: 'Raise brows' },
    { id: 'browsAngry', name: 'Angry brows' },
    { id: 'browsSad', name: 'Worried brows' },
    { id: 'oneBrow', name: 'Raise one brow' },
    { id: 'eyesWide', name: 'Widen eyes' },
    { id: 'squint', name: 'Squint' },
    { id: 'eyesClosed', name: 'Close eyes' },
];

const expression = (id, name, sliders) => ({ id, name, sliders });

export const EXPRESSIONS = [
    expression('neutral', 'Neutral', {}),
    expression('happy', 'Happy', { smile: 0.9, teeth: 0.6, squint: 0.25, browsUp: 0.25 }),
    expression('laughing', 'Laughing', {
        smile: 1,
        jawOpen: 0.6,
        teeth: 0.6,
        squint: 1,
        eyesClosed: 0.12,
        browsUp: 0.5,
    }),
    expression('talking', 'Talking', { jawOpen: 0.32, teeth: 0.35, browsUp: 0.3 }),
    expression('smirk', 'Smirk', { smirk: 1, oneBrow: 0.5, eyesClosed: 0.2 }),
    expression('sad', 'Sad', { frown: 0.85, browsSad: 1, eyesClosed: 0.3 }),
    expression('crying', 'Crying', { frown: 1, browsSad: 1, eyesClosed: 1, squint: 0.7, teeth: 0.6, jawOpen: 0.25 }),
    expression('worried', 'Worried', { browsSad: 0.9, browsUp: 0.2, frown: 0.35, eyesWide: 0.3, pucker: 0.2 }),
    expression('afraid', 'Afraid', { browsSad: 1, browsUp: 0.5, eyesWide: 1, frown: 0.7, teeth: 0.7, jawOpen: 0.35 }),
    expression('surprised', 'Surprised', { browsUp: 1, eyesWide: 0.9, jawOpen: 0.6, pucker: 0.65 }),
    expression('angry', 'Angry', { browsAngry: 1, frown: 0.65, squint: 0.35, sneer: 0.2 }),
    expression('shouting', 'Shouting', { browsAngry: 1, jawOpen: 1, teeth: 0.8, sneer: 0.5, frown: 0.2 }),
    expression('disgusted', 'Disgusted', { sneer: 1, frown: 0.8, squint: 0.7, browsAngry: 0.45, oneBrow: 0.3 }),
    expression('suspicious', 'Suspicious', {
        squint: 0.7,
        eyesClosed: 0.25,
        oneBrow: 1,
        browsAngry: 0.35,
        frown: 0.25,
    }),
    expression('asleep', 'Asleep', { eyesClosed: 1 }),
];

/** Custom sliders, where a character has them, stand in place of its preset. */
export const slidersOf = ({ expressionPreset, expressionCustom }) =>
    expressionCustom ?? (EXPRESSIONS.find(({ id }) => id === expressionPreset) ?? EXPRESSIONS[0]).sliders;
