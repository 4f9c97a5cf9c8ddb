import { useNavigation } from '@react-navigation/native';
import Notice from '../Notice.js';
import { useAccount } from './AccountProvider.js';

/** Its children for someone with an account, and for anyone else the `reason` to sign in. */
export default function NeedsAccount({ reason, children }) {
    const { user } = useAccount();
    const navigation = useNavigation();
    if (user && !user.isGuest) return children;
    return <Notice message={reason} action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }} />;
}
