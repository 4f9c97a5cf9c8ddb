const withRecipient = (db) =>
    db('shares')
        .leftJoin('users', 'users.id', 'shares.recipientId')
        .select('shares.*', 'users.name', 'users.email', 'users.isGuest');

export const findShare = (db, fields) => db('shares').where(fields).first();

export const sharesOfProject = (db, projectId) => withRecipient(db).where({ projectId }).orderBy('createdAt');

export const acceptedSharesOf = (db, recipientId) => db('shares').where({ recipientId, status: 'accepted' });

export const recipientIdsOf = (db, projectId) =>
    db('shares').where({ projectId, status: 'accepted' }).pluck('recipientId');

export const addShare = (db, share) => db('shares').insert(share);

export const updateShares = (db, where, fields) => db('shares').where(where).update(fields);

export const deleteShares = (db, where) => db('shares').where(where).delete();
