import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { importedProject, takesByScene } from '../../tools/draft/draftedProject.js';
import { isBlocked } from '../../tools/draft/sightLines.js';
import { lineCrossings } from '../src/camera/axis.js';
import { draftScene } from '../src/camera/coverage/draftScene.js';
import { draftScenes } from '../src/camera/coverage/draftScenes.js';
import { mix } from '../src/camera/vectors.js';
import { newCharacter } from '../src/catalogue/figures.js';
import { newProp } from '../src/catalogue/props.js';
import { addObject } from '../src/project/objectEdits.js';
import Refusal from '../src/project/Refusal.js';
import { linesOf, scenesOf } from '../src/project/selectors.js';
import { runEdit } from '../src/project/transaction.js';
import { isClearSpot } from '../src/set/marks.js';
import { actor, draft, namesIn, poseGroup, takesOf } from './support/drafts.js';
import { anyStory, asFountain } from './support/screenplays.js';
import { workingScene } from './support/workingScene.js';

const SAMPLE = readFileSync(new URL('./screenplays/low-water.fountain', import.meta.url));

test('a script drafts the same each time', async () => {
    const withoutIds = (value) =>
        JSON.stringify(value, (key, field) => (/^id$|Ids?$|^lookAt$/.test(key) ? undefined : field));
    const board = async () =>
        takesByScene(await draft(SAMPLE))
            .flat()
            .map(({ camera, objects }) => [withoutIds(camera), objects.map(withoutIds).sort()]);
    // Ids are random, and an order that leans on them shows only now and then.
    const first = await board();
    for (let run = 0; run < 5; run++) assert.deepEqual(await board(), first);
});

