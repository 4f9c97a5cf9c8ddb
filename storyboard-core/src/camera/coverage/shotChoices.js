import { sizeOf } from '../../set/footprint.js';
import { NOTICES, isVigorous } from './directions.js';

// From the start of a conversation to its height. Two shots in a row share a rung, so that reverses match.
const LADDER = [
    { framing: 'overShoulder', size: 'medium' },
    { framing: 'overShoulder', size: 'mediumCloseUp' },
    { framing: 'single', size: 'mediumCloseUp' },
    { framing: 'single', size: 'closeUp' },
];
const BELOW_THE_EYE_M = 1.2;
const ALONE = ['medium', 'mediumCloseUp', 'closeUp'];

const onTheMove = ({ enters, exits, gesture }) => enters || exits || isVigorous(gesture);

function rungOf(rungs, place, count) {
    const pairs = Math.ceil(count / 2);
    return rungs[pairs < 2 ? 1 : Math.round((Math.floor(place / 2) * (rungs.length - 1)) / (pairs - 1))];
}

const group = (who, size, angle) => ({ framing: 'group', who, size, angle });

const principalsOf = (states) => [...states.keys()].filter((member) => !member.isBackground);

function masterChoices({ states }, { room, isSeated }) {
    const everyone = principalsOf(states);
    const size =
        isSeated && everyone.length ? (room ? 'mediumWide' : 'medium') : room && everyone.length ? 'full' : 'wide';
    const choices = [group(everyone, size), group(everyone, size, 'high')];
    // From eye level, someone lying down shows their soles and no face.
    return everyone.some((member) => states.get(member).posture === 'lie') ? choices.reverse() : choices;
}

function speechChoices({ subject, partner }, place, count) {
    const who = [subject, partner].filter(Boolean);
    const rung = partner
        ? rungOf(LADDER, place, count)
        : { framing: 'single', size: ALONE[Math.min(place, ALONE.length - 1)] };
    // When one person holds the floor for two shots, the second changes size or shows the listener.
    const other = { framing: 'single', size: rung.size === 'closeUp' ? 'medium' : 'closeUp' };
    const reaction = partner ? [{ framing: 'single', size: rung.size, who: [partner, subject] }] : [];
    return [rung, { ...rung, framing: 'single' }, other, ...reaction].map((choice) => ({ who, ...choice }));
}

/** A set with nobody on it is covered by its details and, outdoors, by the landscape. */
function emptySetChoices(details, { room }, index) {
    const views = room
        ? [group([], 'full', 'low'), group([], 'full')]
        : [group([], 'extremeWide'), group([], 'full', 'low')];
    return index % 2 ? [...details, ...views] : [...views, ...details];
}

function actionChoices({ subject, partner, named, states, lines }, details, { room }) {
    const single = (size, angle) => ({ framing: 'single', who: [subject, partner].filter(Boolean), size, angle });
    const state = states.get(subject);
    if (onTheMove(state) && lines.length) return [single('full'), single('mediumWide', 'low'), single('medium')];
    if (details.length && lines.length === 1 && NOTICES.test(lines[0].text)) return [...details, single('closeUp')];
    // A face carries a feeling, and also a voice from off screen.
    if ((state.expression && lines.length) || lines.some(({ kind }) => kind === 'dialogue'))
        return [single('closeUp'), single('mediumCloseUp'), single('medium'), ...details];
    if (named.length > 2) return [group(named, 'mediumWide'), single('medium')];
    if (named.length === 2 && named.every((member) => states.get(member).posture === state.posture)) {
        const who = [subject, named.find((other) => other !== subject)];
        return [{ framing: 'twoShot', who, size: 'mediumWide' }, single('medium')];
    }
    if (!lines.length) return [single('medium'), ...details, single('closeUp')];
    if (named.length) return [single('medium'), single('mediumWide', 'low'), ...details, single('mediumCloseUp')];
    const everyone = group(principalsOf(states), room ? 'mediumWide' : 'full');
    return [...details, everyone, single('mediumCloseUp'), single('medium'), { ...everyone, angle: 'high' }];
}

/** What is left to try when the set is in the way of every first choice. */
function fallbacks({ subject, partner }) {
    const who = [subject, partner].filter(Boolean);
    if (!subject) return [group(who, 'medium', 'high')];
    const sizes = [['medium'], ['closeUp'], ['medium', 'high'], ['full', 'overhead']];
    return sizes.map(([size, angle]) => ({ framing: 'single', who, size, angle, isLastResort: true }));
}

/**
 * For each moment, the framings that a director would try, best first: `{ framing, who | prop, size, angle }`.
 * `detailsFor(moment)` gives the objects that would make a good insert.
 */
export function shotChoices(moments, { set, detailsFor }) {
    const isSpeech = ({ speakers, subject, states }) => speakers.includes(subject) && !states.get(subject).enters;
    const speeches = moments.slice(1).filter(isSpeech);
    return moments.map((moment, index) => {
        const firstChoices = () => {
            if (index === 0) return masterChoices(moment, set);
            if (isSpeech(moment)) return speechChoices(moment, speeches.indexOf(moment), speeches.length);
            const details = detailsFor(moment).map((prop) => ({
                framing: 'single',
                prop,
                size: 'full',
                angle: prop.position[1] + sizeOf(prop)[1] < BELOW_THE_EYE_M ? 'high' : 'eye',
            }));
            return moment.subject ? actionChoices(moment, details, set) : emptySetChoices(details, set, index);
        };
        return [...firstChoices(), ...fallbacks(moment)];
    });
}
