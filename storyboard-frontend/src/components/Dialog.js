import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Overlay from './Overlay';

/** Shown while mounted. `buttons` are Button props; more than two are stacked. */
export default function Dialog({ title, message, buttons = [], onDismiss, children }) {
    // With the keyboard up, a tall dialog would otherwise reach under the status bar.
    const { top } = useSafeAreaInsets();
    const isStacked = buttons.length > 2;
    return (
        <Overlay label={title} onDismiss={onDismiss}>
            <KeyboardAvoidingView behavior="padding" style={[styles.veil, { paddingTop: top }]}>
                <View style={styles.outerBands}>
                    <ScrollView
                        style={styles.innerBands}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.panel}
                    >
                        <AppText role="heading" variant="heading">
                            {title}
                        </AppText>
                        {Boolean(message) && <AppText>{message}</AppText>}
                        {children}
                        <View style={[styles.buttons, !isStacked && styles.sideBySide]}>
                            {buttons.map((button) => (
                                <Button key={button.label} style={!isStacked && styles.half} {...button} />
                            ))}
                        </View>
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    veil: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.veil },
    outerBands: {
        width: '92%',
        maxWidth: 420,
        maxHeight: '92%',
        paddingVertical: 16,
        backgroundColor: palette.crimson,
    },
    innerBands: {
        flexGrow: 0,
        borderTopWidth: 7,
        borderBottomWidth: 7,
        borderColor: palette.mint,
        backgroundColor: palette.white,
    },
    panel: { padding: 18, gap: 14 },
    buttons: { gap: 10 },
    sideBySide: { flexDirection: 'row' },
    half: { flex: 1 },
});
