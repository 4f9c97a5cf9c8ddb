// Prints what the app's own importer reads from a file, as one line of JSON. A refusal exits with 1.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Refusal from 'storyboard-core/project/Refusal.js';
import { previewNumbers, readScreenplay } from 'storyboard-core/screenplay/readScreenplay.js';
import { LOST_LETTERS } from 'storyboard-core/screenplay/refusals.js';

async function inspectScreenplay(bytes) {
    const { scenes, characters, hasLostLetters } = await readScreenplay(bytes);
    if (hasLostLetters) console.error(LOST_LETTERS);
    const numbers = previewNumbers(scenes);
    return {
        scenes: scenes.map(({ heading }, place) => ({ number: numbers[place], heading })),
        characters: characters.map(({ name }) => name),
    };
}

async function inspect(path) {
    if (!path) throw new Refusal('Usage: npm run -s inspect -- FILE');
    // npm runs scripts from the root, and says in INIT_CWD where it was called.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path)).catch((error) => {
        throw new Refusal(`Cannot read ${path}: ${error.code}`);
    });
    return inspectScreenplay(bytes);
}

try {
    console.log(JSON.stringify(await inspect(process.argv[2])));
} catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
}
