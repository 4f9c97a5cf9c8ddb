import { INDEX } from 'storyboard-core/project/ids.js';
import Refusal from 'storyboard-core/project/Refusal.js';

const DAY_MS = 24 * 60 * 60 * 1000;
export const KEPT_DAYS = 30;
export const POINT_INTERVAL_MS = 10 * 60 * 1000;
const RECENT_POINTS = 12;

export const daysLeft = (deletedAt) => Math.max(0, Math.ceil(KEPT_DAYS - (Date.now() - deletedAt) / DAY_MS));

const dayOf = ({ savedAt }) => new Date(savedAt).toDateString();

/** Of points sorted newest first: the latest few, and the last of each recent day. */
export function thinPoints(points, now) {
    return points.filter(
        (point, place) =>
            place < RECENT_POINTS ||
            (dayOf(point) !== dayOf(points[place - 1]) && now - point.savedAt < KEPT_DAYS * DAY_MS),
    );
}

/** A restore point is an index that is kept, and with it the snapshots that it names. */
export async function keepRestorePoint(replica) {
    const isKept = ({ updatedAt }) => replica.meta.points[0]?.savedAt === updatedAt;
    if (isKept(replica.meta) || !replica.meta.sceneCount) return;
    const { seq, meta, summaries } = await replica.checkpoint();
    if (isKept(meta)) return;
    const shotCount = Object.values(summaries).reduce((count, { shots }) => count + shots, 0);
    const point = { seq, savedAt: meta.updatedAt, sceneCount: meta.sceneCount, shotCount };
    replica.commit({ meta: { points: thinPoints([point, ...replica.meta.points], Date.now()) } });
}

/** The records, as they were at `point`, of the index and of each scene that has changed since. */
export async function partsChangedSince(replica, point) {
    const refuse = () => {
        throw new Refusal('This restore point is damaged. Nothing was changed; try another.');
    };
    const then = (await replica.folder.readIndex(point.seq)) ?? refuse();
    const now = await replica.checkpoint();
    const parts = {};
    for (const partId of replica.partIds) {
        const name = then.snapshots[partId];
        if (partId !== INDEX && name === now.snapshots[partId]) continue;
        parts[partId] = name ? ((await replica.folder.readSnapshot(name)).value ?? refuse()).records : {};
    }
    return parts;
}
