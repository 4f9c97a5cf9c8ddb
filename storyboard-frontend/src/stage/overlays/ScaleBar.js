import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { formatLength, roundLengthWithin } from 'storyboard-core/project/units.js';
import AppText from '../../components/AppText.js';
import { palette } from '../../styles/theme.js';

const LONGEST = 90;

export default function ScaleBar({ stage, units }) {
    const [metres, setMetres] = useState(1);
    const width = useSharedValue(0);
    useEffect(() => {
        stage.invalidate();
        return stage.onFrame(() => {
            const metresPerPoint = stage.metresPerPoint(stage.view.target);
            const length = roundLengthWithin(LONGEST * metresPerPoint, units);
            width.set(length / metresPerPoint);
            setMetres(length);
        });
    }, [stage, units, width]);
    const span = useAnimatedStyle(() => ({ width: width.get() }));
    return (
        <View role="img" aria-label={`Scale bar: ${formatLength(metres, units)}`} style={styles.scale}>
            <Animated.View style={[styles.bar, span]} />
            <AppText variant="label" color={palette.white}>
                {formatLength(metres, units)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    scale: {
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 8,
        paddingVertical: 3,
        borderRadius: 8,
        backgroundColor: palette.overlay,
        pointerEvents: 'none',
    },
    bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: palette.white },
});
