import { useNavigation } from '@react-navigation/native';
import LinkRow from '../LinkRow.js';
import { withoutScheme } from './fields.js';
import useFileHost from './useFileHost.js';

function describe(host) {
    if (!host) return 'Nextcloud, ownCloud or a NAS';
    if (host.linked) return withoutScheme(host.linked.url);
    return host.hasDefault ? 'The server’s own' : 'None linked';
}

export default function FileHostRow() {
    const navigation = useNavigation();
    const { hasAccount, data } = useFileHost();
    if (!hasAccount) return null;
    return (
        <LinkRow icon="nas" label="File host" detail={describe(data)} onPress={() => navigation.navigate('FileHost')} />
    );
}
