import { gridStep } from 'storyboard-core/project/units.js';
import { rememberedStore } from '../../utilities/rememberedStore.js';
import { useSettings } from '../../utilities/settings.js';

export const useEditorSettings = rememberedStore('editor', {
    snaps: true,
    // What a pinch does in the camera view: 'dolly' or 'zoom'.
    pinch: 'dolly',
    // The views whose gestures have been shown.
    hintedModes: [],
});

export const useUnits = () => useSettings(({ units }) => units);

/** The length that positions snap to, or 0 with snapping off. */
export function useGrid() {
    const units = useUnits();
    return useEditorSettings(({ snaps }) => snaps) ? gridStep(units) : 0;
}
