import { castLookup, speakerKey } from './speakers.js';

/**
 * The script's characters as the import preview offers them: each with `aliases`, `isKnown` if the project's cast
 * has them already, and `isChosen`. A joint cue needs no cast member, so it starts unchosen.
 */
export function offeredCast(characters, cast = []) {
    const membersFor = castLookup(cast);
    return characters.map((character) => {
        const isKnown = membersFor(character.name).length > 0;
        return { ...character, aliases: [], isKnown, isChosen: !isKnown && !character.isJoint };
    });
}

/** Makes `name` another name of `intoName`. Lines keep the cue as written, and resolve through the alias. */
export function mergeNames(offered, name, intoName) {
    const merged = offered.find((character) => character.name === name);
    const absorb = (character) => ({
        ...character,
        aliases: [...character.aliases, name, ...merged.aliases],
        lineCount: character.lineCount + merged.lineCount,
    });
    return offered
        .filter((character) => character !== merged)
        .map((character) => (character.name === intoName ? absorb(character) : character));
}

/** `INES'S VOICE` is Ines, where she also speaks. */
export function mergeVoices(offered) {
    const byKey = new Map(offered.map((character) => [speakerKey(character.name), character]));
    return offered.reduce((merged, { name, isKnown }) => {
        const owner = !isKnown && byKey.get(/^(.+)'S VOICE$/.exec(speakerKey(name))?.[1]);
        return owner && !owner.name.endsWith(' VOICE') ? mergeNames(merged, name, owner.name) : merged;
    }, offered);
}

/** Undoes the merges into `name`, given the list as it was first offered. */
export function separateNames(offered, name, original) {
    const names = [name, ...offered.find((character) => character.name === name).aliases];
    const restored = original.filter((character) => names.includes(character.name));
    return offered.flatMap((character) => (character.name === name ? restored : [character]));
}
