import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatLength, parseLength, roundLengthWithin } from '../src/project/units.js';

test('lengths are written as a crew says them', () => {
    assert.equal(formatLength(1.75, 'metric'), '1.75 m');
    assert.equal(formatLength(1.75, 'imperial'), `5' 9"`);
    assert.equal(formatLength(1.8287, 'imperial'), `6' 0"`);
    assert.equal(formatLength(-0.0127, 'imperial'), '-0.5"');
    assert.equal(formatLength(-0.00001, 'metric'), '0 m');
    assert.equal(formatLength(Infinity, 'metric'), '∞');
});

test('any unit can be typed, and a bare number is in the chosen one', () => {
    const typed = {
        2: 2,
        '1,5': 1.5,
        '80cm': 0.8,
        ' - .5 M ': -0.5,
        '5’ 9”': 1.7526,
        '5 ft 9': 1.7526,
        '2 inches': 0.0508,
    };
    for (const [text, metres] of Object.entries(typed))
        assert.ok(Math.abs(parseLength(text, 'metric') - metres) < 1e-9, text);
    assert.ok(Math.abs(parseLength('10', 'imperial') - 3.048) < 1e-9);
    for (const text of ['', 'm', 'tall', '1.2.3', '1e9', '3 yards', '--1'])
        assert.equal(parseLength(text, 'metric'), null, text);
});

test('what is written reads back, to within half of its last place', () => {
    const lengths = fc.double({ min: -500, max: 500, noNaN: true });
    const readsBack = (metres, units) =>
        Math.abs(parseLength(formatLength(metres, units), units) - metres) <= (units === 'metric' ? 0.00501 : 0.01271);
    fc.assert(fc.property(lengths, fc.constantFrom('metric', 'imperial'), readsBack), { seed: 4 });
});

test('a scale bar takes the longest round length that fits', () => {
    assert.equal(roundLengthWithin(3.4, 'metric'), 2);
    assert.equal(formatLength(roundLengthWithin(3.4, 'imperial'), 'imperial'), `10' 0"`);
});
