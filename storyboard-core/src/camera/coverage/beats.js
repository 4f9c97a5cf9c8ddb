import { propsNamedIn } from '../../catalogue/props.js';
import { castLookup, isUnseen } from '../../screenplay/speakers.js';
import { wordsOf } from '../../screenplay/words.js';
import { ENTERS, EXITS, EXPRESSIONS, GESTURES, POSTURES, TAKES_HOLD, firstMatch } from './directions.js';
import { doersOf, membersNamedIn } from './mentions.js';

const DIRECTIONS = {
    enters: [[true, ENTERS]],
    exits: [[true, EXITS]],
    posture: POSTURES,
    gesture: GESTURES,
    expression: EXPRESSIONS,
};

// Past this a paragraph has said who is there; reading on would only cost time.
const MOST_SENTENCES = 30;

const lookups = new WeakMap();

function directionsIn(text, doersAt) {
    return Object.entries(DIRECTIONS).flatMap(([kind, list]) => {
        const match = firstMatch(list, text);
        return match ? doersAt(match.index).map((member) => ({ member, kind, value: match.value })) : [];
    });
}

function readAction(line, cast, recent) {
    const beat = { speakers: [], named: [], directions: [], props: [] };
    for (const sentence of (line.text.match(/[^.!?\n]+[.!?]*/g) ?? []).slice(0, MOST_SENTENCES)) {
        const named = membersNamedIn(sentence, cast);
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
    if (isUnseen(line)) return { speakers: [], unseen: members, named: [], directions: [], props: [] };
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
 * each `{ member, kind, value }`. A transition is part of no shot.
 */
export function beatsOf(lines, cast) {
    const recent = [];
    return lines
        .filter(({ kind }) => kind !== 'transition')
        .map((line) => {
            recent.splice(8);
            const read = line.kind === 'dialogue' ? readSpeech : readAction;
            return { line, weight: wordsOf(line.text).length + 2, ...read(line, cast, recent) };
        });
}

const MOST_ACTORS = 10;

/** Who is on the set, those with the most to say first. Someone only heard stays off it, unless they come in. */
export function actorsIn(beats) {
    const heard = new Set(beats.flatMap(({ unseen = [] }) => unseen));
    const weights = new Map();
    const count = (member, weight) => weights.set(member, (weights.get(member) ?? 0) + weight);
    for (const { speakers, named, directions, weight } of beats) {
        speakers.forEach((member) => count(member, weight + 10));
        named.filter((member) => !heard.has(member)).forEach((member) => count(member, 3));
        directions.filter(({ kind }) => kind === 'enters').forEach(({ member }) => count(member, 1));
    }
    return [...weights.keys()].sort((a, b) => weights.get(b) - weights.get(a)).slice(0, MOST_ACTORS);
}
