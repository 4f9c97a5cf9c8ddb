import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme.js';

export default function ProgressBar({ label, fraction }) {
    const percent = Math.round(fraction * 100);
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.line },
    done: { height: '100%', backgroundColor: palette.crimson },
});
