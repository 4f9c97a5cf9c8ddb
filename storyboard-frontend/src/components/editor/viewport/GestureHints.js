import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../styles/theme.js';
import AppText from '../../AppText.js';
import Icon from '../../Icon.js';
import { useEditorSettings } from '../editorSettings.js';
import useEditorLayout from '../useEditorLayout.js';

const SHOWN_MS = 6000;

const TEXT = { maxFontSizeMultiplier: 1.1, style: { fontSize: 12 } };

const GESTURES = [
    { icon: 'gesture-swipe-horizontal', name: 'One finger', free: 'Orbit', camera: 'Pan, tilt' },
    { icon: 'gesture-two-double-tap', name: 'Two fingers', free: 'Pan', camera: 'Truck, rise' },
    { icon: 'gesture-spread', name: 'Pinch', free: 'Zoom', camera: 'Dolly' },
];

/**
 * The three gestures, for a few seconds the first time that a view is seen, and then its children. Touches pass
 * through it. It keeps to the edge that a frame leaves free: the foot, or the side of a phone on its side.
 */
export default function GestureHints({ mode, children }) {
    const { isShort } = useEditorLayout();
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
    if (!isDue) return children;
    return (
        <View role="note" aria-label="Gestures" style={[styles.hints, isShort && styles.aside]}>
            {GESTURES.map((gesture) => (
                <View key={gesture.name} style={[styles.hint, !isShort && styles.inLine]}>
                    <Icon name={gesture.icon} size={20} color={palette.mint} />
                    <View>
                        <AppText {...TEXT} variant="label" color={palette.white}>
                            {gesture[mode]}
                        </AppText>
                        <AppText {...TEXT} variant="caption" color={palette.line}>
                            {gesture.name}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    hints: {
        alignSelf: 'center',
        flexDirection: 'row',
        gap: 10,
        padding: 6,
        borderRadius: 10,
        backgroundColor: palette.overlay,
        pointerEvents: 'none',
    },
    aside: { alignSelf: 'flex-start', flexDirection: 'column', gap: 4 },
    hint: { alignItems: 'flex-start' },
    inLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
