import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme.js';
import ShotCaption from './ShotCaption.js';

// Room for the tallest ratio, so that nothing jumps between shots.
const TALLEST = 3 / 4;
const CAPTION_WIDTH = 220;
const LEAST_CAPTION_HEIGHT = 110;

/** One picture, as large as `size` allows, with its caption beneath it or, on a phone on its side, beside it. */
export default function Screening({ take, size: { width, height }, renderPicture }) {
    const isBeside = width > 1.8 * height;
    const room = isBeside
        ? { width: width - CAPTION_WIDTH, height }
        : { width, height: Math.min(width * TALLEST, height - LEAST_CAPTION_HEIGHT) };
    return (
        <View style={[{ width, height }, isBeside && styles.sideBySide]}>
            <View style={[styles.picture, room]}>{renderPicture(room)}</View>
            <ScrollView key={take.shotId} style={shared.fill}>
                <ShotCaption take={take} style={styles.caption} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row' },
    picture: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.stage },
    caption: { gap: 8, padding: 14 },
});
