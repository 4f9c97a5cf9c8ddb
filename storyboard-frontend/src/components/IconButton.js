import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** With `captioned`, the label is also written under the icon. `isCurrent` marks it on a crimson bar. */
export default function IconButton({ icon, label, color, captioned, isCurrent, style, ...rest }) {
    return (
        <Touchable label={label} style={[styles.button, style, isCurrent && styles.current]} {...rest}>
            <Icon name={icon} color={color} />
            {captioned && (
                <AppText
                    variant="label"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={styles.caption}
                >
                    {label}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
    current: { backgroundColor: palette.deepCrimson },
    caption: { fontSize: 11 },
});
