import { useController } from 'react-hook-form';
import Chips from './Chips.js';
import Field from './Field.js';

/** Labelled chips bound to a react-hook-form value. `onChosen` hears each choice as it is made. */
export default function ChoiceField({ control, name, label, hint, onChosen, ...chips }) {
    const { field } = useController({ control, name });
    const choose = (value) => {
        field.onChange(value);
        onChosen?.(value);
    };
    return (
        <Field label={label} hint={hint}>
            <Chips label={label} value={field.value} onChange={choose} {...chips} />
        </Field>
    );
}
