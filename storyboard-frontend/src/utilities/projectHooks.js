import { createContext, use, useCallback, useEffect } from 'react';
import Refusal from 'storyboard-core/project/Refusal.js';
import { useStore } from 'zustand';
import { showError, withdrawOffer } from './messages.js';
import { countSceneAsEdited, passPaywall } from './plan.js';

export const SessionContext = createContext(null);

export const useSession = () => use(SessionContext);

export const useSessionState = (selector) => useStore(useSession().store, selector);

/** `selector(parts)` must return something stable, as core's selectors do. */
export const useProject = (selector) => useSessionState(({ parts }) => selector(parts));

export const useCanEdit = () => useSessionState(({ role }) => role !== 'view');

/** Keeps a scene in memory while mounted. True once its records can be read. */
export function useLoadedScene(sceneId) {
    const session = useSession();
    useEffect(() => {
        const hold = session.holdScenes([sceneId]);
        hold.loaded.catch(showError);
        return hold.release;
    }, [session, sceneId]);
    return useProject((parts) => Boolean(parts[sceneId] && parts.index[sceneId]));
}

/**
 * Returns `edit(label, recipe, options)`, the one way for a screen to change the project. It returns
 * `{ result }`, or null if the edit was refused, in which case the person has been told why.
 * `options.sceneId` names the scene whose set or shots change, for the free tier; the rest go to the session.
 */
export function useEdit() {
    const session = useSession();
    return useCallback(
        (label, recipe, { sceneId, ...options } = {}) => {
            try {
                if (session.store.getState().role === 'view')
                    throw new Refusal('You can view this project, not change it.');
                if (sceneId && !passPaywall({ action: 'editScenes', sceneIds: [sceneId] }, session)) return null;
                const result = session.edit(label, recipe, options);
                withdrawOffer();
                if (sceneId) countSceneAsEdited(session, sceneId);
                return { result };
            } catch (error) {
                showError(error);
                return null;
            }
        },
        [session],
    );
}
