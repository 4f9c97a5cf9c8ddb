import { Canvas } from '@react-three/fiber';
import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme.js';
import { useSession } from '../utilities/projectHooks.js';
import { createStage } from './createStage.js';
import { stageRenderer } from './stageRenderer.js';
import { useIsOnScreen } from './useIsOnScreen.js';

// Longer than a screen takes to slide away.
const LINGER_MS = 600;
const noEvents = () => ({ enabled: false, priority: 0 });

const StageCanvas = memo(function StageCanvas({ stage, session }) {
    const [generation, setGeneration] = useState(0);
    const fiber = useRef(null);
    const createRenderer = ({ canvas }) =>
        stageRenderer(stage, canvas, {
            readAsset: (hash) => session.readAsset(hash),
            requestFrame: () => fiber.current?.invalidate(),
            onLost: () => setGeneration((count) => count + 1),
        });
    const start = (state) => {
        fiber.current = state;
        state.invalidate();
    };
    return (
        <Canvas
            key={generation}
            frameloop="demand"
            gl={createRenderer}
            events={noEvents}
            resize={{ offsetSize: true, scroll: false }}
            onCreated={start}
        />
    );
});

/** Draws a take, only when something changes. It takes no touches, and holds no GL context under another screen. */
export default function Viewport({ take, view, onStage, transparent = false, style }) {
    const [stage] = useState(() => createStage(take, { isSeeThrough: transparent }));
    const [hasSize, setHasSize] = useState(false);
    const [isCovered, setIsCovered] = useState(false);
    const session = useSession();
    const isOnScreen = useIsOnScreen();
    const announce = useEffectEvent(() => onStage?.(stage));

    useLayoutEffect(() => stage.setTake(take), [stage, take]);
    useLayoutEffect(() => {
        if (view) stage.setView(view);
    }, [stage, view]);
    useEffect(() => {
        if (hasSize) announce();
    }, [hasSize]);
    useEffect(() => {
        const timer = setTimeout(() => setIsCovered(!isOnScreen), isOnScreen ? 0 : LINGER_MS);
        return () => clearTimeout(timer);
    }, [isOnScreen]);

    const measure = ({ nativeEvent: { layout } }) => {
        stage.setSize({ width: layout.width, height: layout.height });
        if (layout.width > 0 && layout.height > 0) setHasSize(true);
    };
    return (
        <View style={[styles.viewport, !transparent && styles.opaque, style]} onLayout={measure}>
            {hasSize && !isCovered && (
                <View style={styles.canvas}>
                    <StageCanvas stage={stage} session={session} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: { overflow: 'hidden' },
    opaque: { backgroundColor: palette.stage },
    canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
