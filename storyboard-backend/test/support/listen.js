import { once } from 'node:events';
import { io } from 'socket.io-client';

/** A signed-in client's socket, once it is connected. `heard` lists the events that reach it. */
export async function listen({ url, token }) {
    const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
    const heard = [];
    socket.onAny((event, payload) => heard.push({ event, ...payload }));
    await Promise.race([
        once(socket, 'connect'),
        once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
    ]);
    return { socket, heard };
}
