import { lookFor, newCharacter } from 'storyboard-core/catalogue/figures.js';
import { SETS, objectsOfSet } from 'storyboard-core/catalogue/sets.js';
import { standingMarks } from 'storyboard-core/set/marks.js';

const actorOn = (mark, index) => ({
    ...newCharacter({ look: lookFor('', { index, gender: index ? 'male' : 'female' }) }),
    ...mark,
});

function cellOf(set, timeOfDay) {
    const objects = objectsOfSet(set, timeOfDay);
    const back = set.room ? Math.min(5, set.room.size[1] / 2 - 0.25) : 6;
    return {
        label: set.name,
        objects: [...objects, ...standingMarks(objects, 2).map(actorOn)],
        camera: { camPosition: [0.5, 1.5, back], camRotation: [-0.08, 0.12, 0], focalMm: set.room ? 17 : 24 },
        scene: { timeOfDay, groundColor: set.ground ?? null },
    };
}

export const sheets = ['day', 'night'].map((timeOfDay) => ({
    name: `sets-${timeOfDay}`,
    columns: 4,
    cell: [400, 225],
    cells: SETS.map((set) => cellOf(set, timeOfDay)),
}));

export const counts = { sets: SETS.length };
