import {
    DEFAULT_LOOK,
    EXPRESSIONS,
    POSES,
    POSE_GROUPS,
    lookFor,
    newCharacter,
    poseShowcaseOf,
} from 'storyboard-core/catalogue/figures.js';
import { BODY_TYPES, FACES, HAIR_STYLES, OUTFITS } from 'storyboard-core/catalogue/figures/lookOptions.js';

const MODELS = {
    man: { ...DEFAULT_LOOK, outfit: 'suit', clothingColor: '#2b3a5e' },
    woman: { ...lookFor('Woman', { index: 1 }), bodyType: 'average', outfit: 'dress', hairStyle: 'long' },
    child: lookFor('Boy', { index: 2 }),
};
const CAST = ['Tom', 'Maria', 'Victor', 'Joan', 'Old man', 'Mrs Lee', 'Boy', 'Priya', 'Sam', 'Girl'];

const posesIn = (id) => POSES.filter(({ group }) => group === id);
const cell = (label, look, acting, framing) => ({
    label,
    objects: poseShowcaseOf({ ...newCharacter({ look }), ...acting }),
    framing,
});

const variations = (field, options, framing) =>
    [MODELS.man, MODELS.woman].flatMap((look) =>
        options.map(({ value, label }) => cell(label, { ...look, [field]: value }, {}, framing)),
    );

export const sheets = [
    ...POSE_GROUPS.map(({ id }) => ({
        name: `poses-${id}`,
        columns: 12,
        cell: [140, 170],
        cells: posesIn(id).flatMap((pose) =>
            Object.values(MODELS).map((look) => cell(pose.name, look, { poseId: pose.id })),
        ),
    })),
    {
        name: 'expressions',
        columns: 9,
        cell: [180, 180],
        cells: EXPRESSIONS.flatMap(({ id, name }) =>
            Object.values(MODELS).map((look) => cell(name, look, { expressionPreset: id }, 'face')),
        ),
    },
    {
        name: 'looks-cast',
        columns: 5,
        cell: [300, 300],
        cells: CAST.map((name, index) => cell(name, lookFor(name, { index }), {}, 'bust')),
    },
    {
        name: 'looks-heads',
        columns: 11,
        cell: [150, 150],
        cells: [...variations('hairStyle', HAIR_STYLES, 'face'), ...variations('face', FACES, 'face')],
    },
    {
        name: 'looks-bodies',
        columns: 14,
        cell: [120, 280],
        cells: [...variations('outfit', OUTFITS), ...variations('bodyType', BODY_TYPES)],
    },
];

export const counts = {
    poses: Object.fromEntries(POSE_GROUPS.map(({ id }) => [id, posesIn(id).length])),
    expressions: EXPRESSIONS.length,
};
