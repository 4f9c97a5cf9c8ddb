import * as users from '../repository/userRepository.js';
import { sessionRoom } from './notifier.js';
import { problems } from './problems.js';
import { DAY_MS, newToken, sha256, userIdOf } from './tokens.js';

export const describeUser = ({ id, email = null, name = null, isGuest }) => ({
    id,
    email,
    name,
    isGuest: Boolean(isGuest),
});

export const userFor = (identity) => describeUser({ ...identity, id: userIdOf(identity) });

export function createSessionService({ db, settings, notifier }) {
    const lifetime = settings.SESSION_DAYS * DAY_MS;
    return {
        /** Only the token's hash is kept. */
        async start(user) {
            const token = newToken();
            await users.deleteExpiredSessions(db, Date.now());
            await users.saveUser(db, user);
            await users.addSession(db, { tokenHash: sha256(token), userId: user.id, expiresAt: Date.now() + lifetime });
            return { token, user };
        },

        /** A session in use is renewed at most twice a day. */
        async userOf(token) {
            const now = Date.now();
            const session = typeof token === 'string' && (await users.findSession(db, sha256(token), now));
            if (!session) throw problems.signedOut();
            if (session.expiresAt < now + lifetime - DAY_MS / 2) {
                await users.extendSession(db, sha256(token), now + lifetime);
            }
            return describeUser(session);
        },

        async end(token) {
            await users.deleteSession(db, sha256(token));
            notifier.hangUp(sessionRoom(sha256(token)));
        },
    };
}
