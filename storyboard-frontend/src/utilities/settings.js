import { rememberedStore } from './rememberedStore.js';

export const useSettings = rememberedStore('settings', {
    storage: 'local',
    sensor: 'ff35',
    aspect: 1.77,
    units: 'metric',
});
