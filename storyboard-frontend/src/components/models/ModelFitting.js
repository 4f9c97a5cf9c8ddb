import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { newCharacter } from 'storyboard-core/catalogue/figures.js';
import { MODEL_METRES, UP_AXES, likelyFit, placeFitted } from 'storyboard-core/models/fit.js';
import { titleSchema } from 'storyboard-core/project/records/indexRecords.js';
import { formatLength, parseLength } from 'storyboard-core/project/units.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import { SessionContext } from '../../utilities/projectHooks.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChoiceField from '../ChoiceField.js';
import Notice from '../Notice.js';
import TextField from '../TextField.js';

const AXES = UP_AXES.map((value) => ({ value, label: `${value.toUpperCase()} is up` }));
const PERSON_GAP = 0.6;

/** A model beside a person, with its name, size and up axis to set. */
export default function ModelFitting({ model, onKeep }) {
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
    const unsaved = useMemo(() => ({ readAsset: async () => model.glb }), [model]);
    const lengthRule = () =>
        isUsable ||
        `Enter a length from ${formatLength(MODEL_METRES.min, units)} to ${formatLength(MODEL_METRES.max, units)}`;

    return (
        <>
            <View role="img" aria-label="The model beside a person" style={styles.preview}>
                <SessionContext value={unsaved}>
                    <CataloguePicture objects={shown} width={720} ratio={3 / 2} style={shared.fill} />
                </SessionContext>
            </View>
            <AppText variant="caption">
                {size.map((side) => formatLength(side, units)).join(' × ')} · {counted(model.triangles, 'triangle')}
            </AppText>
            {model.missing.length > 0 && (
                <Notice
                    warns
                    message={`Missing, so left off: ${model.missing.join(', ')}. Choose all the files together, or their zip.`}
                />
            )}
            {model.unreadable.length > 0 && (
                <Notice warns message={`Not readable here, so left off: ${model.unreadable.join(', ')}.`} />
            )}
            <TextField control={control} name="name" label="Name" schema={titleSchema} />
            <TextField
                control={control}
                name="length"
                label="Longest side"
                rules={{ validate: lengthRule }}
                selectTextOnFocus
            />
            <ChoiceField control={control} name="up" label="Up axis" options={AXES} />
            <Button label="Add to library" onPress={handleSubmit(({ name }) => onKeep({ name: name.trim(), fit }))} />
        </>
    );
}

const styles = StyleSheet.create({
    preview: {
        width: '100%',
        maxWidth: 420,
        aspectRatio: 3 / 2,
        alignSelf: 'center',
        borderRadius: 10,
        overflow: 'hidden',
    },
});
