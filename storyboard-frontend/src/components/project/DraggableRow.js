import { createContext, use, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { palette, TOUCH_SIZE } from '../../styles/theme.js';
import Icon from '../Icon.js';

const STEPS = { increment: 1, decrement: -1 };

/** `{ drag, setDrag }`, where a drag in progress is `{ from, to }`, as places in the list. */
export const DragContext = createContext({});

/** A FlatList cell that draws over its neighbours while it is dragged. */
export function DraggableCell({ index, style, onLayout, children }) {
    const { drag } = use(DragContext);
    return (
        <View style={[style, drag?.from === index && styles.lifted]} onLayout={onLayout}>
            {children}
        </View>
    );
}

/** How many rows the one at `place` gives way by. */
function shiftOf(drag, place) {
    if (!drag) return 0;
    return Number(place >= drag.to && place < drag.from) - Number(place <= drag.to && place > drag.from);
}

/** One of `count` rows of equal `height`. `children(handle)` draws it, with the handle that drags it. */
export default function DraggableRow({ label, place, count, height, onMove, children }) {
    const { drag, setDrag } = use(DragContext);
    const [offset] = useState(() => new Animated.Value(0));
    const placeAfter = (rows) => Math.max(0, Math.min(count - 1, place + Math.round(rows)));
    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onUpdate(({ translationY }) => {
            const to = placeAfter(translationY / height);
            offset.setValue(translationY);
            setDrag((last) => (last?.to === to ? last : { from: place, to }));
        })
        .onEnd(({ translationY }, isFinished) => isFinished && onMove(placeAfter(translationY / height)))
        .onFinalize(() => {
            offset.setValue(0);
            setDrag(null);
        });
    const handle = (
        <GestureDetector gesture={pan}>
            <View
                accessible
                collapsable={false}
                role="slider"
                aria-label={label}
                aria-valuemin={1}
                aria-valuemax={count}
                aria-valuenow={place + 1}
                accessibilityActions={Object.keys(STEPS).map((name) => ({ name }))}
                onAccessibilityAction={({ nativeEvent }) => onMove(placeAfter(STEPS[nativeEvent.actionName] ?? 0))}
                style={styles.handle}
            >
                <Icon name="drag-horizontal-variant" color={palette.slate} />
            </View>
        </GestureDetector>
    );
    const transform = [{ translateY: offset }, { translateY: shiftOf(drag, place) * height }];
    return <Animated.View style={{ height, transform }}>{children(handle)}</Animated.View>;
}

const styles = StyleSheet.create({
    lifted: { zIndex: 1 },
    handle: { width: TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
