export const findUser = (db, id) => db('users').where({ id }).first();

export const saveUser = (db, user) => db('users').insert(user).onConflict('id').merge();

export async function deleteUser(db, id) {
    await db('sessions').where({ userId: id }).delete();
    await db('users').where({ id }).delete();
}

export const addSession = (db, session) => db('sessions').insert(session);

export const findSession = (db, tokenHash, now) =>
    db('sessions')
        .join('users', 'users.id', 'sessions.userId')
        .where({ tokenHash })
        .where('expiresAt', '>', now)
        .first('users.*', 'expiresAt');

export const extendSession = (db, tokenHash, expiresAt) => db('sessions').where({ tokenHash }).update({ expiresAt });

export const deleteSession = (db, tokenHash) => db('sessions').where({ tokenHash }).delete();

export const deleteExpiredSessions = (db, now) => db('sessions').where('expiresAt', '<=', now).delete();
