import { useForm } from 'react-hook-form';
import { showError } from '../../utilities/messages.js';

/** A form that `send`s its values. A refusal becomes `failure`, and what was typed stays. */
export default function useServerForm(defaultValues, send) {
    const { control, handleSubmit, setError, reset, formState } = useForm({ defaultValues });
    const submit = handleSubmit(async (values) => {
        try {
            await send(values);
        } catch (error) {
            if (error.name === 'Refusal') setError('root', { message: error.message });
            else showError(error);
        }
    });
    return { control, submit, reset, busy: formState.isSubmitting, failure: formState.errors.root?.message };
}
