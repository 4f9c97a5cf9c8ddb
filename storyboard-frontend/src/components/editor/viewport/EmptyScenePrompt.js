import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../../styles/theme.js';
import AppText from '../../AppText.js';
import Button from '../../Button.js';
import useDraftScene from '../../draft/useDraftScene.js';
import { useEditor } from '../EditorContext.js';

/** The first things to do on a bare stage. The first is the main one. */
function usePrompts() {
    const { openPanel, setTool } = useEditor();
    const draft = useDraftScene();
    return [
        draft && { icon: 'auto-fix', label: 'Draft coverage', onPress: draft },
        { icon: 'home-outline', label: 'Choose a set', onPress: () => openPanel('library', { firstTab: 'sets' }) },
        {
            icon: 'account-plus',
            label: 'Place an actor',
            onPress: () => openPanel('library', { firstTab: 'characters' }),
        },
        { icon: 'vector-rectangle', label: 'Draw a room', onPress: () => setTool('room') },
    ].filter(Boolean);
}

export default function EmptyScenePrompt() {
    return (
        <View style={[shared.card, styles.card]}>
            <AppText variant="strong">Set the scene, then tap New shot</AppText>
            <View style={shared.wrap}>
                {usePrompts().map((prompt, index) => (
                    <Button key={prompt.label} look={index ? 'plain' : 'main'} style={styles.prompt} {...prompt} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { alignSelf: 'center', maxWidth: 700, gap: 8, padding: 10, borderColor: palette.white },
    prompt: { flexGrow: 1, paddingHorizontal: 6 },
});
