import { sessionRoom, userRoom } from '../service/notifier.js';
import { sha256 } from '../service/tokens.js';

const RECHECK_MS = 60 * 60 * 1000;

/** A socket hears its own user's events. It can ask for nothing, so it has no rooms to choose. */
export function acceptSockets(io, { sessions }) {
    io.use((socket, next) => {
        const admit = (user) => {
            socket.data.userId = user.id;
            next();
        };
        const refuse = ({ status = 500 }) => next(Object.assign(new Error('Not connected'), { data: { status } }));
        sessions.userOf(socket.handshake.auth.token).then(admit, refuse);
    });
    io.on('connection', (socket) => {
        const { token } = socket.handshake.auth;
        socket.join([userRoom(socket.data.userId), sessionRoom(sha256(token))]);
        const recheck = setInterval(() => sessions.userOf(token).catch(() => socket.disconnect(true)), RECHECK_MS);
        socket.on('disconnect', () => clearInterval(recheck));
    });
}
