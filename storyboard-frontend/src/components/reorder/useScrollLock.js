/** Returns the list props that keep a list still under a finger that is dragging one of its items. */
export default function useScrollLock(_listRef, isLocked) {
    return { scrollEnabled: !isLocked };
}
