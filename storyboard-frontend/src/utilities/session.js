import { sync } from '../storage/library.js';
import { foundServer } from './foundServer';
import { rememberedStore } from './rememberedStore.js';
import { vault } from './vault';

/** `session` is `{ address, token, user }`. The token is kept with its server's address, and goes to no other. */
export const useSavedSession = rememberedStore('session', { session: null }, vault);

const useLastServer = rememberedStore('server', { address: null });

export const currentSession = () => useSavedSession.getState().session;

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
