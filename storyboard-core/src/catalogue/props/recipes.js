import appliances from './families/appliances.js';
import beds from './families/beds.js';
import belongings from './families/belongings.js';
import blades from './families/blades.js';
import boats from './families/boats.js';
import camp from './families/camp.js';
import cars from './families/cars.js';
import cycles from './families/cycles.js';
import decor from './families/decor.js';
import equipment from './families/equipment.js';
import filmGear from './families/filmGear.js';
import firearms from './families/firearms.js';
import fittings from './families/fittings.js';
import grounds from './families/grounds.js';
import handTools from './families/handTools.js';
import houses from './families/houses.js';
import landmarks from './families/landmarks.js';
import lighting from './families/lighting.js';
import mammals from './families/mammals.js';
import openings from './families/openings.js';
import plants from './families/plants.js';
import seating from './families/seating.js';
import shapes from './families/shapes.js';
import stationery from './families/stationery.js';
import storage from './families/storage.js';
import street from './families/street.js';
import structure from './families/structure.js';
import tables from './families/tables.js';
import tableware from './families/tableware.js';
import terrain from './families/terrain.js';
import transport from './families/transport.js';
import trees from './families/trees.js';
import wildlife from './families/wildlife.js';

const FAMILIES = {
    furnishing: [seating, tables, beds, storage, fittings, lighting, decor],
    buildings: [openings, structure, houses, landmarks],
    nature: [trees, plants, terrain],
    exterior: [street, grounds, camp],
    animals: [mammals, wildlife],
    vehicles: [cars, cycles, boats, transport],
    tools: [handTools, equipment, filmGear],
    weapons: [blades, firearms],
    household: [tableware, appliances, stationery, belongings],
    shapes: [shapes],
};

/** `{ id, category, recipe }` by id, in the library's order. An id is permanent: projects store it. */
export const RECIPES = new Map(
    Object.entries(FAMILIES).flatMap(([category, families]) =>
        families.flatMap(Object.entries).map(([id, recipe]) => [id, { id, category, recipe }]),
    ),
);
