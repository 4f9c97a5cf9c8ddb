import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { aspectRatio, letterbox } from 'storyboard-core/camera/lens.js';
import { palette } from '../../../styles/theme.js';
import Touchable from '../../Touchable.js';
import { useEditor } from '../EditorContext.js';

const MARGIN = 8;

/** Top right. In the camera's view it shows only where it leaves the frame clear. */
export function insetRect(size, { mode, tool, aspect }) {
    const ratio = mode === 'camera' ? 1.5 : aspectRatio(aspect);
    const width = Math.round(Math.max(112, Math.min(280, size.width * 0.37, size.height * 0.55)));
    const rect = { x: size.width - width - MARGIN, y: MARGIN, width, height: Math.round(width / ratio) };
    const frame = letterbox(size, aspect);
    const coversFrame = frame.y < rect.height + MARGIN && frame.x < width + MARGIN;
    return tool || (mode === 'camera' && coversFrame) ? {} : rect;
}

/** The small live picture of the other view. The stage draws it; this is its border and its button. */
export default function Inset({ rect: { x, y, width, height } }) {
    const { stage, mode, setViewMode, setMode } = useEditor();
    useEffect(() => {
        stage.setInset(width ? { x, y, width, height } : null);
    }, [stage, x, y, width, height]);
    if (!width) return null;
    return (
        <Touchable
            label={mode === 'camera' ? 'Swap to the set' : 'Swap to the camera'}
            style={[styles.inset, { left: x, top: y, width, height }]}
            onPress={() => setMode(mode === 'camera' ? setViewMode : 'camera')}
        />
    );
}

const styles = StyleSheet.create({
    inset: {
        position: 'absolute',
        borderWidth: 2,
        borderColor: palette.white,
        boxShadow: '0 1px 6px rgba(0, 0, 0, 0.4)',
    },
});
