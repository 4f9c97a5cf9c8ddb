import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { newCharacter } from '../src/catalogue/figures.js';
import { newProp } from '../src/catalogue/props.js';
import * as objects from '../src/project/objectEdits.js';
import { revertPatches } from '../src/project/revert.js';
import { changeScene } from '../src/project/sceneEdits.js';
import * as setups from '../src/project/setupEdits.js';
import { duplicateShot, moveShot } from '../src/project/shotEdits.js';
import { isBlocked } from '../src/project/take.js';
import { applyChange, asEndOfMove } from '../src/set/changes.js';
import { newLight } from '../src/set/lights.js';
import { wallBetween } from '../src/set/rooms.js';
import { workingScene } from './support/workingScene.js';

const RUNS = { seed: 4, numRuns: 150 };

const KINDS = [
    newCharacter({ name: 'Ann' }),
    newLight('spot'),
    newProp('chair'),
    newProp('door'),
    wallBetween([0, 0, 0], [3, 0, 0]),
];

const storeShot = (scene) => (scene.shotId = scene.edit(setups.newShot).id);
const add = (scene, fields) => scene.edit(objects.addObject, fields).id;
const placesOf = (scene, id) => scene.shotTakes.map((take) => take.objects.find((o) => o.id === id)?.position[0]);
const moveTo = (scene, id, x) => scene.edit(objects.changeObject, id, { position: [x, 0, 0] });
const pictureOf = ({ camera: { camPosition, camRotation, focalMm }, objects: shown }) => ({
    camera: [camPosition, camRotation, focalMm],
    // A flag that was cleared shows the same as one never set, and an end mark stays with its own shot.
    objects: shown.map(({ hidden: _hidden, endMark: _endMark, ...object }) => object),
});

const anyOf = (list, n) => list[n % list.length];
const withObject =
    (act, accepts = () => true) =>
    (scene, step) => {
        const object = anyOf([...scene.take.objects, ...scene.take.hiddenObjects].filter(accepts), step.n);
        if (object) act(scene, object, step);
    };
const withShot = (act) => (scene, step) =>
    scene.shotTakes.length && act(scene, anyOf(scene.shotTakes, step.n).shotId, step);

/** What only ever changes the live setup. */
const REHEARSALS = {
    moveCamera: (scene, { at }) => scene.edit(applyChange, { camera: { camPosition: at } }),
    endCamera: (scene, { at }) => scene.edit(applyChange, asEndOfMove(scene.take, { camera: { camPosition: at } })),
    block: withObject((scene, { id }, { at }) => scene.edit(objects.changeObject, id, { position: at }), isBlocked),
    endMark: withObject(
        (scene, { id }, { at }) =>
            scene.edit(applyChange, asEndOfMove(scene.take, { objects: { [id]: { position: at } } })),
        isBlocked,
    ),
    hide: withObject((scene, { id, hidden }) => scene.edit(objects.changeObject, id, { hidden: !hidden })),
    discard: (scene) => scene.edit(setups.discardSetup),
};

