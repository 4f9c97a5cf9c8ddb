import { useForm, useWatch } from 'react-hook-form';
import { newCharacter } from 'storyboard-core/catalogue/figures.js';
import { MODEL_METRES, UP_AXES, likelyFit, placeFitted } from 'storyboard-core/models/fit.js';
import { titleSchema } from 'storyboard-core/project/records/indexRecords.js';
import { formatLength, parseLength } from 'storyboard-core/project/units.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChoiceField from '../ChoiceField.js';
import Columns from '../Columns.js';
import Notice from '../Notice.js';
import TextField from '../TextField.js';
import ModelPreview from './ModelPreview.js';

const AXES = UP_AXES.map((value) => ({ value, label: `${value.toUpperCase()} is up` }));
const PERSON_GAP = 0.6;
const MOST_LISTED = 5;

const listed = (names) =>
    names.slice(0, MOST_LISTED).join(', ') +
    (names.length > MOST_LISTED ? ` and ${names.length - MOST_LISTED} more` : '');

/** A model beside a person, with its name, size and up axis to set. */
export default function ModelFitting({ model, onKeep, onChooseAgain }) {
    const { units } = useSettings();
    const longestSide = Math.max(...model.size);
    const likely = likelyFit(model.size);
    const likelyLength = formatLength(longestSide * likely.scale, units);
    const { control, handleSubmit } = useForm({
        defaultValues: { name: model.name.slice(0, 200), up: likely.up, length: likelyLength },
    });
    const [up, length] = useWatch({ control, name: ['up', 'length'] });

    const metres = parseLength(length, units);
    const isUsable = metres >= MODEL_METRES.min && metres <= MODEL_METRES.max;
    // Untouched, the size is the file's own, and not its rounded readout.
    const fit = { up, scale: isUsable && length !== likelyLength ? metres / longestSide : likely.scale };
    const { size, position, rotation, scale } = placeFitted(model.size, fit);
    const shown = [
        {
            kind: 'model',
            assetId: model.previewId,
            asset: { id: model.previewId, size: model.size },
            position,
            rotation,
            scale,
        },
        { ...newCharacter({}), position: [-size[0] / 2 - PERSON_GAP, 0, 0] },
    ];
    const lengthRule = () =>
        isUsable ||
        `Enter a length from ${formatLength(MODEL_METRES.min, units)} to ${formatLength(MODEL_METRES.max, units)}`;

    return (
        <Columns>
            <>
                <ModelPreview label="The model beside a person" objects={shown} glb={model.glb} />
                <AppText variant="caption">
                    {size.map((side) => formatLength(side, units)).join(' × ')} · {counted(model.triangles, 'triangle')}
                </AppText>
                {model.missing.length > 0 && (
                    <Notice
                        warns
                        message={`Missing, so left off: ${listed(model.missing)}. Choose all the files together, or their zip.`}
                        action={{ label: 'Choose', onPress: onChooseAgain }}
                    />
                )}
                {model.unreadable.length > 0 && (
                    <Notice
                        warns
                        message={`Not readable here, so left off: ${listed(model.unreadable)}. Use PNG or JPEG textures.`}
                    />
                )}
                {model.hasLines && <Notice message="Its points and lines are left off. Only surfaces are drawn." />}
            </>
            <>
                <TextField
                    control={control}
                    name="length"
                    label="Longest side"
                    rules={{ validate: lengthRule }}
                    selectTextOnFocus
                />
                <ChoiceField control={control} name="up" label="Up axis" options={AXES} />
                <TextField control={control} name="name" label="Name" schema={titleSchema} />
                <Button
                    label="Add to library"
                    onPress={handleSubmit(({ name }) => onKeep({ name: name.trim(), fit }))}
                />
            </>
        </Columns>
    );
}
