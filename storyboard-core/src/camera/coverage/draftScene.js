import { newCharacter } from '../../catalogue/figures.js';
import { setFor } from '../../catalogue/sets.js';
import { putObject } from '../../project/objectEdits.js';
import Refusal from '../../project/Refusal.js';
import { addShot, blockingOfTake } from '../../project/shotEdits.js';
import { castOf, linesOf, objectsOf, sceneOf, shotsOf } from '../../project/selectors.js';
import { shotTake } from '../../project/take.js';
import { suggestedDuration } from '../../screenplay/duration.js';
import { putSet } from '../../set/readyMade.js';
import { actorsIn, beatsOf } from './beats.js';
import { blockingOf, markKeeper } from './blocking.js';
import { dressingFor, piecesNamed } from './dressing.js';
import { extrasIn } from './extras.js';
import { momentsOf } from './moments.js';
import { passagesOf } from './passages.js';
import { pushedIn, shoot } from './shoot.js';
import { shotChoices } from './shotChoices.js';

const WORDLESS_SECONDS = 2;

const isScenery = ({ kind }) => kind !== 'character' && kind !== 'light';

/** The character object that plays each actor: the one that a person placed, or else a new one on its mark. */
function castCharacters(tx, sceneId, actors, placed, marks) {
    const characterFor = (member) =>
        placed.find((object) => object === member || (member.id && object.castMemberId === member.id)) ??
        putObject(tx, sceneId, {
            ...newCharacter({ name: member.name, look: member.look, castMemberId: member.id }),
            position: marks.markOf(member),
        });
    return new Map(actors.map((member) => [member, characterFor(member)]));
}

/** The scene as it stands in one moment. What a person placed themselves stays as they left it. */
function takeOfMoment(base, moment, { characters, marks, placedIds, dressing }) {
    const blocking = blockingOf(moment, characters, marks);
    for (const [member, { holds }] of moment.states) {
        const held = dressing.find(({ assetId, moves }) => assetId === holds && moves);
        if (held) blocking[held.id] = { heldBy: { characterId: characters.get(member).id, hand: 'right' } };
    }
    const isAway = (object) => object.kind === 'character' && !placedIds.has(object.id) && !blocking[object.id];
    const resolve = (object) =>
        placedIds.has(object.id) || !blocking[object.id] ? object : { ...object, ...blocking[object.id] };
    const away = base.objects.filter(isAway).map((object) => ({ ...object, hidden: true }));
    return {
        ...base,
        objects: base.objects.filter((object) => !isAway(object)).map(resolve),
        hiddenObjects: [...base.hiddenObjects, ...away],
    };
}

/**
 * Gives a scene that has no shots its first coverage, and returns how many shots that made.
 * A set and actors that are already there are used as they stand; `standing` is their take, if a setup has moved them.
 */
export function draftScene(tx, sceneId, standing) {
    const { parts } = tx;
    if (shotsOf(parts, sceneId).length)
        throw new Refusal('This scene already has shots. Drafting never replaces them.');
    const scene = sceneOf(parts, sceneId);
    const lines = linesOf(parts, sceneId);
    const set = setFor(scene.heading);
    const own = standing ?? shotTake(parts, sceneId, null);
    const placedIds = new Set(objectsOf(parts, sceneId).map(({ id }) => id));
    const setObjects = own.objects.some(isScenery) ? own.objects : [...own.objects, ...putSet(tx, sceneId, set)];

    const beats = beatsOf(lines, castOf(parts));
    const placed = own.objects.filter(({ kind }) => kind === 'character');
    const actors = [actorsIn(beats), placed, extrasIn(lines)].find((people) => people.length) ?? [];
    const dressing = dressingFor(beats, setObjects).map((fields) => putObject(tx, sceneId, fields));
    const marks = markKeeper([...setObjects, ...dressing], actors);
    const characters = castCharacters(tx, sceneId, actors, placed, marks);
    const newcomers = [...characters.values()].filter(({ id }) => !placedIds.has(id));
    const base = { ...own, objects: [...setObjects, ...dressing, ...newcomers] };

    const moments = momentsOf(passagesOf(beats), actors, set.isSeated ? 'sit' : 'stand');
    // An empty scene has only its details to show, so any that its text names will do.
    const detailsFor = ({ props, subject }) =>
        piecesNamed(base.objects, subject || props.length ? props : beats.flatMap((beat) => beat.props));
    const choices = shotChoices(moments, { set, detailsFor });
    const takes = [];
    moments.forEach((moment, index) => {
        const idsOf = ({ who, prop }) => (prop ? [prop.id] : who.map((member) => characters.get(member).id));
        const requests = choices[index].map((choice) => ({ ...choice, objectIds: idsOf(choice) }));
        const take = shoot(takeOfMoment(base, moment, { characters, marks, placedIds, dressing }), requests, takes);
        takes.push(take);
        const camera = {
            ...(index === moments.length - 1 ? pushedIn(take) : take.camera),
            lineIds: moment.lines.map(({ id }) => id),
            durationSec: moment.lines.length ? suggestedDuration(moment.lines) : WORDLESS_SECONDS,
        };
        addShot(tx, sceneId, { camera, blocking: blockingOfTake(take) });
    });
    return moments.length;
}
