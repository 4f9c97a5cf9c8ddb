import { useNavigation } from '@react-navigation/native';
import LinkRow from '../LinkRow.js';
import { useAccount } from './AccountProvider.js';
import { nameOf } from './fields.js';
import FileHostRow from './FileHostRow.js';

/** The rows of Settings that lead to the account. */
export default function AccountRows() {
    const navigation = useNavigation();
    const { user } = useAccount();
    return (
        <>
            <LinkRow
                icon="account-circle-outline"
                label="Your account"
                detail={user ? nameOf(user) : 'Not signed in'}
                onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
            />
            <FileHostRow />
        </>
    );
}
