import { isVigorous } from './directions.js';

const FEWEST_SHOTS = 3;

const distinct = (items) => [...new Set(items)];

/** Those whose first appearance after the opening is an entrance are not there before it. */
function latecomers(passages) {
    const seen = new Set();
    const late = new Set();
    passages.forEach((beats, index) => {
        for (const { speakers, named, directions } of beats) {
            const entering = directions.filter(({ kind, member }) => kind === 'enters' && !seen.has(member));
            if (index > 0) entering.forEach(({ member }) => late.add(member));
            [...speakers, ...named].forEach((member) => seen.add(member));
        }
    });
    return late;
}

function speakersByWeight(beats) {
    const weights = new Map();
    for (const { speakers, weight } of beats) {
        speakers.forEach((member) => weights.set(member, (weights.get(member) ?? 0) + weight));
    }
    return [...weights.keys()].sort((a, b) => weights.get(b) - weights.get(a));
}

/** Whom the script says they address, or else whoever spoke last, or else whoever answers. */
function addresseeOf(speaker, beats, allBeats, present) {
    const speech = beats.find(({ speakers }) => speakers.includes(speaker)) ?? beats[0];
    const at = allBeats.indexOf(speech);
    const spokenBefore = allBeats.slice(Math.max(0, at - 4), Math.max(0, at)).reverse();
    const near = [...spokenBefore, ...allBeats.slice(at + 1, at + 5)].flatMap(({ speakers }) => speakers);
    const isOther = (member) => member && member !== speaker && present.includes(member);
    return [speech?.addressee, ...(speech?.named ?? []), ...near, ...present].find(isOther);
}

function follow(states, beats) {
    for (const { speakers, named, directions } of beats) {
        for (const member of speakers) if (states.has(member)) states.get(member).isAway = false;
        for (const member of named) if (states.get(member)?.enters) states.get(member).isAway = false;
        for (const { member, kind, value } of directions) {
            const state = states.get(member);
            if (!state) continue;
            state[kind] = value;
            if (kind === 'enters') state.isAway = false;
            if (kind === 'enters' || kind === 'exits' || (kind === 'gesture' && isVigorous(value))) {
                state.posture =
                    directions.findLast((other) => other.member === member && other.kind === 'posture')?.value ??
                    'stand';
            }
        }
    }
}

/**
 * What stands in front of the camera during each passage: the `states` of those present, by member,
 * the `subject` whom the shot is about, their `partner`, and its `lines`.
 */
export function momentsOf(passages, actors, startingPosture) {
    const late = latecomers(passages);
    const allBeats = passages.flat();
    let states = new Map(actors.map((member) => [member, { posture: startingPosture, isAway: late.has(member) }]));
    let previous = null;
    // A short scene is still covered: the extra shots are reactions and details, with no lines of their own.
    const padded = [...passages, ...Array(Math.max(0, FEWEST_SHOTS - passages.length)).fill([])];
    return padded.map((beats, index) => {
        follow(states, beats);
        const present = actors.filter((member) => !states.get(member).isAway);
        const isPresent = (member) => present.includes(member);
        const speakers = speakersByWeight(beats).filter(isPresent);
        const named = distinct(beats.flatMap((beat) => beat.named)).filter(isPresent);
        const entrant = present.find((member) => states.get(member).enters);
        const featured = speakers.length ? speakers : named.length ? named : present;
        const subject = entrant ?? featured.find((member) => member !== previous) ?? featured[0];
        const moment = {
            lines: beats.map(({ line }) => line),
            props: distinct(beats.flatMap(({ props }) => props)),
            states: new Map(present.map((member) => [member, states.get(member)])),
            speakers,
            named,
            subject,
            partner: subject && addresseeOf(subject, beats, allBeats, present),
        };
        previous = index === 0 ? null : subject;
        const lasts = ({ posture, holds, isAway, exits }) => ({ posture, holds, isAway: isAway || Boolean(exits) });
        if (index < passages.length - 1) states = new Map([...states].map(([member, state]) => [member, lasts(state)]));
        return moment;
    });
}
