import { lookFor } from '../catalogue/figures.js';
import { addCastMember, changeCastMember } from '../project/castEdits.js';
import { contentHash } from '../project/contentHash.js';
import { INDEX, PROJECT_RECORD_ID, newId, scriptId } from '../project/ids.js';
import { addScenes, changeProject } from '../project/sceneEdits.js';
import { mergeVoices, offeredCast } from './castChoices.js';
import { castHints } from './castHints.js';
import { timesOfDay } from './heading.js';
import { castLookup } from './speakers.js';

const MIME_TYPES = {
    fdx: 'application/xml',
    osf: 'application/xml',
    fountain: 'text/plain',
    fadein: 'application/zip',
    highland: 'application/zip',
};

export const writeLines = (tx, sceneId, lines) => tx.put({ id: scriptId(sceneId), type: 'script', sceneId, lines });

/** Gives a scene the lines of one of a screenplay's. */
export function addLines(tx, sceneId, { lines }) {
    const identified = lines.map((line) => ({ ...line, id: newId() }));
    writeLines(tx, sceneId, identified);
}

/** Makes `file` the project's script: the one that every `scriptIndex` counts in. The caller stores its bytes. */
export function keepScriptFile(tx, { format }, { name, bytes, hash: id = contentHash(bytes) }) {
    const described = { name: name.slice(0, 200), mimeType: MIME_TYPES[format], sizeBytes: bytes.length };
    tx.put({ id, type: 'asset', assetType: 'script', source: 'device', ...described });
    changeProject(tx, { scriptAssetId: id, scriptFormat: format });
}

/** Adds some of a screenplay's scenes at the end, with their lines, and returns their records. */
export function addScriptScenes(tx, screenplay, scenes, { overrides, leavesLines } = {}) {
    const times = timesOfDay(screenplay.scenes.map(({ heading }) => heading));
    const fields = scenes.map(({ heading, number, speakers, scriptIndex }) => ({
        heading,
        number,
        numberFromScript: number !== '',
        speakers,
        scriptIndex,
        timeOfDay: times[scriptIndex],
        ...overrides,
    }));
    const records = addScenes(tx, fields);
    if (!leavesLines) records.forEach(({ id }, place) => addLines(tx, id, scenes[place]));
    return records;
}

/** `choices` is offeredCast's list, as the person left it. Without it, everyone offered is added. */
export function addScriptCast(tx, screenplay, choices) {
    const cast = tx.list(INDEX, 'castMember');
    const offered = choices ?? mergeVoices(offeredCast(screenplay.characters, cast));
    const membersFor = castLookup(cast);
    for (const { name, aliases } of offered.filter((character) => character.isKnown && character.aliases.length)) {
        const [member] = membersFor(name);
        changeCastMember(tx, member.id, { aliases: [...new Set([...(member.aliases ?? []), ...aliases])] });
    }
    const chosen = offered.filter(({ isChosen, isKnown }) => isChosen && !isKnown);
    const names = screenplay.characters.map(({ name }) => name);
    const hints = chosen.length > 0 && castHints(screenplay.scenes, names);
    chosen.forEach(({ name, aliases }, place) => {
        const look = lookFor(name, { ...hints.get(name), index: cast.length + place });
        addCastMember(tx, { name, look, ...(aliases.length > 0 && { aliases }) });
    });
}

/**
 * Adds a screenplay to a project: every scene but the `skipped` script indexes, and the chosen `cast`.
 * A project has one script file. Scenes added from a second one have no `scriptIndex`, and no revision cuts them.
 * Lines are most of the work. With `leavesLines`, the caller adds them, a scene at a time.
 */
export function importScreenplay(tx, screenplay, { file, skipped = new Set(), cast, leavesLines } = {}) {
    const isSecond = tx.get(INDEX, PROJECT_RECORD_ID).scriptAssetId !== null;
    if (file && !isSecond) keepScriptFile(tx, screenplay, file);
    const scenes = screenplay.scenes.filter(({ scriptIndex }) => !skipped.has(scriptIndex));
    const taken = new Set(tx.list(INDEX, 'scene').map(({ number }) => number));
    const hasClash = scenes.some(({ number }) => number !== '' && taken.has(number));
    const overrides = {
        ...(isSecond && { scriptIndex: null }),
        ...(hasClash && { number: '', numberFromScript: false }),
    };
    addScriptCast(tx, screenplay, cast);
    return addScriptScenes(tx, screenplay, scenes, { overrides, leavesLines });
}
