import { useNetInfo } from '@react-native-community/netinfo';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { filePartOf } from '../../api/filePart';
import { http } from '../../api/http.js';
import { projectCalls } from '../../api/projectCalls.js';
import { openSocket } from '../../api/socket.js';
import { sync } from '../../storage/library.js';
import { useSavedSession } from '../../utilities/session.js';
import { revokeEndedSessions } from './endedSessions.js';

const AccountContext = createContext(null);

/** `{ user, address, socket, isOnline }`. Signed out, there is no user and no socket. */
export const useAccount = () => use(AccountContext);

/** Syncs, and keeps one socket, for as long as someone is signed in. A signed-out app asks for nothing. */
export default function AccountProvider({ children }) {
    const { session } = useSavedSession();
    const [socket, setSocket] = useState(null);
    const [isConnected, setIsConnected] = useState(false);
    const hasNetwork = useNetInfo().isConnected !== false;
    // A socket takes most of a minute to notice that the network has gone.
    const isOnline = hasNetwork && isConnected;

    useEffect(() => {
        if (hasNetwork) revokeEndedSessions();
    }, [hasNetwork]);

    useEffect(() => {
        if (!session) return;
        sync.connect({ ...session.user, address: session.address, server: projectCalls(http, filePartOf, session) });
        const opened = openSocket(session);
        const catchUp = () => sync.refresh();
        opened.socket
            .on('connect', () => setIsConnected(true))
            .on('disconnect', () => setIsConnected(false))
            .on('connect', catchUp)
            .on('projects:changed', catchUp)
            .on('project:changed', ({ projectId }) => sync.remoteChanged(projectId));
        setSocket(opened.socket);
        return () => {
            opened.close();
            sync.disconnect();
            setSocket(null);
            setIsConnected(false);
        };
    }, [session]);

    const account = useMemo(
        () => ({ user: session?.user, address: session?.address, socket, isOnline }),
        [session, socket, isOnline],
    );
    return <AccountContext value={account}>{children}</AccountContext>;
}
