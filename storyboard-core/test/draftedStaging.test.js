import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bodyOf } from '../src/camera/body.js';
import { sightOf } from '../src/camera/obstruction.js';
import { bearing, groundDistance } from '../src/camera/vectors.js';
import { handMatrix } from '../src/catalogue/figures.js';
import { SETS } from '../src/catalogue/sets.js';
import { isSeatedOn, seatingIn } from '../src/set/resting.js';
import { TALK, actor, actorsIn, poseGroup, takesOf } from './support/drafts.js';

const pieceUnder = (take, name) =>
    seatingIn(take.objects).find((piece) => isSeatedOn(actor(take, name), piece))?.assetId ?? actor(take, name).poseId;
const subjectOf = (take) => take.objects.find(({ id }) => id === take.camera.subject.objectIds[0]);

test('actors sit and lie where the script says', async () => {
    const expected = [
        ['INT. LIVING ROOM', 'Ines and Tomas sit on the couch.', 'sofa', 'sofa'],
        ['INT. LIVING ROOM', 'Ines sits in the armchair. Tomas sits on the sofa.', 'armchair', 'sofa'],
        ['INT. LIVING ROOM', 'Ines sinks onto the sofa. Tomas sits in the armchair.', 'sofa', 'armchair'],
        ['INT. LIVING ROOM', 'Ines lies on the sofa. Tomas sits.', 'sofa', 'armchair'],
        ['INT. BEDROOM', 'Ines sits on the edge of the bed. Tomas sits on the floor by the bed.', 'bed', 'sit-floor'],
        ['INT. OFFICE', 'Ines types at her desk. Tomas sits.', 'office-chair', 'chair'],
        ['INT. OFFICE', 'Ines sits. Tomas sits behind his desk.', 'chair', 'office-chair'],
        ['INT. HOSPITAL ROOM', 'Ines is in bed. Tomas sits by the bed.', 'hospital-bed', 'chair'],
        ['INT. HOSPITAL ROOM', 'Ines is in bed. Tomas sits down and looks at the bed.', 'hospital-bed', 'chair'],
        ['INT. GREAT HALL', 'Ines sits on the throne. Tomas kneels.', 'throne', 'kneel'],
        ['EXT. PARK', 'Ines lies on the wet grass. Tomas sits on a bench.', 'lie-back', 'park-bench'],
        ['INT. KITCHEN', 'Ines eats at the table. Tomas sits on a stool.', 'chair', 'stool'],
    ];
    for (const [heading, action, ...pieces] of expected) {
        const [master] = await takesOf(action, heading);
        assert.deepEqual([pieceUnder(master, 'INES'), pieceUnder(master, 'TOMAS')], pieces, action);
    }
});

test('a place that the script named is left behind on standing up', async () => {
    const takes = await takesOf(`Ines sits on the floor.\n\nInes stands.\n\n${TALK}\nInes sits.`);
    assert.deepEqual([pieceUnder(takes[0], 'INES'), pieceUnder(takes.at(-1), 'INES')], ['sit-floor', 'chair']);
});

test('a booth is shared face to face, unless the script says side by side', async () => {
    const facings = async (action) =>
        actorsIn((await takesOf(action, 'INT. DINER'))[0]).map(({ rotation }) => rotation[1]);
    assert.equal(new Set(await facings('Ines and Tomas sit in a booth.')).size, 2);
    assert.equal(new Set(await facings('Ines sits. Tomas sits next to her.')).size, 1);
    assert.equal(new Set(await facings('Ines sits in a booth. Tomas sits next to her.')).size, 1);
});

test('on any set, no two actors take up the same room', async () => {
    const resting = fc.constantFrom(
        'sits',
        'lies down',
        'sits on the sofa',
        'lies on a bench',
        'sits by the bed',
        'sits on the floor',
        'stands',
    );
    const headingOf = ({ words, room }) => `${room ? 'INT' : 'EXT'}. ${words.split(', ')[0].toUpperCase()}`;
    const property = fc.asyncProperty(
        fc.constantFrom(...SETS),
        resting,
        resting,
        resting,
        async (set, first, second, later) => {
            for (const take of await takesOf(
                `Ines ${first}. Tomas ${second}.\n\n${TALK}\nTomas ${later}.`,
                headingOf(set),
            )) {
                const [a, b] = actorsIn(take);
                assert.ok(groundDistance(a.position, b.position) > 0.4);
            }
        },
    );
    await fc.assert(property, { seed: 11, numRuns: 40 });
});

test('actors who sit down keep their sides, so that the line does not put the camera behind them', async () => {
    for (const [heading, first, later] of [
        ['INT. LIVING ROOM', 'Ines sits in the armchair. Tomas sits on the sofa.', 'Ines sits on the sofa.'],
        ['EXT. PARK', 'Tomas sits. Ines stands.', 'Ines sits down.'],
        ['EXT. FOREST', 'Tomas and Ines wait.', 'They sit.'],
    ]) {
        for (const take of await takesOf(`${first}\n\n${TALK}\n${later}`, heading)) {
            const { position, rotation } = subjectOf(take);
            assert.ok(Math.cos(rotation[1] - bearing(position, take.camera.camPosition)) > -0.3, later);
        }
    }
});

test('staff stay on their feet, and no shot peers over the back of a booth', async () => {
    const takes = await takesOf('Ines sits in a booth.\n\nWAITRESS\nCoffee?\n\nINES\nPlease.', 'INT. DINER');
    for (const take of takes) {
        assert.deepEqual([poseGroup(take, 'INES'), actor(take, 'WAITRESS').poseId === 'sit'], ['sitting', false]);
        assert.ok(!sightOf(take, take.camera).isBehindFurniture(bodyOf(subjectOf(take), take)));
    }
    const [master] = takes;
    assert.ok(!sightOf(master, master.camera).hasForeground(bodyOf(actor(master, 'INES'), master)));
});

test('a sleeper sleeps until they wake or speak', async () => {
    const takes = await takesOf('Pia sleeps.\n\nINES\nHush.\n\nPia wakes.\n\nPIA\nWhat?', 'INT. BEDROOM');
    assert.deepEqual(
        takes.slice(0, 4).map((take) => actor(take, 'PIA').expressionPreset === 'asleep'),
        [true, true, false, false],
    );
});

test('an umbrella is held upright above the shoulder, in talk too, and is not shot through', async () => {
    for (const take of await takesOf('Ines holds an umbrella.', 'EXT. CEMETERY')) {
        const ines = actor(take, 'INES');
        const hand = handMatrix(ines, 'right', take).elements;
        assert.ok(hand[5] > 0.9 && hand[13] > bodyOf(ines, take).chest[1]);
        const { framing, objectIds } = take.camera.subject;
        assert.ok(framing !== 'overShoulder' || objectIds[1] !== ines.id);
    }
});
