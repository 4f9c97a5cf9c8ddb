import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineCrossings, lineOf, sideToKeep } from '../src/camera/axis.js';
import { shotSizeOf } from '../src/camera/describe.js';
import { frameSubject, reframe } from '../src/camera/framing.js';
import { choicesOf, requestFor, turnsToFace } from '../src/camera/framingChoices.js';
import { ASPECTS, SENSORS } from '../src/camera/lens.js';
import { shotProblem } from '../src/camera/obstruction.js';
import { ANGLES, SIZES } from '../src/camera/sizes.js';
import { hasSubjectMoved } from '../src/camera/subject.js';
import { isInFrame, projectorOf } from '../src/camera/view.js';
import { POSES, jointsOf, seatCharacter } from '../src/catalogue/figures.js';
import { shotRecord } from '../src/project/records/shotRecords.js';
import { actor, facingPair, prop, room, takeOf, withCamera } from './support/takes.js';

const framed = (take, request) => withCamera(take, frameSubject(take, request));

function jointSeen(take, id, joint) {
    const character = take.objects.find((object) => object.id === id);
    return projectorOf(take.camera)(jointsOf(character, take)[joint]);
}

const chair = prop('chair', 'chair', [0, 0]);
const FIGURES = {
    standing: [actor('ann', [0, 0])],
    seated: [chair, actor('ann', [0, 0], 0, seatCharacter(actor('ann', [0, 0]), chair))],
    child: [actor('ann', [0, 0], 0, { look: { ageGroup: 'child', heightCm: 115 } })],
};

// The lowest joint that a size shows, the first that it cuts off, and the share of the frame above the crown.
const CUTS = {
    extremeWide: ['feet', null, 0.45, 0.6],
    wide: ['feet', null, 0.24, 0.4],
    full: ['feet', null, 0.05, 0.16],
    mediumWide: ['knees', 'feet', 0.04, 0.15],
    medium: ['waist', 'feet', 0.04, 0.15],
    mediumCloseUp: ['chest', 'hips', 0.04, 0.15],
    closeUp: ['chin', 'waist', 0, 0.14],
    extremeCloseUp: ['eyes', 'leftShoulder', -0.7, -0.1],
};

for (const [figure, objects] of Object.entries(FIGURES)) {
    test(`each size frames a ${figure} figure, on any ratio and lens, and is named for it`, () => {
        for (const { value: aspect } of ASPECTS) {
            for (const focalMm of [28, 50, 135]) {
                // A wide lens cannot get near enough for an extreme close-up without touching the face.
                for (const { value: size, label } of focalMm < 50 ? SIZES.slice(0, -1) : SIZES) {
                    const take = framed(takeOf(objects, { aspect, focalMm }), { objectIds: ['ann'], size });
                    const [shown, cut, leastHeadroom, mostHeadroom] = CUTS[size];
                    const at = (joint) => jointSeen(take, 'ann', joint);
                    const shot = `${label} at ${focalMm} mm, ${aspect}`;
                    assert.ok(isInFrame(at('eyes')) && isInFrame(at(shown)), `${shot} loses the ${shown}`);
                    assert.ok(!cut || at(cut).y > 1, `${shot} shows the ${cut}`);
                    const headroom = at('headTop').y;
                    assert.ok(headroom > leastHeadroom && headroom < mostHeadroom, `${shot} has ${headroom} headroom`);
                    assert.equal(take.camera.focalMm, focalMm);
                    assert.equal(shotSizeOf(take), label, shot);
                }
            }
        }
    });
}

test('a single leaves room on the side that the actor looks to', () => {
    const take = takeOf(facingPair(), { focalMm: 50 });
    assert.ok(jointSeen(framed(take, { objectIds: ['ann'] }), 'ann', 'eyes').x < 0.42);
    assert.ok(jointSeen(framed(take, { objectIds: ['ben'] }), 'ben', 'eyes').x > 0.58);
});

