import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    DEFAULT_LOOK,
    EXPRESSIONS,
    FACE_SLIDERS,
    buildFigure,
    changedLook,
    lookFor,
    poseFigure,
} from '../src/catalogue/figures.js';
import * as choices from '../src/catalogue/figures/lookOptions.js';
import { lookSchema } from '../src/project/records/characterFields.js';
import { heightsOf } from './support/figures.js';
import { actor } from './support/takes.js';

const OPTIONS = {
    gender: choices.GENDERS,
    ageGroup: choices.AGE_GROUPS,
    bodyType: choices.BODY_TYPES,
    hairStyle: choices.HAIR_STYLES,
    outfit: choices.OUTFITS,
    face: choices.FACES,
    hairColor: choices.HAIR_COLORS,
    skinColor: choices.SKIN_COLORS,
    eyeColor: choices.EYE_COLORS,
    clothingColor: choices.CLOTHING_COLORS,
    beard: [{ value: false }, { value: true }],
};

const anyLook = fc.record({
    heightCm: fc.integer(choices.HEIGHT_CM),
    ...Object.fromEntries(
        Object.entries(OPTIONS).map(([field, options]) => [
            field,
            fc.constantFrom(...options.map(({ value }) => value)),
        ]),
    ),
});

function fingerprint({ geometry: { attributes }, skeleton }) {
    const arrays = [attributes.position.array, attributes.color.array, skeleton.boneMatrices];
    return arrays.map((array) => array.reduce((sum, value, at) => sum + value * Math.sin(at), 0)).join();
}

test('a standing figure is as tall as its look says, to a centimetre, with its soles on the floor', () => {
    const isTrue = (look) => {
        const { lowest, highest } = heightsOf(actor('a', [0, 0], 0, { look: { ...look, hairStyle: 'bald' } }));
        return Math.abs(highest * 100 - look.heightCm) < 1 && Math.abs(lowest) < 0.005;
    };
    fc.assert(fc.property(anyLook, isTrue), { seed: 3, numRuns: 60 });
});

test('every look is one whole mesh, light enough near and far', () => {
    const check = (look) => {
        const figure = buildFigure(look);
        for (const [detail, most] of [
            ['near', 18000],
            ['far', 2200],
        ]) {
            figure.setDetail(detail);
            const { index, attributes, groups } = figure.geometry;
            assert.equal(groups.length, 0);
            assert.ok(index.count / 3 <= most, `${detail} has ${index.count / 3} triangles`);
            assert.ok(index.array.every((corner) => corner < attributes.position.count));
            assert.ok(attributes.color.array.every((value) => value > 0));
        }
    };
    fc.assert(fc.property(anyLook, check), { seed: 4, numRuns: 40 });
});

test('every choice of every setting changes the figure', () => {
    for (const [field, options] of Object.entries(OPTIONS)) {
        const figures = options.map(({ value }) => {
            const look = { ...DEFAULT_LOOK, [field]: value };
            const figure = buildFigure(look);
            poseFigure(figure, { look, poseId: 'stand' });
            return fingerprint(figure);
        });
        assert.equal(new Set(figures).size, options.length, field);
    }
});

test('every expression and slider changes every head, and neutral brings it back', () => {
    const actings = [
        ...EXPRESSIONS.map(({ id }) => ({ expressionPreset: id })),
        ...FACE_SLIDERS.map(({ id }) => ({ expressionCustom: { [id]: 0.7 } })),
    ];
    assert.ok(EXPRESSIONS.length >= 10);
    for (const look of [{ beard: true }, { gender: 'female' }, { ageGroup: 'child' }]) {
        const character = actor('a', [0, 0], 0, { look });
        const figure = buildFigure(character.look);
        const showing = (acting) => {
            poseFigure(figure, { ...character, ...acting });
            return fingerprint(figure);
        };
        const faces = actings.map(showing);
        assert.equal(new Set(faces).size, actings.length);
        assert.equal(showing({}), faces[0]);
    }
});

test('a character with choices that this version lacks still draws', () => {
    const look = { outfit: 'constructor', hairStyle: 'toString', face: 'unheard-of' };
    const { highest } = heightsOf(actor('a', [0, 0], 0, { look, poseId: 'levitate', expressionPreset: 'bemused' }));
    assert.ok(Math.abs(highest - 1.78) < 0.01);
});

test('the baked meshes stay under 2 MB', () => {
    const folder = new URL('../src/catalogue/figures/baked/', import.meta.url);
    const bytes = readdirSync(folder).reduce((sum, file) => sum + statSync(new URL(file, folder)).size, 0);
    assert.ok(bytes < 2_000_000, `${bytes} bytes`);
});

test('a name suggests gender and age, unless they are given', () => {
    const guesses = {
        'YOUNG WOMAN': 'female adult',
        'MRS. PETERS': 'female adult',
        MOM: 'female adult',
        INÈS: 'female adult',
        LAGERTHA: 'female adult',
        "RAGNAR'S WIFE": 'female adult',
        "MARY'S FATHER": 'male adult',
        'KING AELLA': 'male adult',
        JOSHUA: 'male adult',
        'BOY #2': 'male child',
        'LITTLE GIRL': 'female child',
    };
    for (const [name, guess] of Object.entries(guesses)) {
        const { gender, ageGroup } = lookFor(name);
        assert.equal(`${gender} ${ageGroup}`, guess, name);
    }
    assert.equal(lookFor('OLD MAN').face, 'aged');
    assert.equal(lookFor('BOY', { gender: 'female', ageGroup: 'adult' }).gender, 'female');
});

test('any ten names make valid looks, each in its own colour and unlike the one before', () => {
    const check = (names) => {
        const looks = names.map((name, index) => lookSchema.parse(lookFor(name, { index })));
        assert.equal(new Set(looks.map(({ clothingColor }) => clothingColor)).size, 10);
        looks.slice(1).forEach((look, before) => assert.notEqual(look.skinColor, looks[before].skinColor));
    };
    const names = fc.array(fc.string({ unit: 'grapheme' }), { minLength: 10, maxLength: 10 });
    fc.assert(fc.property(names, check), { seed: 5 });
});

test('a bearded man made a child becomes small and loses the beard', () => {
    const man = { ...DEFAULT_LOOK, beard: true };
    const child = changedLook(man, { ageGroup: 'child' });
    assert.deepEqual([child.heightCm, child.beard], [128, false]);
    assert.deepEqual(changedLook(man, { outfit: 'suit' }), { ...man, outfit: 'suit' });
});
