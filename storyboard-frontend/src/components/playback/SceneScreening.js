import { useEffect, useState } from 'react';
import { useProject, useSession } from '../../utilities/projectHooks.js';
import EmptyState from '../EmptyState.js';
import useSceneShots from '../shots/useSceneShots.js';
import Player from './Player.js';
import ShotPager from './ShotPager.js';
import ShotStack from './ShotStack.js';

/** A loaded scene's shots in one of the three modes, which share the place reached. */
export default function SceneScreening({ sceneId, mode, size, onMode, onEnd }) {
    const session = useSession();
    const shots = useSceneShots(
        useProject((parts) => parts),
        sceneId,
    );
    const [place, setPlace] = useState(0);
    // Someone else may delete shots meanwhile.
    const index = Math.min(place, shots.length - 1);
    const shownId = mode === 'stack' ? null : shots[index]?.id;
    useEffect(() => {
        if (shownId) return () => session.markShotsSeen(sceneId, [shownId]);
    }, [session, sceneId, shownId]);

    if (!shots.length)
        return (
            <EmptyState
                onDark
                icon="movie-open-outline"
                title="No shots yet"
                message="This scene has not been boarded. Previous and Next go to those that have."
            />
        );
    const pick = (picked) => {
        setPlace(picked);
        onMode('single');
    };
    if (mode === 'stack') return <ShotStack shots={shots} size={size} onPick={pick} />;
    const Shown = mode === 'play' ? Player : ShotPager;
    return <Shown shots={shots} index={index} size={size} onShow={setPlace} onEnd={onEnd} />;
}
