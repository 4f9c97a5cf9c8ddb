import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { newCharacter } from '../src/catalogue/figures.js';
import { addObject, putObject } from '../src/project/objectEdits.js';
import { revertPatches } from '../src/project/revert.js';
import { emptyParts, moveScene, startProject } from '../src/project/sceneEdits.js';
import { castOf, linesOf, objectsOf, projectOf, scenesOf, shotsOf } from '../src/project/selectors.js';
import { shotTake } from '../src/project/take.js';
import { runEdit } from '../src/project/transaction.js';
import { mergeNames, offeredCast } from '../src/screenplay/castChoices.js';
import { importScreenplay } from '../src/screenplay/importEdits.js';
import { newShotForLine, toggleLineInShot } from '../src/screenplay/lineShots.js';
import { revisionRows } from '../src/screenplay/previewRows.js';
import { readScreenplay } from '../src/screenplay/readScreenplay.js';
import { applyRevision } from '../src/screenplay/revisionEdits.js';
import { planRevision } from '../src/screenplay/revisionPlan.js';
import { copySet, duplicateScene } from '../src/screenplay/sceneCopies.js';
import { filterScenes, NO_FILTER, otherScenesAtLocation } from '../src/screenplay/sceneSearch.js';
import { anyStory, asFountain, storyOf } from './support/screenplays.js';

const said = (speaker, text) => ({ speaker, text });
const KITCHEN = {
    heading: 'INT. KITCHEN - DAY',
    lines: [said('ODA', 'You sold the boat.'), said('REN', 'Yes.'), said('ODA', 'To whom?'), said('REN', 'Yes.')],
};
const PIER = { heading: 'EXT. PIER - DUSK', lines: [{ text: 'An empty mooring, and a rope in the water.' }] };
const CAR = { heading: 'INT. CAR - NIGHT', lines: [said('MILLER', 'Drive north until the road ends.')] };
const SUPPER = { heading: 'INT. KITCHEN - NIGHT', lines: [{ text: 'The table is laid for three.' }] };
const SEA = { heading: 'EXT. SEA - DAWN', lines: [{ text: 'Nothing but swell.' }] };
const STORY = [KITCHEN, PIER, CAR, SUPPER, SEA];

const edited = (parts, recipe) => runEdit(parts, recipe).parts;
const cursorIn = (sceneId, shotId = null) => ({ sceneId, personId: 'me', shotId });
const headingsOf = (parts) => scenesOf(parts).map(({ heading, omitted }) => (omitted ? `(${heading})` : heading));

async function scriptOf(story) {
    const file = { name: 'story.fountain', bytes: strToU8(asFountain(story)) };
    return { file, screenplay: await readScreenplay(file.bytes) };
}

async function imported(story, choose = () => ({})) {
    const { file, screenplay } = await scriptOf(story);
    return edited(emptyParts(), (tx) => {
        startProject(tx, { title: 'Story' });
        importScreenplay(tx, screenplay, { file, ...choose(screenplay) });
    });
}

/** Every scene gets a chair, and every line a shot. */
const boarded = (parts) =>
    edited(parts, (tx) => {
        for (const { id } of scenesOf(parts)) {
            putObject(tx, id, { kind: 'prop', assetId: 'chair', name: 'Chair' });
            linesOf(parts, id).forEach((line) => newShotForLine(tx, cursorIn(id), line.id));
        }
    });

async function revised(parts, story) {
    const { file, screenplay } = await scriptOf(story);
    const plan = await planRevision(parts, screenplay);
    return {
        ...runEdit(parts, (tx) => applyRevision(tx, screenplay, plan, { file })),
        rows: revisionRows(screenplay, plan),
    };
}

const withoutEmptyParts = (parts) =>
    Object.fromEntries(Object.entries(parts).filter(([, part]) => Object.keys(part).length));

