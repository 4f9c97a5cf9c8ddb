import { poseById } from '../catalogue/figures.js';
import { bodyOf } from './body.js';
import { charactersInFrame, charactersOf, objectsWithIds, partnerOf, rememberedSubject } from './subject.js';
import { bearing } from './vectors.js';

// Choices are what a person picks: `{ who, other, framing, size, angle }`. `who` is the one that a framing is named
// for, so in a point of view it is the one who looks. A choice that has not been made is null.

export const FRAMINGS = [
    { value: 'single', label: 'Single' },
    { value: 'overShoulder', label: 'Over the shoulder', caption: 'Over the\nshoulder', needsTwo: true },
    { value: 'twoShot', label: 'Two-shot', needsTwo: true },
    { value: 'group', label: 'Master' },
    { value: 'pointOfView', label: 'Point of view', caption: 'Point\nof view' },
];

const USUAL_SIZES = { overShoulder: 'mediumCloseUp', group: 'full' };

/** The choices that gave the take's framing. For a camera placed by hand, only whom it would be about. */
export function choicesOf(take, selectedIds = []) {
    const subject = rememberedSubject(take);
    const framed = objectsWithIds(take, subject?.objectIds ?? []).map(({ id }) => id);
    if (framed.length) {
        const [who, other = null] = subject.framing === 'pointOfView' ? framed.reverse() : framed;
        return { who, other, framing: subject.framing, size: subject.size, angle: subject.angle };
    }
    const [likeliest] = [
        ...objectsWithIds(take, selectedIds).filter(canBeFramed),
        ...charactersInFrame(take),
        ...charactersOf(take),
    ];
    return { who: likeliest?.id ?? null, other: null, framing: null, size: null, angle: null };
}

export const canBeFramed = ({ kind }) => !['light', 'wall', 'floor'].includes(kind);

/** What to ask of `frameSubject`, with the usual answer for each choice not made. */
export function requestFor(take, choices) {
    const [who] = objectsWithIds(take, [choices.who]);
    if (!who) return { objectIds: [], framing: 'group', size: choices.size ?? 'wide', angle: choices.angle ?? 'eye' };
    const isCharacter = who.kind === 'character';
    const [chosenOther] = objectsWithIds(take, choices.other === who.id ? [] : [choices.other]);
    const other = isCharacter && (chosenOther ?? partnerOf(who, take));
    const pair = other ? [who.id, other.id] : [who.id];
    const asked = FRAMINGS.find(({ value }) => value === choices.framing);
    const framing = asked && isCharacter && (other || !asked.needsTwo) ? asked.value : 'single';
    const everyone = [...new Set([...pair, ...charactersOf(take).map(({ id }) => id)])];
    return {
        objectIds: { group: everyone, pointOfView: [...pair].reverse() }[framing] ?? pair,
        framing,
        size: choices.size ?? USUAL_SIZES[framing] ?? 'medium',
        angle: choices.angle ?? 'eye',
    };
}

/** The changes, by id, that turn two characters to each other. Null if they are not two, or nothing would change. */
export function turnsToFace(take, pairIds) {
    const pair = objectsWithIds(take, pairIds).filter(({ kind }) => kind === 'character');
    if (pair.length !== 2) return null;
    const turns = [pair, [...pair].reverse()].flatMap(([one, other]) => {
        const towards = bearing(one.position, other.position);
        if (one.lookAt === other.id || Math.cos(bodyOf(one, take).facing - towards) > 0.7) return [];
        const staysPut = ['sitting', 'lying'].includes(poseById(one.poseId).group);
        return [[one.id, { lookAt: other.id, ...(!staysPut && { rotation: [0, towards, 0] }) }]];
    });
    return turns.length ? Object.fromEntries(turns) : null;
}
