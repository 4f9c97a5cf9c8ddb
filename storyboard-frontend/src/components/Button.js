import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const LOOKS = {
    main: { backgroundColor: palette.crimson, color: palette.white },
    plain: { backgroundColor: palette.field, color: palette.charcoal },
    accent: { backgroundColor: palette.mint, color: palette.charcoal },
    link: { backgroundColor: 'transparent', color: palette.deepCrimson },
};

/** `look` is main, plain, accent (for crimson or charcoal grounds) or link. */
export default function Button({ label, icon, look = 'main', busy, disabled, style, ...rest }) {
    const { backgroundColor, color } = LOOKS[look];
    return (
        <Touchable
            label={label}
            disabled={disabled || busy}
            style={[styles.button, { backgroundColor }, style]}
            {...rest}
        >
            {busy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
            <AppText variant="strong" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: 10,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
