import { fetchFileHost } from '../../api/me.js';
import { useAccount } from './AccountProvider.js';
import useServerData from './useServerData.js';

/** `data` is `{ linked: { url, username } | null, hasDefault }`. Only a full account has a file host. */
export default function useFileHost() {
    const { user } = useAccount();
    const hasAccount = Boolean(user) && !user.isGuest;
    return { hasAccount, ...useServerData(hasAccount ? ['fileHost'] : null, fetchFileHost) };
}
