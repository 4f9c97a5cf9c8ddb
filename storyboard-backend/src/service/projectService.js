import { writing } from '../config/database.js';
import * as projects from '../repository/projectRepository.js';
import { liveIdsOfType } from '../repository/recordRepository.js';
import { updateShares } from '../repository/shareRepository.js';
import { applyPush } from './applyPush.js';
import { readChangePage } from './changePage.js';
import { problems } from './problems.js';
import { stateOf } from './projectState.js';
import { lockedProjectFor, projectFor, requireAccount } from './rights.js';

export function createProjectService({ db, settings, assetFiles, notifier, mirrors }) {
    async function missingAssetsOf(projectId) {
        const wanted = await liveIdsOfType(db, projectId, 'asset');
        const stored = new Set(wanted.length ? await assetFiles.list(projectId) : []);
        return wanted.filter((hash) => !stored.has(hash));
    }

    async function createIfNew(trx, user, id) {
        if (await projects.findProject(trx, id)) return;
        requireAccount(user);
        if ((await projects.countOwnedProjects(trx, user.id)) >= settings.MAX_PROJECTS) {
            throw problems.tooLarge(`An account on this server holds at most ${settings.MAX_PROJECTS} projects.`);
        }
        await projects.addProject(trx, { id, ownerId: user.id, title: '', storage: 'cloud' });
    }

    async function order(trx, user, id, push) {
        if (push.version === 0) await createIfNew(trx, user, id);
        const before = await lockedProjectFor(trx, user, id, 'edit');
        const earlier = await projects.findPush(trx, { projectId: id, pushId: push.pushId });
        if (!earlier) {
            const isOnLatest = push.version === before.version && push.savedAt === before.savedAt;
            if (!isOnLatest) throw problems.conflict(before.version);
            await applyPush(trx, { project: before, user, push, maxBytes: settings.MAX_PROJECT_BYTES });
            if ([before.storage, push.storage].includes('filehost')) await mirrors.request(trx, id);
        }
        return { project: { ...(await projects.findProject(trx, id)), role: before.role }, earlier };
    }

    return {
        async list(user) {
            const owned = await projects.ownedProjects(db, user.id);
            const received = await projects.receivedProjects(db, user.id);
            return [...owned.map((project) => ({ ...project, role: 'owner' })), ...received].map(stateOf);
        },

        /** A push that was applied before gets the version that it made then, and writes nothing. */
        async push(user, id, push) {
            const { project, earlier } = await writing(db, (trx) => order(trx, user, id, push));
            if (project.version === 1) notifier.listChanged([project.ownerId]);
            await notifier.projectChanged(project);
            return { ...stateOf(project), ...earlier, missingAssets: await missingAssetsOf(id) };
        },

        async changes(user, id, { since, savedAt, cursor }) {
            const answer = await db.transaction(async (trx) => {
                const project = await projectFor(trx, user, id, 'view');
                // A version that this history never had means that the server was restored or refilled.
                const isReset =
                    since > 0 && !(await projects.findPush(trx, { projectId: id, version: since, savedAt }));
                const page = await readChangePage(trx, id, { since: isReset ? 0 : since, cursor });
                return { ...stateOf(project), isReset, ...page };
            });
            return { ...answer, missingAssets: await missingAssetsOf(id) };
        },

        /** The owner deletes the project. Anyone else leaves it. */
        async remove(user, id, { version } = {}) {
            const project = await writing(db, async (trx) => {
                const found = await lockedProjectFor(trx, user, id, 'view');
                if (found.role !== 'owner') {
                    await updateShares(trx, { projectId: id, recipientId: user.id }, { status: 'revoked' });
                    return found;
                }
                if (version !== undefined && version !== found.version) throw problems.conflict(found.version);
                await projects.buryProject(trx, id, Date.now());
                if (found.storage === 'filehost') await mirrors.request(trx, id);
                return found;
            });
            const isDeleted = project.role === 'owner';
            if (isDeleted) await assetFiles.removeAll(id);
            notifier.listChanged(isDeleted ? await notifier.membersOf(project) : [user.id, project.ownerId]);
        },
    };
}
