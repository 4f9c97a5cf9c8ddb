/** 0 is A, 25 is Z, 26 is AA. */
export function letters(index) {
    const last = String.fromCharCode(65 + (index % 26));
    return index < 26 ? last : letters(Math.floor(index / 26) - 1) + last;
}

export function shotNumber(sceneNumber, shotIndex) {
    return `${sceneNumber}${/\d$/.test(sceneNumber) ? '' : '-'}${letters(shotIndex)}`;
}

/** The number shown for each of the sorted scenes. */
export function sceneNumbers(scenes) {
    const taken = new Set(scenes.map(({ number }) => number));
    const firstFromScript = scenes.find(({ numberFromScript }) => numberFromScript);
    let previous = null;
    let inserted = 0;
    const claim = (spell) => {
        while (taken.has(spell(inserted))) inserted += 1;
        taken.add(spell(inserted));
        return spell(inserted);
    };
    return scenes.map(({ number }, index) => {
        if (number || !firstFromScript) inserted = 0;
        if (number) return (previous = number);
        if (!firstFromScript) return claim((clash) => `${index + 1}${clash ? letters(clash - 1) : ''}`);
        if (!previous) return claim((count) => `${letters(count)}${firstFromScript.number}`);
        return claim((count) => `${previous.replace(/\.$/, '').replace(/(\d)[A-Z]$/, '$1')}${letters(count)}`);
    });
}
