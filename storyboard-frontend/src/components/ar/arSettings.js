import { rememberedStore } from '../../utilities/rememberedStore.js';

// No library reports either. Most phones' main cameras are within 2 mm of this lens.
export const useArSettings = rememberedStore('ar', { heldHeight: 1.45, phoneLensMm: 26 });
