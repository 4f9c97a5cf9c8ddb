import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

/** Something that can be brought back. `children` are further controls. */
export default function RestoreRow({ title, detail, busy, disabled, onRestore, children }) {
    return (
        <View style={[shared.card, shared.row, styles.row]}>
            <View style={shared.fill}>
                <AppText variant="strong" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="caption">{detail}</AppText>
            </View>
            <Button
                look="plain"
                label="Restore"
                aria-label={`Restore ${title}`}
                busy={busy}
                disabled={disabled}
                onPress={onRestore}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { padding: 10, paddingLeft: 12 },
});
