import { findProject, lockProject } from '../repository/projectRepository.js';
import { findShare } from '../repository/shareRepository.js';
import { problems } from './problems.js';

/** The user's role in `project`, if it covers `need`: view, edit or owner. A stranger learns nothing. */
export async function requireRole(db, user, project, need) {
    if (!project) throw problems.notFound();
    const isOwner = project.ownerId === user.id;
    const share = isOwner ? null : await findShare(db, { projectId: project.id, recipientId: user.id });
    if (!isOwner && !share) throw problems.notFound();
    if (project.deletedAt) throw problems.deleted();
    if (isOwner) return 'owner';
    if (share.status !== 'accepted') throw problems.revoked();
    if (need === 'owner') throw problems.ownerOnly();
    if (need === 'edit' && share.role !== 'edit') throw problems.readOnly();
    return share.role;
}

const projectFrom = (read) => async (db, user, projectId, need) => {
    const project = await read(db, projectId);
    return { ...project, role: await requireRole(db, user, project, need) };
};

/** The project with the user's `role` in it. */
export const projectFor = projectFrom(findProject);

/** The same, locked. Pushes and changes of rights all take this lock, so no push slips past a revocation. */
export const lockedProjectFor = projectFrom(lockProject);

/** A guest has the projects that they were invited to, and nothing of their own. */
export function requireAccount(user) {
    if (user.isGuest) throw problems.guest();
}
