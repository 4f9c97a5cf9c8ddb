import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import { useEditor } from './EditorContext.js';

const VIEWS = [
    { mode: 'free', icon: 'cube-outline', caption: '3D', label: '3D' },
    { mode: 'top', icon: 'floor-plan', caption: 'Top', label: 'Top' },
    { mode: 'camera', icon: 'video-outline', caption: 'Shot', label: 'Camera view' },
];

/** The three views, and the buttons that store what the camera sees. */
export default function ShotBar({ style }) {
    const { mode, setMode, canEdit, hasChanges, shotNumber, storeNewShot, updateCurrentShot } = useEditor();
    return (
        <View style={[styles.bar, style]}>
            <View role="radiogroup" aria-label="View" style={styles.views}>
                {VIEWS.map((view) => (
                    <IconButton
                        key={view.mode}
                        captioned
                        role="radio"
                        aria-checked={view.mode === mode}
                        aria-label={view.label}
                        icon={view.icon}
                        label={view.caption}
                        color={view.mode === mode ? palette.charcoal : palette.white}
                        style={[styles.view, view.mode === mode && styles.current]}
                        onPress={() => setMode(view.mode)}
                    />
                ))}
            </View>
            {canEdit && hasChanges && Boolean(shotNumber) && (
                <Button
                    look="plain"
                    label={`Update ${shotNumber}`}
                    style={[styles.button, styles.update]}
                    onPress={() => updateCurrentShot()}
                />
            )}
            {canEdit && <Button look="accent" label="New shot" style={styles.button} onPress={() => storeNewShot()} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    views: { flexDirection: 'row', marginRight: 'auto', borderRadius: 10, backgroundColor: palette.stage },
    view: { width: 46 },
    current: { backgroundColor: palette.white },
    button: { paddingHorizontal: 10, paddingVertical: 0 },
    update: { flexShrink: 1 },
});
