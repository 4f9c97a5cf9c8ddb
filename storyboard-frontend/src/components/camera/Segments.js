import { ScrollView, StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

/** One choice among `options` that share a single row. An option shows its short `caption` and speaks its `label`. */
export default function Segments({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
                {options.map((option) => {
                    const isChosen = option.value === value;
                    return (
                        <Touchable
                            key={String(option.value)}
                            role="radio"
                            aria-checked={isChosen}
                            label={option.label}
                            disabled={option.disabled}
                            style={[styles.segment, isChosen && styles.chosen]}
                            onPress={() => onChange(option.value)}
                        >
                            <AppText
                                variant="label"
                                color={isChosen ? palette.white : palette.charcoal}
                                style={styles.text}
                            >
                                {option.caption ?? option.label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: 10, backgroundColor: palette.field, overflow: 'hidden' },
    row: { flexGrow: 1 },
    segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4, borderRadius: 10 },
    chosen: { backgroundColor: palette.crimson },
    text: { textAlign: 'center' },
});
