import { ScrollView, StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import useIsShort from '../utilities/useIsShort.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** What an empty or failed view shows. `buttons` are Button props: the next thing to do. */
export default function EmptyState({ icon, picture, title, message, buttons = [], onDark }) {
    // On a phone on its side, a picture would push the buttons off the screen.
    const hasRoom = !useIsShort();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {hasRoom && (picture ?? (icon && <Icon name={icon} size={52} color={palette.crimson} />))}
            <AppText variant="heading" color={onDark && palette.white} style={styles.text}>
                {title}
            </AppText>
            {Boolean(message) && (
                <AppText color={onDark ? palette.line : palette.slate} style={styles.text}>
                    {message}
                </AppText>
            )}
            {buttons.map((button) => (
                <Button key={button.label} style={styles.button} {...button} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
    text: { maxWidth: 340, textAlign: 'center' },
    button: { width: 240 },
});
