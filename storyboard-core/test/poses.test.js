import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Vector3 } from 'three';
import {
    JOINT_HANDLES,
    POSES,
    POSE_GROUPS,
    buildFigure,
    dragJoint,
    handMatrix,
    jointsOf,
    poseFigure,
    seatCharacter,
    seatsOf,
} from '../src/catalogue/figures.js';
import { poseAdjustSchema } from '../src/project/records/characterFields.js';
import { EXTREME_LOOKS, gap, heightsOf } from './support/figures.js';
import { actor, prop } from './support/takes.js';

const posed = (poseId, more) => actor('a', [0, 0], 0, { poseId, ...more });
const otherSide = (name) => name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
const degreesBetween = (a, b) => (new Vector3(...a).angleTo(new Vector3(...b)) * 180) / Math.PI;
const near = (actual, expected, slack, what) =>
    assert.ok(Math.abs(actual - expected) <= slack, `${what}: ${actual}, not ${expected}`);

test('there are at least 72 poses, eight or more in each of six groups, and no two alike', () => {
    assert.ok(POSES.length >= 72);
    assert.equal(new Set(POSES.map(({ id }) => id)).size, POSES.length);
    assert.equal(POSE_GROUPS.length, 6);
    for (const { id } of POSE_GROUPS) assert.ok(POSES.filter(({ group }) => group === id).length >= 8, id);
    const shapes = POSES.map(({ id }) => ({ id, points: Object.values(jointsOf(posed(id))) }));
    shapes.forEach((one, index) => {
        for (const other of shapes.slice(index + 1)) {
            const widest = Math.max(...one.points.map((point, place) => gap(point, other.points[place])));
            assert.ok(widest > 0.08, `${one.id} and ${other.id}`);
        }
    });
});

test('every pose rests on the floor, on the smallest, largest, thinnest and heaviest bodies', () => {
    const misses = EXTREME_LOOKS.flatMap((look) => {
        const figure = buildFigure(look);
        return POSES.map(({ id }) => ({ id, lowest: heightsOf(posed(id, { look }), undefined, figure).lowest }))
            .filter(({ lowest }) => Math.abs(lowest) > look.heightCm * 0.0001)
            .map(({ id, lowest }) => `${id} at ${look.heightCm} cm, ${look.bodyType}: ${lowest.toFixed(3)}`);
    });
    assert.deepEqual(misses, []);
});

test('a mirrored pose is the mirror image, adjustments included', () => {
    const poseAdjust = { leftHand: [0.1, 0.3, 0.2], rightFoot: [0.1, 0, 0], hips: [0.05, -0.1, 0], head: [5, 20, 0] };
    for (const { id } of POSES) {
        const mirrored = jointsOf(posed(id, { poseAdjust, poseMirrored: true }));
        for (const [name, [x, y, z]] of Object.entries(jointsOf(posed(id, { poseAdjust })))) {
            assert.ok(gap([-x, y, z], mirrored[otherSide(name)]) < 1e-6, `${id}: ${name}`);
        }
    }
});

test('a dragged hand or foot follows the finger, however the character is turned or mirrored', () => {
    for (const poseMirrored of [false, true]) {
        const character = actor('a', [3, -2], Math.PI / 2, { poseId: 'stand-relaxed', poseMirrored });
        for (const [joint, travel, landmark] of [
            ['leftHand', [0.3, 0.35, -0.05], 'leftHand'],
            ['rightFoot', [0.25, 0.3, 0], 'rightFoot'],
        ]) {
            const before = jointsOf(character);
            const after = jointsOf({ ...character, poseAdjust: dragJoint(character, joint, travel) });
            assert.ok(
                gap(
                    after[landmark],
                    before[landmark].map((value, axis) => value + travel[axis]),
                ) < 0.13,
                joint,
            );
            assert.ok(gap(after.head, before.head) < 0.01);
        }
    }
});

test('hips dragged down bend the knees over feet that stay put', () => {
    const before = jointsOf(posed('stand'));
    const after = jointsOf(posed('stand', { poseAdjust: dragJoint(posed('stand'), 'hips', [0.05, -0.25, 0]) }));
    near(before.hips[1] - after.hips[1], 0.25, 0.01, 'drop');
    assert.ok(gap(before.leftFoot, after.leftFoot) < 0.005 && gap(before.rightFoot, after.rightFoot) < 0.005);
});

