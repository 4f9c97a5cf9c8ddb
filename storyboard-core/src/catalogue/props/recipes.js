import beds from './families/beds.js';
import openings from './families/openings.js';
import seating from './families/seating.js';
import shapes from './families/shapes.js';
import tables from './families/tables.js';
import tableware from './families/tableware.js';

const FAMILIES = {
    furnishing: [seating, tables, beds],
    buildings: [openings],
    household: [tableware],
    shapes: [shapes],
};

/** `{ id, category, recipe }` by id, in the library's order. An id is permanent: projects store it. */
export const RECIPES = new Map(
    Object.entries(FAMILIES).flatMap(([category, families]) =>
        families.flatMap(Object.entries).map(([id, recipe]) => [id, { id, category, recipe }]),
    ),
);
