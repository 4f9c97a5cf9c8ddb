import Constants from 'expo-constants';

/** Under `npm start`, the backend is on the computer that serves the app. */
export function nearbyServer(port) {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '');
    return host && port ? `http://${host}:${port}` : null;
}
