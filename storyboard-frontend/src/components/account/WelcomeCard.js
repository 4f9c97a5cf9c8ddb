import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { palette } from '../../styles/theme.js';

export const pill = { minHeight: 50, borderRadius: 25 };

/** A white card over crimson and mint diagonals. */
export default function WelcomeCard({ children }) {
    return (
        <>
            <Svg
                aria-hidden
                width="100%"
                height="100%"
                viewBox="0 0 100 100"
                preserveAspectRatio="none"
                style={styles.diagonals}
            >
                <Polygon points="0,0 100,0 100,22 0,58" fill={palette.crimson} />
                <Polygon points="0,58 100,22 100,34 0,70" fill={palette.mint} />
                <Polygon points="0,100 100,64 100,76 33,100" fill={palette.mint} />
                <Polygon points="33,100 100,76 100,100" fill={palette.crimson} />
            </Svg>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
                <View style={styles.card}>{children}</View>
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    diagonals: { position: 'absolute' },
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
    card: {
        width: '100%',
        maxWidth: 400,
        gap: 14,
        padding: 22,
        borderRadius: 20,
        backgroundColor: palette.white,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    },
});
