import fc from 'fast-check';
import { INDEX } from '../../src/project/ids.js';
import { deleteFromScene, putObject } from '../../src/project/objectEdits.js';
import { addScene, changeScene, deleteScene, emptyParts, startProject } from '../../src/project/sceneEdits.js';
import { changeSetup, newShot } from '../../src/project/setupEdits.js';
import { removeShotRecords, writeBlocking } from '../../src/project/shotEdits.js';
import { runEdit } from '../../src/project/transaction.js';

const cursorIn = (sceneId) => ({ sceneId, personId: 'owner', shotId: null });

export const flat = (parts) => Object.assign({}, ...Object.values(parts));

/** A scene with a table, and a chair that its one shot remembers. */
export function sharedScene() {
    const { parts, result: ids } = runEdit(emptyParts(), (tx) => {
        startProject(tx, { title: 'Shared' });
        const scene = addScene(tx, {}).id;
        const chair = putObject(tx, scene, { kind: 'prop', name: 'Chair', moves: true }).id;
        const table = putObject(tx, scene, { kind: 'prop', name: 'Table' }).id;
        return { scene, chair, table, shot: newShot(tx, cursorIn(scene)).id };
    });
    return { parts, ids };
}

// An edit does nothing once what it needs is gone.
const needing = (names, recipe) => (tx, ids) =>
    tx.get(INDEX, ids.scene) && names.every((name) => tx.get(ids.scene, ids[name])) && recipe(tx, ids);

const change = (name, changes) => needing([name], (tx, ids) => tx.update(tx.get(ids.scene, ids[name]), changes));

const block = (state) =>
    needing(['shot', 'chair'], (tx, ids) =>
        writeBlocking(tx, { sceneId: ids.scene, shotId: ids.shot, objectId: ids.chair }, state),
    );

/** Each makes a `recipe(tx, ids)` for that scene. */
export const EDITS = {
    moveChair: (x) => change('chair', { position: [x, 0, 0] }),
    renameChair: (name) => change('chair', { name: String(name) }),
    moveTable: (x) => change('table', { position: [x, 0, 0] }),
    note: (text) => change('shot', { notes: String(text) }),
    placeInShot: (x) => block({ position: [x, 0, 0] }),
    turnInShot: (angle) => block({ rotation: [0, angle, 0] }),
    retitle: (text) => needing([], (tx, ids) => changeScene(tx, ids.scene, { heading: String(text) })),
    addProp: () => needing([], (tx, ids) => putObject(tx, ids.scene, { kind: 'prop', name: 'Lamp', moves: true })),
    newShot: () => needing([], (tx, ids) => newShot(tx, cursorIn(ids.scene))),
    zoom: (focalMm) => needing([], (tx, ids) => changeSetup(tx, cursorIn(ids.scene), { shot: { focalMm } })),
    deleteChair: () => needing(['chair'], (tx, ids) => deleteFromScene(tx, cursorIn(ids.scene), ids.chair)),
    deleteShot: () => needing(['shot'], (tx, ids) => removeShotRecords(tx, ids.scene, ids.shot)),
    deleteScene: () => needing([], (tx, ids) => deleteScene(tx, ids.scene)),
};

/** Any one of those edits, for fast-check. */
export const anyEdit = fc
    .tuple(fc.constantFrom(...Object.values(EDITS)), fc.integer({ min: 8, max: 10 }))
    .map(([make, value]) => make(value));
