import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { clamp } from 'storyboard-core/camera/vectors.js';
import useScrollLock from './useScrollLock';

const HOLD_MS = 350;
const EDGE_POINTS = 44;
const SCROLL_POINTS = 14;
const SCROLL_EVERY_MS = 32;

/**
 * Hold an item of a list, then drag it. Items are `pitch` apart along `axis`, 'x' or 'y'. While one is held, `drag` is
 * `{ from, to }` and `finger` is a shared value along the list's window. `onDrop(from, to)` comes when it is let go.
 */
export default function useDragToReorder({ listRef, axis, pitch, count, enabled, onDrop }) {
    const [drag, setDrag] = useState(null);
    const finger = useSharedValue(0);
    const place = useRef(0);
    const scrolled = useRef(0);
    const windowLength = useRef(0);
    const heldIndex = useRef(-1);
    const isDragging = Boolean(drag);

    const indexUnderFinger = () => Math.floor((scrolled.current + place.current) / pitch);
    const dropIndex = () => clamp(indexUnderFinger(), 0, count - 1);

    function follow(along) {
        place.current = along;
        finger.set(along);
        const to = dropIndex();
        setDrag((held) => (held && held.to !== to ? { ...held, to } : held));
    }

    const scrollAtEdges = useEffectEvent(() => {
        const direction =
            Number(place.current > windowLength.current - EDGE_POINTS) - Number(place.current < EDGE_POINTS);
        const offset = clamp(scrolled.current + direction * SCROLL_POINTS, 0, count * pitch - windowLength.current);
        if (!direction || offset === scrolled.current) return;
        scrolled.current = offset;
        listRef.current.scrollToOffset({ offset, animated: false });
        follow(place.current);
    });
    useEffect(() => {
        if (!isDragging) return;
        const timer = setInterval(scrollAtEdges, SCROLL_EVERY_MS);
        return () => clearInterval(timer);
    }, [isDragging]);

    const gesture = Gesture.Pan()
        .runOnJS(true)
        .enabled(enabled)
        .activateAfterLongPress(HOLD_MS)
        .onStart((event) => {
            follow(event[axis]);
            const from = indexUnderFinger();
            heldIndex.current = from < count ? from : -1;
            if (from < count) setDrag({ from, to: from });
        })
        .onUpdate((event) => follow(event[axis]))
        .onEnd((_event, isLifted) => {
            setDrag(null);
            if (isLifted && heldIndex.current >= 0) onDrop(heldIndex.current, dropIndex());
        });

    const listProps = {
        ...useScrollLock(listRef, isDragging),
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset[axis]),
        onLayout: ({ nativeEvent }) => (windowLength.current = nativeEvent.layout[axis === 'x' ? 'width' : 'height']),
    };
    return { gesture, drag, finger, listProps };
}
