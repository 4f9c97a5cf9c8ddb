import { wordsOf } from './words.js';

// Speech runs at about 150 words a minute. Action plays faster than it reads.
const WORDS_PER_SECOND = { dialogue: 2.5, action: 4, transition: Infinity };
const PAUSE_SECONDS = 0.5;
// Chinese and Japanese have no spaces; two characters make about a word.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;

function secondsOf({ kind, text }) {
    const words = wordsOf(text).length + (text.match(UNSPACED)?.length ?? 0) / 2;
    return words / WORDS_PER_SECOND[kind] + PAUSE_SECONDS;
}

/** How long a shot covering these lines should run, in half seconds from 1.5 to 60. */
export function suggestedDuration(lines) {
    const seconds = lines.reduce((sum, line) => sum + secondsOf(line), 0);
    return Math.min(60, Math.max(1.5, Math.round(seconds * 2) / 2));
}
