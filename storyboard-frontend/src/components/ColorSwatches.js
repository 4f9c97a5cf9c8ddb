import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, palette } from '../styles/theme.js';
import Field from './Field.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `colors` are `{ value, label }`. A null value stands for the object's own colours. */
export default function ColorSwatches({ label, colors, value, onChange }) {
    return (
        <Field label={label}>
            <ScrollView horizontal role="radiogroup" aria-label={label} showsHorizontalScrollIndicator={false}>
                {colors.map((color) => (
                    <Touchable
                        key={color.label}
                        role="radio"
                        aria-checked={color.value === value}
                        label={`${label}: ${color.label}`}
                        style={[styles.ring, color.value === value && styles.chosen]}
                        onPress={() => onChange(color.value)}
                    >
                        <View style={[styles.swatch, { backgroundColor: color.value ?? palette.field }]}>
                            {!color.value && <Icon name="restore" size={18} />}
                        </View>
                    </Touchable>
                ))}
            </ScrollView>
        </Field>
    );
}

const styles = StyleSheet.create({
    ring: { width: TOUCH_SIZE, padding: 3, borderRadius: TOUCH_SIZE / 2, borderWidth: 3, borderColor: 'transparent' },
    chosen: { borderColor: palette.crimson },
    swatch: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 16,
        borderWidth: 1,
        borderColor: palette.line,
    },
});
