import Refusal from 'storyboard-core/project/Refusal.js';
import { isSharedDatabase } from '../../config/database.js';
import { endAllLeases, endJob, leaseJob, setLease, waitingJobs } from '../../repository/generationRepository.js';
import { findUser } from '../../repository/userRepository.js';
import { Problem } from '../problems.js';

const JOBS_AT_ONCE = 4;
const LEASE_MS = 20_000;
const POLL_MS = 2000;
// A job that keeps dying with its process may be what kills it.
const MOST_ATTEMPTS = 3;

/** Works the queue in the database. A job whose process died is taken up again when its lease runs out. */
export function createJobRunner({ db, log, assets, generator, announce }) {
    const stopping = new AbortController();
    const running = new Set();
    let looking = Promise.resolve();
    let poll;
    const report = (err) => log.error({ err }, 'The prop generator failed');

    async function make(job) {
        if (job.attempts > MOST_ATTEMPTS) throw new Refusal('The server was interrupted while making this. Try again.');
        const { bytes, ...description } = await generator.make(job.prompt, stopping.signal);
        const user = await findUser(db, job.userId);
        if (!user) throw new Refusal('The account was deleted.');
        return { ...description, assetId: await assets.store(user, undefined, Buffer.from(bytes)) };
    }

    async function run(job) {
        announce(job);
        const heartbeat = setInterval(() => setLease(db, job, Date.now() + LEASE_MS).catch(report), LEASE_MS / 4);
        const outcome = await make(job).catch((error) => {
            if (stopping.signal.aborted) return null;
            if (error instanceof Refusal || error instanceof Problem) return { error: error.message };
            report(error);
            return { error: 'Something went wrong on the server.' };
        });
        clearInterval(heartbeat);
        if (!outcome) return setLease(db, job, 0);
        const ended = await endJob(db, job, outcome.error ? 'failed' : 'done', outcome);
        if (ended) announce(ended);
    }

    async function startWaitingJobs() {
        if (stopping.signal.aborted || running.size >= JOBS_AT_ONCE) return;
        for (const waiting of await waitingJobs(db, Date.now(), JOBS_AT_ONCE - running.size)) {
            const job = await leaseJob(db, waiting, Date.now() + LEASE_MS);
            if (!job) continue;
            const work = run(job)
                .then(wake, report)
                .finally(() => running.delete(work));
            running.add(work);
        }
    }

    function wake() {
        looking = looking.then(startWaitingJobs).catch(report);
    }

    return {
        wake,

        async start() {
            // With one process, any lease belonged to a run that was killed.
            if (!isSharedDatabase(db)) await endAllLeases(db);
            poll = setInterval(wake, POLL_MS);
            wake();
        },

        async stop() {
            clearInterval(poll);
            stopping.abort();
            await looking;
            await Promise.all(running);
        },
    };
}
