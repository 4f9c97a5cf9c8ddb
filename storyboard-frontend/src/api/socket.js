import { io } from 'socket.io-client';
import { fetchAccount } from './account.js';

const RETRY_MS = 5000;

/** The one socket of a sign-in. Resolves its own breaks, until `close()`. */
export function openSocket({ address, token }) {
    const socket = io(address, { auth: { token }, transports: ['websocket'], forceNew: true });
    let retry;
    // socket.io gives up when the server turns it away. Asking for the account shows whether the session is over.
    const recover = () => {
        if (socket.active) return;
        fetchAccount().catch(() => {});
        retry = setTimeout(() => socket.connect(), RETRY_MS);
    };
    socket.on('connect_error', recover).on('disconnect', recover);
    const close = () => {
        clearTimeout(retry);
        socket.removeAllListeners().close();
    };
    return { socket, close };
}