test('an import follows the choices, lights each scene, and gives the cast looks of their own', async () => {
    const parts = await imported(STORY, ({ characters }) => ({
        skipped: new Set([1]),
        cast: mergeNames(offeredCast(characters), 'MILLER', 'REN'),
    }));
    assert.deepEqual(
        scenesOf(parts).map(({ scriptIndex, timeOfDay }) => `${scriptIndex} ${timeOfDay}`),
        ['0 day', '2 night', '3 night', '4 dawn'],
    );
    const [oda, ren, ...others] = castOf(parts);
    assert.deepEqual([oda.name, ren.aliases, others], ['ODA', ['MILLER'], []]);
    assert.notDeepEqual(oda.look, ren.look);
    assert.equal(parts.index[projectOf(parts).scriptAssetId].name, 'story.fountain');

    const found = (filter, counts = {}) =>
        filterScenes(parts, counts, { ...NO_FILTER, ...filter }).map(({ displayNumber }) => displayNumber);
    assert.deepEqual(found({ memberId: ren.id }), ['1', '2']);
    assert.deepEqual(found({ text: 'kítchen night' }), ['3']);
    assert.deepEqual(found({ location: 'INT. KITCHEN', unboarded: true }, { [scenesOf(parts)[0].id]: 2 }), ['3']);
});

test('a second script adds its scenes and leaves the first as the project’s script', async () => {
    const first = await imported([KITCHEN]);
    const { file, screenplay } = await scriptOf([CAR, KITCHEN]);
    const parts = edited(first, (tx) => importScreenplay(tx, screenplay, { file }));
    assert.deepEqual(
        scenesOf(parts).map(({ scriptIndex }) => scriptIndex),
        [0, null, null],
    );
    assert.equal(projectOf(parts), projectOf(first));
    assert.deepEqual(
        castOf(parts).map(({ name }) => name),
        ['MILLER', 'ODA', 'REN'],
    );
});

test('a revision with scenes inserted, cut, renamed and moved loses nothing', async () => {
    const before = boarded(await imported(STORY));
    const [kitchen] = scenesOf(before);
    const rewritten = {
        ...KITCHEN,
        lines: [said('REN', 'Yes.'), said('ODA', 'You sold our boat.'), ...KITCHEN.lines.slice(1)],
    };
    const bank = { heading: 'INT. BANK - DAY', lines: [said('CLERK', 'Sign here.')] };
    const { parts, rows } = await revised(before, [
        SEA,
        rewritten,
        bank,
        { ...CAR, heading: 'INT. VAN - DAY' },
        SUPPER,
    ]);

    assert.deepEqual(
        rows.map(({ change }) => change),
        ['moved', 'changed', 'added', 'changed', 'cut'],
    );
    assert.deepEqual(headingsOf(parts), [
        SEA.heading,
        KITCHEN.heading,
        bank.heading,
        `(${PIER.heading})`,
        'INT. VAN - DAY',
        SUPPER.heading,
    ]);
    assert.deepEqual(
        scenesOf(parts).map(({ scriptIndex }) => scriptIndex),
        [0, 1, 2, null, 3, 4],
    );
    assert.deepEqual(
        shotsOf(parts, kitchen.id).map(({ linesChanged }) => linesChanged),
        [true, false, false, false],
    );
    const idsOf = (version) => linesOf(version, kitchen.id).map(({ id }) => id);
    assert.deepEqual(idsOf(parts).slice(1), idsOf(before));
    for (const { id } of scenesOf(before).slice(1)) assert.deepEqual(parts[id], before[id]);
    assert.ok(castOf(parts).some(({ name }) => name === 'CLERK'));

    const restored = await revised(parts, STORY);
    assert.deepEqual(
        headingsOf(restored.parts).filter((heading) => !heading.includes('BANK')),
        headingsOf(before),
    );
    assert.equal(scenesOf(restored.parts).length, 6);
});

test('the same script again changes nothing, even the order that a person chose', async () => {
    const parts = edited(boarded(await imported(STORY)), (tx) => moveScene(tx, scenesOf(tx.parts)[0].id, 3));
    const { patches, rows } = await revised(parts, STORY);
    assert.deepEqual([patches, rows], [[], []]);
});

