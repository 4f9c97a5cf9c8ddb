import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { toDegrees, toRadians } from 'storyboard-core/camera/lens.js';
import { formatLength, parseLength } from 'storyboard-core/project/units.js';
import { shared } from '../../../styles/theme.js';
import TextField from '../../TextField.js';
import { useUnits } from '../editorSettings.js';

const LONGEST = 5000;
// A keypad with a minus sign, and on iOS the marks for feet and inches.
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

function lengthFormat(units, { min = -LONGEST, max = LONGEST }) {
    const write = (metres) => formatLength(metres, units);
    return {
        write,
        read: (text) => parseLength(text, units),
        problemWith(metres) {
            if (metres === null) return `Enter a length, such as ${write(1.2)}`;
            if (metres < min) return `At least ${write(min)}`;
            return metres > max ? `At most ${write(max)}` : undefined;
        },
        keyboardType: KEYPAD,
    };
}

const ANGLE_FORMAT = {
    write: (radians) => `${Number(toDegrees(radians).toFixed(1))}°`,
    read: (text) => (text.trim() ? toRadians(Number(text.replace('°', '').replace(',', '.'))) : NaN),
    problemWith: (radians) => (Number.isFinite(radians) ? undefined : 'Enter degrees, such as 45'),
    keyboardType: KEYPAD,
};

const NAME_FORMAT = {
    write: String,
    read: (text) => text.trim(),
    problemWith: (name) => (name ? undefined : 'Enter a name'),
    maxLength: 200,
};

function TypedField({ label, type = 'length', value, onChange, ...range }) {
    const units = useUnits();
    const format = { angle: ANGLE_FORMAT, name: NAME_FORMAT }[type] ?? lengthFormat(units, range);
    const { write, read, problemWith, ...input } = format;
    const shown = write(value);
    const { control, handleSubmit, getValues, reset } = useForm({ values: { text: shown } });
    const submit = handleSubmit(({ text }) => {
        // What is shown is rounded, so leaving a field untouched must not write it back.
        if (text === shown) return;
        reset({ text: shown });
        onChange(read(text));
    });
    // On a phone, closing the sheet takes a field away without its ever losing the focus.
    const keepTypedText = useEffectEvent(() => {
        const { text } = getValues();
        if (text !== shown && !problemWith(read(text))) onChange(read(text));
    });
    useEffect(() => () => keepTypedText(), []);
    return (
        <TextField
            control={control}
            name="text"
            label={label}
            rules={{ validate: (text) => text === shown || problemWith(read(text)) }}
            selectTextOnFocus
            autoCorrect={false}
            autoCapitalize={type === 'name' ? 'words' : 'none'}
            returnKeyType="done"
            style={shared.fill}
            onBlur={() => submit()}
            {...input}
        />
    );
}

/** A row of values to type. Each is `{ label, type: 'length' | 'angle' | 'name', value, onChange, min, max }`. */
export default function TypedFields({ fields }) {
    return (
        <View style={styles.row}>
            {fields.filter(Boolean).map((field) => (
                <TypedField key={field.label} {...field} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
});
