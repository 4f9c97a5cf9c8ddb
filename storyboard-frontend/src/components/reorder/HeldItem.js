import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** The copy of a dragged item that follows the finger. The list may let go of the item itself as it scrolls. */
export default function HeldItem({ heldAt, axis, style, children }) {
    const following = useAnimatedStyle(() => ({
        transform: [axis === 'x' ? { translateX: heldAt.get() } : { translateY: heldAt.get() }],
    }));
    return (
        <Animated.View aria-hidden style={[styles.held, style, following]}>
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    held: { position: 'absolute', borderRadius: 10, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.4)', pointerEvents: 'none' },
});
