import { create } from 'zustand';
import { openScreen } from '../utilities/navigator.js';
import { createHttp } from './createHttp.js';
import { secrets } from './secrets';

const SECRET_NAME = 'session';

/** `session` is `{ address, token, user }`, or null. `socket` lives as long as it does. */
export const useConnection = create(() => ({ session: null, socket: null, isOnline: false }));

export const currentSession = () => useConnection.getState().session;

/** A keychain that cannot be read, as after a restored backup, means signed out. */
export async function restoreSession() {
    const session = await secrets
        .read(SECRET_NAME)
        .then(JSON.parse)
        .catch(() => null);
    useConnection.setState({ session });
}

export async function keepSession(session) {
    await secrets.write(SECRET_NAME, JSON.stringify(session));
    useConnection.setState({ session });
}

export async function forgetSession() {
    useConnection.setState({ session: null });
    await secrets.erase(SECRET_NAME);
}

export const http = createHttp({
    getSession: currentSession,
    onRefused(session) {
        // A late refusal of an earlier session says nothing about this one.
        if (session.token !== currentSession()?.token) return;
        forgetSession();
        openScreen('SignIn', { wasSignedOut: true });
    },
});
