import { fileNameOf } from 'storyboard-core/models/ModelFiles.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { askChoice } from '../../utilities/dialogs.js';

const MOST_CHOICES = 30;

export const cancelled = () => new Refusal('The import was cancelled.', { isCancelled: true });

/** Asks which of a pack's models to read. */
export async function chooseModel(paths) {
    const choices = paths
        .slice(0, MOST_CHOICES)
        .map((path, value) => ({ label: fileNameOf(path), look: 'plain', value }));
    const message =
        paths.length > MOST_CHOICES &&
        `These are the first ${MOST_CHOICES} of ${paths.length}. For another, unzip the pack and choose its files.`;
    const place = await askChoice({ title: 'Which model?', message, choices });
    if (place === null) throw cancelled();
    return place;
}
