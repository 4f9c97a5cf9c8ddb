import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { sync } from '../storage/library.js';
import { rememberedStore } from './rememberedStore.js';
import { vault } from './vault';

/** `session` is `{ address, token, user }`. The token is kept with its server's address, and goes to no other. */
export const useSavedSession = rememberedStore('session', { session: null }, vault);

const useLastServer = rememberedStore('server', { address: null });

export const currentSession = () => useSavedSession.getState().session;

/** Under `npm start` the backend runs beside the development server. A served web app has it at its own origin. */
export function foundServer() {
    const port = process.env.EXPO_PUBLIC_BACKEND_PORT;
    if (Platform.OS === 'web') return port ? `http://${window.location.hostname}:${port}` : window.location.origin;
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    return host && port ? `http://${host}:${port}` : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');
}

export const suggestedServer = () => currentSession()?.address ?? useLastServer.getState().address ?? foundServer();

export function keepSession(session) {
    sync.disconnect();
    useLastServer.setState({ address: session.address === foundServer() ? null : session.address });
    return useSavedSession.setState({ session });
}

/** Sync stops first, so that nothing of this account's is sent as the next. Unsent work stays on the device. */
export function forgetSession() {
    sync.disconnect();
    return useSavedSession.setState({ session: null });
}
