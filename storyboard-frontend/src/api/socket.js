import { io } from 'socket.io-client';
import { fetchAccount } from './account.js';

const RETRY_MS = 5000;

/** The one socket of a sign-in. Resolves its own breaks, until `close()`. */
export function openSocket({ address, token }) {
    // socket.io would take the folder in an address for a namespace.
    const [, origin, folder] = /^(\w+:\/\/[^/]+)(.*)$/.exec(address);
    const path = `${folder}/socket.io`;
    const socket = io(origin, { path, auth: { token }, transports: ['websocket'], forceNew: true });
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
