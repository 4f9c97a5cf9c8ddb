import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** A place in seconds that follows the clock while playing, so that slow frames skip and never stretch. */
export default function usePlayhead({ start, length, speed, onMove, onEnd }) {
    const seconds = useRef(start);
    const [isPlaying, setIsPlaying] = useState(true);
    const seek = (to) => {
        seconds.current = to;
        onMove(to);
    };
    const advance = useEffectEvent((elapsedMs) => {
        seek(Math.min(length, seconds.current + (elapsedMs / 1000) * speed));
        if (seconds.current < length) return true;
        setIsPlaying(false);
        onEnd();
        return false;
    });

    useEffect(() => {
        if (!isPlaying) return;
        let last = performance.now();
        let frame = requestAnimationFrame(function tick() {
            const now = performance.now();
            if (advance(now - last)) frame = requestAnimationFrame(tick);
            last = now;
        });
        const leaving = AppState.addEventListener('change', () => setIsPlaying(false));
        return () => {
            cancelAnimationFrame(frame);
            leaving.remove();
        };
    }, [isPlaying]);

    const toggle = () => {
        if (seconds.current >= length) seek(0);
        setIsPlaying(!isPlaying);
    };
    const scrub = (to) => {
        setIsPlaying(false);
        seek(to);
    };
    return { isPlaying, toggle, scrub };
}
