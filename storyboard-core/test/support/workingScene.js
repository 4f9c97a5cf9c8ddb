import { addScene, emptyParts, startProject } from '../../src/project/sceneEdits.js';
import { shotsOf } from '../../src/project/selectors.js';
import { liveTake, setupOf, shotTake } from '../../src/project/take.js';
import { runEdit } from '../../src/project/transaction.js';

/** A one-scene project and a person working in it, as the set editor holds them. */
export function workingScene() {
    const started = runEdit(emptyParts(), (tx) => startProject(tx, { title: 'Test' }) && addScene(tx, {}));
    const sceneId = started.result.id;
    return {
        parts: started.parts,
        sceneId,
        shotId: null,
        patches: [],
        get cursor() {
            return { sceneId, personId: 'me', shotId: this.shotId };
        },
        get take() {
            return liveTake(this.parts, this.cursor);
        },
        get setup() {
            return setupOf(this.parts, this.cursor);
        },
        get shotTakes() {
            return shotsOf(this.parts, sceneId).map(({ id }) => shotTake(this.parts, sceneId, id));
        },
        /** Runs `change(tx, cursor, ...args)` and returns its result. */
        edit(change, ...args) {
            const { parts, patches, result } = runEdit(this.parts, (tx) => change(tx, this.cursor, ...args));
            Object.assign(this, { parts, patches });
            return result;
        },
    };
}
