import { useEffect, useState } from 'react';
import { takeAt } from 'storyboard-core/camera/move.js';
import { useEditor } from '../editor/EditorContext.js';
import { useIsMovePlaying } from './cameraSettings.js';

const HOLD_AT_END_MS = 400;

/** Plays the live shot's move in the viewport, in its own time. Any edit, or leaving, stops it. */
export default function useMovePreview() {
    const { take, stage } = useEditor();
    const [played, setPlayed] = useState(null);
    const isPlaying = Boolean(stage) && played === take;

    useEffect(() => {
        if (!isPlaying) return;
        const lastsMs = take.camera.durationSec * 1000;
        const startedAt = Date.now();
        let frame;
        const step = () => {
            const elapsedMs = Date.now() - startedAt;
            if (elapsedMs > lastsMs + HOLD_AT_END_MS) return setPlayed(null);
            stage.preview({ take: takeAt(take, elapsedMs / lastsMs) });
            frame = requestAnimationFrame(step);
        };
        useIsMovePlaying.setState(true);
        stage.setInteracting(true);
        step();
        return () => {
            cancelAnimationFrame(frame);
            stage.preview(null);
            stage.setInteracting(false);
            useIsMovePlaying.setState(false);
        };
    }, [isPlaying, take, stage]);

    return { isPlaying, toggle: () => setPlayed(isPlaying ? null : take) };
}
