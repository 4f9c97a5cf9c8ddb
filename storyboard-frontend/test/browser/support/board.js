import { buffer } from 'node:stream/consumers';
import { draftScene } from 'storyboard-core/camera/coverage/draftScene.js';
import { writeProjectFile } from 'storyboard-core/project/projectFile.js';
import { emptyParts, startProject } from 'storyboard-core/project/sceneEdits.js';
import { scenesOf, shotsOf } from 'storyboard-core/project/selectors.js';
import { changeShot } from 'storyboard-core/project/shotEdits.js';
import { runEdit } from 'storyboard-core/project/transaction.js';
import { importScreenplay } from 'storyboard-core/screenplay/importEdits.js';
import { readScreenplay } from 'storyboard-core/screenplay/readScreenplay.js';
import { expect, pickFile } from '../harness/index.js';
import { button } from './editor.js';

const SCRIPT = `INT. KITCHEN - DAY

Ines sits at the table.

INES
You sold the boat.

TOMAS
I lent it.

EXT. BEACH - DUSK

Tomas waits by the water.

INES
Where is it?

TOMAS
Gone at noon.
`;

/** Opens a project file of two drafted scenes with three shots each. `changesFor(place)` alters each of the six. */
export async function openBoardedProject(page, changesFor) {
    const screenplay = await readScreenplay(new TextEncoder().encode(SCRIPT));
    const { parts } = runEdit(emptyParts(), (tx) => {
        startProject(tx, { title: 'The Boat' });
        importScreenplay(tx, screenplay, {});
        const sceneIds = scenesOf(tx.parts).map(({ id }) => id);
        sceneIds.forEach((id) => draftScene(tx, id));
        const shots = sceneIds.flatMap((id) => shotsOf(tx.parts, id));
        shots.forEach(({ sceneId, id }, place) => changeShot(tx, sceneId, id, changesFor(place)));
    });
    const file = await buffer(
        writeProjectFile(Object.entries(parts).map(([partId, records]) => ({ partId, records }))),
    );
    await page.goto('/');
    await pickFile(page, button(page, 'Open project file'), {
        name: 'boat.storyboard',
        mimeType: 'application/zip',
        buffer: file,
    });
    await expect(button(page, /^Scene \w+:.* 3 shots/)).toHaveCount(2);
}
