// Prints what the app's own importer reads from a file, as one line of JSON. A refusal exits with 1.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { seemsModel } from 'storyboard-core/models/readModel.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { previewNumbers, readScreenplay } from 'storyboard-core/screenplay/readScreenplay.js';
import { LOST_LETTERS } from 'storyboard-core/screenplay/refusals.js';
import { readModelAt } from './support/modelFiles.js';

async function inspectScreenplay(bytes) {
    const { scenes, characters, hasLostLetters } = await readScreenplay(bytes);
    if (hasLostLetters) console.error(LOST_LETTERS);
    const numbers = previewNumbers(scenes);
    return {
        scenes: scenes.map(({ heading }, place) => ({ number: numbers[place], heading })),
        characters: characters.map(({ name }) => name),
    };
}

async function inspectModel(file) {
    const { triangles, wholeSize, hasLines, textured, missing, unreadable } = await readModelAt(file);
    const leftOff = [...missing, ...unreadable, ...(hasLines ? ['points and lines'] : [])];
    if (leftOff.length) console.error(`Left off: ${leftOff.join(', ')}`);
    return { triangles, size: wholeSize, textured };
}

async function inspect(path) {
    if (!path) throw new Refusal('Usage: npm run -s inspect -- FILE');
    // npm runs scripts from the root, and says in INIT_CWD where it was called.
    const file = resolve(process.env.INIT_CWD ?? '', path);
    const bytes = await readFile(file).catch((error) => {
        throw new Refusal(`Cannot read ${path}: ${error.code}`);
    });
    return (await seemsModel(file, bytes)) ? inspectModel(file) : inspectScreenplay(bytes);
}

try {
    console.log(JSON.stringify(await inspect(process.argv[2])));
} catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
}
