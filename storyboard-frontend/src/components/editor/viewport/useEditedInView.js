import { useEffect, useEffectEvent, useRef } from 'react';
import { bringIntoView } from '../../../stage/gestures/viewMoves.js';

const SELECTION_PANELS = ['inspector', 'objects'];

/**
 * A sheet takes its room from the view, which must go on showing what the sheet is editing.
 * When the inspector closes the view slides back, unless the person has moved it since.
 */
export default function useEditedInView({ stage, mode, panel, selected, selection }, size) {
    const shift = useRef(null);
    const showEdited = useEffectEvent(() => {
        if (!stage || mode === 'camera') return;
        const { target } = stage.view;
        const from = shift.current?.to === target ? shift.current.from : target;
        if (bringIntoView(stage, selected) && panel === 'inspector') shift.current = { from, to: stage.view.target };
    });
    const editedIds = SELECTION_PANELS.includes(panel) ? selection.join() : '';
    useEffect(() => {
        if (editedIds) showEdited();
    }, [editedIds, size]);

    useEffect(() => {
        if (panel === 'inspector' || !shift.current) return;
        if (stage.view.target === shift.current.to) stage.setView({ target: shift.current.from });
        shift.current = null;
    }, [stage, panel]);
}