test('the angles put the lens level with, above, below and over the eyes', () => {
    const eyesM = jointsOf(FIGURES.standing[0]).eyes[1];
    const [level, high, low, overhead] = ANGLES.map(({ value: angle }) =>
        frameSubject(takeOf(FIGURES.standing), { objectIds: ['ann'], angle }),
    );
    assert.ok(Math.abs(level.camPosition[1] - eyesM) < 0.03);
    assert.ok(high.camPosition[1] > eyesM + 0.5 && low.camPosition[1] < eyesM - 0.4);
    assert.ok(overhead.camRotation[0] < -1.4 && overhead.camPosition[1] > eyesM);
});

test('an over-the-shoulder and its reverse mirror each other from one side of the line', () => {
    const request = { objectIds: ['ann', 'ben'], framing: 'overShoulder', size: 'mediumCloseUp', chooseLens: true };
    const first = framed(takeOf(facingPair()), request);
    const second = framed(first, { framing: 'reverse' });
    const [face, shoulder] = ['ann', 'ben'].map((id) => jointSeen(first, id, 'head'));
    assert.ok(face.x < 0.45 && shoulder.x > 0.7 && isInFrame(shoulder) && shoulder.depth < face.depth);
    assert.ok(Math.abs(jointSeen(second, 'ben', 'head').x - (1 - face.x)) < 0.02);
    assert.equal(second.camera.focalMm, first.camera.focalMm);
    assert.deepEqual(lineCrossings([first, second]), [false, false]);
    assert.match(shotSizeOf(second), /over-the-shoulder$/);
});

test('two who stand side by side can be turned to each other, and one who sits turns only their head', () => {
    const turns = turnsToFace(takeOf([actor('ann', [0, 0], 0, { poseId: 'sit' }), actor('ben', [1.5, 0])]), [
        'ann',
        'ben',
    ]);
    assert.deepEqual(turns, { ann: { lookAt: 'ben' }, ben: { lookAt: 'ann', rotation: [0, -Math.PI / 2, 0] } });
    assert.equal(turnsToFace(takeOf(facingPair()), ['ann', 'ben']), null);
});

test('a point of view looks from the eyes of one at the other, and has no side', () => {
    const take = takeOf(facingPair());
    const view = framed(take, requestFor(take, { who: 'ben', framing: 'pointOfView' }));
    assert.ok(Math.abs(view.camera.camPosition[0] - 0.45) < 0.1);
    assert.ok(Math.abs(jointSeen(view, 'ann', 'eyes').y - 1 / 3) < 0.01);
    assert.deepEqual([shotProblem(view), lineOf(view).side, choicesOf(view).who], [null, 0, 'ben']);
});

test('the camera goes round what would hide the face, and through a wild wall', () => {
    const open = takeOf(FIGURES.standing, { focalMm: 85 });
    const { camPosition, ...rest } = frameSubject(open, { objectIds: ['ann'] });
    const pillar = prop('pillar', 'box', [camPosition[0] / 2, camPosition[2] / 2], 0, { scale: [0.5, 5, 0.5] });
    const blocked = takeOf([...open.objects, pillar], { camPosition, ...rest });
    assert.equal(shotProblem(blocked), 'hidden');
    assert.equal(
        shotProblem(withCamera(blocked, { camPosition: [pillar.position[0], 1, pillar.position[2]] })),
        'inside',
    );
    assert.equal(shotProblem(withCamera(blocked, { camRotation: [0, 3, 0] })), 'outOfFrame');
    assert.equal(shotProblem(framed(blocked, { objectIds: ['ann'] })), null);

    const boxedIn = framed(takeOf([...room(3, 3), ...open.objects], { focalMm: 85 }), {
        objectIds: ['ann'],
        size: 'full',
    });
    assert.ok(boxedIn.camera.camPosition[2] > 3);
    assert.deepEqual([shotProblem(boxedIn), boxedIn.camera.focalMm], [null, 85]);
});

