export const totalSeconds = (durations) => durations.reduce((sum, seconds) => sum + seconds, 0);

/** The shot that is on at `seconds` into a scene, and the `fraction` of it that has played. */
export function shotAt(durations, seconds) {
    let start = 0;
    for (const [index, duration] of durations.entries()) {
        if (seconds < start + duration) return { index, fraction: Math.max(0, seconds - start) / duration };
        start += duration;
    }
    return { index: durations.length - 1, fraction: 1 };
}

export const timecode = (seconds) => `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
