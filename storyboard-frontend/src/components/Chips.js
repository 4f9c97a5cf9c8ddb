import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** One choice among `options`, each `{ value, label, icon, disabled }`. They wrap, or with `scrolls` stay on one line. */
export default function Chips({ label, options, value, onChange, scrolls }) {
    const chips = options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? palette.white : palette.charcoal;
        return (
            <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={isChosen}
                label={option.label}
                disabled={option.disabled}
                style={[styles.chip, isChosen && styles.chosen]}
                onPress={() => onChange(option.value)}
            >
                {option.icon && <Icon name={option.icon} size={18} color={color} />}
                <AppText variant="label" color={color} style={styles.text}>
                    {option.label}
                </AppText>
            </Touchable>
        );
    });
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
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 12,
        borderRadius: 10,
        backgroundColor: palette.field,
    },
    chosen: { backgroundColor: palette.crimson },
    text: { fontSize: 14 },
});