test('any framing on a cluttered set is clear, on the pinned side, storable and repeatable', () => {
    const tenths = (most) => fc.integer({ min: -most * 10, max: most * 10 }).map((count) => count / 10);
    const pick = (entries, field = 'value') => fc.constantFrom(...entries.map((entry) => entry[field]));
    const clutter = fc.array(
        fc.tuple(fc.constantFrom('sofa', 'door', 'desk', 'bunk-bed'), tenths(4), tenths(4), tenths(3)),
        { maxLength: 8 },
    );
    const request = fc.record({
        framing: fc.constantFrom('single', 'overShoulder', 'twoShot', 'group'),
        size: pick(SIZES),
        angle: pick(ANGLES.slice(0, 3)),
        chooseLens: fc.boolean(),
        sideOf: fc.constantFrom([0, 0, 9], [0, 0, -9]),
    });
    const lens = fc.record({
        sensor: fc.constantFrom(...Object.keys(SENSORS)),
        aspect: pick(ASPECTS),
        focalMm: fc.integer({ min: 12, max: 100 }),
    });
    const poseId = pick(
        POSES.filter(({ group }) => ['standing', 'sitting'].includes(group)),
        'id',
    );
    const property = fc.property(clutter, request, lens, poseId, (pieces, asked, camera, pose) => {
        const props = pieces
            .filter(([, x, z]) => Math.hypot(x, z) > 2.4)
            .map(([assetId, x, z, facing], index) => prop(`prop${index}`, assetId, [x, z], facing));
        const [ann, ben] = facingPair();
        const shoot = () =>
            framed(takeOf([...room(8, 8), ...props, { ...ann, poseId: pose }, ben], camera), {
                ...asked,
                objectIds: ['ann', 'ben'],
            });
        const take = shoot();
        assert.equal(shotProblem(take), null);
        assert.ok(take.camera.camPosition[1] > 0.1);
        assert.notEqual(lineOf(take).side, -Math.sign(asked.sideOf[2]));
        assert.deepEqual(shoot().camera, take.camera);
        shotRecord.parse({ ...take.camera, id: 'shot', type: 'shot', sceneId: 'scene', order: 'a0' });
    });
    fc.assert(property, { seed: 180, numRuns: 400 });
});

test('an empty set and a prop can be framed, and a two-shot of one is refused', () => {
    const set = takeOf([...room(6, 6), prop('cup', 'cup', [1, 1])]);
    assert.ok(isInFrame(projectorOf(framed(set, { framing: 'group', size: 'wide' }).camera)([0, 1, 0])));
    const valley = takeOf([prop('seat', 'bench', [2, 0]), prop('peak', 'cone', [80, -80])]);
    assert.ok(Math.hypot(...frameSubject(valley, { framing: 'group', size: 'wide' }).camPosition) < 10);
    const insert = framed(set, { objectIds: ['cup'], size: 'closeUp', angle: 'high' });
    assert.ok(projectorOf(insert.camera)([1, 0, 1]).depth < 1 && shotProblem(insert) === null);
    assert.throws(() => framed(takeOf(FIGURES.standing), { objectIds: ['ann'], framing: 'twoShot' }), {
        name: 'Refusal',
    });
});

test('a shot notices that its subject has moved, until it is reframed or composed by hand', () => {
    const shot = framed(takeOf(facingPair()), { objectIds: ['ann'], size: 'closeUp' });
    const moved = { ...shot, objects: [{ ...shot.objects[0], position: [-2, 0, -1] }, shot.objects[1]] };
    const again = withCamera(moved, reframe(moved));
    const byHand = withCamera(moved, { camPosition: [0, 1.5, 6] });
    assert.deepEqual([shot, moved, again, byHand].map(hasSubjectMoved), [false, true, false, false]);
    assert.deepEqual([shotSizeOf(again), lineOf(again).side], ['Close-up', lineOf(shot).side]);
});

test('a shot across the line is flagged, unless a move has carried the audience over', () => {
    const take = takeOf(facingPair());
    const from = (z) => framed(take, { objectIds: ['ann', 'ben'], framing: 'twoShot', sideOf: [0, 0, z] });
    const [near, far] = [from(9), from(-9)];
    assert.deepEqual(lineCrossings([near, far, near]), [false, true, false]);
    assert.deepEqual(lineCrossings([withCamera(near, { move: far.camera }), far, near]), [false, false, true]);
    assert.ok(sideToKeep([far], take, ['ben', 'ann'])[2] < 0);
    assert.equal(sideToKeep([], take, ['ben', 'ann']), null);
});
