import { LIMITS } from '../project/limits.js';
import Refusal from '../project/Refusal.js';

export const EXPORT_INSTEAD =
    'Export it from your screenwriting program as Final Draft (.fdx), Fountain or plain text, or copy its text and use “Paste script text”.';

export const LOST_LETTERS =
    'Some letters could not be read, and show as \ufffd. To keep them, save the script as UTF-8 and import it again.';

/** The import screen shows `title` and `reason` apart. */
const refusal = (title, reason) => new Refusal(`${title}. ${reason}`, { title, reason });

export const unsupported = (reason) => refusal('This file is not a supported screenplay', reason);

const HEADING_HINT = 'A scene starts with a heading on a line of its own, such as INT. KITCHEN - DAY.';

export const noScenes = () => refusal('This script has no scenes', HEADING_HINT);

export const notAScript = () => unsupported(`It has no scenes and no dialogue. ${HEADING_HINT}`);

export const cutOff = () => unsupported('It stops before its end, as a broken download does. Save or send it again.');

const overLimit = (limit) => refusal('This script is too long', `The limit is ${limit}. Import it in parts.`);

export const tooLarge = () => overLimit(`${LIMITS.screenplayBytes / 1024 / 1024} MB, unpacked too`);

export const tooLargeWithFrames = () =>
    overLimit(`${LIMITS.framedScreenplayBytes / 1024 ** 3} GB for a script with its storyboard frames`);

export const tooManyScenes = () => overLimit(`${LIMITS.scenes.toLocaleString('en-US')} scenes`);
