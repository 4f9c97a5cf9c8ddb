import { Linking, Platform } from 'react-native';
import { askChoice, tell } from './dialogs.js';

/** Says why a feature is blocked, and offers the app's page in Settings. */
export async function explainRefusedPermission({ title, message }) {
    const choices = [{ label: 'Open Settings', value: true }];
    if (!(await askChoice({ title, message, choices }))) return;
    if (Platform.OS !== 'web') return Linking.openSettings();
    // No page may open a browser's settings.
    await tell({
        title: 'Site settings',
        message: 'Tap the icon beside this page’s address, then allow it under Permissions.',
    });
}
