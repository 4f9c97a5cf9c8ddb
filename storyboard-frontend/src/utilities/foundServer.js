import Constants from 'expo-constants';

/** Under `npm start` the backend runs beside the development server. A release build may be given an address. */
export function foundServer() {
    const port = process.env.EXPO_PUBLIC_BACKEND_PORT;
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    return host && port ? `http://${host}:${port}` : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');
}
