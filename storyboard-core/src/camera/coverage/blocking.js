import { seatCharacter } from '../../catalogue/figures.js';
import { centreOf, isClearSpot, seatMarks, standingMarks } from '../../set/marks.js';
import { along, bearing, groundDistance, wrapAngle } from '../vectors.js';
import { isVigorous } from './directions.js';

const FLOOR_POSES = { sit: 'sit-floor', lie: 'lie-back', kneel: 'kneel', crouch: 'crouch' };
const LISTENING_POSES = ['stand-relaxed', 'stand', 'hands-clasped', 'hands-in-pockets', 'hand-on-hip'];
const TALKING_POSES = ['talk', 'explain', 'talk', 'stand-relaxed'];
// Actors cheat their shoulders open to the master's side, which is +Z.
const CHEAT = 0.22;
const WALK_LENGTHS = [1.5, 1, 0.6];

/** How poor a seat is for playing to someone at `company`: far from them, or with its back to them or to the master. */
function awkwardness(seat, company) {
    const gap = groundDistance(seat.position, company.position);
    if (seat.prop === company.prop || seat.kind === 'lie') return gap;
    const turnedAway = 1 - Math.cos(seat.facing - bearing(seat.position, company.position));
    return gap + 0.6 * turnedAway + Math.max(0, -Math.cos(seat.facing));
}

/** The principal, if any, who spends most of the scene sitting or lying, as `{ member, posture }`. */
function resterIn(moments, actors) {
    const restings = actors.slice(0, 3).flatMap((member) => ['lie', 'sit'].map((posture) => ({ member, posture })));
    return restings.find(
        ({ member, posture }) =>
            2 * moments.filter(({ states }) => states.get(member)?.posture === posture).length > moments.length,
    );
}

/** Hands out marks, and seats as they are first needed. An actor keeps theirs for the whole scene. */
export function markKeeper(setObjects, actors, moments, { isConfined }) {
    const free = seatMarks(setObjects);
    const taken = { sit: new Map(), lie: new Map() };
    const seatOf = (member, kind) => {
        if (!taken[kind].has(member)) {
            const company = [...taken.lie.values(), ...taken.sit.values()].find(Boolean) ?? {
                position: centreOf(setObjects),
            };
            const seats = free.filter((seat) => seat.kind === kind);
            // A vehicle lists its seats from the driver's.
            const [best] = isConfined ? seats : seats.sort((a, b) => awkwardness(a, company) - awkwardness(b, company));
            if (best) free.splice(free.indexOf(best), 1);
            taken[kind].set(member, best);
        }
        return taken[kind].get(member);
    };
    const driver = actors.find((member) => moments.some(({ states }) => states.get(member)?.drives));
    if (isConfined && driver) seatOf(driver, 'sit');
    const rester = resterIn(moments, actors);
    const restingPlace = rester && seatOf(rester.member, rester.posture);
    const standing = standingMarks(setObjects, actors.length, restingPlace);
    const inOrder = restingPlace ? [...actors.filter((member) => member !== rester.member), rester.member] : actors;
    const markOf = (member) => standing[inOrder.indexOf(member)].position;
    const offMarkOf = (member) => {
        const mark = markOf(member);
        const outward = [Math.sign(mark[0]) || 1, 0, -0.25];
        return WALK_LENGTHS.map((length) => along(mark, outward, length)).find((spot) => isClearSpot(setObjects, spot));
    };
    return { seatOf, markOf, offMarkOf };
}

function placeOf(character, member, state, marks) {
    const seat = (state.posture === 'sit' || state.posture === 'lie') && marks.seatOf(member, state.posture);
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

function expressionOf(member, state, { speakers, subject, lines }) {
    if (state.expression) return state.expression;
    if (member !== subject || !speakers.includes(member)) return 'neutral';
    return lines.some(({ kind, text }) => kind === 'dialogue' && /!{2}|[A-Z]{4}!/.test(text)) ? 'shouting' : 'talking';
}

/** Each present actor's place, pose, face and gaze in a moment, by object id. `characters` maps members to objects. */
export function blockingOf(moment, characters, marks) {
    const { states, subject, partner, speakers } = moment;
    const places = new Map(
        [...states].map(([member, state]) => [member, placeOf(characters.get(member), member, state, marks)]),
    );
    const entries = [...states].map(([member, state]) => {
        const place = places.get(member);
        const watched = member === subject ? partner : subject;
        const isAwake = state.expression !== 'asleep';
        const isTalking = member === subject && speakers.includes(member);
        const restingPose = LISTENING_POSES[[...characters.keys()].indexOf(member) % LISTENING_POSES.length];
        const acting = {
            ...place,
            rotation: place.rotation ?? facing(place.position, places.get(watched)?.position),
            poseId:
                place.poseId ??
                (isTalking ? TALKING_POSES[moment.lines[0].text.length % TALKING_POSES.length] : restingPose),
            expressionPreset: expressionOf(member, state, moment),
            lookAt: watched && isAwake && !state.exits ? characters.get(watched).id : null,
        };
        return [characters.get(member).id, acting];
    });
    return Object.fromEntries(entries);
}
