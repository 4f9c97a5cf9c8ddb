import { useController } from 'react-hook-form';
import Segments from './Segments.js';

/** Segments bound to a react-hook-form value. `onChosen({ [name]: value })` hears each choice as it is made. */
export default function SegmentField({ control, name, onChosen, ...segments }) {
    const { field } = useController({ control, name });
    const choose = (value) => {
        field.onChange(value);
        onChosen({ [name]: value });
    };
    return <Segments value={field.value} onChange={choose} {...segments} />;
}
