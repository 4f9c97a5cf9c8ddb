import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function CheckRow({ label, detail, checked, onChange, disabled, style }) {
    return (
        <Touchable
            role="checkbox"
            aria-checked={checked}
            label={label}
            disabled={disabled}
            style={[styles.row, style]}
            onPress={() => onChange(!checked)}
        >
            <Icon
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={checked ? palette.crimson : palette.slate}
            />
            <View style={shared.fill}>
                <AppText numberOfLines={2}>{label}</AppText>
                {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4 },
});
