import { propsNamedIn } from '../../catalogue/props.js';

// Where a clause turns to something else: "sits down and looks at the bed", "sits, watching the bed".
const NEXT_CLAUSE =
    /[.;!?]|--|—|\b(?:and|as|but|while|when|with|\w+ing(?= (?:the|an?|his|her|their|at|in|on|out)\b))\b/i;
const BESIDE = 'in front of|next to|at|by|beside|near|behind|before|opposite';
const WHERE = new RegExp(`\\b(?:(${BESIDE})|on|onto|upon|in|into|astride|atop)\\b`, 'gi');
const BESIDE_SOMEONE = /\b(?:beside|next to) (?:him|her|them|[A-Z])/;
const GROUND =
    /^\w+ (?:the|an?) (?:[\w-]+ ){0,2}?(?:floor|ground|grass|lawn|sand|snow|dirt|mud|rug|carpet|deck|pavement|sidewalk|road)\b(?! chair)/i;

/**
 * Where someone sits or lies, from the text that starts at the verb: `{ isGround }`, `{ isBesideSomeone }`, or
 * `{ prop, isOn }`, where one who is not on the prop is at or by it. It is null if the text names no such place.
 */
export function placeIn(text) {
    // The verb may itself end in -ing, and does not end its own clause.
    const [verb] = /^\S*/.exec(text);
    const clause = verb + text.slice(verb.length).split(NEXT_CLAUSE, 1)[0];
    const starts = [...clause.matchAll(WHERE)];
    for (const [at, { index, 1: beside }] of starts.entries()) {
        const phrase = clause.slice(index, starts[at + 1]?.index);
        if (!beside && GROUND.test(phrase)) return { isGround: true };
        const [prop] = propsNamedIn(phrase);
        if (prop) return { prop, isOn: !beside };
    }
    return BESIDE_SOMEONE.test(clause) ? { isBesideSomeone: true } : null;
}
