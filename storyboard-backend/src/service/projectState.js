function mirrorOf({ storage, mirrorDueAt, mirrorReason }) {
    if (storage !== 'filehost') return null;
    if (mirrorReason) return { state: 'failed', reason: mirrorReason };
    return { state: mirrorDueAt === null ? 'current' : 'pending' };
}

/** What every answer about a project says. */
export function stateOf(project) {
    const { id, title, sceneCount, storage, format, version, savedAt, role, ownerId } = project;
    return { id, title, sceneCount, storage, format, version, savedAt, role, ownerId, mirror: mirrorOf(project) };
}
