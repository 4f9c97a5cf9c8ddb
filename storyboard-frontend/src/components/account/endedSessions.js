import { revokeSession } from '../../api/auth.js';
import { rememberedStore } from '../../utilities/rememberedStore.js';
import { vault } from '../../utilities/vault';

// A server that never answers again must not fill the keychain.
const MOST_KEPT = 5;

/** The `{ address, token }` of each sign-out that its server has not heard of yet. */
const endedSessions = rememberedStore('endedSessions', { sessions: [] }, vault);

const change = (sessionsFrom) => endedSessions.setState(({ sessions }) => ({ sessions: sessionsFrom(sessions) }));

async function revoke(session) {
    const isOver = await revokeSession(session).then(
        () => true,
        ({ status }) => status === 401,
    );
    if (isOver) await change((sessions) => sessions.filter(({ token }) => token !== session.token));
}

export const revokeEndedSessions = () => endedSessions.getState().sessions.forEach(revoke);

/** Has the server end a session: now, or else when the app next starts or finds a network. */
export async function endSession({ address, token }) {
    await change((sessions) => [...sessions, { address, token }].slice(-MOST_KEPT));
    revokeEndedSessions();
}
