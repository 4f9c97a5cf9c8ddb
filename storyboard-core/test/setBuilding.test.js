import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { horizontalFov } from '../src/camera/lens.js';
import { bearing, groundDistance, wrapAngle } from '../src/camera/vectors.js';
import { POSES, newCharacter, poseById } from '../src/catalogue/figures.js';
import { newProp, propById } from '../src/catalogue/props.js';
import { addObject, changeObjects } from '../src/project/objectEdits.js';
import { shotsOf } from '../src/project/selectors.js';
import { changeSetup, newShot } from '../src/project/setupEdits.js';
import { actingAreaOf } from '../src/set/actingArea.js';
import { turned } from '../src/set/arranging.js';
import { boxAround, covers, footprintOf, overlaps, toWorld } from '../src/set/footprint.js';
import { aimPointOf, newLight, shiningAt } from '../src/set/lights.js';
import { placeNew } from '../src/set/placing.js';
import { PLAN_INKS, planOf } from '../src/set/plan.js';
import {
    cornerMoves,
    moveCorners,
    roomBetween,
    wallBetween,
    wallEnds,
    wallsOf,
    withNewOpening,
} from '../src/set/rooms.js';
import { startSlide } from '../src/set/sliding.js';
import { snapAngle, snapCorner } from '../src/set/snapping.js';
import { workingScene } from './support/workingScene.js';

const GRID = 0.1;

const downAt = (x, z) => ({ origin: [x, 20, z], direction: [0, -1, 0] });
const near = (actual, expected) =>
    [actual]
        .flat()
        .forEach((value, i) => assert.ok(Math.abs(value - [expected].flat()[i]) < 1e-6, `${actual} ≠ ${expected}`));

function setWith(...fieldsList) {
    const scene = workingScene();
    const ids = fieldsList.map((fields) => scene.edit(addObject, fields).id);
    const get = (id) => scene.take.objects.find((object) => object.id === id);
    const slide = (id, x, z, grid = GRID) => {
        const { take } = scene;
        const moving = take.objects.filter((object) => object.id === id);
        scene.edit(changeObjects, startSlide(take, moving, grid).to(downAt(x, z)) ?? {});
        return get(id);
    };
    const place = (fields) =>
        scene.edit(addObject, placeNew(scene.take, fields, { ray: downAt(0, 0), point: [0, 0, 0], grid: GRID }));
    return { scene, ids, get, slide, place };
}

const at = (id, x, z = 0) => ({ ...newProp(id), position: [x, 0, z] });
const room = () => roomBetween([-3, 0, -2], [3, 0, 2]);

test('a cup lands on the table, rides with it, and drops off its edge; a chair stays on the floor', () => {
    const { ids, get, slide } = setWith(at('dining-table', 0), at('cup', 3), at('chair', -3));
    const [table, cup, chair] = ids;
    const top = propById('dining-table').surfaces[0].position[1];
    near(slide(cup, 0.21, 0.1).position, [0.2, top, 0.1]);
    near(slide(chair, 0, 0).position, [0, 0, 0]);
    slide(table, 5, 0);
    near(get(cup).position, [5.2, top, 0.1]);
    near(get(chair).position, [0, 0, 0]);
    near(slide(cup, 8.123, 0, 0).position, [8.123, 0, 0]);
});

test('a character sits on a free chair, lies on a bed, and stands up when dragged off', () => {
    const chair = { ...at('chair', 2), rotation: [0, 1, 0] };
    const { ids, slide } = setWith(newCharacter({ name: 'Ann' }), newCharacter({ name: 'Ben' }), chair, at('bed', -4));
    const [ann, ben] = ids;
    const groupAfter = (...drag) => poseById(slide(...drag).poseId).group;
    assert.equal(groupAfter(ann, 2.1, 0.1), 'sitting');
    near(slide(ann, 2, 0).rotation[1], 1);
    assert.equal(groupAfter(ben, 2, 0), 'standing');
    assert.equal(groupAfter(ben, -4.3, 0), 'lying');
    assert.equal(groupAfter(ann, 0, 3), 'standing');
});

test('a light keeps its height, and furniture comes flush with a wall only while snapping is on', () => {
    const { ids, slide } = setWith({ ...newLight('lantern'), position: [0, 2, 0] }, at('sofa', 0), ...room());
    const back = (sofa) => footprintOf(sofa)[0][2];
    const halfDepth = propById('sofa').size[2] / 2;
    near(slide(ids[0], 1, 1).position, [1, 2, 1]);
    near(back(slide(ids[1], 0, -1.85 + halfDepth)), -1.935);
    near(back(slide(ids[1], 0, -1.85 + halfDepth, 0)), -1.85);
});

test('new objects go near where the view looks, inside the room and inside nothing else', () => {
    const choices = [
        newCharacter({ name: 'Ann' }),
        newLight('spot'),
        ...['chair', 'armchair', 'side-table'].map(newProp),
    ];
    const standClear = (fieldsList) => {
        const { scene, ids, get, place } = setWith(...room());
        for (const placed of fieldsList.map(place)) {
            assert.ok(covers(get(ids[0]), placed.position));
            assert.ok(scene.take.objects.every((other) => other.id === placed.id || !overlaps(placed, other)));
        }
    };
    fc.assert(fc.property(fc.array(fc.constantFrom(...choices), { maxLength: 7 }), standClear), {
        seed: 4,
        numRuns: 40,
    });
});

test('a new spot is aimed at the nearest character, and a new door goes into the doorway', () => {
    const wall = wallBetween([-2, 0, -2], [2, 0, -2]);
    const { ids, place } = setWith(newCharacter({ name: 'Ann' }), {
        ...wall,
        openings: withNewOpening(wall, 'door', 1),
    });
    assert.equal(place(newLight('spot')).aimAt, ids[0]);
    near(place(newProp('door')).position, [1, 0, -2]);
});