test('no run of drags stretches a limb, wrings the neck or goes through the floor', () => {
    const metres = fc.integer({ min: -300, max: 300 }).map((cm) => cm / 100);
    const drags = fc.array(fc.tuple(fc.constantFrom(...JOINT_HANDLES), fc.tuple(metres, metres, metres)), {
        maxLength: 6,
    });
    const check = ({ id }, poseMirrored, steps) => {
        const start = posed(id, { poseMirrored });
        const drag = (character, [{ joint }, travel]) => ({
            ...character,
            poseAdjust: poseAdjustSchema.parse(dragJoint(character, joint, travel)),
        });
        const [before, after] = [start, steps.reduce(drag, start)].map((character) => jointsOf(character));
        near(gap(after.leftShoulder, after.leftElbow), gap(before.leftShoulder, before.leftElbow), 1e-6, 'upper arm');
        assert.ok(degreesBetween(after.faceDirection, after.bodyDirection) < 90);
        for (const name of ['head', 'hips', 'leftHand', 'rightKnee', 'leftFoot'])
            assert.ok(after[name][1] > -0.02, name);
    };
    fc.assert(fc.property(fc.constantFrom(...POSES), fc.boolean(), drags, check), { seed: 6, numRuns: 300 });
});

test('a head turns towards a character, a prop or the camera, but not right round', () => {
    const others = [actor('b', [2, 2], 0, { look: { heightCm: 110 } }), prop('c', 'chair', [-2, 2])];
    const facing = (lookAt, camPosition) => {
        const character = posed('stand', { lookAt });
        return jointsOf(character, { objects: [character, ...others], camera: { camPosition } }).faceDirection;
    };
    assert.ok(degreesBetween(facing('b'), [2, -0.65, 2]) < 12);
    assert.ok(degreesBetween(facing('c'), [-2, -1.2, 2]) < 12);
    assert.ok(degreesBetween(facing('camera', [1, 3, 3]), [1, 1.35, 3]) < 12);
    near(degreesBetween(facing('camera', [0.1, 1.65, -4]), [0, 0, 1]), 75, 1, 'turn');
    assert.deepEqual(facing('deleted'), facing(null));
});

test('any body sits or lies on a turned prop, and drops to the floor off it', () => {
    for (const [assetId, kind] of [
        ['chair', 'sit'],
        ['sofa', 'sit'],
        ['bed', 'lie'],
    ]) {
        const furniture = prop('f', assetId, [4, 1], 1);
        const index = seatsOf(furniture).findIndex((seat) => seat.kind === kind);
        const seat = seatsOf(furniture)[index];
        for (const look of EXTREME_LOOKS) {
            const character = { ...posed('stand', { look }), ...seatCharacter(posed('stand'), furniture, index) };
            const take = { objects: [character, furniture] };
            const { hips } = jointsOf(character, take);
            assert.ok(gap([hips[0], hips[2]], [seat.position[0], seat.position[2]]) < 1e-6);
            near(hips[1] - seat.position[1], look.heightCm * 0.0008, look.heightCm * 0.0003, `${assetId} hips`);
            assert.ok(heightsOf(character, take).lowest > -0.02);
            near(heightsOf({ ...character, position: [0, 0, 0] }, take).lowest, 0, 0.025, 'off the seat');
        }
    }
});

test('a hanging hand given a prop lifts it upright in front', () => {
    const character = posed('stand');
    const cup = prop('cup', 'cup', [0, 0], 0, { heldBy: { characterId: 'a', hand: 'right' } });
    const grip = handMatrix(character, 'right', { objects: [character, cup] });
    assert.ok(degreesBetween(new Vector3(0, 1, 0).transformDirection(grip).toArray(), [0, 1, 0]) < 5);
    const { x, y, z } = new Vector3().setFromMatrixPosition(grip);
    assert.ok(x < 0 && y > 1 && z > 0.25);
});

test('a horse is ridden upright, and a bicycle leaning to its handlebars', () => {
    const poseOn = (assetId) => seatCharacter(posed('stand'), prop('f', assetId, [0, 0])).poseId;
    assert.deepEqual(['horse', 'bicycle', 'motorcycle'].map(poseOn), ['ride', 'ride-bike', 'ride-bike']);
});

test('a skirt lies on the thighs of someone who sits, and hangs again when they stand', () => {
    const look = { outfit: 'dress' };
    const figure = buildFigure(posed('stand', { look }).look);
    const [standing, sitting, walking] = ['stand', 'sit', 'walk'].map((poseId) => {
        poseFigure(figure, posed(poseId, { look }));
        return figure.geometry;
    });
    assert.notDeepEqual(sitting.attributes.position.array, standing.attributes.position.array);
    assert.equal(walking, standing);
});
