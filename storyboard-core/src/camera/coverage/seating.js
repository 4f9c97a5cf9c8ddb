import { covers } from '../../set/footprint.js';
import { centreOf, seatsOfSet } from '../../set/marks.js';
import { bearing, groundDistance, leastBy } from '../vectors.js';
import { wantsSeat } from './directions.js';
import { isLike } from './dressing.js';

// How far from a table or a bed a seat is still at it, in metres.
const ALONGSIDE = 1;
// Sharing a piece with someone who sits or lies on it counts as this much farther off than facing them.
const SHARING = { sit: 0.8, lie: 3 };
const OWNERS_SEATS = { desk: 'office-chair' };

const nearestTo = ({ position }, seats) => leastBy(seats, (seat) => groundDistance(seat.position, position));
const restOf = (rests, member, { posture, place }) =>
    rests.find((rest) => rest.member === member && rest.posture === posture && rest.place === place);

/** Each way in which an actor sits or lies, as `{ member, posture, place, drives, moments }`. */
function restsIn(moments) {
    const rests = [];
    for (const moment of moments) {
        for (const [member, state] of moment.states) {
            if (!wantsSeat(state.posture)) continue;
            let rest = restOf(rests, member, state);
            if (!rest) {
                rest = { member, posture: state.posture, place: state.place, moments: [] };
                rests.push(rest);
            }
            rest.moments.push(moment);
            rest.drives ||= state.drives;
        }
    }
    return rests;
}

/** The rest, if any, in which a principal spends most of the scene. */
function mainRestOf(rests, actors, moments) {
    const byBilling = actors.slice(0, 3).flatMap((member) => rests.filter((rest) => rest.member === member));
    return byBilling.find((rest) => 2 * rest.moments.length > moments.length);
}

/** How poor a seat is for playing to someone at `company`: far from them, or with its back to them or to the master. */
function awkwardness(seat, company) {
    const gap = groundDistance(seat.position, company.position);
    if (seat.kind === 'lie') return gap;
    if (seat.prop === company.prop) return gap + SHARING[company.kind];
    const turnedAway = 1 - Math.cos(seat.facing - bearing(seat.position, company.position));
    return gap + 0.6 * turnedAway + Math.max(0, -Math.cos(seat.facing));
}

// Someone who lies on a sofa or a bench fills it, but a bed has room at its edge.
const isShared = (a, b) =>
    a.prop === b.prop && (a.index === b.index || (a.kind !== b.kind && !isLike(a.prop, { id: 'bed' })));

/** Those of `seats` that are where the script says: on the piece that it names, or else at it. */
function seatsAt({ prop, isOn }, seats, setObjects) {
    const onIt = seats.filter((seat) => isLike(seat.prop, prop));
    if (isOn && onIt.length) return onIt;
    const pieces = setObjects.filter((object) => isLike(object, prop));
    const atIt = seats.filter(
        (seat) => !onIt.includes(seat) && pieces.some((piece) => covers(piece, seat.position, ALONGSIDE)),
    );
    const owners = atIt.filter((seat) => seat.prop.assetId === OWNERS_SEATS[prop.id]);
    return owners.length ? owners : atIt;
}

function seatFor(rest, seated, { seats, setObjects, isConfined }) {
    if (rest.place?.isGround) return undefined;
    const isThere = (other) => other.member !== rest.member && other.moments.some((at) => rest.moments.includes(at));
    const others = seated.filter(isThere);
    const free = seats.filter((seat) => seat.kind === rest.posture && !others.some((at) => isShared(at.seat, seat)));
    const named = rest.place?.prop ? seatsAt(rest.place, free, setObjects) : [];
    const choices = named.length ? named : free.filter(({ isNear }) => isNear);
    // The same seat again, or the nearest to it, so that nobody crosses the line unseen.
    const before = seated.findLast(({ member }) => member === rest.member)?.seat;
    if (before) return nearestTo(before, choices);
    // A vehicle lists its seats from the driver's.
    if (isConfined) return choices[0];
    const company = (others.find(({ posture }) => posture === 'lie') ?? others[0])?.seat ?? {
        position: centreOf(setObjects),
    };
    return rest.place?.isBesideSomeone
        ? nearestTo(company, choices)
        : leastBy(choices, (seat) => awkwardness(seat, company));
}

/**
 * Who sits or lies where: `seatOf(member, state)`, and the `mainRest` that the others gather round, with its `seat`.
 * A driver chooses first, then those whose seat the script names, and last those who join someone.
 */
export function seatingOf(setObjects, actors, moments, { isConfined }) {
    const rests = restsIn(moments);
    const mainRest = mainRestOf(rests, actors, moments);
    const moves = ({ member }) => rests.filter((rest) => rest.member === member && rest.place?.prop).length > 1;
    const claims = [
        ({ drives }) => isConfined && drives,
        (rest) => rest.place?.prop && moves(rest),
        ({ place }) => place?.isOn,
        ({ place }) => place?.prop,
        (rest) => rest === mainRest && !rest.place,
        ({ place }) => !place,
        () => true,
    ];
    const claimOf = (rest) => claims.findIndex((isMade) => isMade(rest));
    const set = { seats: seatsOfSet(setObjects), setObjects, isConfined };
    const seated = [];
    for (const rest of rests.sort((a, b) => claimOf(a) - claimOf(b))) {
        rest.seat = seatFor(rest, seated, set);
        if (rest.seat) seated.push(rest);
    }
    return { mainRest, seated, seatOf: (member, state) => restOf(rests, member, state)?.seat };
}
