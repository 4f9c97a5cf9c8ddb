import { useEffect, useEffectEvent, useRef } from 'react';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { boxAround } from 'storyboard-core/set/footprint.js';
import { openingView, setOutline } from '../../../stage/gestures/viewMoves.js';

const extentOf = (take, mode) => boxAround(setOutline(take, mode)).size.map(Math.round).join();

/**
 * Keeps the stage in the editor's view, with its selection. The 3D and top views each come back
 * as they were left, unless the set has changed size in the meantime; then they open afresh.
 */
export default function useStageView({ stage, parts, sceneId, mode, shownTake, highlighted, fitRequests }, isMeasured) {
    const left = useRef({});
    const freshView = () => openingView(stage, shownTake, mode, shotsOf(parts, sceneId));
    const enter = useEffectEvent(() => {
        const before = left.current[mode];
        const view = before?.extent === extentOf(shownTake, mode) ? before.view : freshView();
        stage.setView(mode === 'camera' ? { mode } : { ...view, mode });
    });
    const leave = useEffectEvent((leftMode) => {
        left.current[leftMode] = { view: { ...stage.view }, extent: extentOf(shownTake, leftMode) };
    });
    useEffect(() => {
        if (!stage || !isMeasured) return;
        enter();
        return () => leave(mode);
    }, [stage, mode, isMeasured]);

    const fit = useEffectEvent(() => mode !== 'camera' && stage?.setView(freshView()));
    useEffect(() => {
        if (!fitRequests) return;
        left.current = {};
        fit();
    }, [fitRequests]);

    useEffect(() => {
        stage?.setSelection(highlighted.map(({ id }) => id));
    }, [stage, highlighted]);
}
