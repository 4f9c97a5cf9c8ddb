import { StyleSheet } from 'react-native';
import { palette } from '../../../styles/theme.js';
import IconButton from '../../IconButton.js';

/** A button that floats over the stage. */
export default function ToolButton({ isOn, ...button }) {
    return (
        <IconButton
            captioned
            aria-pressed={isOn}
            color={isOn ? palette.charcoal : palette.white}
            style={[styles.button, isOn && styles.on]}
            {...button}
        />
    );
}

const styles = StyleSheet.create({
    button: {
        minWidth: 50,
        paddingHorizontal: 4,
        borderWidth: 1,
        borderColor: palette.slate,
        backgroundColor: palette.overlay,
    },
    on: { backgroundColor: palette.mint },
});
