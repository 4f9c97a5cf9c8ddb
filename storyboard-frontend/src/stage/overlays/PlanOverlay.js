import { useCallback, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PLAN_INKS } from 'storyboard-core/set/plan.js';
import AppText from '../../components/AppText.js';
import { palette } from '../../styles/theme.js';
import { useGesture } from '../gestures/gestureStore.js';
import { labelSpots, WIDEST_LABEL } from './labelSpots.js';
import { createMarkMesh } from './markMesh.js';
import Pinned from './Pinned.js';
import { stageMarks } from './stageMarks.js';
import useScreenSpots from './useScreenSpots.js';

function rememberingLast(marksFor) {
    let last = {};
    return (take, draft = null) => {
        if (take !== last.take || draft !== last.draft) last = { take, draft, marks: marksFor(take, draft) };
        return last.marks;
    };
}

/** The plan's marks, drawn on the stage, and their labels. In the 3D view it is only the arrows of a move. */
export default function PlanOverlay({ stage, mode, take, shownTake, shots, moveEnd }) {
    const marksFor = useMemo(
        () => rememberingLast(stageMarks({ mode, take, shots, moveEnd })),
        [mode, take, shots, moveEnd],
    );
    const currentMarks = useCallback(() => marksFor(stage.take, useGesture.getState().draft), [stage, marksFor]);

    const markMesh = useMemo(() => createMarkMesh(), []);
    useEffect(() => {
        stage.overlay.add(markMesh.mesh);
        return markMesh.dispose;
    }, [stage, markMesh]);
    useEffect(() => {
        let drawn = null;
        return stage.onFrame(() => {
            if (currentMarks() !== drawn) markMesh.setMarks((drawn = currentMarks()));
            markMesh.setScale(stage.metresPerPoint(stage.view.target));
        });
    }, [stage, markMesh, currentMarks]);

    const locateAll = useCallback(() => labelSpots(stage, currentMarks()), [stage, currentMarks]);
    const spots = useScreenSpots(stage, locateAll);

    return marksFor(shownTake)
        .filter(({ label }) => label)
        .map(({ id, label }) => (
            <Pinned key={id} id={id} spots={spots}>
                <AppText
                    variant="label"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={[styles.label, styles[label.kind], id === take.shotId && styles.currentShot]}
                >
                    {label.text}
                </AppText>
            </Pinned>
        ));
}

const styles = StyleSheet.create({
    label: { overflow: 'hidden', paddingHorizontal: 5, borderRadius: 9, fontSize: 12, lineHeight: 18 },
    actor: { maxWidth: WIDEST_LABEL, backgroundColor: palette.white },
    shot: { minWidth: 18, textAlign: 'center', color: palette.white, backgroundColor: palette.charcoal },
    currentShot: { backgroundColor: palette.crimson },
    line: { color: palette.white, backgroundColor: PLAN_INKS.line.stroke },
});
