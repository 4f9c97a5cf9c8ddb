import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** One option of a radio group: `{ value, label, caption, icon, disabled }`. It shows its short `caption` and speaks its `label`. */
export default function Choice({ option, isChosen, onChoose, style, textStyle }) {
    const color = isChosen ? palette.white : palette.charcoal;
    return (
        <Touchable
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            disabled={option.disabled}
            style={[styles.choice, style, isChosen && styles.chosen]}
            onPress={() => onChoose(option.value)}
        >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="label" color={color} style={textStyle}>
                {option.caption ?? option.label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    choice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: 10 },
    chosen: { backgroundColor: palette.crimson },
});
