import { useEffect, useRef } from 'react';

/** A browser decides at touch-down that a finger may scroll, and only cancelling its moves takes that back. */
export default function useScrollLock(listRef, isLocked) {
    const locked = useRef(false);
    useEffect(() => {
        locked.current = isLocked;
    }, [isLocked]);
    useEffect(() => {
        const node = listRef.current.getScrollableNode();
        const holdStill = (event) => locked.current && event.cancelable && event.preventDefault();
        node.addEventListener('touchmove', holdStill, { passive: false });
        return () => node.removeEventListener('touchmove', holdStill);
    }, [listRef]);
    return {};
}
