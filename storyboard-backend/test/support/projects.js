import assert from 'node:assert/strict';
import { newId, newProjectId } from 'storyboard-core/project/ids.js';
import { putObject } from 'storyboard-core/project/objectEdits.js';
import { FORMAT_VERSION } from 'storyboard-core/project/records.js';
import { addScene, emptyParts, startProject } from 'storyboard-core/project/sceneEdits.js';
import { runEdit } from 'storyboard-core/project/transaction.js';

/** The body of a push of `records` on top of `base`, which is a project's state. */
export function pushOf({ version, savedAt }, records, fields) {
    const changes = records.map((record) => ({ part: record.sceneId ?? 'index', id: record.id, record, editedAt: 1 }));
    return { pushId: newId(), format: FORMAT_VERSION, version, savedAt, changes, ...fields };
}

/** Uploads a project of one scene with a chair in it. `push(records)` sends an edit on its latest known version. */
export async function uploadProject(client, { title = 'Harbour', storage = 'cloud' } = {}) {
    const { patches, result: chair } = runEdit(emptyParts(), (tx) => {
        startProject(tx, { title });
        return putObject(tx, addScene(tx, { heading: 'INT. SHED - DAY' }).id, {
            kind: 'prop',
            assetId: 'chair',
            name: 'Chair',
        });
    });
    const id = newProjectId();
    const project = { id, path: `/projects/${id}`, chair, state: { version: 0, savedAt: 0 } };
    project.push = async (records, fields, sender = client) => {
        const { status, body } = await sender.call('PUT', project.path, pushOf(project.state, records, fields));
        assert.equal(status, 200, body.message);
        project.state = body;
    };
    await project.push(
        patches.map(({ after }) => after),
        { storage },
    );
    return project;
}

export const movedChair = ({ chair }, x) => ({ ...chair, position: [x, 0, 0] });

/** Invites `recipient`, who accepts. Resolves to the share. */
export async function shareWith(owner, project, recipient, role) {
    const { body: share } = await owner.call('POST', `${project.path}/shares`, { role });
    const { status } = await recipient.call('POST', '/invitations/accept', { invitation: share.invitation });
    assert.equal(status, 200);
    return share;
}
