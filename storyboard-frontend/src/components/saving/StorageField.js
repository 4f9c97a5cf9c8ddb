import { useWatch } from 'react-hook-form';
import { sync } from '../../storage/library.js';
import { STORAGE_PLACES } from '../../utilities/storagePlaces.js';
import ChoiceField from '../ChoiceField.js';

const HINTS = {
    local: 'Only on this device.',
    cloud: 'On this device and in your account, for your other devices and for sharing.',
    filehost: 'As with Cloud, plus a folder of your own on the file host linked under Account.',
};

/** Where a project is kept, as a field of a form. */
export default function StorageField({ control, name = 'storage', label = 'Save to', ...rest }) {
    const storage = useWatch({ control, name });
    const hint = storage === 'local' || sync.hasAccount ? HINTS[storage] : 'It stays on this device until you sign in.';
    return <ChoiceField control={control} name={name} label={label} hint={hint} options={STORAGE_PLACES} {...rest} />;
}
