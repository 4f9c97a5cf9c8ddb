import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** A shared value of `{ x, y }` or null by id, read from `locateAll(stage)` before each frame that the stage draws. */
export default function useScreenSpots(stage, locateAll) {
    const spots = useSharedValue({});
    useEffect(() => {
        stage.invalidate();
        return stage.onFrame(() => spots.set(locateAll(stage)));
    }, [stage, locateAll, spots]);
    return spots;
}
