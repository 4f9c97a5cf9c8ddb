import { CameraView } from 'expo-camera';
import { toRadians } from 'storyboard-core/camera/lens.js';

// expo-sensors leaves the attitude out of its web events, so the browser's own are used.

const mustAsk = () => Boolean(window.DeviceOrientationEvent?.requestPermission);

export async function canFollowCamera() {
    if (!(await CameraView.isAvailableAsync())) return false;
    // Safari knows no such permission, and sends no event until it has been asked.
    const isSilentUntilAsked = await navigator.permissions.query({ name: 'gyroscope' }).then(() => false, mustAsk);
    if (isSilentUntilAsked) return true;
    // A browser without sensors sends one empty event, or none.
    return new Promise((resolve) => {
        window.addEventListener('deviceorientation', ({ alpha }) => resolve(alpha !== null), { once: true });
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
