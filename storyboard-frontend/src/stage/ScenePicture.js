import { useMemo } from 'react';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { shotTake } from 'storyboard-core/project/take.js';
import { useLoadedScene, useProject, useSessionState } from '../utilities/projectHooks.js';
import ShotPicture from './ShotPicture.js';

function FirstShot({ sceneId, style }) {
    const isLoaded = useLoadedScene(sceneId);
    const index = useProject((parts) => parts.index);
    const part = useProject((parts) => parts[sceneId]);
    const take = useMemo(() => {
        const parts = { index, [sceneId]: part };
        const shot = isLoaded && shotsOf(parts, sceneId)[0];
        return shot ? shotTake(parts, sceneId, shot.id) : null;
    }, [isLoaded, index, part, sceneId]);
    return <ShotPicture take={take} fit="cover" isComing style={style} />;
}

/** A scene's first shot. A scene with no shots is not loaded. */
export default function ScenePicture({ sceneId, style }) {
    const hasShots = useSessionState(({ shotCounts }) => shotCounts[sceneId] > 0);
    return hasShots ? <FirstShot sceneId={sceneId} style={style} /> : <ShotPicture take={null} style={style} />;
}
