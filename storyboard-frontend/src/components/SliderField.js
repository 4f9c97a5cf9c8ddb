import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { clamp } from 'storyboard-core/camera/vectors.js';
import { TOUCH_SIZE, palette } from '../styles/theme.js';
import Field from './Field.js';

/** `onPreview` follows the finger; `onChange` comes once, when it lifts, so that a drag is one edit. */
export default function SliderField({ label, value, min, max, step = 0, format = String, onPreview, onChange, style }) {
    const [dragged, setDragged] = useState(null);
    const shown = dragged ?? value;
    const isHeld = useRef(false);
    // iOS answers in 32-bit floats, which miss the steps and can lie just outside the range.
    const exact = (next) =>
        clamp(Number((step ? min + Math.round((next - min) / step) * step : next).toFixed(6)), min, max);
    const finish = (next) => {
        isHeld.current = false;
        setDragged(null);
        onChange(exact(next));
    };
    const follow = (next) => {
        // A phone's screen reader moves the thumb without ever holding or letting go of it.
        if (!isHeld.current && Platform.OS !== 'web') return finish(next);
        setDragged(exact(next));
        onPreview?.(exact(next));
    };
    return (
        <Field label={label} readout={format(shown)} style={[styles.field, style]}>
            <Slider
                aria-label={label}
                aria-valuetext={format(shown)}
                tapToSeek
                minimumValue={min}
                maximumValue={max}
                step={step}
                value={value}
                minimumTrackTintColor={palette.crimson}
                maximumTrackTintColor={palette.line}
                thumbTintColor={palette.crimson}
                style={styles.slider}
                onSlidingStart={() => (isHeld.current = true)}
                onValueChange={follow}
                onSlidingComplete={finish}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    field: { gap: 0 },
    slider: { height: TOUCH_SIZE },
});
