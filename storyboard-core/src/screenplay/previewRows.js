import { previewNumbers } from './readScreenplay.js';
import { counted } from './words.js';

/** The import preview's scene rows, each `{ key, label, detail, isOptional }`. Keys are what `skipped` holds. */
export function importRows({ scenes }) {
    const numbers = previewNumbers(scenes);
    return scenes.map(({ scriptIndex, heading, speakers }) => ({
        key: scriptIndex,
        label: `${numbers[scriptIndex]}  ${heading}`,
        detail: speakers.slice(0, 4).join(', ') + (speakers.length > 4 ? ` and ${speakers.length - 4} more` : ''),
        isOptional: true,
    }));
}

function describeChange({ sceneId, isMoved, isRestored, isRewritten, earlierHeading, flaggedShotCount }) {
    if (!sceneId) return { change: 'added', detail: 'Added' };
    const details = [
        isRestored && 'Back in the script',
        isMoved && 'Moved',
        earlierHeading && `Was ${earlierHeading}`,
        isRewritten && 'Lines changed',
        flaggedShotCount > 0 && `${counted(flaggedShotCount, 'shot')} to check`,
    ];
    return { change: isMoved ? 'moved' : 'changed', detail: details.filter(Boolean).join(' · ') };
}

/** The rows of a revision's preview: only the scenes that differ, each with its `change`. */
export function revisionRows(screenplay, plan) {
    const revised = importRows(screenplay).map((row) => {
        const entry = plan.scenes[row.key];
        return { ...row, ...describeChange(entry), isOptional: !entry.sceneId };
    });
    const cut = plan.cut.map(({ sceneId, displayNumber, heading }) => ({
        key: sceneId,
        label: `${displayNumber}  ${heading}`,
        change: 'cut',
        detail: 'Cut: marked omitted, with its set and shots',
        isOptional: true,
    }));
    return [...revised.filter(({ detail }) => detail !== ''), ...cut];
}

export function revisionSummary(rows) {
    const counts = ['added', 'changed', 'moved', 'cut'].flatMap((kind) => {
        const count = rows.filter(({ change }) => change === kind).length;
        return count ? [`${count} ${kind}`] : [];
    });
    return counts.join(', ') || 'No scene changes';
}