test('a new painting hangs on the far wall, beside its window and facing the room', () => {
    const [floor, north, ...others] = room();
    const { place } = setWith(floor, { ...north, openings: withNewOpening(north, 'window') }, ...others);
    const [first, second] = [place(newProp('painting')), place(newProp('painting'))];
    const [width, , depth] = propById('painting').size;
    near([first.position[2], first.rotation[1]], [-1.935 + depth / 2, 0]);
    assert.ok(Math.abs(first.position[0]) >= 0.65 + width / 2 && first.position[1] > 0.5);
    assert.ok(!overlaps(first, second));
});

test("dragging a room's corner keeps it square", () => {
    const { scene, ids, get } = setWith(...room());
    const { objects } = scene.take;
    scene.edit(changeObjects, moveCorners(objects, cornerMoves(objects, [3, 0, 2], [4, 0, 4])));
    near(get(ids[0]).scale, [7, 1, 6]);
    near(
        ids.slice(1).map((id) => get(id).scale[0]),
        [7, 6, 7, 6],
    );
});

test('pushing a wall stretches the room, and leaves the doors in its neighbours where they were', () => {
    const [floor, north, east, ...others] = room();
    const doored = { ...east, openings: withNewOpening(east, 'door', 0.5) };
    const { scene, ids, get, slide } = setWith(floor, north, doored, ...others);
    const doorway = () => toWorld(get(ids[2]), [get(ids[2]).openings[0].offset, 0, 0]);
    const before = doorway();
    slide(ids[1], 0.7, -3);
    near(get(ids[0]).scale, [6, 1, 5]);
    near(doorway(), before);
    const ends = wallsOf(scene.take.objects).flatMap(wallEnds);
    assert.ok(ends.every((end) => ends.filter((other) => groundDistance(end, other) < 1e-6).length === 2));
    near(slide(ids[1], 0, 1.9).position, [0, 0, -3]);
});

test('a second room shares the wall that is already there, and its corners find the first', () => {
    const objects = room();
    const corner = snapCorner([3.13, 0, -1.9], { objects, grid: GRID, reach: 0.3 });
    near(corner, [3, 0, -2]);
    assert.equal(wallsOf(roomBetween(corner, [6, 0, 2], objects)).length, 3);
});

test('openings stay inside their wall and apart, until there is no room for another', () => {
    let wall = wallBetween([0, 0, 0], [3.2, 0, 0]);
    for (const offset of [9, 9, 9]) wall = { ...wall, openings: withNewOpening(wall, 'door', offset) };
    const offsets = wall.openings.map(({ offset }) => offset).sort((a, b) => a - b);
    assert.ok(
        offsets[0] > -1.15 && offsets[2] < 1.15 && offsets[1] - offsets[0] > 0.9 && offsets[2] - offsets[1] > 0.9,
    );
    assert.throws(() => withNewOpening(wall, 'window'), { name: 'Refusal' });
});

test('objects turn together about their middle, in steps of 15° while snapping', () => {
    const chair = { id: 'a', position: [1, 0, 0], rotation: [0, 0, 0] };
    const { a } = turned([chair], [0, 0, 0], snapAngle(1.5, GRID));
    near([...a.position, a.rotation[1]], [0, 0, -1, Math.PI / 2]);
});

test('the acting area holds the actors and the room, and leaves out distant scenery', () => {
    const { scene } = setWith(newCharacter({ name: 'Ann' }), at('chair', 40), ...room());
    near(boxAround(actingAreaOf(scene.take.objects)).size, [6.12, 2.7, 4.12]);
});

test('a spot lands where it was aimed', () => {
    const position = [1, 2.5, 3];
    near(aimPointOf({ position, rotation: shiningAt(position, [-1, 0, 0]) }, []), [-1, 0, 0]);
});

test('a spot that follows someone comes down with them when they sit', () => {
    const [standing, sitting] = ['standing', 'sitting'].map((group) => {
        const poseId = POSES.find((pose) => pose.group === group).id;
        const ann = { ...newCharacter({ name: 'Ann' }), id: 'ann', position: [0, 0, 0], rotation: [0, 0, 0] };
        return aimPointOf({ aimAt: 'ann' }, [{ ...ann, poseId, lookAt: 'camera' }])[1];
    });
    assert.ok(standing - sitting > 0.25);
});

test("the plan names the actors, draws their line, and letters each shot's true field of view", () => {
    const pair = ['Ann', 'Ben'].map((name, side) => ({ ...newCharacter({ name }), position: [side - 0.5, 0, 0] }));
    const { scene } = setWith(...pair, newLight('spot'), ...room());
    for (const focalMm of [24, 35]) {
        scene.edit(changeSetup, { shot: { focalMm } });
        scene.shotId = scene.edit(newShot).id;
    }
    const shots = shotsOf(scene.parts, scene.sceneId);
    const marks = planOf(scene.take, shots);
    const texts = marks.flatMap(({ label }) => label?.text ?? []);
    assert.deepEqual(texts.sort(), ['180°', 'A', 'Ann', 'B', 'Ben']);
    for (const shot of shots) {
        const [apex, ...rim] = marks.find(({ id }) => id === shot.id).shapes[0].points;
        near(wrapAngle(bearing(apex, rim.at(-1)) - bearing(apex, rim[0])), horizontalFov(shot));
        assert.ok(rim.every((point) => point[2] < apex[2]));
    }
    for (const { ink, points } of marks.flatMap(({ shapes }) => shapes)) {
        assert.ok(PLAN_INKS[ink] && points.flat().every(Number.isFinite));
    }
});
