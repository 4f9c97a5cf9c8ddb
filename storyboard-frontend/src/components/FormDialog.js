import { useForm } from 'react-hook-form';
import Dialog from './Dialog.js';
import TextField from './TextField.js';

/** `fields` are TextField props plus an `initial` value. `renderExtras(control)` adds other controls. */
export default function FormDialog({
    title,
    message,
    fields,
    extraValues,
    renderExtras,
    confirmLabel = 'Save',
    onAnswer,
}) {
    const typedValues = Object.fromEntries(fields.map(({ name, initial = '' }) => [name, initial]));
    const { control, handleSubmit } = useForm({ defaultValues: { ...typedValues, ...extraValues } });
    const submit = handleSubmit((values) => onAnswer(values));
    const cancel = () => onAnswer(null);
    const buttons = [
        { label: 'Cancel', look: 'plain', onPress: cancel },
        { label: confirmLabel, onPress: submit },
    ];
    return (
        <Dialog title={title} message={message} buttons={buttons} onDismiss={cancel}>
            {fields.map(({ initial: _initial, ...field }, index) => (
                <TextField
                    key={field.name}
                    control={control}
                    autoFocus={index === 0}
                    onSubmitEditing={field.multiline ? undefined : submit}
                    {...field}
                />
            ))}
            {renderExtras?.(control)}
        </Dialog>
    );
}
