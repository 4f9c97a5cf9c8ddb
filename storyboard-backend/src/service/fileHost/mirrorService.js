import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isSharedDatabase } from '../../config/database.js';
import * as mirrors from '../../repository/mirrorRepository.js';
import { findProject } from '../../repository/projectRepository.js';
import { sha256 } from '../tokens.js';
import { removeProjectFolder, writeProjectFolder } from './projectFolder.js';
import { openWebDav, reasonOf } from './webDav.js';

const JOBS_AT_ONCE = 4;
const LEASE_MS = 60_000;
// Retries back off to this many times the usual delay.
const MAX_BACKOFF = 64;

/** Copies projects to file hosts, a little after they change. The queue is in the database, for any process to work. */
export function createMirrorService({ db, settings, log, assetFiles, notifier, fileHosts }) {
    const delay = settings.FILE_HOST_DELAY_MS;
    const stopping = new AbortController();
    const { signal } = stopping;
    setMaxListeners(0, signal);
    const jobs = new Set();
    let polling;
    const report = (err) => log.error({ err }, 'The file host queue failed');

    /** Resolves to the mirror's new fields. */
    async function copy(mirror, project) {
        const isWanted = project.storage === 'filehost' && !project.deletedAt;
        const host = await fileHosts.hostOf(project.ownerId);
        if (!host) return { reason: isWanted ? 'unlinked' : null, hostKey: null };
        const place = { dav: openWebDav(host, settings, signal), root: host.root, project };
        if (!isWanted) {
            await removeProjectFolder(place);
            return { reason: null, hostKey: null };
        }
        const hostKey = sha256(JSON.stringify([host.url, host.username, host.root]));
        await writeProjectFolder({ ...place, db, assetFiles, since: hostKey === mirror.hostKey ? mirror.version : 0 });
        return { reason: null, hostKey, version: project.version };
    }

    async function attempt(mirror) {
        try {
            return { ...(await copy(mirror, await findProject(db, mirror.projectId))), failures: 0, dueAt: null };
        } catch (err) {
            const reason = reasonOf(err) === 'private' ? 'refused' : reasonOf(err);
            if (signal.aborted) return { dueAt: Date.now() };
            log.warn({ projectId: mirror.projectId, reason, status: err.status, code: err.code }, 'A file host failed');
            const wait = delay * Math.min(2 ** mirror.failures, MAX_BACKOFF);
            return { reason, failures: mirror.failures + 1, dueAt: Date.now() + wait };
        }
    }

    async function run(mirror) {
        const { projectId } = mirror;
        const renew = () => mirrors.extendLease(db, projectId, Date.now() + LEASE_MS).catch(report);
        const heartbeat = setInterval(renew, LEASE_MS / 4);
        const outcome = await attempt(mirror);
        clearInterval(heartbeat);
        await mirrors.releaseMirror(db, mirror, { ...outcome, againAt: Date.now() + delay });
        const project = await findProject(db, projectId);
        const isNews = !outcome.reason || outcome.reason !== mirror.reason;
        if (isNews && !project.deletedAt) await notifier.projectChanged(project);
    }

    async function startDueJobs() {
        if (jobs.size >= JOBS_AT_ONCE) return;
        for (const projectId of await mirrors.dueMirrorIds(db, Date.now(), JOBS_AT_ONCE - jobs.size)) {
            const mirror = await mirrors.leaseMirror(db, projectId, Date.now(), Date.now() + LEASE_MS);
            if (!mirror) continue;
            const job = run(mirror)
                .catch(report)
                .finally(() => jobs.delete(job));
            jobs.add(job);
        }
    }

    async function poll() {
        while (!signal.aborted) {
            await startDueJobs().catch(report);
            // A finished job frees its place at once, so that a long queue drains at the hosts' pace.
            await Promise.race([sleep(Math.min(delay, 500), null, { signal }).catch(() => {}), ...jobs]);
        }
    }

    return {
        /** Call it in the transaction that makes the change, so that no kill can part the two. */
        request: (trx, projectId) => mirrors.requestMirror(trx, projectId, Date.now() + delay),

        async start() {
            // With one process, any lease belonged to a run that was killed.
            if (!isSharedDatabase(db)) await mirrors.endAllLeases(db);
            polling = poll();
        },

        async stop() {
            stopping.abort();
            await polling;
            await Promise.all(jobs);
        },
    };
}
