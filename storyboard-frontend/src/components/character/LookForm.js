import { useMemo } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { changedLook } from 'storyboard-core/catalogue/figures.js';
import * as choices from 'storyboard-core/catalogue/figures/lookOptions.js';
import { characterNameSchema } from 'storyboard-core/project/records/characterFields.js';
import { formatLength } from 'storyboard-core/project/units.js';
import { useSettings } from '../../utilities/settings.js';
import CheckRow from '../CheckRow.js';
import ChoiceField from '../ChoiceField.js';
import ColorSwatches from '../ColorSwatches.js';
import SliderField from '../SliderField.js';
import TextField from '../TextField.js';

/** The settings of a look, for the `part` 'body' or 'head'. Each is stored as soon as it is changed. */
export default function LookForm({ subject: { character, change }, part, onDraft }) {
    const { id, name, look } = character;
    const units = useSettings((settings) => settings.units);
    const values = useMemo(() => ({ name, ...look }), [name, look]);
    const { control, reset } = useForm({ values, mode: 'onChange' });

    function store(field, label, value) {
        onDraft(null);
        if (!change(`Change ${label.toLowerCase()}`, { look: changedLook(look, { [field]: value }) })) reset(values);
    }
    function rename({ target: { value } }) {
        if (!characterNameSchema.safeParse(value).success) return;
        if (!change('Rename character', { name: value }, { group: `name ${id}` })) reset(values);
    }
    const formatHeight = (cm) => (units === 'imperial' ? formatLength(cm / 100, units) : `${Math.round(cm)} cm`);

    const choice = (field, label, options) => (
        <ChoiceField
            key={field}
            control={control}
            name={field}
            label={label}
            options={options}
            onChosen={(value) => store(field, label, value)}
        />
    );
    const bound = (field, label, render) => (
        <Controller
            key={field}
            control={control}
            name={field}
            render={({ field: { value } }) => render({ label, value, onChange: (next) => store(field, label, next) })}
        />
    );
    const color = (field, label, colors) =>
        bound(field, label, (props) => <ColorSwatches colors={colors} {...props} />);

    const fields = {
        body: [
            <TextField
                key="name"
                control={control}
                name="name"
                label="Name"
                schema={characterNameSchema}
                rules={{ onChange: rename }}
            />,
            choice('gender', 'Gender', choices.GENDERS),
            choice('ageGroup', 'Age group', choices.AGE_GROUPS),
            bound('heightCm', 'Height', (props) => (
                <SliderField
                    {...choices.HEIGHT_CM}
                    step={1}
                    format={formatHeight}
                    onPreview={(heightCm) => onDraft({ look: { ...look, heightCm } })}
                    {...props}
                />
            )),
            choice('bodyType', 'Body type', choices.BODY_TYPES),
            color('skinColor', 'Skin colour', choices.SKIN_COLORS),
            choice('outfit', 'Outfit', choices.OUTFITS),
            color('clothingColor', 'Clothing colour', choices.CLOTHING_COLORS),
        ],
        head: [
            choice('hairStyle', 'Hair', choices.HAIR_STYLES),
            color('hairColor', 'Hair colour', choices.HAIR_COLORS),
            choice('face', 'Face', choices.FACES),
            color('eyeColor', 'Eye colour', choices.EYE_COLORS),
            bound('beard', 'Beard', ({ value, ...props }) => <CheckRow checked={value} {...props} />),
        ],
    };
    return (
        <ScrollView key={part} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
            {fields[part]}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    form: { padding: 12, gap: 12 },
});
