import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../styles/theme.js';
import IconButton from './IconButton.js';

const DESTINATIONS = [
    { screen: 'Account', label: 'Account', icon: 'account-circle-outline' },
    { screen: 'ProjectList', label: 'Projects', icon: 'movie-open-outline' },
    { screen: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

export default function BottomBar() {
    const navigation = useNavigation();
    const current = useRoute().name;
    const insets = useSafeAreaInsets();
    // The project list stays underneath, so that Android's back button returns to it.
    const open = (screen) =>
        navigation.reset({ routes: [...new Set(['ProjectList', screen])].map((name) => ({ name })) });
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + 6 }]}>
            {DESTINATIONS.map(({ screen, label, icon }) => (
                <IconButton
                    key={screen}
                    role="tab"
                    aria-selected={screen === current}
                    captioned
                    icon={icon}
                    label={label}
                    color={screen === current ? palette.deepCrimson : palette.charcoal}
                    style={[styles.destination, screen === current && styles.current]}
                    onPress={() => screen !== current && open(screen)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        gap: 10,
        padding: 6,
        borderTopWidth: 1,
        borderColor: palette.line,
        backgroundColor: palette.white,
    },
    destination: { flex: 1, minHeight: 48, borderRadius: 5 },
    current: { backgroundColor: palette.field },
});
