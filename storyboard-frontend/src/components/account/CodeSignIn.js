import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { emailSchema } from 'storyboard-core/project/accountFields.js';
import { requestCode } from '../../api/auth.js';
import Button from '../Button.js';
import TextField from '../TextField.js';
import { submitting } from './submitting.js';

export default function CodeSignIn({ address, hint, onProof, buttonStyle }) {
    const form = useForm({ defaultValues: { email: '', code: '' } });
    const [hasAsked, setHasAsked] = useState(false);
    const { control, formState } = form;

    const askForCode = submitting(form, 'email', async ({ email }) => {
        await requestCode(address, email);
        setHasAsked(true);
    });
    const signIn = submitting(form, 'code', ({ email, code }) =>
        onProof({ provider: 'code', email, token: code.trim() }),
    );
    const submit = hasAsked ? signIn : askForCode;
    const startAgain = () => {
        form.unregister('code', { keepDefaultValue: true });
        setHasAsked(false);
    };

    return (
        <>
            <TextField
                control={control}
                name="email"
                label="Email"
                schema={emailSchema}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                readOnly={hasAsked}
                onSubmitEditing={submit}
            />
            {hasAsked && (
                <TextField
                    control={control}
                    name="code"
                    label="Code"
                    hint={hint}
                    rules={{ required: 'Enter the code' }}
                    autoFocus
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    onSubmitEditing={submit}
                />
            )}
            <Button
                label={hasAsked ? 'Sign in' : 'Get a code'}
                busy={formState.isSubmitting}
                style={buttonStyle}
                onPress={submit}
            />
            {hasAsked && <Button look="link" label="Start again" onPress={startAgain} />}
        </>
    );
}
