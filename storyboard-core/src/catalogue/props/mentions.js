import { phraseOf, stemOf, wordsOf } from './search.js';

/** Finds the props that a sentence names. */
export function mentionsIn(props) {
    return (sentence) => {
        const stems = ` ${wordsOf(sentence).map(stemOf).join(' ')} `;
        return props.filter((prop) => stems.includes(` the ${phraseOf(prop.name)} `));
    };
}
