import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Box3, DoubleSide, Mesh, MeshBasicMaterial, Raycaster, Vector3 } from 'three';
import { buildProp, gripMatrix, PROP_CATEGORIES, propById, PROPS, SHAPES } from '../src/catalogue/props.js';

const EVERYTHING = [...PROPS, ...SHAPES];

const geometriesOf = (id, detail) => Object.values(buildProp(id, detail)).filter(Boolean);
const trianglesOf = (id, detail) => geometriesOf(id, detail).reduce((sum, { index }) => sum + index.count / 3, 0);
const boundsOf = (id) =>
    geometriesOf(id).reduce(
        (all, { attributes }) => all.union(new Box3().setFromBufferAttribute(attributes.position)),
        new Box3(),
    );
const idsWhere = (isWrong) => EVERYTHING.filter(isWrong).map(({ id }) => id);
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

function firstHit(id, from, direction, side) {
    const mesh = new Mesh(buildProp(id).solid, new MeshBasicMaterial(side && { side }));
    return (
        new Raycaster(new Vector3(...from), new Vector3(...direction)).intersectObject(mesh)[0]?.distance ?? Infinity
    );
}

test('there are at least 300 props, 15 in each category, and six shapes', () => {
    assert.ok(PROPS.length >= 300);
    assert.equal(PROP_CATEGORIES.length, 9);
    for (const { id } of PROP_CATEGORIES) assert.ok(PROPS.filter(({ category }) => category === id).length >= 15, id);
    assert.deepEqual(
        SHAPES.map(({ id }) => id),
        ['box', 'sphere', 'cylinder', 'cone', 'plane', 'wedge'],
    );
    assert.equal(new Set(EVERYTHING.map(({ name }) => name)).size, EVERYTHING.length);
});

test('every prop is its listed size, centred, and on the floor (else run tools/measure-props.js)', () => {
    const wrong = idsWhere(({ id, size: [width, height, depth] }) => {
        const { min, max } = boundsOf(id);
        const error =
            min.distanceTo(new Vector3(-width / 2, 0, -depth / 2)) +
            max.distanceTo(new Vector3(width / 2, height, depth / 2));
        return !(error < 0.003);
    });
    assert.deepEqual(wrong, []);
});

test('props are the size of the real things', () => {
    const longestSides = {
        cup: 0.11,
        phone: 0.15,
        pistol: 0.2,
        bottle: 0.3,
        cat: 0.5,
        chair: 0.9,
        sword: 1,
        guitar: 1,
        dog: 1.05,
        'dining-table': 1.6,
        bicycle: 1.75,
        fridge: 1.8,
        door: 2.1,
        bed: 2.1,
        sofa: 2.2,
        horse: 2.4,
        car: 4.6,
        'street-lamp': 6,
        house: 9.5,
        bus: 10.5,
        longship: 17,
        airliner: 37,
    };
    for (const [id, metres] of Object.entries(longestSides)) {
        assert.ok(Math.abs(Math.max(...propById(id).size) / metres - 1) < 0.12, id);
    }
    const ranges = {
        furnishing: [0.2, 4],
        buildings: [1, 70],
        nature: [0.3, 80],
        exterior: [0.6, 13],
        animals: [0.1, 10],
        vehicles: [0.7, 40],
        tools: [0.1, 6],
        weapons: [0.08, 4.5],
        household: [0.05, 1.8],
        shapes: [0.95, 1],
    };
    const outliers = idsWhere(
        ({ category, size }) => Math.max(...size) < ranges[category][0] || Math.max(...size) > ranges[category][1],
    );
    assert.deepEqual(outliers, []);
});

test('meshes are light, and lighter from afar', () => {
    assert.deepEqual(
        idsWhere(({ id }) => trianglesOf(id) > 2400 || trianglesOf(id, 'far') > trianglesOf(id)),
        [],
    );
    assert.ok(mean(PROPS.map(({ id }) => trianglesOf(id))) <= 400);
    assert.ok(mean(PROPS.map(({ id }) => trianglesOf(id, 'far'))) <= 220);
});

