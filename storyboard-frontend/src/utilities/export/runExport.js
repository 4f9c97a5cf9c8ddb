import { format as formatDate } from 'date-fns/format';
import { isEntitled } from 'storyboard-core/project/freeTier.js';
import { changeScene } from 'storyboard-core/project/sceneEdits.js';
import { projectOf, sceneOf, shotNumberOf } from 'storyboard-core/project/selectors.js';
import { useEntitlement } from '../plan.js';
import { useSettings } from '../settings.js';
import { boardPages, listPages } from './boardPages.js';
import { ExportCancelled, scenesInScope } from './boardShots.js';
import { shareFinalDraft } from './finalDraft.js';
import { savePictures, sharePictures, shareProductionZip } from './pictureFiles.js';
import { sharePdf } from './sharePdf';

const SHARED_AS = {
    pdf: (job) => sharePdf(job, boardPages(job)),
    shotList: (job) => sharePdf({ ...job, name: `${job.name} - shot list`, perPage: 1 }, listPages(job)),
    png: sharePictures,
    jpeg: sharePictures,
};

const SENDERS = {
    share: (job) => SHARED_AS[job.format](job),
    photos: savePictures,
    finalDraft: shareFinalDraft,
    production: shareProductionZip,
};

function scopeName(parts, { sceneId, shotId }) {
    if (shotId) return ` - ${shotNumberOf(parts, sceneId, shotId)}`;
    return sceneId ? ` - scene ${sceneOf(parts, sceneId).displayNumber}` : '';
}

// From now on the crew knows these shots by number, so renumbering them earns a warning.
function markExported(session, scope) {
    const state = session.store.getState();
    if (state.role === 'view') return;
    const unmarked = scenesInScope(state, scope).filter(({ exportedAt }) => !exportedAt);
    const mark = (tx) => unmarked.forEach(({ id }) => changeScene(tx, id, { exportedAt: Date.now() }));
    session.edit('Export', mark, { undoable: false });
}

/**
 * `request` holds the `session`, the `scope`, the choices of the Export screen, `onProgress(done, total)`,
 * `capturePage(page, format)` and an abort `signal`. Resolves to false if it was cancelled.
 */
export async function runExport(request) {
    const { session, scope } = request;
    const { parts } = session.store.getState();
    const { title } = projectOf(parts);
    const job = {
        ...request,
        title,
        name: `${title}${scopeName(parts, scope)}`,
        date: formatDate(new Date(), 'd MMM yyyy'),
        units: useSettings.getState().units,
        watermark: !isEntitled(useEntitlement.getState()),
    };
    // Shots are counted and numbered before they are drawn, so they must not change meanwhile.
    const release = session.holdRemoteChanges();
    try {
        await SENDERS[request.target](job);
    } catch (error) {
        if (error instanceof ExportCancelled) return false;
        throw error;
    } finally {
        release();
    }
    markExported(session, scope);
    return true;
}
