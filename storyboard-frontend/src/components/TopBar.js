import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_SIZE, palette } from '../styles/theme.js';
import useBackButton from '../utilities/useBackButton.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/**
 * `actions` are `{ icon, label, onPress, disabled }`. A top-level bar has the mint stripe and no way back.
 * `onBack` takes the place of leaving the screen, by the arrow, Android's button or iOS's swipe.
 */
export default function TopBar({ title, subtitle, actions = [], topLevel, onBack }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const ownsBack = Boolean(onBack);
    useBackButton(onBack);
    useEffect(() => {
        if (!ownsBack) return;
        navigation.setOptions({ gestureEnabled: false });
        return () => navigation.setOptions({ gestureEnabled: true });
    }, [navigation, ownsBack]);
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('ProjectList'));
    const padding = { paddingTop: insets.top, paddingLeft: insets.left + 4, paddingRight: insets.right + 4 };
    return (
        <View style={[styles.bar, topLevel && styles.striped, padding]}>
            <View style={[styles.side, actions.length < 3 && { width: Math.max(1, actions.length) * TOUCH_SIZE }]}>
                {!topLevel && (
                    <IconButton icon="arrow-left" label="Back" color={palette.white} onPress={onBack ?? goBack} />
                )}
            </View>
            <View style={[styles.titles, topLevel && styles.tall]}>
                <AppText
                    role="heading"
                    variant={topLevel ? 'title' : 'heading'}
                    color={palette.white}
                    numberOfLines={1}
                    style={styles.centred}
                >
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color={palette.white} numberOfLines={1} style={styles.subtitle}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            <View style={styles.side}>
                {actions.map((action) => (
                    <IconButton key={action.label} color={palette.white} {...action} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.crimson },
    striped: { borderBottomWidth: 8, borderColor: palette.mint },
    side: { flexDirection: 'row', minWidth: TOUCH_SIZE },
    titles: { flex: 1, minHeight: 50, justifyContent: 'center' },
    tall: { minHeight: 60 },
    centred: { textAlign: 'center' },
    subtitle: { fontSize: 12, textAlign: 'center' },
});
