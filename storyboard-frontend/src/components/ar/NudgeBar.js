import { StyleSheet, View } from 'react-native';
import ToolButton from '../editor/viewport/ToolButton.js';

const NUDGES = [
    { icon: 'arrow-left', label: 'Left', nudge: { right: -1 } },
    { icon: 'arrow-right', label: 'Right', nudge: { right: 1 } },
    { icon: 'arrow-up', label: 'Further', nudge: { away: 1 } },
    { icon: 'arrow-down', label: 'Nearer', nudge: { away: -1 } },
    { icon: 'rotate-right', label: 'Turn', nudge: { clockwise: 1 } },
    { icon: 'rotate-left', label: 'Turn back', nudge: { clockwise: -1 } },
];

export default function NudgeBar({ onNudge }) {
    return (
        <View role="toolbar" aria-label="Nudge the set" style={styles.bar}>
            {NUDGES.map(({ nudge, ...button }) => (
                <ToolButton key={button.label} {...button} onPress={() => onNudge(nudge)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4, pointerEvents: 'box-none' },
});
