import { askProvider } from '../../api/openId.js';
import SubmitButton from './SubmitButton.js';
import useServerForm from './useServerForm.js';

export default function ProviderSignIn({ provider, onProof }) {
    const form = useServerForm({}, async () => {
        const token = await askProvider(provider);
        if (token) await onProof({ provider: 'oidc', token });
    });
    return <SubmitButton form={form} label={`Continue with ${provider.name}`} />;
}
