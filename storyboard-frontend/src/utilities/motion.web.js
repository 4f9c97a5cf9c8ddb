import { CameraView } from 'expo-camera';
import { toRadians } from 'storyboard-core/camera/lens.js';

// expo-sensors leaves the attitude out of its web events, so the browser's own are used.

const FIRST_EVENT_MS = 1000;
const mustAsk = () => Boolean(window.DeviceOrientationEvent?.requestPermission);

export async function canFollowCamera() {
    if (!(await CameraView.isAvailableAsync())) return false;
    return new Promise((resolve) => {
        // A browser without sensors sends one empty event. Safari sends none until it has been asked.
        const signal = AbortSignal.timeout(FIRST_EVENT_MS);
        window.addEventListener('deviceorientation', ({ alpha }) => resolve(alpha !== null), { signal });
        signal.addEventListener('abort', () => resolve(mustAsk()));
    });
}

export const askForMotion = async () => !mustAsk() || (await DeviceOrientationEvent.requestPermission()) === 'granted';

export function watchMotion(listener) {
    const watching = new AbortController();
    let attitude = null;
    const report = ({ timeStamp, acceleration }) => {
        const screenAngle = toRadians(window.screen.orientation.angle);
        if (attitude) listener({ time: timeStamp / 1000, attitude, screenAngle, acceleration });
    };
    const turn = (event) => {
        const [alpha, beta, gamma] = [event.alpha, event.beta, event.gamma].map(toRadians);
        if (event.alpha !== null) attitude = { alpha, beta, gamma };
        report(event);
    };
    window.addEventListener('deviceorientation', turn, { signal: watching.signal });
    window.addEventListener('devicemotion', report, { signal: watching.signal });
    return () => watching.abort();
}
