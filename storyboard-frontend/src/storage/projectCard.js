import { cachedByPart } from 'storyboard-core/project/selectors.js';
import { roleOf, saveStatusOf } from './saveStatus.js';

const countMarks = cachedByPart((marks) => Object.values(marks).flatMap(Object.keys).length);

/** What the Project list knows of a project without opening it. */
export function cardOf(replica) {
    const { title, sceneCount, storage, updatedAt, deletedAt, isToBeErased, isViewOnly, isExempt, link } = replica.meta;
    return {
        id: replica.id,
        remoteId: link?.remoteId ?? null,
        title,
        sceneCount,
        shotCount: replica.shotCount,
        freshShotCount: countMarks(replica.marks),
        storage,
        updatedAt,
        deletedAt,
        isToBeErased,
        isViewOnly,
        role: roleOf(replica),
        isExempt: Boolean(isExempt),
        saveStatus: saveStatusOf(replica),
    };
}

/** A project whose files are damaged or too new. It is listed, and its files are left alone. */
export const unreadableCard = (id, error) => ({
    id,
    remoteId: null,
    title: error.title ?? 'Unreadable project',
    sceneCount: 0,
    shotCount: 0,
    freshShotCount: 0,
    storage: 'local',
    updatedAt: Date.now(),
    role: 'view',
    isExempt: true,
    saveStatus: { state: 'failed', storage: 'local', reason: 'unreadable', detail: error.message },
    problem: error.message,
});
