/** The records without which this one means nothing. */
export function parentIdsOf(record) {
    if (record.type === 'blocking') return [record.sceneId, record.shotId, record.objectId];
    return record.sceneId ? [record.sceneId] : [];
}

const DEPTHS = { scene: 0, blocking: 2 };

/** Less for a parent than for its children. */
export const depthOf = (record) => DEPTHS[record.type] ?? 1;
