import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE, shared } from '../styles/theme.js';

/** The base of every control: a role, a label, room for a thumb, and a pressed look. */
export default function Touchable({ label, role = 'button', disabled, style, ...rest }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [styles.target, style, pressed && shared.pressed, disabled && shared.disabled]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
