import { REVEALS, STAFF, isTravelling, isVigorous, wantsSeat } from './directions.js';

const FEWEST_SHOTS = 3;
const IN_A_SEAT = ['expression', 'holds', 'drives'];

const distinct = (items) => [...new Set(items)];

/** Those whose first appearance after the opening is an entrance or a reveal are not there before it. */
function latecomers(passages) {
    const seen = new Set();
    const late = new Set();
    passages.forEach((beats, index) => {
        for (const { line, speakers, named, directions } of beats) {
            const entering = directions.filter(({ kind }) => kind === 'enters').map(({ member }) => member);
            const arrivals = index > 0 ? [...entering, ...(REVEALS.test(line.text) ? named : [])] : [];
            arrivals.filter((member) => !seen.has(member)).forEach((member) => late.add(member));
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

function follow(states, beats, { isConfined }) {
    for (const { speakers, named, directions } of beats) {
        for (const member of [...speakers, ...named]) if (states.has(member)) states.get(member).isAway = false;
        // A sleeper sleeps until they speak, or the action has them do something.
        for (const member of [...speakers, ...directions.map((direction) => direction.member)]) {
            if (states.get(member)?.expression === 'asleep') states.get(member).expression = undefined;
        }
        for (const { member, kind, value } of directions) {
            const state = states.get(member);
            if (!state || (isConfined && !IN_A_SEAT.includes(kind))) continue;
            if (kind === 'hangsUp') Object.assign(state, { gesture: undefined, holds: undefined });
            // A thing is in one hand at a time, and so is a call.
            for (const other of kind === 'holds' || value === 'phone' ? states.values() : []) {
                if (other[kind] === value) other[kind] = undefined;
            }
            state[kind] = value;
            if (kind === 'enters') state.isAway = false;
            if (kind === 'enters' || kind === 'exits' || (kind === 'gesture' && isTravelling(value))) {
                state.posture =
                    directions.findLast((other) => other.member === member && other.kind === 'posture')?.value ??
                    'stand';
            }
        }
    }
}

/** Someone who "leaves" but is still in the next lines is only on their way. */
function lingers(member, laterBeats) {
    const next = laterBeats.find(({ speakers, named }) => speakers.includes(member) || named.includes(member));
    return Boolean(next) && !next.directions.some((each) => each.member === member && each.kind === 'enters');
}

/**
 * What stands in front of the camera during each passage: the `states` of those present, by member,
 * the `subject` whom the shot is about, their `partner`, and its `lines`.
 */
export function momentsOf(passages, actors, set) {
    const startsSeated = ({ name }) => set.isConfined || (set.isSeated && !STAFF.test(name));
    const late = latecomers(passages);
    const allBeats = passages.flat();
    let states = new Map(
        actors.map((member) => [member, { posture: startsSeated(member) ? 'sit' : 'stand', isAway: late.has(member) }]),
    );
    let previous = null;
    // A short scene is still covered: the extra shots are reactions and details, with no lines of their own.
    const padded = [...passages, ...Array(Math.max(0, FEWEST_SHOTS - passages.length)).fill([])];
    return padded.map((beats, index) => {
        follow(states, beats, set);
        const present = actors.filter((member) => !states.get(member).isAway);
        const isPresent = (member) => present.includes(member);
        const speakers = speakersByWeight(beats).filter(isPresent);
        const named = distinct(beats.flatMap((beat) => beat.named)).filter(isPresent);
        const entrant = present.find((member) => states.get(member).enters);
        const featured = speakers.length
            ? speakers
            : named.length
              ? named
              : present.filter((member) => !member.isBackground);
        const subject = entrant ?? featured.find((member) => member !== previous) ?? featured[0];
        // A blow or a sprint cannot be played in a shot that is framed for talk.
        for (const state of speakers.length ? states.values() : []) {
            if (isVigorous(state.gesture) && !state.enters && !state.exits) state.gesture = undefined;
        }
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
        const carriedOver = ([member, { posture, place, holds, isAway, exits, gesture, expression }]) => {
            const hasLeft = Boolean(exits) && !lingers(member, passages.slice(index + 1).flat());
            return [
                member,
                {
                    posture,
                    place: wantsSeat(posture) ? place : undefined,
                    holds: gesture === 'throw' ? undefined : holds,
                    isAway: isAway || hasLeft,
                    ...(gesture === 'phone' && { gesture }),
                    ...(expression === 'asleep' && { expression }),
                },
            ];
        };
        if (index < passages.length - 1) states = new Map([...states].map(carriedOver));
        return moment;
    });
}
