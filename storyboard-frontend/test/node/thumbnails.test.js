import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as pause } from 'node:timers/promises';
import { sceneTake } from '../../src/stage/picture/catalogueTake.js';
import { createPictureCache } from '../../src/stage/thumbnails/createPictureCache.js';
import { takeKey } from '../../src/stage/thumbnails/pictureKey.js';
import { ROOM } from '../support/stagedRoom.js';

const withAnna = (changes) => ROOM.map((object) => (object.id === 'anna' ? { ...object, ...changes } : object));

test('a key changes with what the picture shows, and with nothing else', () => {
    const keyWith = (fields) => takeKey(sceneTake({ objects: ROOM, ...fields }));
    const unseen = [
        { camera: { notes: 'Hold', durationSec: 9 } },
        { objects: withAnna({ name: 'Ann', locked: true }) },
    ];
    const seen = [
        { camera: { focalMm: 36 } },
        { camera: { focusM: 2 } },
        { scene: { styleId: 'noir' } },
        { backdrop: { id: 'photo' } },
        { objects: withAnna({ poseId: 'sit' }) },
        { objects: ROOM.slice(1) },
    ];
    for (const fields of unseen) assert.equal(keyWith(fields), keyWith({}));
    assert.equal(new Set([{}, ...seen].map(keyWith)).size, seen.length + 1);
});

function cacheOver(files, isBusy = () => false) {
    const drawn = [];
    const store = {
        read: async (key) => files.get(key) ?? null,
        write: async (key) => files.set(key, `file:${key}`).get(key),
        keepNewest: async () => {},
        release: () => {},
    };
    const cache = createPictureCache({ store, isBusy, pause });
    const ask = (key, { isVisible, draw = async () => drawn.push(key) } = {}) => {
        const asked = {};
        asked.uri = new Promise((onReady, onError) => {
            asked.cancel = cache.request({ key, draw, whenVisible: (note) => isVisible && note(), onReady, onError });
        });
        return asked;
    };
    return { ask, drawn };
}

test('visible pictures are drawn first, once each, and not at all when cancelled or stored', async () => {
    const files = new Map();
    const { ask, drawn } = cacheOver(files);
    ask('gone').cancel();
    const asked = [ask('below'), ask('below'), ask('seen', { isVisible: true })];
    assert.deepEqual(await Promise.all(asked.map(({ uri }) => uri)), ['file:below', 'file:below', 'file:seen']);
    assert.deepEqual(drawn, ['seen', 'below']);

    const relaunched = cacheOver(files);
    assert.equal(await relaunched.ask('seen').uri, 'file:seen');
    assert.deepEqual(relaunched.drawn, []);
});

test('nothing is drawn during a gesture, and one failure stops no other picture', async () => {
    let isBusy = true;
    const { ask, drawn } = cacheOver(new Map(), () => isBusy);
    const broken = ask('broken', { draw: () => Promise.reject(new Error('No asset')) });
    const next = ask('next');
    for (let turn = 0; turn < 10; turn++) await pause();
    assert.deepEqual(drawn, []);
    isBusy = false;
    await assert.rejects(broken.uri, /No asset/);
    assert.equal(await next.uri, 'file:next');
});
