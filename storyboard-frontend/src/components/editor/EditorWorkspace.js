import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sceneOf } from 'storyboard-core/project/selectors.js';
import { shared } from '../../styles/theme.js';
import useBackButton from '../../utilities/useBackButton.js';
import PickerDialog from '../project/PickerDialog.js';
import SaveStatus, { useSaveStatusText } from '../saving/SaveStatus.js';
import ScreenFrame from '../ScreenFrame.js';
import ShotStrip from '../shots/ShotStrip.js';
import { useEditor } from './EditorContext.js';
import EditorFooter from './EditorFooter.js';
import { PANELS } from './panels.js';
import PanelSheet from './PanelSheet.js';
import SceneStepper from './SceneStepper.js';
import ShotBar from './ShotBar.js';
import useEditorLayout from './useEditorLayout.js';
import useIsTyping from './useIsTyping.js';
import useNeighbourScenes from './useNeighbourScenes.js';
import useSceneMenu from './useSceneMenu.js';
import useUndoButtons from './useUndoButtons.js';
import StageArea from './viewport/StageArea.js';

// Its own component, so that a change of save status leaves the viewport and the panels alone.
function EditorFrame({ hasFooter, children }) {
    const { parts, sceneId, canEdit } = useEditor();
    const { isShort } = useEditorLayout();
    const { displayNumber, heading } = sceneOf(parts, sceneId);
    const title = `Scene ${displayNumber}`;
    const saveStatus = useSaveStatusText();
    const neighbourButtons = useNeighbourScenes();
    const [picker, setPicker] = useState(null);
    const undoButtons = useUndoButtons();
    const menuButton = { icon: 'dots-vertical', label: 'Scene menu', onPress: useSceneMenu(title, setPicker) };
    return (
        <ScreenFrame
            dark
            title={isShort && heading ? `${title} · ${heading}` : title}
            subtitle={canEdit ? saveStatus : 'View only'}
            actions={[...(isShort ? neighbourButtons : []), ...(canEdit ? undoButtons : []), menuButton]}
            footer={hasFooter && <EditorFooter />}
        >
            <SaveStatus onlyRisks />
            {children}
            {picker && <PickerDialog {...picker} onDismiss={() => setPicker(null)} />}
        </ScreenFrame>
    );
}

/** What Android's back button ends before it leaves the editor. */
function stepBack({ question, panel, closePanel, tool, setTool, selection, select }) {
    if (question) return () => question.answer(null);
    if (panel) return closePanel;
    if (tool) return () => setTool(null);
    return selection.length ? () => select([]) : null;
}

/** The viewport keeps its place in the tree in every layout, so that turning the phone keeps its GL context. */
export default function EditorWorkspace() {
    const editor = useEditor();
    const { parts, sceneId, cursor, panel } = editor;
    const { isLandscape, isShort, hasOneBar } = useEditorLayout();
    useBackButton(stepBack(editor));
    // Above a keyboard there is room for the panel and little else.
    const isTyping = useIsTyping() && Boolean(panel);
    const hasRoom = !panel || (hasOneBar && !isShort);
    const showsStrip = Boolean(cursor.shotId) && hasRoom;
    return (
        <EditorFrame hasFooter={!isTyping}>
            <View style={[shared.fill, isLandscape && styles.sideBySide]}>
                <View style={[styles.main, isTyping && styles.sliver]}>
                    {hasRoom && !isShort && <SceneStepper heading={sceneOf(parts, sceneId).heading} />}
                    <StageArea />
                    {showsStrip && !isShort && <ShotStrip />}
                    {!hasOneBar && !isTyping && !PANELS[panel]?.isTall && <ShotBar style={styles.shotBar} />}
                </View>
                {showsStrip && isShort && <ShotStrip vertical />}
                {panel && <PanelSheet />}
            </View>
        </EditorFrame>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row' },
    main: { flex: 1, minHeight: 160 },
    sliver: { minHeight: 60 },
    shotBar: { padding: 6 },
});
