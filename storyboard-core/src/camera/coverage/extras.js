import { lookFor } from '../../catalogue/figures.js';
import { EXTRAS, firstMatch } from './directions.js';

/** Stand-ins for the people in a scene that names nobody, in the form of cast members with no id. */
export function extrasIn(lines) {
    const action = lines.filter(({ kind }) => kind === 'action').map(({ text }) => text);
    const match = firstMatch(EXTRAS, action.join(' '));
    if (!match) return [];
    const { count, ...kind } = match.value;
    return Array.from({ length: count }, (_, index) => {
        const name = count === 1 ? match.word.toUpperCase() : `${match.word.toUpperCase()} ${index + 1}`;
        return { name, look: lookFor(name, { gender: index % 2 ? 'female' : 'male', ...kind, index }) };
    });
}
