import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, shared } from '../styles/theme.js';
import BottomBar from './BottomBar.js';
import TopBar from './TopBar.js';

/** A top bar, a body clear of the keyboard and the notches, and a `footer`. Other props go to the top bar. */
export default function ScreenFrame({ children, footer, scrolls, dark, ...bar }) {
    const insets = useSafeAreaInsets();
    const foot = footer ?? (bar.topLevel && <BottomBar />);
    const padding = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: foot ? 0 : insets.bottom };
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, dark && styles.dark]}>
            <TopBar {...bar} />
            <View style={[shared.fill, padding]}>
                {scrolls ? (
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[shared.page, styles.form]}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </View>
            {foot}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.white },
    dark: { backgroundColor: palette.charcoal },
    form: { padding: 16, gap: 16 },
});
