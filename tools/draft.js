// Drafts a screenplay with the app's own code, prints what came of it as one line of JSON, and can write its board.
import { readFile, writeFile } from 'node:fs/promises';
import { parse, resolve } from 'node:path';
import { lineCrossings } from 'storyboard-core/camera/axis.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { draftedProject, takesByScene } from './draft/draftedProject.js';
import { isBlocked } from './draft/sightLines.js';

// npm runs scripts from the root, and says in INIT_CWD where it was called.
const [script, output] = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path));

try {
    if (!script) throw new Refusal('Usage: npm run -s draft -- FILE [OUT.pdf]');
    const bytes = await readFile(script).catch((error) => {
        throw new Refusal(`Cannot read ${script}: ${error.code}`);
    });
    const parts = await draftedProject(bytes, parse(script).name);
    const scenes = takesByScene(parts);
    if (output) {
        const { printBoard } = await import('./draft/printBoard.js');
        await writeFile(output, await printBoard(parts, scenes.flat()));
    }
    const counts = {
        scenes: scenes.length,
        shots: scenes.flat().length,
        scenesWithoutShots: scenes.filter((takes) => !takes.length).length,
        blockedShots: scenes.flat().filter(isBlocked).length,
        lineCrossings: scenes.flatMap(lineCrossings).filter(Boolean).length,
    };
    console.log(JSON.stringify(counts));
} catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
}
