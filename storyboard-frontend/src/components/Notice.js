import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** A line of explanation in a page, with one optional `action` of `{ label, onPress }`. */
export default function Notice({ message, warns, action, style }) {
    const color = warns ? palette.warning : palette.slate;
    return (
        <View role={warns ? 'alert' : undefined} style={[shared.row, styles.notice, warns && styles.warning, style]}>
            <Icon name={warns ? 'alert-outline' : 'information-outline'} size={20} color={color} />
            <AppText variant="caption" color={color} style={[shared.fill, styles.text]}>
                {message}
            </AppText>
            {action && <Button look="link" {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { paddingLeft: 10, borderRadius: 10, backgroundColor: palette.field },
    warning: { backgroundColor: palette.warningWash },
    text: { paddingVertical: 10, paddingRight: 8, fontSize: 14 },
});
