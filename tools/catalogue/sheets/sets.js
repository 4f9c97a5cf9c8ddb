import { lookFor, newCharacter } from 'storyboard-core/catalogue/figures.js';
import { SETS, objectsOfSet } from 'storyboard-core/catalogue/sets.js';
import { standingMarks } from 'storyboard-core/set/marks.js';
import { establishingCamera } from 'storyboard-core/set/readyMade.js';
import { sceneTake } from '../../../storyboard-frontend/src/stage/picture/catalogueTake.js';

const actorOn = (mark, index) => ({
    ...newCharacter({ look: lookFor('', { index, gender: index ? 'male' : 'female' }) }),
    ...mark,
});

function cellOf(set, timeOfDay) {
    const objects = objectsOfSet(set, timeOfDay);
    const take = sceneTake({
        objects: [...objects, ...standingMarks(objects, 2).map(actorOn)],
        camera: establishingCamera(set),
        scene: { timeOfDay, groundColor: set.ground ?? null },
    });
    return { label: set.name, take };
}

export const sheets = ['day', 'night'].map((timeOfDay) => ({
    name: `sets-${timeOfDay}`,
    columns: 4,
    cell: [400, 225],
    cells: SETS.map((set) => cellOf(set, timeOfDay)),
}));

export const counts = { sets: SETS.length };
