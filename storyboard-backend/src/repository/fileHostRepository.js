export const findSealedHost = async (db, userId) => (await db('fileHosts').where({ userId }).first())?.sealed;

export const saveSealedHost = (db, userId, sealed) =>
    db('fileHosts').insert({ userId, sealed }).onConflict('userId').merge();

export const deleteHost = (db, userId) => db('fileHosts').where({ userId }).delete();
