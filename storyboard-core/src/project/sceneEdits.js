import { INDEX, PROJECT_RECORD_ID, newId } from './ids.js';
import { claimOrderKeys, moveInOrder, sortedByOrder } from './order.js';

const DEFAULT_SCENE = {
    heading: '',
    number: '',
    numberFromScript: false,
    omitted: false,
    speakers: [],
    scriptIndex: null,
    styleId: null,
    styleIntensity: 100,
    timeOfDay: 'day',
    sunAngle: 0.7,
    groundColor: null,
    exportedAt: null,
};

const sortedScenes = (tx) => sortedByOrder(tx.list(INDEX, 'scene'));

export const emptyParts = () => ({ [INDEX]: {} });

export function startProject(tx, { title, sensor = 'ff35', aspect = 1.77, createdAt = Date.now() }) {
    const script = { scriptAssetId: null, scriptFormat: null };
    return tx.put({ id: PROJECT_RECORD_ID, type: 'project', title, createdAt, sensor, aspect, ...script });
}

export const changeProject = (tx, changes) => tx.update(tx.get(INDEX, PROJECT_RECORD_ID), changes);

/** Adds scenes at `index`, or at the end, and returns their records. */
export function addScenes(tx, sceneFields, index) {
    const scenes = sortedScenes(tx);
    const keys = claimOrderKeys(tx, scenes, index ?? scenes.length, sceneFields.length);
    return sceneFields.map((fields, place) =>
        tx.put({ ...DEFAULT_SCENE, ...fields, id: newId(), type: 'scene', order: keys[place] }),
    );
}

export const addScene = (tx, fields, index) => addScenes(tx, [fields], index)[0];

export const changeScene = (tx, sceneId, changes) => tx.update(tx.get(INDEX, sceneId), changes);

export const moveScene = (tx, sceneId, toIndex) => moveInOrder(tx, sortedScenes(tx), sceneId, toIndex);

export function deleteScene(tx, sceneId) {
    tx.list(sceneId).forEach((record) => tx.remove(record));
    tx.remove(tx.get(INDEX, sceneId));
}
