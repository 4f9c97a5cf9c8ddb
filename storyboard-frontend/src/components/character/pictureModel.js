import { DEFAULT_LOOK } from 'storyboard-core/catalogue/figures.js';

const MODELS = {
    male: { ...DEFAULT_LOOK, outfit: 'shirt' },
    female: { ...DEFAULT_LOOK, gender: 'female', heightCm: 167, hairStyle: 'bun', clothingColor: '#ab3a3a' },
};

/** The look that pose and expression pictures are drawn with. Few of them, so that the pictures stay cached. */
export const pictureModelFor = ({ gender }) => MODELS[gender];
