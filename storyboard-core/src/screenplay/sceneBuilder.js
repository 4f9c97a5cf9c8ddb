import { LIMITS } from '../project/limits.js';
import { isOmission, splitSceneNumber } from './heading.js';
import { tooManyScenes } from './refusals.js';
import { isUnseen, namesInCue, parseCue, speakerKey } from './speakers.js';
import { shout, squeeze } from './words.js';

const LONGEST = { heading: 500, number: 20 };
const NOBODY = /^(?:THE END|END OF .*|FADE (?:IN|OUT|TO .*)|CUT TO.*)[.:]?$/;

/** The `{ number, heading }` of the scene that a paragraph starts, or null. `scriptIndex` counts these paragraphs. */
export function sceneStartOf({ kind, text, number = '' }) {
    if (kind !== 'heading') return null;
    const typed = splitSceneNumber(text.trim().slice(0, 2 * LONGEST.heading));
    if (typed.heading === '' || isOmission(typed.heading)) return null;
    return {
        number: (squeeze(number) || typed.number).slice(0, LONGEST.number),
        heading: shout(typed.heading).slice(0, LONGEST.heading),
    };
}

/** Gathers the paragraphs of any format, each `{ kind, text, number }`, into scenes and characters. */
export default class SceneBuilder {
    scenes = [];
    #characters = new Map();
    #prologue = { lines: [], speakers: [] };
    #scene = this.#prologue;
    #cue = null;
    #parenthetical = '';

    add(paragraph) {
        const { kind } = paragraph;
        const text = squeeze(paragraph.text.normalize('NFC'));
        if (kind === 'skipped' || text === '') return;
        if (this.#cue && kind === 'dialogue') return this.#say(text);
        if (this.#cue && kind === 'parenthetical') {
            this.#parenthetical = `${this.#parenthetical} ${text.replace(/^\(|\)$/g, '')}`.trim();
            return;
        }
        this.#endSpeech();
        if (kind === 'heading') this.#startScene(paragraph);
        else if (kind === 'cue') this.#startSpeech(text);
        else this.#scene.lines.push({ kind: kind === 'transition' ? kind : 'action', text });
    }

    #startScene(paragraph) {
        const start = sceneStartOf(paragraph);
        if (!start) return;
        if (this.scenes.length === LIMITS.scenes) throw tooManyScenes();
        // Of what comes before the first heading, only a voice over black belongs to a scene.
        const lines = this.scenes.length === 0 ? this.#prologue.lines.filter(isUnseen) : [];
        const speakers = [...new Set(lines.map(({ speaker }) => speaker))];
        this.#scene = { ...start, scriptIndex: this.scenes.length, speakers, lines };
        this.scenes.push(this.#scene);
        for (const name of speakers) this.#characters.get(speakerKey(name)).latestScene = this.#scene;
    }

    #startSpeech(text) {
        const { speaker, extension } = parseCue(text);
        if (speaker === '' || NOBODY.test(speaker)) return;
        const key = speakerKey(speaker);
        if (!this.#characters.has(key)) this.#characters.set(key, { name: speaker, lineCount: 0, latestScene: null });
        const character = this.#characters.get(key);
        this.#cue = { character, extension };
        if (character.latestScene === this.#scene) return;
        character.latestScene = this.#scene;
        this.#scene.speakers.push(character.name);
    }

    #say(text) {
        const { character, extension } = this.#cue;
        const line = { kind: 'dialogue', text, speaker: character.name };
        if (extension) line.extension = extension;
        if (this.#parenthetical) line.parenthetical = this.#parenthetical;
        this.#parenthetical = '';
        character.lineCount += 1;
        this.#scene.lines.push(line);
    }

    #endSpeech() {
        if (this.#parenthetical) this.#say('');
        this.#cue = null;
    }

    /** The characters, those with most lines first. Call it after the last paragraph. */
    finish() {
        this.#endSpeech();
        const speaksAlone = (name) => this.#characters.has(speakerKey(name));
        return [...this.#characters.values()]
            .map(({ name, lineCount }) => ({
                name,
                lineCount,
                isJoint: namesInCue(name).length > 1 && namesInCue(name).every(speaksAlone),
            }))
            .sort((a, b) => b.lineCount - a.lineCount);
    }
}