const EDITS = {
    ...REHEARSALS,
    add: (scene, { n, at }) => add(scene, { ...anyOf(KINDS, n), position: at }),
    move: withObject((scene, { id }, { at }) => scene.edit(objects.changeObject, id, { position: at, name: 'Moved' })),
    duplicate: withObject((scene, { id }) => scene.edit(objects.duplicateObjects, [id], [1, 0])),
    onlyThisShot: withObject(
        (scene, { id }, { at }) => scene.edit(objects.keepChangeToShot, id, { position: at }),
        (object) => !isBlocked(object),
    ),
    toggleMoves: withObject(
        (scene, { id, moves }) => scene.edit(objects.setMovesBetweenShots, id, !moves),
        ({ kind }) => kind === 'prop',
    ),
    deleteFromShot: withObject((scene, { id }) => scene.edit(objects.deleteFromShot, id)),
    deleteFromScene: withObject((scene, { id }) => scene.edit(objects.deleteFromScene, id)),
    newShot: storeShot,
    update: (scene, { n }) => scene.edit(setups.updateShot, anyOf(['this', 'following', 'all'], n)),
    notes: (scene, { n }) => scene.edit(setups.changeShotDetails, { notes: `Take ${n}` }),
    look: withShot((scene, shotId) => !scene.setup && (scene.shotId = shotId)),
    deleteShot: withShot((scene, shotId) => (scene.shotId = scene.edit(setups.deleteShot, shotId))),
    duplicateShot: withShot((scene, shotId) => scene.edit((tx) => duplicateShot(tx, scene.sceneId, shotId))),
    reorder: withShot((scene, shotId, { n }) => scene.edit((tx) => moveShot(tx, scene.sceneId, shotId, n % 3))),
    night: (scene) => scene.edit((tx) => changeScene(tx, scene.sceneId, { timeOfDay: 'night' })),
};

const coordinate = fc.integer({ min: 0, max: 3 });
const runsOf = (edits) =>
    fc.array(
        fc.record({
            name: fc.constantFrom(...Object.keys(edits), ...['add', 'add', 'newShot'].filter((name) => edits[name])),
            n: fc.nat(11),
            at: fc.tuple(coordinate, coordinate, coordinate),
        }),
        { maxLength: 40, size: 'max' },
    );

/** Returns each step's patches. */
const play = (scene, steps) =>
    steps.map((step) => {
        scene.patches = [];
        EDITS[step.name](scene, step);
        return scene.patches;
    });

const revertAll = (scene, history) =>
    [...history].reverse().map((patches) => {
        scene.edit((tx) => revertPatches(tx, patches));
        return scene.patches;
    });

function sceneAfter(steps) {
    const scene = workingScene();
    play(scene, steps);
    return scene;
}

test('any run of edits undoes to the start, and redoes to the end', () => {
    const undoesAndRedoes = (steps) => {
        const scene = workingScene();
        const start = scene.parts;
        const history = play(scene, steps);
        const end = scene.parts;
        const undone = revertAll(scene, history);
        assert.deepEqual(scene.parts, start);
        revertAll(scene, undone);
        assert.deepEqual(scene.parts, end);
    };
    fc.assert(fc.property(runsOf(EDITS), undoesAndRedoes), RUNS);
});

test('no camera or actor move alters a stored shot', () => {
    const leavesShotsAlone = (building, rehearsing) => {
        const scene = sceneAfter(building);
        const stored = scene.shotTakes;
        play(scene, rehearsing);
        assert.deepEqual(scene.shotTakes, stored);
    };
    fc.assert(fc.property(runsOf(EDITS), runsOf(REHEARSALS), leavesShotsAlone), RUNS);
});

test('New shot and Update store exactly the live picture, and change no other shot', () => {
    const storesThePicture = (steps, updates) => {
        const scene = sceneAfter(steps);
        const live = scene.take;
        const before = scene.shotTakes;
        if (updates && live.shotId) scene.edit(setups.updateShot);
        else storeShot(scene);
        const isOther = ({ shotId }) => shotId !== scene.shotId;
        assert.equal(scene.setup, undefined);
        assert.deepEqual(pictureOf(scene.take), pictureOf(live));
        assert.deepEqual(scene.shotTakes.filter(isOther), before.filter(isOther));
    };
    fc.assert(fc.property(runsOf(EDITS), fc.boolean(), storesThePicture), RUNS);
});

test('nothing is left pointing at a deleted object or shot', () => {
    const leavesNoOrphans = (steps) => {
        const scene = sceneAfter(steps);
        const part = scene.parts[scene.sceneId];
        const blockings = Object.values(part).filter(({ type }) => type === 'blocking');
        const named = blockings.flatMap(({ shotId, objectId }) => [shotId, objectId]);
        for (const id of [...named, ...Object.keys(scene.setup?.blocking ?? {})]) assert.ok(part[id]);
    };
    fc.assert(fc.property(runsOf(EDITS), leavesNoOrphans), RUNS);
});

