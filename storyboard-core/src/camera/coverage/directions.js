import { poseById } from '../../catalogue/figures.js';

// What a script's words ask of an actor. The first match in each list wins.

const verbs = (list) => new RegExp(`\\b(?:${list})\\b`, 'i');

export const ENTERS = verbs(
    'enters?|arrives?|appears?|emerges?|(?:comes?|walks?|steps?|bursts?|rushes|runs?|strolls?|storms?|wanders?) in(?:to|side)?',
);
export const EXITS = verbs(
    'exits?|departs?|leaves(?= *[.,;!]|$| the room)|(?:goes|walks?|storms?|runs?|hurries|rushes|heads?|stomps?) (?:out|off|away)',
);

export const REVEALS = verbs('reveals?|revealing|discovers?');
export const NOTICES = verbs('sees|spots|notices|(?:looks|stares|glances) at|eyes|examines');
export const DRIVES = verbs('drives|driving|(?:at|behind) the wheel');
export const WAKES = verbs('wakes?|awakens?|awakes|stirs|opens (?:his|her|their) eyes');
export const HANGS_UP = verbs('(?:hangs|hanging) up');

/** These last until the script says otherwise. */
export const POSTURES = [
    ['stand', verbs('stands?|standing|gets? up|rises?|(?:jumps?|leaps?) up|to (?:his|her|their) feet|paces|pacing')],
    [
        'lie',
        verbs(
            '(?:lies?|lying|lays) (?:down|on|in|back|asleep|awake|dead|still|beside|there)|asleep|sleeps?|sleeping|in bed|collapses?|sprawled|falls (?:dead|face)',
        ),
    ],
    [
        'sit',
        verbs(
            'sits?|sitting|seated|takes? a seat|slumps?|slumped|perched|(?:sinks?|flops?|settles?|slides?) (?:into|onto)(?= \\w+ (?:\\w+ )?(?:\\w*chair|seat|sofa|couch|booth))',
        ),
    ],
    [
        'sit',
        verbs('(?:eats?|eating|dines?|types?|works?|writes?|is|are) (?:\\w+ ){0,2}at \\w+ (?:\\w+ )?(?:table|desk)'),
    ],
    ['kneel', verbs('kneels?|kneeling|to (?:his|her|their) knees')],
    ['crouch', verbs('crouch(?:es|ed|ing)?|squats?|ducks (?:down|behind)')],
];

/** Whether a posture takes a seat or a bed, if there is one. */
export const wantsSeat = (posture) => posture === 'sit' || posture === 'lie';

/** These last for one shot, and need an actor who is standing. */
export const GESTURES = [
    ['sprint', verbs('sprints?|races|flees?|dashes|bolts|chases?')],
    ['run', verbs('(?:runs?|running)(?! (?:a|his|her|their|late|low|out of)\\b)|rushes|scrambles?')],
    ['sneak', verbs('sneaks?|creeps?|tiptoes?|stalks?')],
    ['leap', verbs('(?:leaps?|jumps?|dives?)(?! (?:in|up|to)\\b)')],
    ['fall', verbs('falls? (?:back|down|over|to)|trips|stumbles?')],
    ['back-away', verbs('backs? (?:away|off)|recoils?|retreats?')],
    ['cower', verbs('cowers?|flinches')],
    ['throw', verbs('(?:throws?|hurls?|tosses|flings?)(?! (?:\\w+ ){1,2}(?:look|glance|arms?|hands)| up| open)')],
    ['punch', verbs('punch(?:es)?|hits (?:him|her|them)|slugs')],
    ['kick', verbs('kicks?')],
    ['strike', verbs('strikes?|swings?(?! (?:open|shut|by|a?round))|stabs?|slashes|attacks?')],
    ['fight-stance', verbs('fights?|fighting|squares? up')],
    ['aim-pistol', verbs('aims?|shoots?(?! (?:\\w+ ){1,3}(?:look|glance))')],
    ['push', verbs('(?:pushes|shoves) (?:him|them|against)')],
    ['point', verbs('points|pointing')],
    ['wave', verbs('waves? (?:to|at|goodbye|back)|waving')],
    ['shrug', verbs('shrugs?')],
    ['cheer', verbs('cheers?|celebrates?')],
    ['clap', verbs('claps?|applauds?')],
    ['bow', verbs('bows')],
    ['salute', verbs('salutes?')],
    ['handshake', verbs('shakes? hands')],
    ['plead', verbs('pleads?|pleading|begs?|begging')],
    ['drink', verbs('drinks|sips?')],
    ['dance', verbs('dances|(?:is|are) dancing')],
    ['thinking', verbs('thinks|ponders?|considers')],
    [
        'phone',
        verbs(
            '(?:on|into) (?:the |his |her )?phone|dials?|phone call|(?:answers|takes|picks up) (?:the |his |her )phone',
        ),
    ],
    ['arms-crossed', verbs('arms (?:crossed|folded)|(?:crosses|folds) (?:his|her) arms')],
    ['walk', verbs('walks?|walking|strolls?|strides?|approach(?:es)?|marches|trudges?|follows?|hurries')],
];