test('every mesh is sound and has a part to recolour', () => {
    const isSound = (geometry) =>
        geometry && Object.values(geometry.attributes).every(({ array }) => array.every(Number.isFinite));
    assert.deepEqual(
        idsWhere(({ id }) => !isSound(buildProp(id).solid) || !isSound(buildProp(id, 'far').solid)),
        [],
    );
    const hasBlankNormal = ({ array }) =>
        array.some((x, at) => at % 3 === 0 && Math.hypot(x, array[at + 1], array[at + 2]) < 0.99);
    assert.deepEqual(
        idsWhere(({ id }) => hasBlankNormal(buildProp(id).solid.attributes.normal)),
        [],
    );
    assert.deepEqual(
        idsWhere(({ id }) => !buildProp(id).solid.attributes.tint.array.some((tint) => tint > 0)),
        [],
    );
});

test('no two props have the same shape, even at another size or colour', () => {
    const shapes = new Map();
    for (const { id, size } of PROPS) {
        const shape = Array.from(buildProp(id).solid.attributes.position.array, (value, at) =>
            Math.round((value / size[at % 3]) * 20),
        ).join();
        assert.equal(shapes.get(shape), undefined, `${id} repeats another prop`);
        shapes.set(shape, id);
    }
});

test('every seat and surface lies on its prop', () => {
    const floats = (id, [x, y, z]) => Math.abs(firstHit(id, [x + 0.003, y + 0.1, z + 0.003], [0, -1, 0]) - 0.1) > 0.06;
    assert.deepEqual(
        idsWhere(({ id, seats }) => seats.some(({ position }) => floats(id, position))),
        [],
    );
    assert.deepEqual(propById('dining-table').surfaces, [{ position: [0, 0.75, 0], size: [1.6, 0.9] }]);
    assert.deepEqual([propById('bed').seats[0].kind, propById('sofa').seats[0].kind], ['lie', 'sit']);
});

test('a driver has headroom, and can be seen through the windscreen and side window', () => {
    for (const id of ['car', 'hatchback', 'suv', 'taxi', 'police-car', 'pickup-truck', 'van', 'truck']) {
        const [x, y, z] = propById(id).seats[0].position;
        const eyes = [x, y + 0.74, z];
        assert.ok(firstHit(id, eyes, [0, 1, 0], DoubleSide) > 0.15, id);
        assert.equal(firstHit(id, eyes, [0, 0, 1], DoubleSide), Infinity, id);
        assert.equal(firstHit(id, eyes, [1, 0, 0], DoubleSide), Infinity, id);
        const isInside = ({ min, max }) => eyes.every((value, axis) => value > min[axis] && value < max[axis]);
        assert.ok(!propById(id).boxes.some(isInside), `${id}'s boxes fill its cabin`);
    }
});

test('a sword lies flat on a table and points up in a hand, and a pistol points forward', () => {
    const held = (id) => boundsOf(id).applyMatrix4(gripMatrix(propById(id)));
    assert.ok(propById('sword').size[1] < 0.05);
    assert.ok(held('sword').max.y > 0.85 && held('sword').min.y > -0.12);
    assert.ok(held('pistol').max.z > 0.14 && held('pistol').min.z > -0.05);
});

test('a phone lies flat in either palm', () => {
    for (const hand of ['left', 'right']) {
        const { min, max } = boundsOf('phone').applyMatrix4(gripMatrix(propById('phone'), hand));
        assert.ok(max.x - min.x < 0.02 && max.z > 0.07, hand);
    }
});

test('doors, vehicles and animals move between shots, and wall props know their height', () => {
    assert.deepEqual(
        ['door', 'car', 'horse', 'sofa', 'mast'].map((id) => propById(id).moves),
        [true, true, true, false, false],
    );
    assert.deepEqual(propById('window').mount, { on: 'wall', height: 0.9 });
});
