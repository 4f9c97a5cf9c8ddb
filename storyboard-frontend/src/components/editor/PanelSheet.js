import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { nameOf } from '../../stage/gestures/objectDrags.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { useEditor } from './EditorContext.js';
import { PANELS } from './panels.js';
import useEditorLayout from './useEditorLayout.js';

const SLIDE = 40;
const EXTRA_HEIGHT = 72;

/** Takes its room from the viewport, below it or beside it, so that it never covers what it edits. */
export default function PanelSheet() {
    const { panel, panelProps, closePanel, selected } = useEditor();
    const { isLandscape, sheetSize } = useEditorLayout();
    const { title, Panel, Heading, Note, isTall } = PANELS[panel];

    const shown = useSharedValue(0);
    useEffect(() => shown.set(withTiming(1, { duration: 160 })), [shown]);
    const entrance = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * SLIDE }] }));

    return (
        <View
            style={[
                styles.room,
                isLandscape ? { width: sheetSize } : { height: sheetSize + (isTall ? EXTRA_HEIGHT : 0) },
            ]}
        >
            <Animated.View
                role="region"
                aria-label={title}
                style={[styles.sheet, !isLandscape && styles.below, entrance]}
            >
                <View style={styles.heading}>
                    {Heading ? (
                        <Heading />
                    ) : (
                        <View style={[shared.row, styles.title]}>
                            <AppText role="heading" variant="strong" numberOfLines={1} style={!Note && shared.fill}>
                                {panel === 'inspector' && selected.length ? nameOf(selected) : title}
                            </AppText>
                            {Note && <Note />}
                        </View>
                    )}
                    <IconButton icon="close" label="Close" onPress={closePanel} />
                </View>
                <View style={shared.fill}>
                    <Panel {...panelProps} />
                </View>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flexShrink: 1, overflow: 'hidden' },
    sheet: { flex: 1, backgroundColor: palette.white },
    below: { borderTopLeftRadius: 16, borderTopRightRadius: 16 },
    heading: { flexDirection: 'row' },
    title: { flex: 1, paddingLeft: 12 },
});
