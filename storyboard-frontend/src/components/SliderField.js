import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, palette } from '../styles/theme.js';
import Field from './Field.js';

/** `onPreview` follows the finger; `onChange` comes once, when it lifts, so that a drag is one edit. */
export default function SliderField({ label, value, min, max, step = 0, format = String, onPreview, onChange, style }) {
    const [dragged, setDragged] = useState(null);
    const shown = dragged ?? value;
    const follow = (next) => {
        setDragged(next);
        onPreview?.(next);
    };
    const finish = (next) => {
        setDragged(null);
        onChange(next);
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
