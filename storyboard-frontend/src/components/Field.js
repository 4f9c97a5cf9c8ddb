import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';

/** A control's label and present value above it, and its hint or error beneath. */
export default function Field({ label, readout, hint, error, style, children }) {
    return (
        <View style={[styles.field, style]}>
            <View style={shared.row}>
                <AppText variant="label" color={palette.slate} style={shared.fill}>
                    {label}
                </AppText>
                {readout !== undefined && <AppText variant="label">{readout}</AppText>}
            </View>
            {children}
            {Boolean(error) && (
                <AppText role="alert" variant="caption" color={palette.deepCrimson}>
                    {error}
                </AppText>
            )}
            {!error && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
});
