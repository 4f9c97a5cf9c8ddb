import { rememberedStore } from '../../utilities/rememberedStore.js';

export const SPEEDS = [0.5, 1, 1.5, 2, 3, 4];

export const usePlaybackSettings = rememberedStore('playback', { speed: 1, runsOn: false });
