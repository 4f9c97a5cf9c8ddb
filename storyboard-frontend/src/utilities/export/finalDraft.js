import { finalDraftWithFrames, newFinalDraftScript } from 'storyboard-core/board/finalDraftFile.js';
import { newProjectId as newUuid } from 'storyboard-core/project/ids.js';
import { linesOf, projectOf, scenesOf } from 'storyboard-core/project/selectors.js';
import { fileOfBytes, withoutFrames } from 'storyboard-core/screenplay/formats/boardFrames.js';
import { decodeText } from 'storyboard-core/screenplay/readScreenplay.js';
import { shareFile } from '../shareFile';
import { picturedShots, shotsOfJob } from './boardShots.js';

/** The script's text, and for each scene's id its place among the script's scenes. */
async function scriptOf(session) {
    const { parts } = session.store.getState();
    const { scriptAssetId, scriptFormat } = projectOf(parts);
    const scenes = scenesOf(parts);
    if (scriptFormat === 'fdx') {
        // A scene that was added in the app is not in the file, so its frames join the scene before it.
        let last = 0;
        const places = new Map(scenes.map(({ id, scriptIndex }) => [id, (last = scriptIndex ?? last)]));
        // Release 1.0.0 kept an imported board's frames in its script.
        const bytes = await withoutFrames(fileOfBytes(await session.readAsset(scriptAssetId)));
        return { xml: decodeText(bytes), places };
    }
    const written = [];
    for (const scene of scenes) {
        written.push({ ...scene, lines: await session.withScenes([scene.id], (loaded) => linesOf(loaded, scene.id)) });
    }
    return { xml: newFinalDraftScript(written), places: new Map(scenes.map(({ id }, place) => [id, place])) };
}

export async function shareFinalDraft(exported) {
    const job = { ...exported, fields: [] };
    async function* pngs() {
        for await (const { bytes } of picturedShots(job, 'png')) yield bytes;
    }
    const { xml, places } = await scriptOf(job.session);
    const frames = [];
    for await (const { take, aspect, facts } of shotsOfJob({ ...job, onProgress() {} })) {
        const name = `${facts.number}.png`;
        frames.push({ scriptIndex: places.get(take.sceneId), pictureId: newUuid(), aspect, name });
    }
    const pieces = finalDraftWithFrames(xml, frames, pngs());
    await shareFile({ name: `${job.name}.fdx`, mimeType: 'application/xml', pieces });
}
