import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import Field from './Field.js';

/** A react-hook-form text input. `schema` is the zod rule that the record or the server also uses. */
export default function TextField({ control, name, label, hint, schema, rules, onBlur, style, ...input }) {
    const validate = (value) => schema?.safeParse(value).error?.issues[0].message;
    const { field, fieldState } = useController({ control, name, rules: { validate, ...rules } });
    const { ref: attach, value, onChange } = field;
    const leave = () => {
        field.onBlur();
        onBlur?.(value);
    };
    return (
        <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
            <TextInput
                ref={attach}
                aria-label={label}
                placeholderTextColor={palette.slate}
                style={[shared.input, input.multiline && styles.multiline]}
                value={value}
                onChangeText={onChange}
                onBlur={leave}
                {...input}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 88, textAlignVertical: 'top' },
});
