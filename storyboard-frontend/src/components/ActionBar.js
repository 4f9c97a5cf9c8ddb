import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/theme.js';
import IconButton from './IconButton.js';

/** The crimson bar at the foot of a working screen. `actions` are `{ icon, label, onPress, disabled }`. */
export default function ActionBar({ actions = [], children }) {
    const insets = useSafeAreaInsets();
    const padding = { paddingBottom: insets.bottom + 6, paddingLeft: insets.left + 8, paddingRight: insets.right + 8 };
    return (
        <View style={[styles.bar, padding]}>
            {actions.map((action) => (
                <IconButton key={action.label} captioned color={palette.white} style={styles.action} {...action} />
            ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingTop: 6,
        backgroundColor: palette.crimson,
    },
    action: { flex: 1, maxWidth: 140 },
});
