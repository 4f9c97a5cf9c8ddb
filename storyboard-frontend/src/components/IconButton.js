import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** With `captioned`, the label is also written under the icon. */
export default function IconButton({ icon, label, color, captioned, style, ...rest }) {
    return (
        <Touchable label={label} style={[styles.button, style]} {...rest}>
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
    caption: { fontSize: 11 },
});
