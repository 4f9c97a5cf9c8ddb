import { useEffect } from 'react';
import { AppState } from 'react-native';
import { pauseStills, resumeStills } from './stills.js';
import { isGlAsleep } from './watchSurface';

/** Mounted once. iOS ends an app that uses GL in the background, so stills wait there. */
export default function StillStudio() {
    useEffect(() => {
        const listener = AppState.addEventListener('change', () => (isGlAsleep() ? pauseStills() : resumeStills()));
        return () => listener.remove();
    }, []);
    return null;
}
