import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import Choice from './Choice.js';

/** One choice among `options`. They wrap, or with `scrolls` stay on one line. */
export default function Chips({ label, options, value, onChange, scrolls }) {
    const chips = options.map((option) => (
        <Choice
            key={String(option.value)}
            option={option}
            isChosen={option.value === value}
            onChoose={onChange}
            style={styles.chip}
            textStyle={styles.text}
        />
    ));
    return (
        <View role="radiogroup" aria-label={label} style={!scrolls && shared.wrap}>
            {scrolls ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={shared.row}
                >
                    {chips}
                </ScrollView>
            ) : (
                chips
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { paddingHorizontal: 10, backgroundColor: palette.field },
    text: { fontSize: 14 },
});
