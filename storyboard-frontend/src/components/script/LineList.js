import { useRef, useState } from 'react';
import { FlatList } from 'react-native';

const FIRST_DRAWN = 12;
// Rows differ in height, so the list can only scroll to one that it has drawn. This bounds that first drawing.
const FURTHEST_START = 150;

/** A scene's lines, opening at `firstLineId`. Later it stays where it is scrolled, so that no line moves under a finger. */
export default function LineList({ lines, firstLineId, renderLine }) {
    const list = useRef(null);
    const hasOpened = useRef(false);
    const [start] = useState(() =>
        Math.min(
            FURTHEST_START,
            lines.findIndex(({ id }) => id === firstLineId),
        ),
    );
    const goToStart = () => {
        if (hasOpened.current || start < 1 || start >= lines.length) return;
        hasOpened.current = true;
        list.current?.scrollToIndex({ index: start, animated: false });
    };
    const waitForRows = () => {
        hasOpened.current = false;
        requestAnimationFrame(goToStart);
    };
    return (
        <FlatList
            ref={list}
            data={lines}
            renderItem={renderLine}
            initialNumToRender={start + FIRST_DRAWN}
            windowSize={7}
            onContentSizeChange={goToStart}
            onScrollToIndexFailed={waitForRows}
        />
    );
}
