import { newCharacter } from '../../catalogue/figures.js';
import { setFor } from '../../catalogue/sets.js';
import { propsNamedIn } from '../../catalogue/props.js';
import { putObject } from '../../project/objectEdits.js';
import Refusal from '../../project/Refusal.js';
import { addShot, blockingOfTake } from '../../project/shotEdits.js';
import { castOf, linesOf, objectsOf, sceneOf, shotsOf } from '../../project/selectors.js';
import { shotTake } from '../../project/take.js';
import { suggestedDuration } from '../../screenplay/duration.js';
import { parseHeading } from '../../screenplay/heading.js';
import { speakerKey } from '../../screenplay/speakers.js';
import { centreOf, isClearSpot, seatMarks, stageFloorOf } from '../../set/marks.js';
import { putSet } from '../../set/readyMade.js';
import { MOST_ACTORS, actorsIn, beatsOf } from './beats.js';
import { blockingOf, markKeeper } from './blocking.js';
import { dressingFor, piecesNamed } from './dressing.js';
import { castOfScene, extrasIn } from './extras.js';
import { momentsOf } from './moments.js';
import { passagesOf } from './passages.js';
import { peakOf, pushedIn, shoot } from './shoot.js';
import { shotChoices } from './shotChoices.js';

const WORDLESS_SECONDS = 2;

const isScenery = ({ kind }) => kind !== 'character' && kind !== 'light';

/** What a ready-made set says of itself, read from a person's own. Where a table or car fills the middle, people sit. */
const stagingOf = (scenery) => ({
    room: stageFloorOf(scenery)?.ceiling,
    isSeated: !isClearSpot(scenery, centreOf(scenery)) && seatMarks(scenery).length > 1,
});

/** The character object that plays each actor: the one that a person placed, or else a new one on its mark. */
function castCharacters(tx, sceneId, actors, placed, marks) {
    const characterFor = (member) =>
        placed.find((object) => object === member || (member.id && object.castMemberId === member.id)) ??
        placed.find((object) => !object.castMemberId && speakerKey(object.name) === speakerKey(member.name)) ??
        putObject(tx, sceneId, {
            ...newCharacter({ name: member.name, look: member.look, castMemberId: member.id }),
            position: marks.markOf(member),
        });
    return new Map(actors.map((member) => [member, characterFor(member)]));
}

/** The props that someone carries in with them. */
const broughtIn = (moments) =>
    moments.flatMap(({ states }) => [...states.values()].flatMap(({ enters, holds }) => (enters && holds) || []));

/** The scene as it stands in one moment. What a person placed themselves stays as they left it. */
function takeOfMoment(base, moment, { characters, marks, placedIds, dressing, notYetBrought }) {
    const blocking = blockingOf(moment, characters, marks);
    for (const [member, { holds }] of moment.states) {
        const held = dressing.find(({ assetId, moves }) => assetId === holds && moves);
        if (held) blocking[held.id] = { heldBy: { characterId: characters.get(member).id, hand: 'right' } };
    }
    const comesAndGoes = (object) =>
        object.kind === 'character' || (dressing.includes(object) && notYetBrought.includes(object.assetId));
    const isAway = (object) => comesAndGoes(object) && !placedIds.has(object.id) && !blocking[object.id];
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
    const placed = own.objects.filter(({ kind }) => kind === 'character');
    const isOwnSet = own.objects.some(isScenery);
    const setObjects = isOwnSet ? own.objects : [...own.objects, ...putSet(tx, sceneId, set, placed)];

    const beats = beatsOf(lines, castOfScene(lines, castOf(parts)));
    const principals = [actorsIn(beats), placed].find((people) => people.length) ?? [];
    const actors = [...principals, ...extrasIn(lines, principals.length > 0)].slice(0, MOST_ACTORS);
    const staging = isOwnSet ? stagingOf(setObjects.filter(isScenery)) : set;
    const moments = momentsOf(passagesOf(beats), actors, staging);
    const landmarks = propsNamedIn(`the ${parseHeading(scene.heading).location}`);
    const dressing = dressingFor(beats, setObjects, isOwnSet ? [] : landmarks).map((fields) =>
        putObject(tx, sceneId, fields),
    );
    const marks = markKeeper([...setObjects, ...dressing], actors, moments, staging);
    const characters = castCharacters(tx, sceneId, actors, placed, marks);
    const newcomers = [...characters.values()].filter(({ id }) => !placedIds.has(id));
    const base = { ...own, objects: [...setObjects, ...dressing, ...newcomers] };

    // A shot with no lines of its own may show any detail that the scene names.
    const detailsFor = ({ props, subject, lines: covered }) =>
        piecesNamed(
            base.objects,
            (subject && covered.length) || props.length ? props : beats.flatMap((beat) => beat.props),
        );
    const choices = shotChoices(moments, { set: staging, detailsFor });
    const takes = [];
    moments.forEach((moment, index) => {
        const idsOf = ({ who, prop }) => (prop ? [prop.id] : who.map((member) => characters.get(member).id));
        const requests = choices[index].map((choice) => ({ ...choice, objectIds: idsOf(choice) }));
        const notYetBrought = broughtIn(moments.slice(index + 1));
        const take = takeOfMoment(base, moment, { characters, marks, placedIds, dressing, notYetBrought });
        takes.push(shoot(take, requests, takes, { mayReturn: moment.speakers.length > 0 }));
    });
    const peak = peakOf(moments, takes);
    moments.forEach((moment, index) => {
        const take = takes[index];
        const camera = {
            ...(index === peak ? pushedIn(take) : take.camera),
            lineIds: moment.lines.map(({ id }) => id),
            durationSec: moment.lines.length ? suggestedDuration(moment.lines) : WORDLESS_SECONDS,
        };
        addShot(tx, sceneId, { camera, blocking: blockingOfTake(take) });
    });
    return moments.length;
}
