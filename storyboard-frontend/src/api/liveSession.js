import NetInfo from '@react-native-community/netinfo';
import { io } from 'socket.io-client';
import { sync } from '../storage/library.js';
import { http, useConnection } from './connection.js';
import { TIMEOUT_MS } from './createHttp.js';
import { filePart } from './filePart';
import { fetchMe } from './me.js';
import { createSyncServer } from './syncServer.js';

const RETRY_MS = 30000;

function openSocket({ address, token }) {
    const [, origin, folder] = /^(\w+:\/\/[^/]+)(.*)$/.exec(address);
    // WebSockets alone need no sticky sessions in front of several server processes.
    const route = { path: `${folder}/socket.io`, transports: ['websocket'], forceNew: true };
    return io(origin, { ...route, auth: { token }, timeout: TIMEOUT_MS, reconnectionDelayMax: RETRY_MS });
}

/** Syncs and listens as `session` until the returned function is called. */
export function goLive(session) {
    const { user, address } = session;
    const socket = openSocket(session);
    let retry;
    let hasEnded = false;
    const setOnline = (isOnline) => hasEnded || useConnection.setState({ isOnline });

    // A refused session ends here, by the 401 rule.
    const checkSession = () =>
        fetchMe(session).then(
            () => setOnline(true),
            () => setOnline(false),
        );

    // The socket comes back by itself, unless it was the server that turned it away.
    function dropped() {
        if (socket.active || hasEnded) return setOnline(false);
        checkSession();
        retry = setTimeout(() => socket.connect(), RETRY_MS);
    }

    socket.on('connect', () => {
        setOnline(true);
        sync.refresh();
    });
    socket.on('disconnect', dropped).on('connect_error', dropped);
    socket.on('project:changed', ({ projectId, version }) => sync.remoteChanged(projectId, version));
    socket.on('projects:changed', () => sync.refresh());
    const stopWatching = NetInfo.addEventListener(({ isConnected }) =>
        isConnected === false ? setOnline(false) : checkSession(),
    );

    useConnection.setState({ socket });
    sync.connect({ ...user, address, server: createSyncServer(http, { session, filePart }) });
    return () => {
        hasEnded = true;
        clearTimeout(retry);
        stopWatching();
        socket.disconnect();
        sync.disconnect();
        useConnection.setState({ socket: null, isOnline: false });
    };
}
