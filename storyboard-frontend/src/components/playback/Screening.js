import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme.js';
import ShotCaption from './ShotCaption.js';

// Room for the tallest ratio, so that nothing jumps between shots.
const TALLEST = 3 / 4;

/** One picture, as large as `size` allows, with its caption beneath it or, on a short screen, over its foot. */
export default function Screening({ take, size: { width, height }, renderPicture }) {
    const isShort = height < width * TALLEST + 90;
    const room = { width, height: isShort ? height : width * TALLEST };
    return (
        <View style={{ width, height }}>
            <View style={[styles.picture, room]}>{renderPicture(room)}</View>
            {isShort ? (
                <LinearGradient colors={['transparent', palette.overlay]} locations={[0, 0.4]} style={styles.overFoot}>
                    <ShotCaption take={take} mostLines={2} />
                </LinearGradient>
            ) : (
                <ScrollView style={shared.fill}>
                    <ShotCaption take={take} style={styles.beneath} />
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.stage },
    overFoot: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        left: 0,
        paddingTop: 18,
        paddingHorizontal: 14,
        paddingBottom: 6,
        pointerEvents: 'none',
    },
    beneath: { gap: 8, padding: 14 },
});
