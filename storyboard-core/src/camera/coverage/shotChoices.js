// From the start of a conversation to its height. Two shots in a row share a rung, so that reverses match.
const LADDER = [
    { framing: 'overShoulder', size: 'medium' },
    { framing: 'overShoulder', size: 'mediumCloseUp' },
    { framing: 'single', size: 'mediumCloseUp' },
    { framing: 'single', size: 'closeUp' },
];
const ALONE = ['medium', 'mediumCloseUp', 'closeUp'];

const onTheMove = ({ enters, exits, gesture }) => enters || exits || ['run', 'walk', 'punch'].includes(gesture);

function rungOf(rungs, place, count) {
    const pairs = Math.ceil(count / 2);
    return rungs[pairs < 2 ? 1 : Math.round((Math.floor(place / 2) * (rungs.length - 1)) / (pairs - 1))];
}

function masterChoices(everyone, isExterior) {
    const group = (size, angle) => ({ framing: 'group', who: everyone, size, angle });
    return isExterior || !everyone.length
        ? [group('wide'), group('wide', 'high')]
        : [group('full'), group('full', 'high')];
}

function speechChoices({ subject, partner }, place, count) {
    const who = [subject, partner].filter(Boolean);
    if (!partner) return [{ framing: 'single', who, size: ALONE[Math.min(place, ALONE.length - 1)] }];
    const rung = rungOf(LADDER, place, count);
    return [rung, { ...rung, framing: 'single' }].map((choice) => ({ ...choice, who }));
}

function actionChoices({ subject, partner, named, states, lines }, insert) {
    const who = [subject, partner].filter(Boolean);
    const single = (size, angle) => ({ framing: 'single', who, size, angle });
    const detail = insert ? [{ framing: 'single', prop: insert, size: 'full', angle: 'high' }] : [];
    if (!subject)
        return [
            ...detail,
            ...[
                ['extremeWide', 'high'],
                ['full', 'low'],
                ['wide', 'high'],
            ].map(([size, angle]) => ({ framing: 'group', who, size, angle })),
        ];
    const state = states.get(subject);
    if (onTheMove(state) && lines.length) return [single('full'), single('mediumWide', 'low')];
    if (state.expression) return [single('closeUp'), single('medium')];
    if (named.length > 2) return [{ framing: 'group', who: named, size: 'mediumWide' }];
    if (named.length === 2)
        return [
            { framing: 'twoShot', who: [subject, named.find((other) => other !== subject)], size: 'mediumWide' },
            single('medium'),
        ];
    if (!lines.length) return [single('medium'), single('closeUp')];
    return named.length
        ? [single('medium'), single('mediumWide', 'low')]
        : [...detail, { framing: 'group', who: [...states.keys()], size: 'wide', angle: 'high' }, single('medium')];
}

/** What is left to try when the set is in the way of every first choice. */
function fallbacks({ subject, partner }) {
    const who = [subject, partner].filter(Boolean);
    if (!subject) return [{ framing: 'group', who, size: 'wide', angle: 'overhead' }];
    const sizes = [['medium'], ['closeUp'], ['medium', 'high'], ['full', 'overhead']];
    return sizes.map(([size, angle]) => ({ framing: 'single', who, size, angle }));
}

/**
 * For each moment, the framings that a director would try, best first: `{ framing, who | prop, size, angle }`.
 * `insertFor(moment)` gives the object, if any, that would make a good detail shot.
 */
export function shotChoices(moments, { isExterior, insertFor }) {
    const isSpeech = ({ speakers, subject, states }) => speakers.includes(subject) && !states.get(subject).enters;
    const speeches = moments.slice(1).filter(isSpeech);
    return moments.map((moment, index) => {
        const firstChoices = () => {
            if (index === 0) return masterChoices([...moment.states.keys()], isExterior);
            if (isSpeech(moment)) return speechChoices(moment, speeches.indexOf(moment), speeches.length);
            return actionChoices(moment, insertFor(moment));
        };
        return [...firstChoices(), ...fallbacks(moment)];
    });
}
