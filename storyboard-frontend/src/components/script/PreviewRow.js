import { StyleSheet, View } from 'react-native';
import { palette, shared, TOUCH_SIZE } from '../../styles/theme.js';
import AppText from '../AppText.js';
import CheckRow from '../CheckRow.js';
import Icon from '../Icon.js';

const ICONS = { changed: 'pencil-outline', moved: 'swap-vertical' };

/** A checkbox if the row is optional, and otherwise a statement. `children` are controls at its end. */
export default function PreviewRow({ row: { label, detail, change, isOptional }, checked, onChange, children }) {
    return (
        <View style={[shared.row, styles.row]}>
            {isOptional ? (
                <CheckRow label={label} detail={detail} checked={checked} onChange={onChange} style={shared.fill} />
            ) : (
                <View style={[shared.fill, styles.statement]}>
                    <Icon name={ICONS[change] ?? 'account-check-outline'} color={palette.slate} />
                    <View style={shared.fill}>
                        <AppText numberOfLines={2}>{label}</AppText>
                        <AppText variant="caption">{detail}</AppText>
                    </View>
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: 2, borderBottomWidth: 1, borderColor: palette.line },
    statement: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4 },
});
