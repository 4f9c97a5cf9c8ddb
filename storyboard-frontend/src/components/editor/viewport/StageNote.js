import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../../styles/theme.js';
import AppText from '../../AppText.js';
import Button from '../../Button.js';

/** A line over the stage that says what is going on, with one optional `action` of `{ label, onPress }`. */
export default function StageNote({ text, action }) {
    return (
        <View role="status" style={[shared.row, styles.note, !action && styles.untouchable]}>
            <AppText variant="label" color={palette.white} style={styles.text}>
                {text}
            </AppText>
            {action && <Button look="accent" style={styles.button} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    note: { alignSelf: 'center', maxWidth: '100%', gap: 0, borderRadius: 10, backgroundColor: palette.overlay },
    untouchable: { pointerEvents: 'none' },
    text: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 6, fontSize: 14 },
    button: { paddingHorizontal: 12 },
});
