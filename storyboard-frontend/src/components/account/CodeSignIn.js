import { useState } from 'react';
import { emailSchema } from 'storyboard-core/project/accountFields.js';
import { requestCode } from '../../api/auth.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import TextField from '../TextField.js';
import { VERBATIM } from './fields.js';
import SubmitButton from './SubmitButton.js';
import useServerForm from './useServerForm.js';

/** Asks for an email, and then for the one-time code that the server printed for it. */
export default function CodeSignIn({ address, provider, onProof }) {
    const [email, setEmail] = useState(null);
    const form = useServerForm({ email: '', code: '' }, async (values) => {
        if (email) return onProof({ provider: 'code', email, token: values.code.replace(/\s/g, '') });
        await requestCode(address, emailSchema.parse(values.email));
        setEmail(emailSchema.parse(values.email));
    });
    const field = { ...VERBATIM, control: form.control, onSubmitEditing: form.submit };

    if (!email) {
        return (
            <>
                <TextField
                    {...field}
                    name="email"
                    label="Email"
                    schema={emailSchema}
                    inputMode="email"
                    autoComplete="email"
                />
                <SubmitButton form={form} label="Get a code" />
            </>
        );
    }
    const startAgain = () => {
        form.reset({ email, code: '' });
        setEmail(null);
    };
    return (
        <>
            <AppText variant="strong">{email}</AppText>
            <TextField
                {...field}
                key="code"
                name="code"
                label="One-time code"
                hint={provider.hint}
                rules={{ validate: (code) => Boolean(code.trim()) || 'Enter the code' }}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
            />
            <SubmitButton form={form} label="Sign in" />
            <Button look="link" label="Get a new code" onPress={startAgain} />
        </>
    );
}
