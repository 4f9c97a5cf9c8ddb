import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** The bottom padding that keeps a list's last row clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

export default function AddButton({ label, onPress }) {
    return (
        <Touchable label={label} onPress={onPress} style={styles.button}>
            <Icon name="plus" size={34} color={palette.white} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: 18,
        bottom: 18,
        width: 62,
        height: 62,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 31,
        backgroundColor: palette.crimson,
        boxShadow: '2px 4px 8px rgba(0, 0, 0, 0.25)',
    },
});
