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
 * Drags an item of a list, which scrolls while the finger is near an end. Items are `pitch` apart along `axis`, 'x' or
 * 'y', and are held first unless `isByHandle`. While one is dragged, `drag` is `{ from, to }`, `heldAt` is a shared value
 * of its place along the list's window, and `styleOf(index)` opens a gap for it. `onDrop(from, to)` comes if it has moved.
 */
export default function useDragToReorder({ listRef, axis, pitch, count, enabled = true, isByHandle, onDrop }) {
    const [drag, setDrag] = useState(null);
    const heldAt = useSharedValue(0);
    const place = useRef(0);
    const grip = useRef(0);
    const scrolled = useRef(0);
    const windowLength = useRef(0);
    const heldIndex = useRef(-1);
    const isDragging = Boolean(drag);

    const indexUnderFinger = () => Math.floor((scrolled.current + place.current) / pitch);
    const dropIndex = () => clamp(indexUnderFinger(), 0, count - 1);

    function follow(along) {
        place.current = along;
        heldAt.set(along - grip.current);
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

    const pan = isByHandle ? Gesture.Pan().minDistance(0) : Gesture.Pan().activateAfterLongPress(HOLD_MS);
    const gesture = pan
        .runOnJS(true)
        .enabled(enabled)
        .onStart((event) => {
            grip.current = (scrolled.current + event[axis]) % pitch;
            follow(event[axis]);
            const from = indexUnderFinger();
            heldIndex.current = from < count ? from : -1;
            if (from < count) setDrag({ from, to: from });
        })
        .onUpdate((event) => follow(event[axis]))
        .onEnd((_event, isLifted) => {
            setDrag(null);
            const [from, to] = [heldIndex.current, dropIndex()];
            if (isLifted && from >= 0 && from !== to) onDrop(from, to);
        });

    function styleOf(index) {
        if (!drag) return null;
        if (index === drag.from) return { opacity: 0 };
        const places = Number(index < drag.from && index >= drag.to) - Number(index > drag.from && index <= drag.to);
        return { transform: [axis === 'x' ? { translateX: places * pitch } : { translateY: places * pitch }] };
    }

    const listProps = {
        ...useScrollLock(listRef, isDragging),
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset[axis]),
        onLayout: ({ nativeEvent }) => (windowLength.current = nativeEvent.layout[axis === 'x' ? 'width' : 'height']),
    };
    return { gesture, drag, heldAt, styleOf, listProps };
}
