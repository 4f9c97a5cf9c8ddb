import { StyleSheet, View } from 'react-native';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { cameraAtView } from '../../../stage/gestures/viewMoves.js';
import { showMessage } from '../../../utilities/messages.js';
import useMenu from '../../../utilities/useMenu.js';
import { useEditor } from '../EditorContext.js';
import { useEditorSettings } from '../editorSettings.js';
import ToolButton from './ToolButton.js';

const DRAWING_TOOLS = [
    { tool: 'room', icon: 'vector-rectangle', label: 'Room' },
    { tool: 'wall', icon: 'vector-line', label: 'Wall' },
    { tool: 'door', icon: 'door', label: 'Door', needsWall: true },
    { tool: 'window', icon: 'window-closed-variant', label: 'Window', needsWall: true },
];

function useToolsOfView() {
    const { mode, stage, take, tool, setTool, setMode, commitChange } = useEditor();
    const pinch = useEditorSettings((settings) => settings.pinch);
    if (mode === 'top') {
        const hasWall = take.objects.some(({ kind }) => kind === 'wall');
        return DRAWING_TOOLS.filter(({ needsWall }) => hasWall || !needsWall).map(({ tool: name, icon, label }) => ({
            icon,
            label,
            isOn: tool === name,
            onPress: () => setTool(tool === name ? null : name),
        }));
    }
    if (mode === 'free') {
        const moveCamera = () => commitChange('Move camera', { camera: cameraAtView(stage) }) && setMode('camera');
        return [{ icon: 'video-marker-outline', label: 'Camera here', onPress: moveCamera }];
    }
    const dollies = pinch === 'dolly';
    const swap = () => useEditorSettings.setState({ pinch: dollies ? 'zoom' : 'dolly' });
    return [{ icon: 'gesture-spread', label: dollies ? 'Pinch dollies' : 'Pinch zooms', onPress: swap }];
}

/** Offered while the blocking differs from the shot's, and there are other shots to carry it to. */
function useApplyTool() {
    const { parts, sceneId, setup, shotNumber, cursor, updateCurrentShot } = useEditor();
    const showMenu = useMenu();
    const shots = shotsOf(parts, sceneId);
    if (!shotNumber || shots.length < 2 || !Object.keys(setup?.blocking ?? {}).length) return [];
    const following = shots.length - shots.findIndex(({ id }) => id === cursor.shotId);
    const applyTo = (reach, count) => () => updateCurrentShot(reach) && showMessage(`Applied to ${count} shots`);
    const onPress = () =>
        showMenu(`Update ${shotNumber}, and copy the changed blocking`, [
            following > 1 && { label: 'Apply to following shots', onPress: applyTo('following', following) },
            { label: 'Apply to all shots', onPress: applyTo('all', shots.length) },
        ]);
    return [{ icon: 'animation-outline', label: 'Apply to…', onPress }];
}

/** The few buttons that belong to the present view. The plan has more, which run down its side if it is tall. */
export default function ViewTools({ size }) {
    const { mode } = useEditor();
    const tools = [...useToolsOfView(), ...useApplyTool()];
    return (
        <View style={[styles.tools, mode === 'top' && size.width < 560 && styles.column]}>
            {tools.map((tool) => (
                <ToolButton key={tool.icon} {...tool} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tools: { position: 'absolute', top: 8, left: 8, flexDirection: 'row', gap: 4, pointerEvents: 'box-none' },
    column: { bottom: 8, flexDirection: 'column', flexWrap: 'wrap' },
});
