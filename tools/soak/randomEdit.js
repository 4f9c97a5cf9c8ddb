import { INDEX } from 'storyboard-core/project/ids.js';
import { changeObject, deleteFromScene, putObject } from 'storyboard-core/project/objectEdits.js';
import { addScene, changeScene, deleteScene, moveScene } from 'storyboard-core/project/sceneEdits.js';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import { newShot } from 'storyboard-core/project/setupEdits.js';
import { changeShot, removeShotRecords, writeBlocking } from 'storyboard-core/project/shotEdits.js';

const MAX_SCENES = 10;

export const assetRecord = (id, sizeBytes) => ({
    id,
    type: 'asset',
    assetType: 'image',
    source: 'device',
    name: 'Location',
    mimeType: 'image/jpeg',
    sizeBytes,
});

function editScene(tx, chance, cursor) {
    const { sceneId } = cursor;
    // No two edits write the same value, so that a lost one cannot hide behind another.
    const text = `Élan ${chance.fraction()}`;
    const position = [chance.fraction(), 0, chance.fraction()];
    const object = chance.pick(tx.list(sceneId, 'object'));
    const shot = chance.pick(tx.list(sceneId, 'shot'));
    const addProp = () =>
        putObject(tx, sceneId, { kind: 'prop', assetId: 'chair', name: text, moves: chance.happens(0.5) });
    const moveProp = object && (() => changeObject(tx, cursor, object.id, { position }));
    const edits = [
        addProp,
        addProp,
        moveProp,
        moveProp,
        () => newShot(tx, cursor),
        () => changeScene(tx, sceneId, { heading: text }),
        chance.happens(0.3) && (() => moveScene(tx, sceneId, 0)),
        chance.happens(0.3) && (() => deleteScene(tx, sceneId)),
        object && (() => deleteFromScene(tx, cursor, object.id)),
        shot && (() => changeShot(tx, sceneId, shot.id, { notes: text })),
        shot && chance.happens(0.5) && (() => removeShotRecords(tx, sceneId, shot.id)),
        shot && object && (() => writeBlocking(tx, { sceneId, shotId: shot.id, objectId: object.id }, { position })),
    ];
    chance.pick(edits.filter(Boolean))();
}

/** One of the things that a person does, through the app's own edits. */
export async function randomEdit(session, chance) {
    const scenes = scenesOf(session.store.getState().parts);
    if (chance.happens(0.1)) return chance.happens(0.7) ? session.undo() : session.redo();
    if (chance.happens(0.02)) {
        const bytes = Uint8Array.from({ length: 2000 }, () => chance.below(256));
        const hash = await session.putAsset(bytes);
        return session.edit('Add photo', (tx) => tx.put(assetRecord(hash, bytes.length)));
    }
    if (chance.below(MAX_SCENES * 4) < MAX_SCENES - scenes.length || !scenes.length) {
        return session.edit('Add scene', (tx) => addScene(tx, { heading: `INT. ${chance.fraction()}` }));
    }
    const cursor = { sceneId: chance.pick(scenes).id, personId: session.personId, shotId: null };
    return session.withScenes([cursor.sceneId], () =>
        session.edit('Edit scene', (tx) => tx.get(INDEX, cursor.sceneId) && editScene(tx, chance, cursor)),
    );
}

/** Tells `listener` of the patches of every edit made on this device, undo included. */
export function watchEdits(replica, listener) {
    const commitPatches = replica.commitPatches.bind(replica);
    replica.commitPatches = (patches) => {
        commitPatches(patches);
        listener(patches);
    };
}

/** How many of the assets that `records` name are not whole on the device. */
export async function countBrokenAssets(replica, records) {
    let count = 0;
    for (const { id, sizeBytes } of Object.values(records).filter(({ type }) => type === 'asset')) {
        if ((await replica.folder.readAsset(id))?.length !== sizeBytes) count += 1;
    }
    return count;
}
