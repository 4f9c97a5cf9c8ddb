export const wordsOf = (text) => text.toLowerCase().match(/[a-z]+/g) ?? [];

/** Enough to make a plural and its singular agree: "knives" and "knife", "boxes" and "box". */
export const stemOf = (word) =>
    word
        .replace(/([^s])s$/, '$1')
        .replace(/ie$/, 'y')
        .replace(/(ve|fe)$/, 'f')
        .replace(/(ch|sh|ss|x|o)e$/, '$1')
        .replace(/^buse$/, 'bu');

export const phraseOf = (text) => wordsOf(text).map(stemOf).join(' ');

/** Finds props by name, synonym or category, as each word is typed. The closest come first. */
export function searchIn(props) {
    let entries;
    return (text) => {
        entries ??= props.map((prop) => ({
            prop,
            name: phraseOf(prop.name),
            synonyms: prop.words.map(phraseOf),
            words: wordsOf([prop.name, ...prop.words, prop.category].join(' ')),
        }));
        const typed = wordsOf(text);
        if (!typed.length) return text.trim() ? [] : props;
        const phrase = phraseOf(text);
        const matches = ({ words }) =>
            typed.every((start) => words.some((word) => word.startsWith(start) || stemOf(word) === stemOf(start)));
        const rankOf = ({ name, synonyms }) =>
            [
                name === phrase,
                synonyms.includes(phrase),
                ` ${name} `.includes(` ${phrase} `),
                name.startsWith(phrase),
                name.includes(phrase),
                true,
            ].indexOf(true);
        return entries
            .filter(matches)
            .map((entry, order) => ({ prop: entry.prop, rank: rankOf(entry) * props.length + order }))
            .sort((a, b) => a.rank - b.rank)
            .map(({ prop }) => prop);
    };
}
