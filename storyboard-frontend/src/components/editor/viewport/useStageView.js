import { useEffect, useEffectEvent, useRef } from 'react';
import { boxAround } from 'storyboard-core/set/footprint.js';
import { bringIntoView, setOutline, viewOfSet } from '../../../stage/gestures/viewMoves.js';

const SELECTION_PANELS = ['inspector', 'objects'];

const extentOf = (take, mode) => boxAround(setOutline(take, mode)).size.map(Math.round).join();

/**
 * Keeps the stage in the editor's view, with its selection. The 3D and top views each come back
 * as they were left, unless the set has changed size in the meantime; then they take it all in.
 */
export default function useStageView({ stage, mode, shownTake, highlighted, panel, fitRequests }, size) {
    const isMeasured = Boolean(size);
    const left = useRef({});
    const enter = useEffectEvent(() => {
        const before = left.current[mode];
        const view = before?.extent === extentOf(shownTake, mode) ? before.view : viewOfSet(stage, shownTake, mode);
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

    const fit = useEffectEvent(() => mode !== 'camera' && stage?.setView(viewOfSet(stage, shownTake, mode)));
    useEffect(() => {
        if (fitRequests) fit();
    }, [fitRequests]);

    useEffect(() => {
        stage?.setSelection(highlighted.map(({ id }) => id));
    }, [stage, highlighted]);

    // A sheet takes its room from the view, which must go on showing what the sheet is editing.
    const editedIds = SELECTION_PANELS.includes(panel) ? highlighted.map(({ id }) => id).join() : '';
    const showEdited = useEffectEvent(() => mode !== 'camera' && stage && bringIntoView(stage, highlighted));
    useEffect(() => {
        if (editedIds) showEdited();
    }, [editedIds, size]);
}
