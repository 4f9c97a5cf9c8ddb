import { create } from 'zustand';
import { isEntitled, needsPlan } from 'storyboard-core/project/freeTier.js';
import { INDEX } from 'storyboard-core/project/ids.js';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import { library } from '../storage/library.js';
import { openScreen } from './navigator.js';
import { rememberedStore } from './rememberedStore.js';

/** The last entitlement that billing verified. */
export const useEntitlement = rememberedStore('entitlement', { plan: 'none', expiresAt: null, verifiedAt: null });

const useEditedScenes = rememberedStore('editedScenes', {});

/** What the person was doing when the paywall opened. */
export const usePaywallRequest = create(() => ({}));

export const useHasPlan = () => useEntitlement((entitlement) => isEntitled(entitlement));

export function editedSceneIds(session) {
    const index = session.store.getState().parts[INDEX];
    return (useEditedScenes.getState()[session.projectId] ?? []).filter((sceneId) => index[sceneId]);
}

function usageOf(session) {
    const { projects } = library.store.getState();
    const ownProjectCount = projects.filter(({ isExempt }) => !isExempt).length;
    if (!session) return { ownProjectCount };
    return {
        isExempt: projects.find(({ id }) => id === session.projectId)?.isExempt,
        sceneCount: scenesOf(session.store.getState().parts).length,
        editedSceneIds: editedSceneIds(session),
    };
}

export const planAllows = (request, session) => !needsPlan(useEntitlement.getState(), request, usageOf(session));

/** True if the request may go ahead. Otherwise opens the paywall, which calls `onUnlocked` after a purchase. */
export function passPaywall(request, session, onUnlocked) {
    if (planAllows(request, session)) return true;
    usePaywallRequest.setState({ onUnlocked }, true);
    openScreen('Paywall', { reason: request.action });
    return false;
}

export function countSceneAsEdited(session, sceneId) {
    const edited = editedSceneIds(session);
    if (isEntitled(useEntitlement.getState()) || edited.includes(sceneId)) return;
    useEditedScenes.setState({ [session.projectId]: [...edited, sceneId] });
}
