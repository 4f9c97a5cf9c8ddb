import { useMemo } from 'react';
import { newCharacter } from 'storyboard-core/catalogue/figures.js';
import { addToCast, changeCastMember } from 'storyboard-core/project/castEdits.js';
import { changeObject } from 'storyboard-core/project/objectEdits.js';
import { liveTake, objectInTake } from 'storyboard-core/project/take.js';
import { showMessage } from '../../utilities/messages.js';
import { useEdit, useProject, useSession } from '../../utilities/projectHooks.js';

// A subject is whoever the Character editor works on: `{ character, change(label, changes, options) }`.
// `character` is undefined once they have been deleted.

export function useCastSubject(castMemberId) {
    const member = useProject((parts) => parts.index[castMemberId]);
    const edit = useEdit();
    const character = useMemo(() => member && { ...newCharacter(member), id: member.id }, [member]);
    const change = (label, changes, options) =>
        edit(label, (tx) => changeCastMember(tx, castMemberId, changes), options);
    return { character, member, change };
}

/** A character in a scene also has a `take`, and `editScene(label, (tx, cursor) => ...)`. */
export function usePlacedSubject({ sceneId, shotId = null, objectId }) {
    const { personId } = useSession();
    const parts = useProject((all) => all);
    const edit = useEdit();
    const take = useMemo(() => liveTake(parts, { sceneId, personId, shotId }), [parts, sceneId, personId, shotId]);
    const character = objectInTake(take, objectId);

    const editScene = (label, recipe, options) =>
        edit(label, (tx) => recipe(tx, { sceneId, personId, shotId: take.shotId }), { sceneId, ...options });
    const change = (label, changes, options) =>
        editScene(label, (tx, cursor) => changeObject(tx, cursor, objectId, changes), options);
    function joinCast() {
        const joined = editScene(`Add ${character.name} to the cast`, (tx) => addToCast(tx, sceneId, objectId));
        if (joined) showMessage(`${character.name} is in the cast, and can be placed in any scene`);
    }
    return { character, take, isInCast: Boolean(parts.index[character?.castMemberId]), change, editScene, joinCast };
}
