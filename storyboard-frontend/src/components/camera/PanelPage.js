import { ScrollView, StyleSheet } from 'react-native';

/** A panel's body. It fits a half-height sheet, and scrolls where the phone is small or the text large. */
export default function PanelPage({ children }) {
    return <ScrollView contentContainerStyle={styles.page}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
    page: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
});
