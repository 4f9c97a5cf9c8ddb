import { AppState, Platform } from 'react-native';

const REDRAWS_AFTER_MS = [50, 200, 600];

/** Outside the foreground, expo-gl on iOS runs nothing, and a call that needs an answer blocks until the app is back. */
export const isGlAsleep = () => Platform.OS === 'ios' && ['inactive', 'background'].includes(AppState.currentState);

/**
 * Asks for frames when a phone's surface may have lost its picture. It is resized on another thread, some time after
 * the layout event and without a word: iOS then empties it, and Android keeps the old size for one more frame.
 */
export function watchSurface(requestFrame) {
    let timers = [];
    const cancel = () => timers.forEach(clearTimeout);
    function redraw() {
        cancel();
        timers = REDRAWS_AFTER_MS.map((delay) => setTimeout(requestFrame, delay));
    }
    const listener = AppState.addEventListener('change', (state) => state === 'active' && redraw());
    return {
        resized: redraw,
        stop() {
            cancel();
            listener.remove();
        },
    };
}
