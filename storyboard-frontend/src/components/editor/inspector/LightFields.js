import { aimPointOf, isSpot, shiningAt } from 'storyboard-core/set/lights.js';
import Chips from '../../Chips.js';
import ColorSwatches from '../../ColorSwatches.js';
import Field from '../../Field.js';
import SliderField from '../../SliderField.js';
import { useEditor } from '../EditorContext.js';
import { LIGHT_COLORS } from '../swatches.js';

export default function LightFields({ object: light }) {
    const { stage, shownTake, commitChange } = useEditor();
    const changeOf = (fields) => ({ objects: { [light.id]: fields } });
    const change = (fields) => commitChange(`Change ${light.name}`, changeOf(fields));
    const sliding = (field) => ({
        value: light[field],
        onPreview: (value) => stage?.preview(changeOf({ [field]: value })),
        onChange: (value) => change({ [field]: value }),
    });
    const characters = shownTake.objects.filter(({ kind }) => kind === 'character');
    const targets = [
        { value: null, label: 'No one' },
        ...characters.map(({ id, name }) => ({ value: id, label: name })),
    ];
    // Set free, the spot goes on pointing where it was.
    const follow = (aimAt) => change({ aimAt, rotation: shiningAt(light.position, aimPointOf(light, characters)) });
    return (
        <>
            <SliderField
                label="Intensity"
                min={0}
                max={10}
                step={0.1}
                format={(value) => value.toFixed(1)}
                {...sliding('intensity')}
            />
            {isSpot(light) && (
                <SliderField
                    label="Cone"
                    min={10}
                    max={120}
                    step={1}
                    format={(value) => `${Math.round(value)}°`}
                    {...sliding('coneAngle')}
                />
            )}
            <ColorSwatches
                label="Colour"
                colors={LIGHT_COLORS}
                value={light.lightColor}
                onChange={(lightColor) => change({ lightColor })}
            />
            {isSpot(light) && characters.length > 0 && (
                <Field label="Aim at">
                    <Chips scrolls label="Aim at" options={targets} value={light.aimAt ?? null} onChange={follow} />
                </Field>
            )}
        </>
    );
}
