import { useEffect, useEffectEvent, useState } from 'react';
import Tracker from 'storyboard-core/camera/ar/Tracker.js';
import { watchMotion } from '../../utilities/motion';

/** A Tracker that the sensors feed while `isOn`. `onMove(tracker)` comes with each reading, and renders nothing. */
export default function useTracker(isOn, onMove) {
    const [tracker] = useState(() => new Tracker());
    const moved = useEffectEvent(onMove);
    useEffect(() => {
        if (!isOn) return;
        return watchMotion((reading) => {
            tracker.read(reading);
            moved(tracker);
        });
    }, [isOn, tracker]);
    return tracker;
}
