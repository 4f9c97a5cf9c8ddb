import { poseById } from '../../catalogue/figures.js';

// What a script's words ask of an actor. The first match in each list wins.

const verbs = (list) => new RegExp(`\\b(?:${list})\\b`, 'i');

export const ENTERS = verbs(
    'enters?|arrives?|appears?|emerges?|(?:comes?|walks?|steps?|bursts?|rushes|runs?|strolls?|storms?|wanders?) in(?:to|side)?',
);
export const EXITS = verbs(
    'exits?|departs?|leaves(?= *[.,;!]|$| the room)|(?:goes|walks?|storms?|runs?|hurries|rushes|heads?|stomps?) (?:out|off|away)',
);

/** These last until the script says otherwise. */
export const POSTURES = [
    ['stand', verbs('stands?|standing|gets? up|rises?|(?:jumps?|leaps?) up|to (?:his|her|their) feet|paces?')],
    [
        'lie',
        verbs(
            '(?:lies?|lying|lays) (?:down|on|in|back|asleep|awake|dead|still|beside|there)|asleep|sleeps?|sleeping|in bed|collapses?',
        ),
    ],
    ['sit', verbs('sits?|sitting|seated|takes? a seat|slumps?|slumped|perched')],
    ['kneel', verbs('kneels?|kneeling|to (?:his|her|their) knees')],
    ['crouch', verbs('crouch(?:es|ed|ing)?|squats?|ducks (?:down|behind)')],
];

/** These last for one shot, and need an actor who is standing. */
export const GESTURES = [
    ['sprint', verbs('sprints?|races|flees?|dashes|bolts|chases?')],
    ['run', verbs('runs?(?! (?:a|his|her|their)\\b)|running|rushes|scrambles?')],
    ['sneak', verbs('sneaks?|creeps?|tiptoes?|stalks?')],
    ['leap', verbs('leaps?|jumps?|dives?')],
    ['fall', verbs('falls? (?:back|down|over|to)|trips|stumbles?')],
    ['back-away', verbs('backs? (?:away|off)|recoils?|retreats?')],
    ['cower', verbs('cowers?|flinches')],
    ['throw', verbs('throws?|hurls?|tosses|flings?')],
    ['punch', verbs('punch(?:es)?|hits?|slugs')],
    ['kick', verbs('kicks?')],
    ['strike', verbs('strikes?|swings?|stabs?|slashes|attacks?')],
    ['fight-stance', verbs('fights?|fighting|squares? up')],
    ['aim-pistol', verbs('aims?|shoots?')],
    ['push', verbs('pushes|shoves?')],
    ['point', verbs('points?|pointing')],
    ['wave', verbs('waves? (?:to|at|goodbye|back)|waving')],
    ['shrug', verbs('shrugs?')],
    ['cheer', verbs('cheers?|celebrates?')],
    ['clap', verbs('claps?|applauds?')],
    ['bow', verbs('bows')],
    ['salute', verbs('salutes?')],
    ['handshake', verbs('shakes? hands')],
    ['plead', verbs('pleads?|pleading|begs?|begging')],
    ['drink', verbs('drinks|sips?')],
    ['dance', verbs('dances|dancing')],
    ['thinking', verbs('thinks|ponders?|considers')],
    ['phone', verbs('(?:on|into) (?:the |his |her )?phone|dials?')],
    ['arms-crossed', verbs('arms (?:crossed|folded)|(?:crosses|folds) (?:his|her) arms')],
    ['walk', verbs('walks?|walking|strolls?|strides?|approach(?:es)?|marches|trudges?|follows?|hurries')],
];

/** Whether a gesture is one of the whole body, which gets an actor up and needs a frame that shows it. */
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

/** People whom the action shows but does not name: how many, and who. */
export const EXTRAS = [
    [{ count: 4 }, verbs('crowd|people|villagers|guests|customers|students|passengers|patrons|family')],
    [{ count: 4, gender: 'male' }, verbs('men|soldiers|warriors|guards|monks|crew|workers|officers|sailors')],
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
