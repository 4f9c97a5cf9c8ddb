import { PROJECT_RECORD_ID } from 'storyboard-core/project/ids.js';
import * as projects from '../repository/projectRepository.js';
import { describeRecords, saveRecords } from '../repository/recordRepository.js';
import { inMegabytes, problems } from './problems.js';

const bytesIn = (rows) => rows.reduce((sum, { bytes }) => sum + bytes, 0);
const scenesIn = (rows) => rows.filter(({ type }) => type === 'scene').length;

function rowOf({ part, id, record, editedAt }) {
    const json = record && JSON.stringify(record);
    return { part, id, editedAt, json, type: record?.type ?? null, bytes: json ? Buffer.byteLength(json) : 0 };
}

/** Writes a push as the next version of a locked project, touching only the records that it names. */
export async function applyPush(db, { project, user, push, maxBytes }) {
    const { id: projectId } = project;
    const stamp = { version: project.version + 1, savedAt: Math.max(Date.now(), project.savedAt + 1) };
    const rows = push.changes.map((change) => ({ ...rowOf(change), ...stamp, projectId, authorId: user.id }));
    const ids = rows.map(({ id }) => id);
    const replaced = await describeRecords(db, projectId, ids);

    const bytes = project.bytes + bytesIn(rows) - bytesIn(replaced);
    if (bytes > Math.max(maxBytes, project.bytes)) {
        throw problems.tooLarge(`A project on this server holds at most ${inMegabytes(maxBytes)}.`);
    }
    await saveRecords(db, rows);
    await projects.addPush(db, { projectId, pushId: push.pushId, ...stamp });
    await projects.updateProject(db, projectId, {
        ...stamp,
        bytes,
        sceneCount: project.sceneCount + scenesIn(rows) - scenesIn(replaced),
        title: push.changes.find(({ id }) => id === PROJECT_RECORD_ID)?.record.title ?? project.title,
        format: Math.max(project.format, push.format),
        storage: (project.role === 'owner' && push.storage) || project.storage,
    });
}