function threeShotsWith(fields) {
    const scene = workingScene();
    const id = add(scene, fields);
    const shotIds = [storeShot(scene), storeShot(scene), storeShot(scene)];
    scene.shotId = shotIds[1];
    return { scene, id };
}

test('an actor added later is absent from stored shots until applied to them', () => {
    const { scene } = threeShotsWith(newProp('chair'));
    const ann = add(scene, { ...KINDS[0], position: [2, 0, 0] });
    assert.deepEqual(placesOf(scene, ann), [undefined, undefined, undefined]);
    scene.edit(setups.updateShot, 'following');
    assert.deepEqual(placesOf(scene, ann), [undefined, 2, 2]);
});

test('deleting an actor who was never stored leaves the setup unchanged', () => {
    const { scene } = threeShotsWith(newProp('chair'));
    scene.edit(objects.deleteFromScene, add(scene, KINDS[0]));
    assert.equal(scene.setup, undefined);
});

test('applying to all shots copies what was just changed, but no camera and no end mark', () => {
    const { scene, id } = threeShotsWith(KINDS[0]);
    moveTo(scene, id, 4);
    scene.edit(setups.updateShot);
    const endMark = { position: [1, 0, 1], rotation: [0, 0, 0] };
    scene.edit(applyChange, { camera: { focalMm: 85 }, objects: { [id]: { poseId: 'wave', endMark } } });
    scene.edit(setups.updateShot, 'all');
    const kept = scene.shotTakes.map(({ camera, objects: [ann] }) => [camera.focalMm, ann.poseId, ann.endMark]);
    assert.deepEqual(placesOf(scene, id), [0, 4, 0]);
    assert.deepEqual(kept, [
        [35, 'wave', undefined],
        [85, 'wave', endMark],
        [35, 'wave', undefined],
    ]);
});

test('a set piece moves in every shot, until the change is kept to this one', () => {
    const { scene, id } = threeShotsWith(newProp('chair'));
    const [earlier] = scene.take.objects;
    moveTo(scene, id, 2);
    assert.deepEqual(placesOf(scene, id), [2, 2, 2]);
    assert.equal(objects.countShotsShowing(scene.parts, scene.sceneId, [id]), 3);
    scene.edit(objects.keepChangeToShot, id, earlier);
    assert.deepEqual(placesOf(scene, id), [0, 2, 0]);
    scene.edit(objects.setMovesBetweenShots, id, false);
    assert.deepEqual(placesOf(scene, id), [2, 2, 2]);
    scene.edit(objects.deleteFromShot, id);
    assert.deepEqual(placesOf(scene, id), [2, undefined, 2]);
});

test('moving an actor back to their mark leaves nothing to update', () => {
    const { scene, id } = threeShotsWith(KINDS[0]);
    moveTo(scene, id, 2);
    assert.ok(scene.setup);
    moveTo(scene, id, 0);
    assert.equal(scene.setup, undefined);
});

test("a shot's take is the same object until something that it shows changes", () => {
    const scene = workingScene();
    const [actorId, chairId] = [add(scene, KINDS[0]), add(scene, KINDS[2])];
    storeShot(scene);
    storeShot(scene);
    const keptBy = (change) => {
        const before = scene.shotTakes;
        change();
        return scene.shotTakes.map((take, place) => take === before[place]);
    };
    const edits = [
        () => moveTo(scene, actorId, 1),
        () => scene.edit(setups.updateShot),
        () => moveTo(scene, chairId, 1),
        () => scene.edit((tx) => changeScene(tx, scene.sceneId, { timeOfDay: 'night' })),
    ];
    assert.deepEqual(edits.map(keptBy), [
        [true, true],
        [true, false],
        [false, false],
        [false, false],
    ]);
});
