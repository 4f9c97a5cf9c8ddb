import { Color } from 'three';

const light = (hex, strength = 1) => new Color(hex).multiplyScalar(strength);

/**
 * The light of each time of day, in linear colour. Sky and ground light fill the open air and `room` fills
 * whatever is under a ceiling; each has a soft key. `exposure` lifts the tones that a grade works from.
 */
export const DAYLIGHT = {
    day: {
        sunHeight: 0.76,
        sunColor: light('#fff1dc', 0.95),
        sunGlow: light('#fff0d0', 0.35),
        zenithColor: light('#5c97dc'),
        horizonColor: light('#dce8f0'),
        skyLight: light('#dbe8ff', 0.46),
        groundLight: light('#f0e2d0', 0.27),
        keyColor: light('#fff6ec', 0.3),
        roomLight: light('#f8f5f3', 0.46),
        roomKey: light('#fff5e8', 0.62),
        exposure: 1,
    },
    dawn: {
        sunHeight: 0.24,
        sunColor: light('#ffd2a6', 1.05),
        sunGlow: light('#ffc890', 0.7),
        zenithColor: light('#7592c8'),
        horizonColor: light('#f3d3c6'),
        skyLight: light('#c6d2fa', 0.43),
        groundLight: light('#e6d0d0', 0.2),
        keyColor: light('#ffe9e2', 0.27),
        roomLight: light('#dfe2f6', 0.33),
        roomKey: light('#ffebdc', 0.52),
        exposure: 0.88,
    },
    dusk: {
        sunHeight: 0.17,
        sunColor: light('#ffab66', 1.25),
        sunGlow: light('#ff9447', 0.9),
        zenithColor: light('#3f4a8a'),
        horizonColor: light('#e39c7e'),
        skyLight: light('#b4b2ea', 0.35),
        groundLight: light('#e0b8a8', 0.16),
        keyColor: light('#ffe2d0', 0.42),
        roomLight: light('#e8d6dc', 0.27),
        roomKey: light('#ffdfbe', 0.52),
        exposure: 0.78,
    },
    night: {
        sunHeight: 0.62,
        sunColor: light('#a9c4ff', 0.27),
        sunGlow: light('#b8c8f0', 0.035),
        zenithColor: light('#0a1128'),
        horizonColor: light('#26345a'),
        skyLight: light('#93abec', 0.1),
        groundLight: light('#8e9cd0', 0.055),
        keyColor: light('#d0d8f5', 0.3),
        roomLight: light('#d6cad2', 0.15),
        roomKey: light('#ffdcb4', 0.46),
        exposure: 0.58,
    },
    // The seamless ground of a catalogue picture.
    studio: {
        sunHeight: 1,
        sunColor: light('#fff8f0', 0.42),
        sunGlow: light('#000000'),
        zenithColor: light('#fffefd', 1.04),
        horizonColor: light('#fffefd', 1.04),
        skyLight: light('#f8faff', 0.58),
        groundLight: light('#fff8f2', 0.34),
        keyColor: light('#ffffff', 0.45),
        roomLight: light('#ffffff', 0.48),
        roomKey: light('#ffffff', 0.6),
        exposure: 1,
    },
};
