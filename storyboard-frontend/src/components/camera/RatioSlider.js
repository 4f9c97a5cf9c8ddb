import { clamp } from 'storyboard-core/camera/vectors.js';
import SliderField from '../SliderField.js';

/** A slider on which equal steps are equal ratios, as on a lens barrel. `round` tidies the values it gives. */
export default function RatioSlider({ value, min, max, round, format, onPreview, onChange, ...slider }) {
    const resting = Math.log(clamp(value, min, max));
    const valueAt = (place) => (place === resting ? value : clamp(round(Math.exp(place)), min, max));
    return (
        <SliderField
            {...slider}
            value={resting}
            min={Math.log(min)}
            max={Math.log(max)}
            format={(place) => format(valueAt(place))}
            onPreview={(place) => onPreview?.(valueAt(place))}
            onChange={(place) => onChange(valueAt(place))}
        />
    );
}
