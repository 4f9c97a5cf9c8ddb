import { StyleSheet, View } from 'react-native';
import { shotFacts } from 'storyboard-core/board/shotFacts.js';
import { palette } from '../../styles/theme.js';
import { useProject, useSessionState } from '../../utilities/projectHooks.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';

const NEWS = { new: 'New', changed: 'Changed' };

const unbroken = (measure) => measure.replace(' ', '\u00a0');

/** A shot's number, data, lines and notes, for a dark ground. `mostLines` bounds each of the last two. */
export default function ShotCaption({ take, mostLines, style }) {
    const parts = useProject((all) => all);
    const news = useSessionState(({ shotMarks }) => shotMarks[take.sceneId]?.[take.shotId]);
    const { number, size, lens, move, duration, notes, lines } = shotFacts(parts, take, useSettings().units);
    return (
        <View style={[styles.caption, style]}>
            <AppText variant="caption" color={palette.line} numberOfLines={mostLines}>
                <AppText variant="strong" color={palette.mint} testID="shot-number">
                    {number}
                </AppText>
                {news && <AppText variant="label" color={palette.mint}>{`  ${NEWS[news]}`}</AppText>}
                {`  ${[size, unbroken(lens), move, unbroken(duration)].filter(Boolean).join(' · ')}`}
            </AppText>
            {Boolean(lines) && (
                <AppText color={palette.white} numberOfLines={mostLines} style={styles.lines}>
                    {lines}
                </AppText>
            )}
            {Boolean(notes) && (
                <AppText variant="caption" color={palette.line} numberOfLines={mostLines}>
                    {notes}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    caption: { gap: 2 },
    lines: { fontSize: 15 },
});
