import { ScrollView, StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme.js';
import Choice from '../Choice.js';

/** One choice among `options` that share a single row. */
export default function Segments({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
                {options.map((option) => (
                    <Choice
                        key={String(option.value)}
                        option={option}
                        isChosen={option.value === value}
                        onChoose={onChange}
                        style={styles.segment}
                        textStyle={styles.text}
                    />
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: 10, backgroundColor: palette.field, overflow: 'hidden' },
    row: { flexGrow: 1 },
    segment: { flexGrow: 1, paddingHorizontal: 4 },
    text: { textAlign: 'center' },
});
