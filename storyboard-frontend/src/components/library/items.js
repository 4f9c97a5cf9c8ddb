import { lookFor, newCharacter } from 'storyboard-core/catalogue/figures.js';
import { newProp } from 'storyboard-core/catalogue/props.js';
import { newLight } from 'storyboard-core/set/lights.js';

// An item is `{ id, name, fields }`: the fields of the object that picking it places.

export const propItem = ({ id, name }) => ({ id, name, fields: newProp(id) });

export const castItem = ({ id, name, look }) => ({ id, name, fields: newCharacter({ name, look, castMemberId: id }) });

export const LIGHT_ITEMS = ['spot', 'lantern']
    .map(newLight)
    .map((fields) => ({ id: fields.lightType, name: fields.name, fields }));

const NEWCOMERS = [
    { name: 'Woman', gender: 'female', ageGroup: 'adult' },
    { name: 'Man', gender: 'male', ageGroup: 'adult' },
    { name: 'Girl', gender: 'female', ageGroup: 'child' },
    { name: 'Boy', gender: 'male', ageGroup: 'child' },
];

/** People who are in no cast. Each differs in name and look from those already `onSet`. */
export function newcomerItems(onSet) {
    const names = new Set(onSet.map(({ name }) => name));
    return NEWCOMERS.map(({ name, ...kind }, place) => {
        let count = 1;
        const numbered = () => (count === 1 ? name : `${name} ${count}`);
        while (names.has(numbered())) count += 1;
        const look = lookFor(numbered(), { ...kind, index: (count - 1) * NEWCOMERS.length + place });
        return { id: name, name, fields: newCharacter({ name: numbered(), look }) };
    });
}

/** `asset` is there for its size; the placed object keeps only its id. */
export function assetItem(asset) {
    const { id, name, assetType } = asset;
    return { id, name, fields: { kind: assetType === 'image' ? 'image' : 'model', name, assetId: id, asset } };
}
