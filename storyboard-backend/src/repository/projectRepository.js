const withMirror = (db) =>
    db('projects')
        .leftJoin('mirrors', 'mirrors.projectId', 'projects.id')
        .select('projects.*', 'mirrors.dueAt as mirrorDueAt', 'mirrors.reason as mirrorReason');

export const findProject = (db, id) => withMirror(db).where('projects.id', id).first();

/** Holds back other writers of this project until the transaction ends. */
export const lockProject = (db, id) => db('projects').where({ id }).forUpdate().first();

export const ownedProjects = (db, ownerId) => withMirror(db).where({ ownerId, deletedAt: null });

export const receivedProjects = (db, recipientId) =>
    withMirror(db)
        .join('shares', 'shares.projectId', 'projects.id')
        .where({ recipientId, status: 'accepted', deletedAt: null })
        .select('shares.role');

export async function countOwnedProjects(db, ownerId) {
    const { count } = await db('projects').where({ ownerId, deletedAt: null }).count({ count: '*' }).first();
    return count;
}

/** Does nothing if another request has just added it. */
export const addProject = (db, project) => db('projects').insert(project).onConflict('id').merge(['id']);

export const updateProject = (db, id, fields) => db('projects').where({ id }).update(fields);

/** The row stays, so that devices learn that the project was deleted rather than lost. */
export async function buryProject(db, id, now) {
    await updateProject(db, id, { deletedAt: now, title: '', sceneCount: 0, bytes: 0 });
    for (const table of ['records', 'pushes']) await db(table).where({ projectId: id }).delete();
}

export const findPush = (db, fields) => db('pushes').where(fields).first('version', 'savedAt');

export const addPush = (db, push) => db('pushes').insert(push);
