import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A card that states something and, with `onPress`, leads to where it is changed. */
export default function LinkRow({ icon, label, detail, onPress }) {
    const Row = onPress ? Touchable : View;
    return (
        <Row style={[shared.card, styles.row]} {...(onPress && { label, onPress })}>
            <Icon name={icon} color={palette.crimson} />
            <View style={shared.fill}>
                <AppText variant="strong">{label}</AppText>
                {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
            </View>
            {onPress && <Icon name="chevron-right" color={palette.slate} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});
