import { ScrollView, StyleSheet } from 'react-native';

/** A panel's body. It scrolls where the phone is small or the text large. */
export default function PanelScroll({ children }) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    body: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
});
