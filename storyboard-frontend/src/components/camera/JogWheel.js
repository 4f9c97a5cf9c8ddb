import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { palette } from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';

const NUDGE_POINTS = 10;

/**
 * A control with no ends, like a geared head's wheel: drag across it, or nudge it with a button.
 * `onTurn` follows the drag and `onTurned` ends it, both in points. `less` and `more` are `{ icon, label }`.
 */
export default function JogWheel({ label, readout, less, more, onTurn, onTurned }) {
    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-10, 10])
        .onUpdate(({ translationX }) => onTurn(translationX))
        .onEnd(({ translationX }) => onTurned(translationX));
    return (
        <View role="group" aria-label={label} style={styles.wheel}>
            <IconButton {...less} color={palette.deepCrimson} onPress={() => onTurned(-NUDGE_POINTS)} />
            <GestureDetector gesture={drag} touchAction="pan-y">
                <View style={styles.face}>
                    <AppText variant="caption" numberOfLines={1}>
                        {label}
                    </AppText>
                    {Boolean(readout) && (
                        <AppText variant="label" numberOfLines={1}>
                            {readout}
                        </AppText>
                    )}
                </View>
            </GestureDetector>
            <IconButton {...more} color={palette.deepCrimson} onPress={() => onTurned(NUDGE_POINTS)} />
        </View>
    );
}

const styles = StyleSheet.create({
    wheel: { flexGrow: 1, flexBasis: '45%', flexDirection: 'row', borderRadius: 10, backgroundColor: palette.field },
    face: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: palette.line,
    },
});
