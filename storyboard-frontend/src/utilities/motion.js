import { Orientation, addOrientationChangeListener, getOrientationAsync } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { toRadians } from 'storyboard-core/camera/lens.js';

const INTERVAL_MS = 25;
const IOS_SCREEN_DEGREES = {
    [Orientation.LANDSCAPE_RIGHT]: 90,
    [Orientation.PORTRAIT_DOWN]: 180,
    [Orientation.LANDSCAPE_LEFT]: -90,
};

/** Whether there is a camera to look through and sensors to follow it. Only a browser can be asked about the camera. */
export const canFollowCamera = () => DeviceMotion.isAvailableAsync();

/** These sensors need no permission. The library's request is for the pedometer, which is not used. */
export const askForMotion = async () => true;

/** Calls `listener` with the readings that core's Tracker takes. Returns the function that stops it. */
export function watchMotion(listener) {
    // Android's events give the screen's turn. iOS's give the body's, which ignores a rotation lock.
    let iosDegrees = 0;
    const noteTurn = (orientation) => {
        iosDegrees = IOS_SCREEN_DEGREES[orientation] ?? 0;
    };
    getOrientationAsync().then(noteTurn);
    DeviceMotion.setUpdateInterval(INTERVAL_MS);
    const subscriptions = [
        addOrientationChangeListener(({ orientationInfo }) => noteTurn(orientationInfo.orientation)),
        DeviceMotion.addListener(({ rotation, acceleration, orientation }) => {
            // Android sends events before each of its sensors has spoken.
            if (!rotation || !acceleration) return;
            const screenAngle = toRadians(Platform.OS === 'ios' ? iosDegrees : orientation);
            listener({ time: acceleration.timestamp, attitude: rotation, screenAngle, acceleration });
        }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}
