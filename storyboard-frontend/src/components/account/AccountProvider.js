import { createContext, use, useEffect, useMemo, useState } from 'react';
import { restoreSession, useConnection } from '../../api/connection.js';
import { isSignInWindow } from '../../api/openId.js';
import { foundAddress, useChosenServer } from '../../api/serverAddress.js';
import { followSessions } from '../../api/signing.js';

const AccountContext = createContext(null);

/** `{ user, address, isOnline, socket }`. Signed out, `user` and `socket` are null and `isOnline` is false. */
export const useAccount = () => use(AccountContext);

export default function AccountProvider({ children }) {
    const [isRestored, setIsRestored] = useState(false);
    const { session, socket, isOnline } = useConnection();
    const chosen = useChosenServer(({ address }) => address);

    useEffect(() => {
        if (isSignInWindow) return undefined;
        restoreSession().then(() => setIsRestored(true));
        return followSessions();
    }, []);

    const account = useMemo(
        () => ({
            user: session?.user ?? null,
            address: session?.address ?? chosen ?? foundAddress(),
            isOnline,
            socket,
        }),
        [session, chosen, isOnline, socket],
    );
    return isRestored ? <AccountContext value={account}>{children}</AccountContext> : null;
}
