import { propsNamedIn } from '../../catalogue/props.js';
import { castLookup, isUnseen } from '../../screenplay/speakers.js';
import { wordsOf } from '../../screenplay/words.js';
import {
    DRIVES,
    ENTERS,
    EXITS,
    EXPRESSIONS,
    GESTURES,
    HANGS_UP,
    NOBODY,
    POSTURES,
    TAKES_HOLD,
    WAKES,
    wantsSeat,
} from './directions.js';
import { doersOf, membersNamedIn } from './mentions.js';
import { placeIn } from './places.js';

const DIRECTIONS = {
    enters: [[true, ENTERS]],
    exits: [[true, EXITS]],
    wakes: [[true, WAKES]],
    hangsUp: [[true, HANGS_UP]],
    drives: [[true, DRIVES]],
    posture: POSTURES,
    gesture: GESTURES,
    expression: EXPRESSIONS,
};

// Past this a paragraph has said who is there; reading on would only cost time.
const MOST_SENTENCES = 30;

const ACT_BREAK = /^(?:(?:END OF )?(?:ACT \w+|TEASER|COLD OPEN|EPISODE)|THE END)\.?$/;
const PHONE_ID = 'phone';

const lookups = new WeakMap();

// After these a word is not something that happens: "would run", "doesn't rise", "watches her sleep".
const NOT_DONE =
    /(?:\b(?:would|could|should|can|might|must|not|never|no|him|her|almost|nearly)|n['’]t|(?:about|wants?|tries|trying|ready) to) $/;
// "A smile" shows on a face, but "a squat can" is no posture.
const NOT_A_VERB = /\b(?:an?|the|his|their|its|of|for) $/i;
const ELSEWHERE =
    /\b(?:hear|hears|heard|voice|off[- ]?screen|(?:calls?|shouts?|yells?) from|(?:photo|photograph|picture|portrait|thinks?|dreams?) (?:of|about))\b/i;

function directionsIn(text, doersAt) {
    return Object.entries(DIRECTIONS).flatMap(([kind, list]) => {
        const found = new Map();
        for (const [value, pattern] of list) {
            const index = text.search(pattern);
            if (index < 0) continue;
            const lead = text.slice(Math.max(0, index - 12), index);
            if (NOT_DONE.test(lead) || (kind !== 'expression' && NOT_A_VERB.test(lead))) continue;
            for (const member of doersAt(index)) if (!found.has(member)) found.set(member, { value, index });
        }
        return [...found].flatMap(([member, { value, index }]) => {
            const place = wantsSeat(value) && placeIn(text.slice(index));
            return [
                { member, kind, value },
                ...(value === 'phone' ? [{ member, kind: 'holds', value: PHONE_ID }] : []),
                ...(place ? [{ member, kind: 'place', value: place }] : []),
            ];
        });
    });
}

function readAction(line, cast, recent) {
    const beat = { speakers: [], named: [], directions: [], props: [] };
    const text = line.text.replace(/\b(Mrs?|Ms|Dr|St)\./gi, '$1');
    for (const sentence of (text.match(/[^.!?\n]+[.!?]*/g) ?? []).slice(0, MOST_SENTENCES)) {
        // Someone who is heard, pictured or thought of is not there.
        const elsewhere = ELSEWHERE.exec(sentence);
        const isThere = ({ index }) => !elsewhere || (index < elsewhere.index && !/from|screen/i.test(elsewhere[0]));
        const named = membersNamedIn(sentence, cast).filter(isThere);
        const doersAt = (index) => doersOf(sentence, index, named, recent);
        const props = propsNamedIn(sentence);
        const grasp = TAKES_HOLD.exec(sentence);
        const [holder] = grasp ? doersAt(grasp.index) : [];
        const held = holder && propsNamedIn(sentence.slice(grasp.index)).find(({ grip }) => grip);
        if (held) beat.directions.push({ member: holder, kind: 'holds', value: held.id });
        beat.directions.push(...directionsIn(sentence, doersAt));
        beat.props.push(...props);
        const people = [...new Set([...doersAt(sentence.length), ...named.map(({ member }) => member)])];
        beat.named.push(...people);
        recent.unshift(...people);
    }
    return beat;
}

function readSpeech(line, cast, recent) {
    if (!lookups.has(cast)) lookups.set(cast, castLookup(cast));
    const members = lookups.get(cast)(line.speaker ?? '');
    if (isUnseen(line) || NOBODY.test(line.speaker ?? '')) {
        const offScreen = /O\W{0,2}[SC]\b|OFF/.test(line.extension ?? '') ? members : [];
        return { speakers: [], offScreen, named: [], directions: [], props: [] };
    }
    const aside = line.parenthetical ?? '';
    // "(to Oda)" says whom a line is for, and so does "Oda, run!"
    const called = /^[^,.!?]{2,30}(?=[,!])|, [^,.!?]{2,30}[.!?]*$/.exec(line.text.slice(0, 300))?.[0] ?? '';
    const [addressee] = membersNamedIn(/\bto\b/i.test(aside) ? aside : called, cast);
    recent.unshift(...members);
    return {
        speakers: members,
        addressee: addressee?.member,
        named: [],
        directions: directionsIn(aside, () => members),
        props: [],
    };
}

/**
 * A beat for each line: its seen `speakers`, the people and `props` that it names, and its `directions`,
 * each `{ member, kind, value }`. A transition or an act break is part of no shot.
 */
export function beatsOf(lines, cast) {
    const recent = [];
    return lines
        .filter(({ kind, text }) => kind !== 'transition' && !ACT_BREAK.test(text))
        .map((line) => {
            recent.splice(8);
            const read = line.kind === 'dialogue' ? readSpeech : readAction;
            return { line, weight: wordsOf(line.text).length + 2, ...read(line, cast, recent) };
        });
}

export const MOST_ACTORS = 10;

/** Who is on the set, those with the most to say first. A voice puts nobody there, and someone who speaks off screen stays off unless the action directs them. */
export function actorsIn(beats) {
    const heard = new Set(beats.flatMap(({ offScreen = [] }) => offScreen));
    const weights = new Map();
    const count = (member, weight) => weights.set(member, (weights.get(member) ?? 0) + weight);
    for (const { speakers, named, directions, weight } of beats) {
        speakers.forEach((member) => count(member, weight + 10));
        named.filter((member) => !heard.has(member)).forEach((member) => count(member, 3));
        directions.filter(({ kind }) => kind !== 'expression').forEach(({ member }) => count(member, 1));
    }
    return [...weights.keys()].sort((a, b) => weights.get(b) - weights.get(a)).slice(0, MOST_ACTORS);
}
