import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const WIDTH = 160;
const HEIGHT = 60;

/** Keeps its child centred on one of `spots`, without rendering again. */
export default function Pinned({ id, spots, children }) {
    const placement = useAnimatedStyle(() => {
        const spot = spots.get()[id];
        return { opacity: spot ? 1 : 0, transform: [{ translateX: spot?.x ?? -WIDTH }, { translateY: spot?.y ?? 0 }] };
    });
    return <Animated.View style={[styles.pin, placement]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
    pin: {
        position: 'absolute',
        left: -WIDTH / 2,
        top: -HEIGHT / 2,
        width: WIDTH,
        height: HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
