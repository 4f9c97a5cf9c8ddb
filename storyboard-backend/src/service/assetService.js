import { findProject } from '../repository/projectRepository.js';
import { inMegabytes, problems } from './problems.js';
import { projectFor, requireAccount } from './rights.js';
import { sha256 } from './tokens.js';

/** An asset belongs to a project, or without one to its uploader. Knowing its hash grants nothing. */
export function createAssetService({ db, settings, assetFiles, notifier, mirrors, projects }) {
    async function requireRoom(scope, bytes) {
        const sizes = await Promise.all((await assetFiles.list(scope)).map((hash) => assetFiles.sizeOf(scope, hash)));
        if (sizes.reduce((sum, size = 0) => sum + size, bytes.length) <= settings.MAX_PROJECT_BYTES) return;
        throw problems.tooLarge(`A project’s files may take at most ${inMegabytes(settings.MAX_PROJECT_BYTES)}.`);
    }

    async function requireUploadRights(user, projectId) {
        if (projectId) await projectFor(db, user, projectId, 'edit');
        else requireAccount(user);
    }

    async function announceUpload(projectId) {
        const project = await findProject(db, projectId);
        // It was deleted while the file was being written.
        if (project.deletedAt) return assetFiles.removeAll(projectId);
        if (project.storage === 'filehost') await mirrors.request(db, projectId);
        await notifier.projectChanged(project);
    }

    async function readableScopes(user, projectId) {
        if (projectId) return [(await projectFor(db, user, projectId, 'view')).id];
        return [user.id, ...(await projects.list(user)).map(({ id }) => id)];
    }

    return {
        requireUploadRights,

        /** Resolves to the asset's key. */
        async store(user, projectId, bytes) {
            await requireUploadRights(user, projectId);
            const scope = projectId ?? user.id;
            const hash = sha256(bytes);
            if ((await assetFiles.sizeOf(scope, hash)) !== bytes.length) {
                await requireRoom(scope, bytes);
                await assetFiles.write(scope, hash, bytes);
            }
            if (projectId) await announceUpload(projectId);
            return hash;
        },

        async open(user, projectId, hash) {
            for (const scope of await readableScopes(user, projectId)) {
                const size = await assetFiles.sizeOf(scope, hash);
                if (size !== undefined) return { size, stream: assetFiles.stream(scope, hash) };
            }
            throw problems.notFound('file');
        },
    };
}
