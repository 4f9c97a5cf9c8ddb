import { INDEX, newId } from './ids.js';

export const addCastMember = (tx, fields) => tx.put({ ...fields, id: newId(), type: 'castMember' });

/** Linked copies read their name and look from the member, so one change reaches them all. */
export const changeCastMember = (tx, memberId, changes) => tx.update(tx.get(INDEX, memberId), changes);

export function addToCast(tx, sceneId, objectId) {
    const character = tx.get(sceneId, objectId);
    const member = addCastMember(tx, { name: character.name, look: character.look });
    tx.update(character, { castMemberId: member.id });
    return member;
}

/** Placed characters stay, as unlinked copies. Every scene must be loaded. */
export function deleteCastMember(tx, memberId) {
    const member = tx.get(INDEX, memberId);
    for (const scene of tx.list(INDEX, 'scene')) {
        for (const object of tx.list(scene.id, 'object')) {
            if (object.castMemberId === memberId) {
                tx.update(object, { castMemberId: null, name: member.name, look: member.look });
            }
        }
    }
    tx.remove(member);
}