test('any revision leaves the new script in order, keeps every shot and set, and is undone whole', () => {
    const drafts = fc.tuple(anyStory, anyStory).chain(([first, extra]) => {
        const pool = [...first, ...extra, ...first.map((scene) => ({ ...scene, lines: scene.lines.slice(1) }))];
        return fc.tuple(fc.constant(first), fc.shuffledSubarray(pool, { minLength: 1 }));
    });
    return fc.assert(
        fc.asyncProperty(drafts, async ([first, second]) => {
            const before = boarded(await imported(first));
            const { parts, patches } = await revised(before, structuredClone(second));
            const scenes = scenesOf(parts).filter(({ omitted }) => !omitted);
            assert.deepEqual(
                storyOf({ scenes: scenes.map((scene) => ({ ...scene, lines: linesOf(parts, scene.id) })) }),
                second,
            );
            assert.deepEqual(
                scenes.map(({ scriptIndex }) => scriptIndex),
                [...second.keys()],
            );
            for (const { id } of scenesOf(before)) {
                const textOf = (version, shot) =>
                    linesOf(version, id).find((line) => line.id === shot.lineIds[0])?.text;
                assert.deepEqual(objectsOf(parts, id), objectsOf(before, id));
                for (const shot of shotsOf(before, id)) {
                    assert.ok(parts[id][shot.id].linesChanged || textOf(parts, shot) === textOf(before, shot));
                }
            }
            assert.deepEqual(withoutEmptyParts(edited(parts, (tx) => revertPatches(tx, patches))), before);
        }),
        { seed: 7, numRuns: 80 },
    );
});

async function staged() {
    const parts = await imported(STORY);
    const { id: sceneId } = scenesOf(parts)[0];
    const lines = linesOf(parts, sceneId);
    const recipe = (tx) => {
        const place = (fields) => addObject(tx, cursorIn(sceneId), fields);
        const actors = castOf(parts)
            .slice(1)
            .map(({ id, name, look }, x) =>
                place({ ...newCharacter({ name, look, castMemberId: id }), position: [2 * x, 0, 0] }),
            );
        place({ kind: 'prop', assetId: 'chair', name: 'Chair', position: [0, 0, -3] });
        place({ kind: 'light', lightType: 'spot', name: 'Key', position: [0, 3, 3], aimAt: actors[0].id });
        const later = newShotForLine(tx, cursorIn(sceneId), lines[1].id).shot;
        newShotForLine(tx, cursorIn(sceneId, later.id), lines[0].id);
    };
    return { parts: edited(parts, recipe), sceneId, lines };
}

const subjectsOf = (parts, sceneId) =>
    shotsOf(parts, sceneId).map(({ subject }) => parts[sceneId][subject.objectIds[0]].name);

test('a line’s shot frames its speaker, keeps the script’s order, and takes its duration from its lines', async () => {
    const { parts, sceneId, lines } = await staged();
    assert.deepEqual(subjectsOf(parts, sceneId), ['ODA', 'REN']);
    const [first] = shotsOf(parts, sceneId);
    const toggled = edited(parts, (tx) => toggleLineInShot(tx, cursorIn(sceneId, first.id), lines[2].id))[sceneId][
        first.id
    ];
    assert.deepEqual([first.durationSec, toggled.durationSec, toggled.lineIds], [2, 3.5, [lines[0].id, lines[2].id]]);
});

test('a duplicate has its own objects and shots, which refer to each other', async () => {
    const { parts: before, sceneId } = await staged();
    const { parts, result: copy } = runEdit(before, (tx) => duplicateScene(tx, sceneId));
    assert.equal(scenesOf(parts)[1].id, copy.id);
    assert.deepEqual(subjectsOf(parts, copy.id), ['ODA', 'REN']);
    assert.equal(shotTake(parts, copy.id, shotsOf(parts, copy.id)[0].id).objects.length, 4);
    assert.deepEqual(
        Object.keys(parts[copy.id]).filter((id) => parts[sceneId][id]),
        [],
    );
});

test('a set is copied to the other scenes at its location without its actors, and shows in their shots', async () => {
    const { parts: before, sceneId } = await staged();
    const [supper, ...others] = otherScenesAtLocation(before, sceneId);
    assert.deepEqual([supper.heading, others], [SUPPER.heading, []]);
    const parts = edited(before, (tx) => {
        putObject(tx, supper.id, { kind: 'prop', assetId: 'sofa', name: 'Sofa' });
        newShotForLine(tx, cursorIn(supper.id), linesOf(before, supper.id)[0].id);
        copySet(tx, { fromId: sceneId, toId: supper.id, replace: true });
    });
    const { objects } = shotTake(parts, supper.id, shotsOf(parts, supper.id)[0].id);
    assert.deepEqual(objects.map(({ name }) => name).sort(), ['Chair', 'Key']);
});
