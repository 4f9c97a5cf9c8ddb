import { StyleSheet, Text } from 'react-native';
import { fonts, palette } from '../styles/theme.js';

/** `variant` is title, heading, strong, body, label or caption. */
export default function AppText({ variant = 'body', color, style, ...rest }) {
    return (
        <Text maxFontSizeMultiplier={1.6} {...rest} style={[styles.body, styles[variant], color && { color }, style]} />
    );
}

const styles = StyleSheet.create({
    body: { fontFamily: fonts.regular, fontSize: 16, color: palette.charcoal },
    title: { fontFamily: fonts.bold, fontSize: 25 },
    heading: { fontFamily: fonts.bold, fontSize: 19 },
    strong: { fontFamily: fonts.bold },
    label: { fontFamily: fonts.bold, fontSize: 13 },
    caption: { fontSize: 13, color: palette.slate },
});
