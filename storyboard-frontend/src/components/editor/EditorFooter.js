import { StyleSheet } from 'react-native';
import ActionBar from '../ActionBar.js';
import { useEditor } from './EditorContext.js';
import { PANELS } from './panels.js';
import ShotBar from './ShotBar.js';
import useEditorLayout from './useEditorLayout.js';

export default function EditorFooter() {
    const { panel, openPanel, closePanel, canEdit } = useEditor();
    const { hasOneBar } = useEditorLayout();
    const actions = Object.entries(PANELS)
        .filter(([, { button, isForViewers }]) => button && (canEdit || isForViewers))
        .map(([name, { button }]) => ({
            ...button,
            'aria-expanded': name === panel,
            isCurrent: name === panel,
            style: styles.action,
            onPress: () => (name === panel ? closePanel() : openPanel(name)),
        }));
    return <ActionBar actions={actions}>{hasOneBar && <ShotBar style={styles.shotBar} />}</ActionBar>;
}

const styles = StyleSheet.create({
    action: { flex: 1, maxWidth: 96 },
    shotBar: { width: 350, flexShrink: 1, marginLeft: 8 },
});
