import { StyleSheet, View } from 'react-native';
import { needsShot } from 'storyboard-core/screenplay/lineShots.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

const LABEL_LENGTH = 120;

/**
 * A line of the script, with a rule in the margin as in a lined script: crimson where a shot covers it, grey where none
 * does. `shotNumbers` names those shots, and `currentNumber` the shot that the checkbox adds the line to.
 */
export default function ScriptLine({ line, shotNumbers, isInCurrent, currentNumber, onPress, onToggle }) {
    const { kind, text, speaker, extension, parenthetical } = line;
    if (!needsShot(line)) {
        return (
            <AppText variant="caption" style={styles.transition}>
                {text}
            </AppText>
        );
    }
    const quoted = `${speaker ? `${speaker}: ` : ''}${text.slice(0, LABEL_LENGTH)}`;
    return (
        <View style={[styles.row, isInCurrent && styles.current]}>
            <Touchable
                label={`${quoted} (${shotNumbers ? `shot ${shotNumbers}` : 'no shot'})`}
                style={[shared.fill, styles.row]}
                onPress={() => onPress(line)}
            >
                <View style={[styles.margin, !shotNumbers && styles.uncovered]}>
                    <AppText variant="caption" color={shotNumbers ? palette.deepCrimson : palette.warning}>
                        {shotNumbers || 'No shot'}
                    </AppText>
                </View>
                <View style={[styles.words, kind === 'dialogue' && styles.dialogue]}>
                    {Boolean(speaker) && (
                        <AppText variant="label">{extension ? `${speaker} (${extension})` : speaker}</AppText>
                    )}
                    {Boolean(parenthetical) && <AppText variant="caption">({parenthetical})</AppText>}
                    <AppText style={styles.text}>{text}</AppText>
                </View>
            </Touchable>
            {Boolean(currentNumber) && (
                <IconButton
                    role="checkbox"
                    aria-checked={isInCurrent}
                    label={`In shot ${currentNumber}: ${quoted}`}
                    icon={isInCurrent ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    color={isInCurrent ? palette.crimson : palette.slate}
                    onPress={() => onToggle(line)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    current: { backgroundColor: palette.blush },
    margin: { width: 68, paddingLeft: 8, paddingTop: 8, borderRightWidth: 3, borderColor: palette.crimson },
    uncovered: { borderColor: palette.line },
    words: { flex: 1, paddingLeft: 10, paddingVertical: 6 },
    dialogue: { paddingLeft: 28 },
    text: { fontSize: 15, lineHeight: 20 },
    transition: { padding: 8, textAlign: 'right' },
});
