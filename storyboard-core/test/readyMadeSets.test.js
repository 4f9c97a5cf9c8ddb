import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Box3, Vector3 } from 'three';
import { newCharacter } from '../src/catalogue/figures.js';
import { buildProp, propById } from '../src/catalogue/props.js';
import { SETS, objectsOfSet, setById, setFor } from '../src/catalogue/sets.js';
import { addObject } from '../src/project/objectEdits.js';
import { newShot } from '../src/project/setupEdits.js';
import { outlineOf, toWorld } from '../src/set/footprint.js';
import { isClearSpot, seatMarks, standingMarks } from '../src/set/marks.js';
import { replaceSet } from '../src/set/readyMade.js';
import { workingScene } from './support/workingScene.js';

// Bars and shutters are set into the wall.
const WALL_HALF = 0.08;

const propsOf = (set) => objectsOfSet(set, 'day').filter(({ kind }) => kind === 'prop');
const boxesOf = (piece) =>
    propById(piece.assetId).boxes.map(({ min, max }) => {
        const corners = [min, max, [min[0], min[1], max[2]], [max[0], max[1], min[2]]];
        const scaled = corners.map((corner) => corner.map((value, axis) => value * piece.scale[axis]));
        return new Box3().setFromPoints(scaled.map((corner) => new Vector3(...toWorld(piece, corner))));
    });
const choose = (scene, id) => scene.edit(replaceSet, scene.take, setById(id));

test('every set builds into valid records, and has a key light at night', () => {
    for (const set of SETS) {
        const scene = workingScene();
        choose(scene, set.id);
        assert.equal(scene.take.objects.length, objectsOfSet(set, 'day').length, set.id);
        for (const { assetId } of propsOf(set)) assert.ok(buildProp(assetId, 'far').solid.index.count, assetId);
        assert.ok(
            objectsOfSet(set, 'night').some(({ name }) => name === 'Key light'),
            set.id,
        );
    }
});

test('every set has six clear marks, and seats if its actors start seated', () => {
    for (const set of SETS) {
        const objects = objectsOfSet(set, 'day');
        const clear = standingMarks(objects, 6).filter(({ position }) => isClearSpot(objects, position));
        assert.equal(clear.length, 6, set.id);
        if (set.isSeated) assert.ok(seatMarks(objects).length >= 4, set.id);
    }
});

test('no furniture stands outside its room or inside other furniture', () => {
    const faults = SETS.filter(({ room }) => room).flatMap((set) => {
        const pieces = propsOf(set).filter(({ assetId }) => !propById(assetId).opening);
        const [halfWidth, halfDepth] = set.room.size.map((length) => length / 2 + WALL_HALF);
        const outside = pieces.filter((piece) =>
            outlineOf(piece).some(([x, , z]) => Math.abs(x) > halfWidth || Math.abs(z) > halfDepth),
        );
        // The boxes are coarse, and a chair tucks under its table.
        const cores = pieces.map((piece) =>
            boxesOf(piece)
                .map((box) => box.expandByScalar(-0.08))
                .filter((box) => !box.isEmpty()),
        );
        const meet = (a, b) => cores[a].some((box) => cores[b].some((other) => box.intersectsBox(other)));
        const inside = pieces.filter((_, a) => pieces.some((__, b) => a !== b && meet(a, b)));
        return [...outside, ...inside].map(({ assetId, position }) => `${set.id}: ${assetId} at ${position}`);
    });
    assert.deepEqual(faults, []);
});

test('a heading chooses the set of its most particular word', () => {
    const expected = {
        'INT. HOUSE - KITCHEN - DAY': 'kitchen',
        'INT. HOSPITAL ROOM - NIGHT': 'hospital-room',
        'INT. HOSPITAL CORRIDOR': 'corridor',
        'INT. UPSTAIRS HALLWAY - DUSK': 'hallway',
        'EXT. HOSPITAL - DAY': 'street',
        'INT. ODA’S CAR / DRIVING - DAY': 'car',
        'INT. NIGHT TRAIN': 'carriage',
        'INT. WOODS - DAWN': 'forest',
        'ИНТ. КУХНЯ - ДЕНЬ': 'kitchen',
        'INT. POLICE STATION - INTERROGATION ROOM': 'interrogation-room',
        'INT. OFFICE - CONFERENCE ROOM': 'meeting-room',
        'INT. DINER - NIGHT': 'diner',
        'EXT. DINER - NIGHT': 'street',
        'EXT. CEMETERY - DAY': 'cemetery',
        'EXT. DOCKS - DUSK': 'harbour',
        'INT. SOMEWHERE': 'plain-room',
        'EXT. SOMEWHERE': 'open-ground',
        '': 'open-ground',
    };
    for (const [heading, id] of Object.entries(expected)) assert.equal(setFor(heading).id, id, heading);
});

test('a new set moves the actors in its way, in every shot, and leaves the others', () => {
    const scene = workingScene();
    for (const position of [
        [0, 0, 0],
        [2, 0, 2],
        [30, 0, 0],
    ])
        scene.edit(addObject, { ...newCharacter(), position });
    scene.shotId = scene.edit(newShot).id;
    choose(scene, 'dining-room');
    const { objects } = scene.shotTakes[0];
    const actors = objects.filter(({ kind }) => kind === 'character');
    const scenery = objects.filter((object) => !actors.includes(object));
    assert.deepEqual(
        actors.map(({ position }) => isClearSpot(scenery, position)),
        [true, true, true],
    );
    assert.ok(actors.some(({ position }) => position.join() === '2,0,2'));
    assert.equal(scene.setup, undefined);
});
