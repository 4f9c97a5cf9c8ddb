import { newProp, PROP_CATEGORIES, PROPS, SHAPES } from 'storyboard-core/catalogue/props.js';

const COLUMNS = 9;
const PER_SHEET = 54;

const propsIn = (id) => PROPS.filter(({ category }) => category === id);

const sheetsOf = (name, props) =>
    Array.from({ length: Math.ceil(props.length / PER_SHEET) }, (_, page) => ({
        name: `props-${name}-${page + 1}`,
        columns: COLUMNS,
        cell: [200, 200],
        cells: props
            .slice(page * PER_SHEET, (page + 1) * PER_SHEET)
            .map((prop) => ({ label: prop.name, objects: [newProp(prop.id)] })),
    }));

export const sheets = [
    ...PROP_CATEGORIES.flatMap(({ id }) => sheetsOf(id, propsIn(id))),
    ...sheetsOf('shapes', SHAPES),
];

export const counts = { props: Object.fromEntries(PROP_CATEGORIES.map(({ id }) => [id, propsIn(id).length])) };
