import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { handlesFor } from '../../../stage/gestures/handles.js';
import TouchSurface from '../../../stage/gestures/TouchSurface.js';
import Handles from '../../../stage/overlays/Handles.js';
import PlanOverlay from '../../../stage/overlays/PlanOverlay.js';
import ScaleBar from '../../../stage/overlays/ScaleBar.js';
import Viewport from '../../../stage/Viewport.js';
import { palette } from '../../../styles/theme.js';
import FrameGuides from '../../camera/FrameGuides.js';
import { useEditor } from '../EditorContext.js';
import { useEditorSettings, useGrid, useUnits } from '../editorSettings.js';
import useEditorLayout from '../useEditorLayout.js';
import EmptyScenePrompt from './EmptyScenePrompt.js';
import Inset, { insetRect } from './Inset.js';
import SelectionBar from './SelectionBar.js';
import StageNotes from './StageNotes.js';
import useEditedInView from './useEditedInView.js';
import useStageView from './useStageView.js';
import ViewTools from './ViewTools.js';

function StageControls({ size }) {
    const editor = useEditor();
    const { stage, parts, sceneId, take, shownTake, mode, moveEnd, selected, canEdit, tool, question, panel } = editor;
    const { highlighted } = editor;
    const { isShort } = useEditorLayout();
    const settings = useEditorSettings();
    const units = useUnits();
    const grid = useGrid();
    const { aspect } = take.camera;
    const inset = useMemo(() => insetRect(size, { mode, tool, aspect }), [size, mode, tool, aspect]);
    const hasBar = selected.length > 0 && !question && (!panel || panel === 'objects');
    const handles = useMemo(
        () => handlesFor({ selected: highlighted, mode, moveEnd, canEdit, tool, question, inset, hasBar }),
        [inset, hasBar, highlighted, mode, moveEnd, canEdit, tool, question],
    );

    const isBare = !take.objects.length && !take.hiddenObjects.length && !take.shotId && !take.backdrop;
    const asksForSet = isBare && canEdit && mode !== 'camera' && !panel && !tool && !question;
    return (
        <>
            <TouchSurface editor={editor} context={{ stage, take: shownTake, handles, grid, units, settings }} />
            {mode === 'camera' && <FrameGuides />}
            <PlanOverlay {...{ stage, mode, take, shownTake, moveEnd }} shots={shotsOf(parts, sceneId)} />
            <Handles stage={stage} handles={handles} />
            <Inset rect={inset} />
            {canEdit && !panel && <ViewTools size={size} />}
            <View style={styles.foot}>
                {mode === 'top' && <ScaleBar stage={stage} units={units} />}
                {!(asksForSet && isShort) && <StageNotes />}
                {asksForSet && <EmptyScenePrompt />}
                {hasBar && <SelectionBar />}
            </View>
        </>
    );
}

/** The picture, and everything that floats over it. Nothing here changes the viewport's size. */
export default function StageArea() {
    const editor = useEditor();
    const [size, setSize] = useState(null);
    useStageView(editor, Boolean(size));
    useEditedInView(editor, size);
    return (
        <View testID="viewport" style={styles.area} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            <Viewport take={editor.shownTake} onStage={editor.setStage} style={StyleSheet.absoluteFill} />
            {editor.stage && size && <StageControls size={size} />}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden', backgroundColor: palette.stage },
    foot: { position: 'absolute', left: 8, right: 8, bottom: 8, gap: 6, pointerEvents: 'box-none' },
});
