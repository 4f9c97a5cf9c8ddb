import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newCharacter } from '../src/catalogue/figures.js';
import { newProp } from '../src/catalogue/props.js';
import { addToCast, deleteCastMember } from '../src/project/castEdits.js';
import { heldIn, holdProp } from '../src/project/characterEdits.js';
import { addObject, changeObject } from '../src/project/objectEdits.js';
import { objectsOf } from '../src/project/selectors.js';
import { newShot } from '../src/project/setupEdits.js';
import { objectInTake } from '../src/project/take.js';
import { workingScene } from './support/workingScene.js';

function sceneWithActor() {
    const scene = workingScene();
    const { id } = scene.edit(addObject, newCharacter({ name: 'Mara' }));
    return {
        scene,
        id,
        hold: (assetId) => scene.edit(holdProp, { characterId: id, hand: 'right', assetId }),
        store: () => (scene.shotId = scene.edit(newShot).id),
    };
}

const propsIn = ({ objects }) => objects.flatMap(({ assetId }) => assetId ?? []);

test('trying props in a hand leaves nothing behind', () => {
    const { scene, id, hold } = sceneWithActor();
    hold('cup');
    hold('bottle');
    assert.equal(heldIn(scene.take, id, 'right').assetId, 'bottle');
    hold(undefined);
    assert.equal(objectsOf(scene.parts, scene.sceneId).length, 1);
});

test('a prop brought into a hand shows only in the shots that hold it', () => {
    const { scene, hold, store } = sceneWithActor();
    store();
    hold('cup');
    store();
    hold(undefined);
    store();
    assert.deepEqual(scene.shotTakes.map(propsIn), [[], ['cup'], []]);
});

test('a prop on the set is picked up, and goes back to its place', () => {
    const { scene, id, hold, store } = sceneWithActor();
    const cup = scene.edit(addObject, { ...newProp('cup'), position: [1, 0.75, 2] });
    store();
    hold('cup');
    assert.equal(heldIn(scene.take, id, 'right').id, cup.id);
    assert.equal(heldIn(scene.shotTakes[0], id, 'right'), undefined);
    hold(undefined);
    assert.deepEqual(propsIn(scene.take), ['cup']);
    assert.deepEqual(objectInTake(scene.take, cup.id).position, [1, 0.75, 2]);
});

test("a cast member's looks reach every linked copy, which keep them when the member is deleted", () => {
    const { scene, id } = sceneWithActor();
    const member = scene.edit((tx) => addToCast(tx, scene.sceneId, id));
    const copy = scene.edit(addObject, newCharacter({ ...member, castMemberId: member.id }));
    const look = { ...member.look, heightCm: 201 };
    scene.edit(changeObject, id, { look });
    assert.deepEqual(objectInTake(scene.take, copy.id).look, look);
    scene.edit((tx) => deleteCastMember(tx, member.id));
    assert.deepEqual(
        scene.take.objects.map((object) => [object.castMemberId, object.look]),
        [
            [null, look],
            [null, look],
        ],
    );
});
