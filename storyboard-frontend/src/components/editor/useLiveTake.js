import { useCallback, useMemo, useState } from 'react';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { liveTake, setupOf } from 'storyboard-core/project/take.js';
import { useProject, useSession } from '../../utilities/projectHooks.js';

/** Where this person is working in a scene, and what that shows. Each new `request` goes to `requestedShotId`. */
export default function useLiveTake(sceneId, requestedShotId, request = requestedShotId) {
    const { personId } = useSession();
    const index = useProject((parts) => parts.index);
    const part = useProject((parts) => parts[sceneId]);

    // Latest first, so that when a shot is deleted or undone the editor returns to the one seen before it.
    const [visited, setVisited] = useState([]);
    const setShotId = useCallback(
        (shotId) => setVisited((ids) => (ids[0] === shotId ? ids : [shotId, ...ids.filter((id) => id !== shotId)])),
        [],
    );
    const [heardRequest, setHeardRequest] = useState(null);
    if (request !== heardRequest) {
        setHeardRequest(request);
        if (requestedShotId) setShotId(requestedShotId);
    }
    const lookedAtId = visited.find((id) => part[id]) ?? shotsOf({ [sceneId]: part }, sceneId)[0]?.id ?? null;

    return useMemo(() => {
        const parts = { index, [sceneId]: part };
        const take = liveTake(parts, { sceneId, personId, shotId: lookedAtId });
        const cursor = { sceneId, personId, shotId: take.shotId };
        return { parts, take, cursor, setup: setupOf(parts, cursor), setShotId };
    }, [index, part, sceneId, personId, lookedAtId, setShotId]);
}
