import { create } from 'zustand';
import { rememberedStore } from '../../utilities/rememberedStore.js';

export const useCameraSettings = rememberedStore('camera', { thirds: false, safeAreas: false, choosesLens: false });

/** True while a move plays in the viewport, when its arrows would only be in the way. */
export const useIsMovePlaying = create(() => false);
