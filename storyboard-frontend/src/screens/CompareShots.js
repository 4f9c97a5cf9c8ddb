import Busy from '../components/Busy.js';
import ScreenFrame from '../components/ScreenFrame.js';
import Comparison from '../components/shots/Comparison.js';
import { useLoadedScene } from '../utilities/projectHooks.js';

export default function CompareShots({ route }) {
    const isLoaded = useLoadedScene(route.params.sceneId);
    return (
        <ScreenFrame dark title="Compare shots" subtitle="Choose two to four. Tap a frame to open it.">
            {isLoaded ? <Comparison {...route.params} /> : <Busy label="Opening the scene" />}
        </ScreenFrame>
    );
}