test('any script gets valid shots that cover each line once, in order, and keep to the line', async () => {
    const property = fc.asyncProperty(anyStory, async (story) => {
        const parts = await draft(asFountain(story));
        takesByScene(parts).forEach((takes, place) => {
            assert.ok(takes.length >= 3 && takes.length <= 12);
            const lineIds = linesOf(parts, scenesOf(parts)[place].id).map(({ id }) => id);
            assert.deepEqual(
                takes.flatMap(({ camera }) => camera.lineIds),
                lineIds,
            );
            assert.ok(!lineCrossings(takes).includes(true));
        });
    });
    await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('a conversation opens on a master, and its reverses match', async () => {
    const [master, first, second] = (await takesOf('Ines and Tomas wait.')).map(({ camera }) => camera);
    assert.equal(master.subject.framing, 'group');
    assert.deepEqual([first.subject.framing, second.subject.framing], ['overShoulder', 'overShoulder']);
    assert.deepEqual([...first.subject.objectIds].reverse(), second.subject.objectIds);
    assert.equal(first.focalMm, second.focalMm);
});

test('voices stay off the set, unless the action shows their owner', async () => {
    const voices = 'PIA (O.S.)\nComing!\n\nANDERS (V.O.)\nIt was June.\n\nA VOICE\nHello?';
    for (const take of await takesOf(`Ines hears Pia. She thinks of Anders.\n\n${voices}`)) {
        assert.deepEqual(namesIn(take), ['INES', 'TOMAS']);
    }
    assert.deepEqual(namesIn((await takesOf(`Anders sorts the mail.\n\n${voices}`))[0]), ['ANDERS', 'INES', 'TOMAS']);
});

test('posture, expression and a held prop come from the text', async () => {
    const [master, ...later] = await takesOf('Ines sits, smiling. Tomas holds a lantern.');
    assert.equal(actor(master, 'INES').expressionPreset, 'happy');
    assert.deepEqual(
        [master, ...later].map((take) => poseGroup(take, 'INES')),
        ['sitting', 'sitting', 'sitting'],
    );
    assert.equal(master.objects.find(({ heldBy }) => heldBy).heldBy.characterId, actor(master, 'TOMAS').id);
});

test('a verb that the actor does not do leaves them standing', async () => {
    for (const action of [
        'Ines finds a squat tin.',
        'Ines would run.',
        'Ines doesn’t sit.',
        'Ines waits, and the cat sleeps.',
    ]) {
        assert.equal(poseGroup((await takesOf(action))[0], 'INES'), 'standing', action);
    }
});

test('walk-ons and crowds are cast, and someone who enters is not there before', async () => {
    const takes = await takesOf('A WAITER serves Ines. The crowd is quiet.\n\nTomas enters.', 'INT. BAR - NIGHT');
    assert.deepEqual(namesIn(takes[0]), ['CROWD 1', 'CROWD 2', 'CROWD 3', 'CROWD 4', 'INES', 'WAITER']);
    assert.ok(actor(takes[1], 'TOMAS').endMark);
});

test('people in a car stay in it', async () => {
    for (const take of await takesOf('Ines runs the light. Tomas stands his ground.', 'INT. CAR - DAY')) {
        assert.deepEqual(
            namesIn(take).map((name) => poseGroup(take, name)),
            ['sitting', 'sitting'],
        );
    }
});

test('what a person placed stays put, and their shots are never replaced', () => {
    const scene = workingScene();
    scene.edit((tx) => tx.update(tx.get('index', scene.sceneId), { heading: 'INT. DINING ROOM - DAY' }));
    const { id } = scene.edit(addObject, { ...newCharacter(), position: [0, 0, 0] });
    const drafting = (tx) => draftScene(tx, scene.sceneId, scene.take);
    scene.edit(drafting);
    for (const { objects } of scene.shotTakes) {
        assert.deepEqual(objects.find((object) => object.id === id).position, [0, 0, 0]);
        assert.ok(
            isClearSpot(
                objects.filter((object) => object.id !== id),
                [0, 0, 0],
            ),
        );
    }
    assert.throws(() => scene.edit(drafting), Refusal);
});

test('a set built by hand gets no second set', () => {
    const scene = workingScene();
    scene.edit(addObject, { ...newProp('chair'), position: [1, 0, 0] });
    scene.edit((tx) => draftScene(tx, scene.sceneId, scene.take));
    assert.deepEqual(
        scene.shotTakes.map(({ objects }) => objects.length),
        [1, 1, 1],
    );
});

test('a run of drafting is one undo group, and stops when it is cancelled', async () => {
    let parts = await importedProject(SAMPLE, 'Test');
    const groups = [];
    const running = new AbortController();
    const edit = (recipe, { group }) => {
        if (groups.push(group) === 2) running.abort();
        const outcome = runEdit(parts, recipe);
        parts = outcome.parts;
        return outcome;
    };
    const sceneIds = scenesOf(parts).map(({ id }) => id);
    const made = await draftScenes(sceneIds, { edit, withScenes: (_, work) => work(parts), signal: running.signal });
    assert.equal(made.scenes, 2);
    assert.equal(new Set(groups).size, 1);
    assert.equal(takesByScene(parts)[2].length, 0);
});

test('the sight line check flags a hidden subject, a lens inside a prop and a camera that looks away', async () => {
    const take = (await takesOf('Ines and Tomas wait.'))[1];
    const { camPosition, camRotation, subject } = take.camera;
    const withBoxAt = ([x, , z], side) => ({
        ...take,
        objects: [
            ...take.objects,
            { ...newProp('box'), id: 'box', position: [x, 0, z], rotation: [0, 0, 0], scale: [side, 6, side] },
        ],
    });
    assert.equal(isBlocked(take), false);
    assert.ok(isBlocked(withBoxAt(mix(camPosition, subject.positions[0], 0.7), 0.6)));
    assert.ok(isBlocked(withBoxAt(camPosition, 0.6)));
    assert.ok(isBlocked({ ...take, camera: { ...take.camera, camRotation: [0, camRotation[1] + 2, 0] } }));
});

const { SAMPLES_DIR } = process.env;

test(
    'a whole feature drafts with no empty scene or crossing, and few blocked shots',
    { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' },
    async () => {
        const scenes = takesByScene(await draft(readFileSync(`${SAMPLES_DIR}/screenplays/vikings.fdx`)));
        assert.equal(scenes.filter((takes) => takes.length >= 3).length, 115);
        assert.ok(!scenes.flatMap(lineCrossings).includes(true));
        // Casting rays at real meshes is slow, so every fourth shot stands for the rest.
        const judged = scenes.flat().filter((_, place) => place % 4 === 0);
        assert.ok(judged.filter(isBlocked).length < 0.02 * judged.length);
    },
);
