import { useState } from 'react';
import ArSetup from '../components/ar/ArSetup.js';
import ArView from '../components/ar/ArView.js';
import useCapture from '../components/ar/useCapture.js';
import Busy from '../components/Busy.js';
import useLiveTake from '../components/editor/useLiveTake.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { useLoadedScene } from '../utilities/projectHooks.js';

function LoadedAr({ navigation, route }) {
    const { projectId, sceneId, shotId } = route.params;
    const live = useLiveTake(sceneId, shotId);
    const capture = useCapture(live);
    const [hasStarted, setHasStarted] = useState(false);
    const leave = () => navigation.popTo('SetEditor', { projectId, sceneId, shotId: live.cursor.shotId });
    if (!hasStarted) return <ArSetup onStart={() => setHasStarted(true)} />;
    return <ArView take={live.take} onCapture={capture} onBack={leave} />;
}

export default function ArMode(props) {
    if (useLoadedScene(props.route.params.sceneId)) return <LoadedAr {...props} />;
    return (
        <ScreenFrame title="AR">
            <Busy label="Opening the scene" />
        </ScreenFrame>
    );
}
