import { randomUUID } from 'node:crypto';
import { GENERATIONS_PER_DAY } from 'storyboard-core/project/generation.js';
import { writing } from '../../config/database.js';
import { addJob, chargedTimes, findJob, latestJob } from '../../repository/generationRepository.js';
import { Problem, problems } from '../problems.js';
import { builtInGenerator } from './builtInGenerator.js';
import { createJobRunner } from './jobRunner.js';
import { remoteGenerator } from './remoteGenerator.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const shown = ({ id, prompt, status, outcome }) => ({ id, prompt, status, ...JSON.parse(outcome ?? '{}') });

const guest = () => new Problem(403, 'guest', 'Sign in to generate props.');
const busy = () => new Problem(409, 'job_running', 'A prop is already being made. Wait for it to finish.');

function overQuota(waitMs) {
    const wait = `${Math.ceil(waitMs / 3_600_000)} h`;
    const message = `You have made ${GENERATIONS_PER_DAY} props in a day. The next can be made within ${wait}.`;
    return new Problem(429, 'daily_limit', message, { retryAfter: Math.ceil(waitMs / 1000) });
}

/** A generator is `{ kind, make(prompt, signal) }`. The settings choose one, unless `parts` brings its own. */
export function createGenerationService(parts) {
    const { db, settings, notifier } = parts;
    const generator = parts.generator ?? (settings.GENERATOR_URL ? remoteGenerator(settings) : builtInGenerator);
    const announce = (job) => notifier.tell([job.userId], 'job:update', shown(job));
    const { wake, start, stop } = createJobRunner({ ...parts, generator, announce });

    async function queue(trx, userId, prompt) {
        const now = Date.now();
        // Adding comes first: it shuts out this user's other requests while the day's jobs are counted.
        const job = await addJob(trx, { id: randomUUID(), userId, prompt, createdAt: now });
        if (!job) throw busy();
        const times = await chargedTimes(trx, userId, now - DAY_MS);
        if (times.length > GENERATIONS_PER_DAY) throw overQuota(times[0] + DAY_MS - now);
        return job;
    }

    return {
        start,
        stop,

        async request(user, prompt) {
            if (user.isGuest) throw guest();
            const job = await writing(db, (trx) => queue(trx, user.id, prompt));
            announce(job);
            wake();
            return shown(job);
        },

        async find(user, id) {
            const job = await findJob(db, id);
            if (job?.userId !== user.id) throw problems.notFound('job');
            return shown(job);
        },

        /** All that a device needs to catch up after it has missed events. */
        async overview(user) {
            const job = await latestJob(db, user.id);
            const { length: used } = await chargedTimes(db, user.id, Date.now() - DAY_MS);
            return { generator: generator.kind, remaining: GENERATIONS_PER_DAY - used, job: job ? shown(job) : null };
        },
    };
}
