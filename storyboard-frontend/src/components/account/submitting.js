import { showError } from '../../utilities/messages.js';

/** A form's submit handler. A refusal of `work` is shown under the field `name`, and what was typed stays. */
export const submitting = (form, name, work) =>
    form.handleSubmit(async (values) => {
        try {
            await work(values);
        } catch (error) {
            if (error.name === 'Refusal') form.setError(name, { message: error.message });
            else showError(error);
        }
    });
