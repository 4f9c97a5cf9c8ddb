import { ScrollView, StyleSheet } from 'react-native';

export default function PanelScroll({ children }) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    body: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
