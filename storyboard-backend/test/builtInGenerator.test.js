import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { PROPS, propById } from 'storyboard-core/catalogue/props.js';
import { fileOfBytes, readModel } from 'storyboard-core/models/readModel.js';
import { builtInGenerator } from '../src/service/generator/builtInGenerator.js';
import { readPrompt } from '../src/service/generator/readPrompt.js';
import { DESCRIBERS } from '../src/service/generator/vocabulary.js';

async function madeFrom(prompt) {
    const made = await builtInGenerator.make(prompt);
    return { ...made, model: await readModel([fileOfBytes('prop.glb', made.bytes)]) };
}

test('a tall rusty blue locker is taller than the catalogue’s, and both blue and rusty', async () => {
    const { model } = await madeFrom('A tall, rusty blue locker.');
    assert.ok(model.size[1] > 1.2 * readPrompt('locker').prop.size[1]);
    const { data } = PNG.sync.read(Buffer.from(model.meshes[0].material.image.bytes));
    const blue = data.filter((red, at) => at % 4 === 0 && data[at + 2] > red).length / (data.length / 4);
    assert.ok(blue > 0.5 && blue < 0.95, `${blue} of it is blue`);
});

test('the thing is the head of the phrase, and words that changed nothing are named', () => {
    assert.equal(readPrompt('a stone table with a lamp').prop.name, readPrompt('table').prop.name);
    assert.equal(readPrompt('chest of drawers').prop, propById('dresser'));
    assert.equal(readPrompt('Chair, small and red').name, 'Small red chair');
    assert.equal(readPrompt('a sofa made of leather').name, 'Leather sofa');
    assert.deepEqual(readPrompt('a haunted red and blue sofa with claws').ignored, ['haunted', 'blue', 'claws']);
    for (const prompt of ['a stone octopus', 'an octopus with a sword', 'tall and blue', '???', '椅子です']) {
        assert.throws(() => readPrompt(prompt), { name: 'Refusal' }, prompt);
    }
});

test('every prop can be asked for by name', () => {
    for (const prop of PROPS) assert.equal(readPrompt(`a small red ${prop.name}`).prop, prop, prop.name);
});

test('any description gives a textured model of the stated size and triangles', async () => {
    const word = (kind) => fc.constantFrom('', ...DESCRIBERS[kind].keys());
    const prompts = fc.tuple(...Object.keys(DESCRIBERS).map(word), fc.constantFrom(...PROPS.map(({ name }) => name)));
    const property = fc.asyncProperty(prompts, async (words) => {
        const { model, size, triCount } = await madeFrom(words.join(' '));
        assert.deepEqual([model.textured, model.triangles], [true, triCount]);
        size.forEach((side, axis) => assert.ok(Math.abs(side - model.size[axis]) < 0.01));
    });
    await fc.assert(property, { seed: 7, numRuns: 25 });
});
