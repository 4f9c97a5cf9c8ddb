export const FREE_SCENES = 3;

export function isEntitled({ plan, expiresAt }, now = Date.now()) {
    return plan === 'lifetime' || (plan === 'annual' && new Date(expiresAt).getTime() > now);
}

/**
 * Whether a screen must open the paywall in place of a request. Saving, merging, undo and restore never ask.
 *
 * `request` is `{ action: 'addProject' }`, `{ action: 'addScene' }` or `{ action: 'editScenes', sceneIds }`.
 * `usage` holds `ownProjectCount`, and for a project `isExempt`, `sceneCount` and `editedSceneIds`.
 */
export function needsPlan(entitlement, request, usage, now = Date.now()) {
    if (isEntitled(entitlement, now)) return false;
    if (request.action === 'addProject') return usage.ownProjectCount >= 1;
    if (usage.isExempt) return false;
    if (request.action === 'addScene') return usage.sceneCount >= FREE_SCENES;
    const wouldBeEdited = new Set([...usage.editedSceneIds, ...request.sceneIds]);
    return wouldBeEdited.size > Math.max(FREE_SCENES, usage.editedSceneIds.length);
}
