import { ScrollView, StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** `tabs` are `{ value, label }`. They share the width, and scroll when they do not fit. */
export default function Tabs({ tabs, value, onChange }) {
    return (
        <View role="tablist" style={styles.bar}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.row}
            >
                {tabs.map((tab) => (
                    <Touchable
                        key={tab.value}
                        role="tab"
                        aria-selected={tab.value === value}
                        label={tab.label}
                        style={[styles.tab, tab.value === value && styles.current]}
                        onPress={() => onChange(tab.value)}
                    >
                        <AppText
                            variant="strong"
                            color={tab.value === value ? palette.deepCrimson : palette.slate}
                            style={styles.text}
                        >
                            {tab.label}
                        </AppText>
                    </Touchable>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderBottomWidth: 1, borderColor: palette.line },
    row: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    current: { borderColor: palette.crimson },
    text: { fontSize: 15 },
});
