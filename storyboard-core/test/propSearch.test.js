import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PROPS, propsNamedIn, searchProps } from '../src/catalogue/props.js';

const idsOf = (props) => props.map(({ id }) => id);

test('a search puts the closest prop first', () => {
    const firsts = {
        couch: 'sofa',
        ' TV ': 'television',
        knives: 'knife',
        table: 'dining-table',
        refrig: 'fridge',
        'police c': 'police-car',
        cube: 'box',
        buses: 'bus',
    };
    for (const [text, id] of Object.entries(firsts)) assert.equal(searchProps(text)[0]?.id, id, text);
    assert.deepEqual([searchProps('zzzz'), searchProps('?!')], [[], []]);
});

test('every prop is found first by its own name', () => {
    assert.deepEqual(idsOf(PROPS.filter((prop) => searchProps(prop.name)[0] !== prop)), []);
});

test('a sentence names its props in order', () => {
    const sentences = {
        'Anna drops her keys and a PISTOL on the old coffee table.': ['key', 'pistol', 'coffee-table'],
        'He sinks into the couch, then opens Tom’s suitcase.': ['sofa', 'suitcase'],
        'Two longships glide past a burning hut.': ['longship', 'hut'],
        'She lifts a chest onto the stone table.': ['chest', 'dining-table'],
        'A row of wooden chairs. More of the chairs.': ['chair'],
    };
    for (const [sentence, ids] of Object.entries(sentences))
        assert.deepEqual(idsOf(propsNamedIn(sentence)), ids, sentence);
});

test('verbs, idioms and parts of the body name no prop', () => {
    const sentences = [
        'He watches. She books it. Anyone can.',
        'The man ducks, and the girl hammers away.',
        'A guard bars the way and Tom phones home.',
        'She saw him rifle through it. They bear down.',
        'He clutches his chest and opens his palm.',
        'Well, it is a piece of cake: she turns the tables, by the book.',
        'He fights like a wild bear, from a safe distance.',
        'The old man saw nothing but a mountain of work, and rubs his temple.',
        'Ragnar shields his eyes, takes a step and bows.',
    ];
    for (const sentence of sentences) assert.deepEqual(idsOf(propsNamedIn(sentence)), [], sentence);
});

test('any text gives each prop at most once', () => {
    const words = fc.array(fc.oneof(fc.constantFrom('the', 'a', 'chair', 'sofa', 'constructor', ','), fc.string()));
    const hasNoRepeats = (props) => new Set(props).size === props.length && props.every(({ id }) => id);
    fc.assert(
        fc.property(
            words,
            (parts) => hasNoRepeats(propsNamedIn(parts.join(' '))) && hasNoRepeats(searchProps(parts.join(' '))),
        ),
        { seed: 1 },
    );
});
