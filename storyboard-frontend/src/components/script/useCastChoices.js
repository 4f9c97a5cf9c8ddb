import { useState } from 'react';
import { castOf } from 'storyboard-core/project/selectors.js';
import { mergeNames, mergeVoices, offeredCast, separateNames } from 'storyboard-core/screenplay/castChoices.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { useSession } from '../../utilities/projectHooks.js';

function detailOf({ aliases, isKnown, isJoint, lineCount }) {
    const details = [
        isKnown && 'Already in the cast',
        isJoint && !isKnown && 'Speaking together',
        counted(lineCount, 'line'),
        aliases.length > 0 && `also ${aliases.join(', ')}`,
    ];
    return details.filter(Boolean).join(' · ');
}

/** The import preview's characters, as rows, with the person's choices and merges. */
export default function useCastChoices(characters) {
    const session = useSession();
    const [original] = useState(() => offeredCast(characters, session ? castOf(session.store.getState().parts) : []));
    const [cast, setCast] = useState(() => mergeVoices(original));
    const choose = (names, isChosen) => {
        const wanted = new Set(names);
        setCast(cast.map((character) => (wanted.has(character.name) ? { ...character, isChosen } : character)));
    };
    return {
        cast,
        rows: cast.map((character) => ({
            key: character.name,
            label: character.name,
            detail: detailOf(character),
            isOptional: !character.isKnown,
            isChosen: character.isChosen,
            isMerged: character.aliases.length > 0,
        })),
        choose,
        merge: (name, intoName) => setCast(mergeNames(cast, name, intoName)),
        separate: (name) => setCast(separateNames(cast, name, original)),
    };
}
