import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sceneNumbers } from '../src/project/numbering.js';
import { addScene, addScenes, changeScene, emptyParts, moveScene, startProject } from '../src/project/sceneEdits.js';
import { scenesOf } from '../src/project/selectors.js';
import { runEdit } from '../src/project/transaction.js';

const scripted = (number) => ({ number, numberFromScript: true });
const typed = (number) => ({ number, numberFromScript: false });
const blank = typed('');

const edited = (parts, recipe) => runEdit(parts, recipe).parts;
const headingsOf = (parts) => scenesOf(parts).map(({ heading }) => heading);

function projectWith(headings) {
    return edited(emptyParts(), (tx) => {
        startProject(tx, { title: 'Order' });
        addScenes(
            tx,
            headings.map((heading) => ({ heading })),
        );
    });
}

test('scene numbers follow the order unless a script or a person gave them', () => {
    assert.deepEqual(sceneNumbers([blank, blank, blank]), ['1', '2', '3']);
    assert.deepEqual(sceneNumbers([blank, typed('10'), blank]), ['1', '10', '3']);
    assert.deepEqual(sceneNumbers([typed('2'), blank]), ['2', '2A']);
});

test('a scene inserted in a numbered script takes a letter', () => {
    assert.deepEqual(sceneNumbers([scripted('2'), blank, blank, scripted('3')]), ['2', '2A', '2B', '3']);
    assert.deepEqual(sceneNumbers([scripted('2'), scripted('2A'), blank]), ['2', '2A', '2B']);
    assert.deepEqual(sceneNumbers([blank, scripted('1'), scripted('9.'), blank]), ['A1', '1', '9.', '9A']);
});

test('a number that the app gives never repeats another', () => {
    const scene = fc.oneof(
        fc.constant(blank),
        fc.constantFrom('1', '2', '2A', '3', 'A1').chain((number) => fc.constantFrom(typed(number), scripted(number))),
    );
    fc.assert(
        fc.property(fc.array(scene, { maxLength: 40 }), (scenes) => {
            const numbers = sceneNumbers(scenes);
            scenes.forEach(({ number }, index) => {
                if (number) assert.equal(numbers[index], number);
                else assert.equal(numbers.filter((other) => other === numbers[index]).length, 1);
            });
        }),
        { seed: 11 },
    );
});

test('moving scenes orders them as moving items of a list would', () => {
    const place = fc.integer({ min: 0, max: 5 });
    fc.assert(
        fc.property(fc.array(fc.tuple(place, place), { maxLength: 20 }), (moves) => {
            const expected = [...'abcdef'];
            let parts = projectWith(expected);
            for (const [from, to] of moves) {
                const { id } = scenesOf(parts)[from];
                parts = edited(parts, (tx) => moveScene(tx, id, to));
                expected.splice(to, 0, ...expected.splice(from, 1));
            }
            assert.deepEqual(headingsOf(parts), expected);
        }),
        { seed: 12 },
    );
});

test('a scene can go between two that were given the same order key on different devices', () => {
    let parts = projectWith(['a', 'b', 'c']);
    const [first, second] = scenesOf(parts);
    parts = edited(parts, (tx) => changeScene(tx, second.id, { order: first.order }));
    const [before, after] = headingsOf(parts);
    parts = edited(parts, (tx) => addScene(tx, { heading: 'new' }, 1));
    assert.deepEqual(headingsOf(parts), [before, 'new', after, 'c']);
});

test('the 2,001st scene is refused by name', () => {
    const parts = projectWith(Array(2000).fill(''));
    assert.throws(() => edited(parts, (tx) => addScene(tx, {})), { name: 'Refusal', message: /2,000 scenes/ });
});
