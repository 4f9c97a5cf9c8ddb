import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { pauseStills, resumeStills } from './stills.js';

/** Mounted once. iOS ends an app that uses GL in the background, so stills wait there. */
export default function StillStudio() {
    useEffect(() => {
        if (Platform.OS !== 'ios') return undefined;
        const listener = AppState.addEventListener('change', (state) =>
            state === 'active' ? resumeStills() : pauseStills(),
        );
        return () => listener.remove();
    }, []);
    return null;
}
