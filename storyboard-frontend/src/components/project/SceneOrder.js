import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'storyboard-core/camera/vectors.js';
import { palette, shared, TOUCH_SIZE } from '../../styles/theme.js';
import Icon from '../Icon.js';
import Notice from '../Notice.js';
import HeldItem from '../reorder/HeldItem.js';
import useDragToReorder from '../reorder/useDragToReorder.js';

const STEPS = { increment: 1, decrement: -1 };
const MARGIN = 12;

/** To a screen reader it is a slider. A finger meets the rail that lies over all the handles. */
function Handle({ scene, place, count, onMove }) {
    const step = ({ nativeEvent }) => onMove(scene, clamp(place + (STEPS[nativeEvent.actionName] ?? 0), 0, count - 1));
    return (
        <View
            accessible
            role="slider"
            aria-label={`Place of scene ${scene.displayNumber}`}
            aria-valuemin={1}
            aria-valuemax={count}
            aria-valuenow={place + 1}
            accessibilityActions={Object.keys(STEPS).map((name) => ({ name }))}
            onAccessibilityAction={step}
            style={styles.handle}
        >
            <Icon name="drag-horizontal-variant" color={palette.slate} />
        </View>
    );
}

/** The scenes with handles to drag them by. `renderCard(scene, control)` draws one, in a row of `rowHeight`. */
export default function SceneOrder({ scenes, rowHeight, renderCard, onMove, onDone }) {
    const listRef = useRef(null);
    const { gesture, drag, heldAt, styleOf, listProps } = useDragToReorder({
        listRef,
        axis: 'y',
        pitch: rowHeight,
        count: scenes.length,
        isByHandle: true,
        onDrop: (from, to) => onMove(scenes[from], to),
    });
    const cardAt = (place) =>
        renderCard(scenes[place], <Handle scene={scenes[place]} place={place} count={scenes.length} onMove={onMove} />);
    return (
        <View style={[shared.page, shared.fill, styles.page]}>
            <Notice
                message="Drag a scene by its handle."
                action={{ label: 'Done', onPress: onDone }}
                style={styles.notice}
            />
            <View style={shared.fill}>
                <FlatList
                    ref={listRef}
                    testID="scene-list"
                    data={scenes}
                    renderItem={({ index }) => (
                        <View style={[{ height: rowHeight }, styleOf(index)]}>{cardAt(index)}</View>
                    )}
                    getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
                    windowSize={3}
                    contentContainerStyle={styles.rows}
                    {...listProps}
                />
                <GestureDetector gesture={gesture}>
                    <View collapsable={false} style={styles.rail} />
                </GestureDetector>
                {drag && scenes[drag.from] && (
                    <HeldItem heldAt={heldAt} axis="y" style={styles.held}>
                        {cardAt(drag.from)}
                    </HeldItem>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { padding: 0, paddingTop: 8, gap: 8 },
    notice: { marginHorizontal: MARGIN },
    rows: { paddingHorizontal: MARGIN },
    handle: { width: TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    rail: { position: 'absolute', top: 0, right: 0, bottom: 0, width: TOUCH_SIZE + MARGIN },
    held: { top: 0, left: MARGIN, right: MARGIN },
});