/** Whether a gesture takes an actor somewhere, and so gets them up. */
export const isTravelling = (gesture) =>
    Boolean(gesture) && gesture !== 'back-away' && poseById(gesture).group === 'moving';

/** Whether a gesture is one of the whole body, which needs a frame that shows it. */
export const isVigorous = (gesture) => Boolean(gesture) && ['moving', 'action'].includes(poseById(gesture).group);

export const EXPRESSIONS = [
    ['crying', verbs('cries(?! out)|crying|sobs?|sobbing|weeps?|weeping|(?:in|through) tears|tearful')],
    ['laughing', verbs('laughs?|laughing|giggles?|chuckles?')],
    ['shouting', verbs('shouts?|shouting|yells?|yelling|screams?|screaming|roars?|bellows?')],
    ['angry', verbs('angry|angrily|furious|furiously|glares?|scowls?|snaps|annoyed|rage|enraged')],
    ['afraid', verbs('afraid|scared|terrified|frightened|fearful|panics?|panicked|horrified|trembles?|trembling')],
    ['surprised', verbs('surprised|shocked|stunned|gasps?|amazed|astonished|startled|awe|awed|eyes widen')],
    ['sad', verbs('sad|sadly|sighs?|miserable|heartbroken|crestfallen|dejected|glum')],
    ['disgusted', verbs('disgusted|disgust|grimaces?|winces?|sneers?')],
    ['suspicious', verbs('suspicious|suspiciously|s[kc]eptical|squints?|wary|warily|doubtful')],
    ['worried', verbs('worried|nervous|nervously|anxious|uneasy|frowns?|frowning|concerned|confused')],
    ['smirk', verbs('smirks?|smirking|smug|wry|wryly|dryly|sarcastic|winks?|proud|proudly')],
    [
        'happy',
        verbs('smiles?|smiling|grins?|grinning|beams|beaming|happy|happily|delighted|excited|excitedly|cheerful'),
    ],
    ['asleep', verbs('asleep|sleeps?|sleeping|snores?|unconscious')],
];

export const TAKES_HOLD = verbs(
    'holds?|holding|grips?|hurls?|throws?|aims?|swings?|reads?|drinks?|grabs?|picks? up|raises?|carries|carrying|draws?|lifts?|wields?|clutch(?:es|ing)|sips?|pulls? out|takes|brandish(?:es|ing)|with (?:a|an|his|her)',
);

/** Words for people in numbers, and who they are. These stand behind the principals. */
export const CROWDS = [
    [
        { count: 4 },
        verbs(
            'crowd|audience|mob|villagers|towns?(?:people|folk)|guests|customers|students|passengers|patrons|mourners',
        ),
    ],
    [{ count: 4, gender: 'male' }, verbs('soldiers|warriors|guards|monks|workers|officers|sailors')],
];

/** A cue that stands for nobody whom an actor could play. */
export const NOBODY = /^(?:ALL|BOTH|EVERYONE|EVERYBODY|NARRATOR|VARIOUS .*)$|\b(?:VOICES?|CROWD|AUDIENCE|RADIO|TV)$/i;

export const ROLE = new RegExp(
    `\\b(?:${`man woman boy girl child kid teenager lady gentleman guy stranger waiter waitress bartender barman stewardess
        attendant nurse doctor cop policeman officer detective guard soldier warrior sentry leader driver clerk cashier teacher
        priest monk nun maid butler servant farmer fisherman sailor pilot receptionist secretary reporter customer neighbou?r
        thug witch giant clown messenger`.replace(/\s+/g, '|')})$`,
    'i',
);

/** Those who stay on their feet where everyone else starts seated. */
export const STAFF =
    /\b(?:waiter|waitress|server|barista|bartender|barman|hostess|steward|stewardess|attendant|conductor|butler|maid|servant)\b/i;

/** People whom the action shows but does not name: how many, and who. */
export const EXTRAS = [
    [{ count: 4 }, verbs('people|family')],
    [{ count: 4, gender: 'male' }, verbs('men|crew')],
    [{ count: 3, gender: 'female' }, verbs('women')],
    [{ count: 3, ageGroup: 'child' }, verbs('children|kids')],
    [{ count: 1, gender: 'male' }, verbs('man|soldier|warrior|guard|monk|stranger')],
    [{ count: 1, gender: 'female' }, verbs('woman')],
    [{ count: 1, gender: 'male', ageGroup: 'child' }, verbs('boy')],
    [{ count: 1, gender: 'female', ageGroup: 'child' }, verbs('girl')],
];

/** The first entry of a list that the text matches, as `{ value, index, word }`. */
export function firstMatch(list, text) {
    for (const [value, pattern] of list) {
        const match = pattern.exec(text);
        if (match) return { value, index: match.index, word: match[0] };
    }
    return null;
}
