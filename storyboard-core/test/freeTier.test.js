import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsPlan } from '../src/project/freeTier.js';

const NOW = Date.parse('2030-06-01');
const FREE = { plan: 'none' };
const LAPSED = { plan: 'annual', expiresAt: '2030-05-31' };
const ANNUAL = { plan: 'annual', expiresAt: '2030-06-02' };
const LIFETIME = { plan: 'lifetime', expiresAt: null };

const editing = (...sceneIds) => ({ action: 'editScenes', sceneIds });

const CASES = [
    ['a first project', { action: 'addProject' }, { ownProjectCount: 0 }, false],
    ['a second project', { action: 'addProject' }, { ownProjectCount: 1 }, true],
    ['a third scene', { action: 'addScene' }, { sceneCount: 2 }, false],
    ['a fourth scene', { action: 'addScene' }, { sceneCount: 3 }, true],
    ['editing a third scene', editing('c'), { editedSceneIds: ['a', 'b'] }, false],
    ['editing one of the three again', editing('a'), { editedSceneIds: ['a', 'b', 'c'] }, false],
    ['editing a fourth scene', editing('d'), { editedSceneIds: ['a', 'b', 'c'] }, true],
    ['editing two scenes with room for one', editing('c', 'd'), { editedSceneIds: ['a', 'b'] }, true],
    ['editing a shared or rescued project', editing('d'), { isExempt: true, editedSceneIds: ['a', 'b', 'c'] }, false],
];

for (const [title, request, usage, isGated] of CASES) {
    test(`${title} ${isGated ? 'needs a current plan' : 'is free'}`, () => {
        const answers = [FREE, LAPSED, ANNUAL, LIFETIME].map((plan) => needsPlan(plan, request, usage, NOW));
        assert.deepEqual(answers, [isGated, isGated, false, false]);
    });
}
