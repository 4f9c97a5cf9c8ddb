import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { letterbox } from 'storyboard-core/camera/lens.js';
import { palette } from '../../styles/theme.js';
import { useEditor } from '../editor/EditorContext.js';
import { useCameraSettings, useIsMovePlaying } from './cameraSettings.js';
import MoveArrows from './MoveArrows.js';

// Action safe and title safe, as shares of the frame.
const SAFE_AREAS = [0.93, 0.9];

const thirdsPath = ({ width, height }) =>
    [1, 2].map((third) => `M${(width * third) / 3} 0V${height}M0 ${(height * third) / 3}H${width}`).join('');

const safePath = ({ width, height }) =>
    SAFE_AREAS.map((share) => {
        const [across, down] = [width * share, height * share];
        return `M${(width - across) / 2} ${(height - down) / 2}h${across}v${down}h${-across}Z`;
    }).join('');

function Guides({ view }) {
    const { take, moveEnd } = useEditor();
    const { thirds, safeAreas } = useCameraSettings();
    const isMovePlaying = useIsMovePlaying();
    const { x, y, ...size } = letterbox(view, take.camera.aspect);
    const lines = (thirds ? thirdsPath(size) : '') + (safeAreas ? safePath(size) : '');
    return (
        <View style={[styles.frame, { left: x, top: y }, size]}>
            {Boolean(lines) && (
                <Svg aria-hidden {...size}>
                    <Path d={lines} fill="none" stroke={palette.charcoal} strokeOpacity={0.3} strokeWidth={2.5} />
                    <Path d={lines} fill="none" stroke={palette.white} strokeOpacity={0.75} />
                </Svg>
            )}
            {!moveEnd && !isMovePlaying && <MoveArrows take={take} {...size} />}
        </View>
    );
}

/** What the viewfinder draws over the camera view, which it fills. None of it reaches a picture. */
export default function FrameGuides() {
    const [view, setView] = useState(null);
    return (
        <View
            style={[StyleSheet.absoluteFill, styles.frame]}
            onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
        >
            {view?.height > 0 && <Guides view={view} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', pointerEvents: 'none' },
});
