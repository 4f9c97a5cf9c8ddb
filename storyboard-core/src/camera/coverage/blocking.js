import { seatCharacter } from '../../catalogue/figures.js';
import { isClearSpot, standingMarks } from '../../set/marks.js';
import { along, bearing, wrapAngle } from '../vectors.js';
import { isVigorous } from './directions.js';
import { seatingOf } from './seating.js';

const FLOOR_POSES = { sit: 'sit-floor', lie: 'lie-back', kneel: 'kneel', crouch: 'crouch' };
const LISTENING_POSES = ['stand-relaxed', 'stand', 'hands-clasped', 'hands-in-pockets', 'hand-on-hip'];
const TALKING_POSES = ['talk', 'explain', 'talk', 'stand-relaxed'];
// Actors cheat their shoulders open to the master's side, which is +Z.
const CHEAT = 0.22;
const WALK_LENGTHS = [1.5, 1, 0.6];

/** Two actors who would pass each other on the way to their seats swap marks, and so keep their sides of the frame. */
function uncross(marks, seated, onMarks) {
    const [first, second] = marks.keys();
    const [a, b] = marks.values();
    const standingAndSeated = (member, mark) => {
        const [seatX] = seated.find((rest) => rest.member === member)?.seat.position ?? mark;
        return [onMarks.includes(member) ? mark[0] : seatX, seatX];
    };
    const wouldPass = (...places) => {
        const [one, other] = [first, second].map((member, at) => standingAndSeated(member, places[at]));
        return (one[0] - other[0]) * (one[1] - other[1]) < 0;
    };
    if (second && wouldPass(a, b) && !wouldPass(b, a)) marks.set(first, b).set(second, a);
}

/** Hands out marks and seats. An actor keeps their mark for the whole scene. */
export function markKeeper(setObjects, actors, moments, staging) {
    const { mainRest, seated, seatOf } = seatingOf(setObjects, actors, moments, staging);
    const standing = standingMarks(setObjects, actors.length, mainRest?.seat);
    const needsMark = (member) =>
        !(mainRest?.seat && member === mainRest.member) &&
        moments.some(({ states }) => states.has(member) && !seatOf(member, states.get(member)));
    // The best marks go to those who will be seen on them.
    const onMarks = actors.filter(needsMark);
    const inOrder = [...onMarks, ...actors.filter((member) => !onMarks.includes(member))];
    const marks = new Map(inOrder.map((member, at) => [member, standing[at].position]));
    uncross(marks, seated, onMarks);
    const markOf = (member) => marks.get(member);
    const offMarkOf = (member) => {
        const mark = markOf(member);
        const outward = [Math.sign(mark[0]) || 1, 0, -0.25];
        return WALK_LENGTHS.map((length) => along(mark, outward, length)).find((spot) => isClearSpot(setObjects, spot));
    };
    return { seatOf, markOf, offMarkOf };
}

function placeOf(character, member, state, marks) {
    const seat = marks.seatOf(member, state);
    if (seat) return seatCharacter(character, seat.prop, seat.index);
    const mark = marks.markOf(member);
    const off = (state.enters || state.exits) && state.posture === 'stand' && marks.offMarkOf(member);
    if (!off) return { position: mark, poseId: FLOOR_POSES[state.posture] ?? state.gesture };
    const [position, end] = state.enters ? [off, mark] : [mark, off];
    const rotation = [0, bearing(position, end), 0];
    return {
        position,
        rotation,
        poseId: isVigorous(state.gesture) ? state.gesture : 'walk',
        endMark: { position: end, rotation },
    };
}

function facing(from, to) {
    if (!to) return [0, 0.35, 0];
    const yaw = bearing(from, to);
    return [0, wrapAngle(yaw - Math.sign(yaw) * Math.min(CHEAT, Math.abs(yaw))), 0];
}

const isTalking = (member, { subject, speakers }) => member === subject && speakers.includes(member);

function idlePoseOf(member, moment, billing) {
    const { states, lines } = moment;
    // Only a hanging arm rises to carry a thing upright.
    if (states.get(member).holds) return 'stand';
    return isTalking(member, moment)
        ? TALKING_POSES[lines[0].text.length % TALKING_POSES.length]
        : LISTENING_POSES[billing % LISTENING_POSES.length];
}

function expressionOf(member, state, moment) {
    if (state.expression) return state.expression;
    if (!isTalking(member, moment)) return 'neutral';
    return moment.lines.some(({ kind, text }) => kind === 'dialogue' && /!{2}|[A-Z]{4}!/.test(text))
        ? 'shouting'
        : 'talking';
}

/** Each present actor's place, pose, face and gaze in a moment, by object id. `characters` maps members to objects. */
export function blockingOf(moment, characters, marks) {
    const { states, subject, partner } = moment;
    const places = new Map(
        [...states].map(([member, state]) => [member, placeOf(characters.get(member), member, state, marks)]),
    );
    const entries = [...states].map(([member, state]) => {
        const place = places.get(member);
        const watched = member === subject ? partner : subject;
        const isAwake = state.expression !== 'asleep';
        const acting = {
            ...place,
            rotation: place.rotation ?? facing(place.position, places.get(watched)?.position),
            poseId: place.poseId ?? idlePoseOf(member, moment, [...characters.keys()].indexOf(member)),
            expressionPreset: expressionOf(member, state, moment),
            lookAt: watched && isAwake && !state.exits ? characters.get(watched).id : null,
        };
        return [characters.get(member).id, acting];
    });
    return Object.fromEntries(entries);
}
