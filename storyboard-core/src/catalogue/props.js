import { Euler, Matrix4 } from 'three';
import { describeProp, metres } from './props/describe.js';
import { meshRecipe } from './props/kit/mesher.js';
import { MEASURES } from './props/measures.js';
import { mentionsIn } from './props/mentions.js';
import { RECIPES } from './props/recipes.js';
import { searchIn } from './props/search.js';

export const PROP_CATEGORIES = [
    { id: 'furnishing', name: 'Furnishing' },
    { id: 'buildings', name: 'Buildings' },
    { id: 'nature', name: 'Nature' },
    { id: 'exterior', name: 'Exterior' },
    { id: 'animals', name: 'Animals' },
    { id: 'vehicles', name: 'Vehicles' },
    { id: 'tools', name: 'Tools' },
    { id: 'weapons', name: 'Weapons' },
    { id: 'household', name: 'Household items' },
];

const entries = [...RECIPES.values()].map((entry) => describeProp(entry, MEASURES[entry.id]));
const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

export const PROPS = entries.filter(({ kind }) => kind === 'prop');
export const SHAPES = entries.filter(({ kind }) => kind === 'shape');

export const propById = (id) => entriesById.get(id);
export const searchProps = searchIn(entries);
export const propsNamedIn = mentionsIn(PROPS);

/** The fields of a set object that shows this prop or shape. */
export function newProp(id) {
    const { kind, name, moves } = propById(id);
    return { kind, assetId: id, name, moves };
}

// A flat thing lies in the palm, its face away from it and its top between the thumb and the fingertips.
const inPalm = (hand) => new Euler(1.1, hand === 'left' ? -Math.PI / 2 : Math.PI / 2, 0, 'XYZ');

/** Takes a prop into a hand's space: grip at the origin, handle along +Y, muzzle or front towards +Z. */
export function gripMatrix({ grip, size }, hand) {
    const [x, y, z] = grip?.position ?? [0, size[1] / 2, 0];
    const upright = new Euler(...(grip?.rotation ?? [0, 0, 0]), 'YXZ');
    const matrix = new Matrix4().makeRotationFromEuler(upright).multiply(new Matrix4().makeTranslation(-x, -y, -z));
    return grip?.isInPalm ? matrix.premultiply(new Matrix4().makeRotationFromEuler(inPalm(hand))) : matrix;
}

const built = { near: new Map(), far: new Map() };

/** A prop's `{ solid, glass }` geometries, built on first use and shared by every caller. */
export function buildProp(id, detail = 'near') {
    if (!built[detail].has(id)) {
        const options = { isFar: detail === 'far', shift: metres(MEASURES[id].shift) };
        built[detail].set(id, meshRecipe(RECIPES.get(id).recipe, options));
    }
    return built[detail].get(id);
}
