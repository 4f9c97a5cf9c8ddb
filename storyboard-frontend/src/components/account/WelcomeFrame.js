import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import ScreenFrame from '../ScreenFrame.js';

/** A white card over crimson and mint diagonals. */
export default function WelcomeFrame({ title, heading, message, children }) {
    return (
        <ScreenFrame title={title}>
            <Svg aria-hidden style={styles.ground} viewBox="0 0 100 100" preserveAspectRatio="none">
                <Polygon points="0,0 100,0 100,24 0,60" fill={palette.mint} />
                <Polygon points="0,0 100,0 100,12 0,48" fill={palette.crimson} />
                <Polygon points="100,100 24,100 100,72.6" fill={palette.mint} />
                <Polygon points="100,100 57,100 100,84.5" fill={palette.crimson} />
            </Svg>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
                <View style={[shared.card, styles.card]}>
                    <AppText role="heading" variant="title">
                        {heading}
                    </AppText>
                    {Boolean(message) && <AppText color={palette.slate}>{message}</AppText>}
                    {children}
                </View>
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    ground: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
    card: { width: '100%', maxWidth: 400, padding: 22, gap: 14, boxShadow: '4px 6px 14px rgba(0, 0, 0, 0.25)' },
});
