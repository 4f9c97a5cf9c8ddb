import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../styles/theme.js';
import AppText from '../../AppText.js';
import Icon from '../../Icon.js';
import { useEditorSettings } from '../editorSettings.js';

const SHOWN_MS = 6000;

const GESTURES = [
    { icon: 'gesture-swipe-horizontal', name: 'One finger', free: 'Orbit', camera: 'Pan, tilt' },
    { icon: 'gesture-two-double-tap', name: 'Two fingers', free: 'Pan', camera: 'Truck, rise' },
    { icon: 'gesture-spread', name: 'Pinch', free: 'Zoom', camera: 'Dolly' },
];

/** The three gestures, for a few seconds the first time that a view is seen. Touches pass through it. */
export default function GestureHints({ mode }) {
    const isDue = useEditorSettings(({ hintedModes }) => mode !== 'top' && !hintedModes.includes(mode));
    useEffect(() => {
        if (!isDue) return;
        const remember = () =>
            useEditorSettings.setState(({ hintedModes }) => ({ hintedModes: [...new Set([...hintedModes, mode])] }));
        const timer = setTimeout(remember, SHOWN_MS);
        return () => {
            clearTimeout(timer);
            remember();
        };
    }, [isDue, mode]);
    if (!isDue) return null;
    return (
        <View role="note" aria-label="Gestures" style={styles.hints}>
            {GESTURES.map((gesture) => (
                <View key={gesture.name} style={styles.hint}>
                    <Icon name={gesture.icon} size={26} color={palette.mint} />
                    <AppText variant="label" color={palette.white}>
                        {gesture[mode]}
                    </AppText>
                    <AppText variant="caption" color={palette.line}>
                        {gesture.name}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    hints: {
        alignSelf: 'center',
        flexDirection: 'row',
        padding: 8,
        borderRadius: 10,
        backgroundColor: palette.overlay,
        pointerEvents: 'none',
    },
    hint: { alignItems: 'center', paddingHorizontal: 12 },
});
