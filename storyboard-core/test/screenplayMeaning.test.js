import assert from 'node:assert/strict';
import { test } from 'node:test';
import { castHints } from '../src/screenplay/castHints.js';
import { suggestedDuration } from '../src/screenplay/duration.js';
import { locationsOf, parseHeading, timesOfDay } from '../src/screenplay/heading.js';
import { castLookup, isUnseen, parseCue } from '../src/screenplay/speakers.js';
import { readText } from './support/screenplays.js';

test('a heading gives its setting, location and time of day', () => {
    const cases = [
        ['INT. HOUSE - KITCHEN - LATE NIGHT', 'interior', 'HOUSE - KITCHEN', 'night'],
        ['ext. night market – day (1979)', 'exterior', 'NIGHT MARKET', 'day'],
        ['INT. HOTEL - NIGHT CLUB', 'interior', 'HOTEL - NIGHT CLUB', null],
        ['EXT/INT. VAN -- MOVING -- EARLY MORNING', 'both', 'VAN', 'dawn'],
        ['INT. DR. LEE’S OFFICE. NYC. EVENING. 1868.', 'interior', "DR. LEE'S OFFICE. NYC", 'dusk'],
        ['EXT HARBOUR, DUSK', 'exterior', 'HARBOUR', 'dusk'],
        ['INT HOUSE DAY', 'interior', 'HOUSE', 'day'],
        ['ИНТ. КВАРТИРА – НОЧЬ', 'interior', 'КВАРТИРА', 'night'],
        ['ESTATE ROAD - MOMENTS LATER', null, 'ESTATE ROAD', null],
        ['', null, '', null],
    ];
    for (const [heading, setting, location, timeOfDay] of cases) {
        assert.deepEqual(parseHeading(heading), { setting, location, timeOfDay });
    }
});

test('a continuous scene keeps the time of the one before', () => {
    const headings = ['INT. HALL - NIGHT', 'INT. STAIRS - CONTINUOUS', 'EXT. YARD'];
    assert.deepEqual(timesOfDay(headings), ['night', 'night', 'day']);
});

test('times in an unknown language are told from places by how they recur', () => {
    const headings = ['INT. KOTI - YÖ', 'EXT. PIHA - YÖ', 'INT. AUTO - YÖ', 'INT. KOTI - SAUNA'];
    assert.deepEqual(locationsOf(headings), ['INT. KOTI', 'EXT. PIHA', 'INT. AUTO', 'INT. KOTI - SAUNA']);
});

test('cues resolve to cast members through aliases and joint cues', () => {
    const [oda, ren] = [{ name: 'Oda' }, { name: 'REN', aliases: ['MILLER'] }];
    assert.deepEqual(['ODA', 'MILLER', 'ODA & REN', 'ODA & SONS'].map(castLookup([oda, ren])), [
        [oda],
        [ren],
        [oda, ren],
        [],
    ]);
    const cues = ['Oda (V.O.) (cont’d)', 'ODA O.S.', 'ODA (INTO PHONE)', "ODA (CONT'D)"].map(parseCue);
    assert.deepEqual(new Set(cues.map(({ speaker }) => speaker)), new Set(['ODA']));
    assert.deepEqual(cues.map(isUnseen), [true, true, false, false]);
});

test('gender and age are guessed from introductions and pronouns', () => {
    const action = [
        'KIT (9), a girl in boots, waves.',
        'REN mends a net. She has done it for years.',
        'LUCA BELLA, 40s, rubs his eyes.',
        'JUN, age 3, sleeps. Later JUN, now 30, shaves his chin.',
        'MRS. HOLT hands the boy his coat.',
    ];
    const scenes = [{ lines: action.map((text) => ({ kind: 'action', text })) }];
    const hints = castHints(scenes, ['KIT', 'REN', 'LUCA', 'JUN', 'MRS. HOLT']);
    assert.deepEqual(
        [...hints.values()].map(({ gender, ageGroup }) => `${gender} ${ageGroup}`),
        ['female child', 'female adult', 'male adult', 'male adult', 'female adult'],
    );
});

test('a man is not cast as the woman whom he sits with', () => {
    const action = ['Ivo sits opposite her. She slides an envelope over.', 'Tom takes her hand. She lets him.'];
    const scenes = [{ lines: action.map((text) => ({ kind: 'action', text })) }];
    for (const { gender } of castHints(scenes, ['IVO', 'TOM']).values()) assert.equal(gender, 'male');
});

test('lines suggest a duration that a shot can hold', () => {
    const saying = (words) => [{ kind: 'dialogue', text: 'word '.repeat(words) }];
    assert.deepEqual([1, 25, 1000].map(saying).map(suggestedDuration), [1.5, 10.5, 60]);
});

test('a Final Draft title is the first centred line of its title page, unless that is the template’s', async () => {
    const line = (alignment, text) => `<Paragraph Alignment="${alignment}"><Text>${text}</Text></Paragraph>`;
    const titleOf = async (title) => {
        const page = `<TitlePage><Content>${line('Left', 'Draft 2')}${line('Center', '')}${line('Center', title)}</Content></TitlePage>`;
        const scene = '<Content><Paragraph Type="Scene Heading"><Text>INT. MILL - DAY</Text></Paragraph></Content>';
        return (await readText(`<FinalDraft>${scene}${page}</FinalDraft>`)).title;
    };
    assert.equal(await titleOf('SALT &amp; ROPE'), 'SALT & ROPE');
    assert.equal(await titleOf('Script Title'), '');
});
