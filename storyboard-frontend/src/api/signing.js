import { sync } from '../storage/library.js';
import { revokeSession, tradeProof } from './auth.js';
import { currentSession, forgetSession, keepSession, useConnection } from './connection.js';
import { goLive } from './liveSession.js';
import { deleteMe } from './me.js';
import { chooseServer } from './serverAddress.js';

let goQuiet;

/** Ties syncing and the socket to a session, or to none. */
function follow(session) {
    goQuiet?.();
    goQuiet = session ? goLive(session) : undefined;
}

/** Keeps the app live as whoever is signed in, until the returned function is called. */
export function followSessions() {
    follow(currentSession());
    const unsubscribe = useConnection.subscribe(({ session }, before) => session !== before.session && follow(session));
    return () => {
        unsubscribe();
        follow(null);
    };
}

// If the server cannot be told, the token is still gone from here, and it expires there.
const revokeQuietly = (session) => session && revokeSession(session).catch(() => {});

export async function beginSession(address, { token, user }) {
    const previous = currentSession();
    await keepSession({ address, token, user });
    chooseServer(address);
    // A guest who signs in to the same server is closed by it.
    if (previous?.address !== address) revokeQuietly(previous);
}

export async function signIn(address, proof) {
    if (currentSession()) await sync.refresh();
    // The server hangs up on a guest as it signs them in, which must not read as a refusal.
    follow(null);
    try {
        await beginSession(address, await tradeProof(address, proof));
    } catch (error) {
        follow(currentSession());
        throw error;
    }
}

export async function signOut() {
    const session = currentSession();
    await forgetSession();
    revokeQuietly(session);
}

/** The person's own projects are first brought to this device, and stay there. */
export async function deleteAccount() {
    const session = currentSession();
    await sync.keepProjectsOnDevice();
    await forgetSession();
    try {
        await deleteMe(session);
    } catch (error) {
        await keepSession(session);
        throw error;
    }
}
