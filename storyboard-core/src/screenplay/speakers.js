import { shout } from './words.js';

const LONGEST_NAME = 200;
const CONTINUED = /^(?:CONT['’‘`.]?D?\.?|CONTINUED|CONTINUING|MORE|SUITE)$/;
const BARE_EXTENSION = / (V\.O\.?|O\.S\.?|O\.C\.?|V\/O|CONT['’]D\.?)$/;
const UNSEEN =
    /\b(?:V[./]? ?O|O[./]? ?[SC]|OFF|VOICE|FILTERED|PRE-?LAP|(?:ON|OVER) (?:THE )?(?:PHONE|RADIO|TV))\b|ЗК|ВПЗ/;

/** The form in which speakers and cast names are compared. */
export const speakerKey = (name) => shout(name).replace(/[‘’]/g, "'");

/** `@Ines (V.O.) (CONT'D) ^` gives the speaker INES and the extension V.O. */
export function parseCue(cue) {
    const text = shout(cue.slice(0, 2 * LONGEST_NAME)).replace(/^@|\^$/g, '');
    const [named, ...bracketed] = text.split(/[(（]/).map((part) => part.replace(/[)）].*/, '').trim());
    const bare = BARE_EXTENSION.exec(named);
    const extensions = [bare?.[1], ...bracketed].filter((extension) => extension && !CONTINUED.test(extension));
    return {
        speaker: (bare ? named.slice(0, bare.index) : named).replace(/ ?:$/, '').slice(0, LONGEST_NAME),
        extension: extensions.join(', ').slice(0, LONGEST_NAME),
    };
}

/** Voice-over, off screen, or at the other end of a phone. */
export const isUnseen = ({ extension = '', speaker = '' }) => UNSEEN.test(extension) || /['’]S VOICE$/.test(speaker);

/** The people in a joint cue such as `ODA & REN`; one name for any other cue. */
export const namesInCue = (speaker) => speaker.split(/ ?[&/+] ?|, | AND /).filter(Boolean);

/** Returns a function from a speaker to the cast members who say the line: one, several for a joint cue, or none. */
export function castLookup(cast) {
    const byName = new Map();
    for (const member of cast) member.aliases?.forEach((alias) => byName.set(speakerKey(alias), member));
    for (const member of cast) byName.set(speakerKey(member.name), member);
    const find = (name) => byName.get(speakerKey(name));
    return (speaker) => {
        const people = namesInCue(speaker).map(find);
        return people.length > 1 && people.every(Boolean) ? people : [find(speaker)].filter(Boolean);
    };
}
