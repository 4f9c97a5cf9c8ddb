import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server as SocketServer } from 'socket.io';
import { acceptSockets } from '../controller/socketController.js';
import { createServices } from '../service/createServices.js';
import { createApp } from './app.js';
import { createLog } from './log.js';
import { openRedis } from './redis.js';

const CLOSE_GRACE_MS = 1000;

/** Listens with the given database, files and sign-in. Resolves to `{ url, close }`. */
export async function startServer({ beforeRoutes = [], ...parts }) {
    const { settings, db } = parts;
    const log = createLog(settings.LOG_LEVEL);
    const redis = settings.REDIS_URL && openRedis(settings.REDIS_URL, log);
    const cors = { origin: settings.CORS_ORIGINS ?? '*', exposedHeaders: ['Retry-After'], maxAge: 7200 };
    // Devices only listen on the socket, so it needs room for no more than a token.
    const io = new SocketServer({ cors, serveClient: false, maxHttpBufferSize: 4096, adapter: redis?.adapter });
    const services = createServices({ ...parts, log, io, redis: redis?.client });
    acceptSockets(io, services);

    const server = createServer(createApp({ settings, log, cors, beforeRoutes, services }));
    // A slow upload may take as long as it needs, provided that it keeps moving.
    Object.assign(server, { requestTimeout: 0, timeout: 120_000, keepAliveTimeout: 65_000 });
    io.attach(server);
    await once(server.listen(settings.PORT, settings.HOST), 'listening');
    await services.mirrors.start();
    await services.generations.start();

    async function close() {
        const impatience = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_MS);
        await Promise.all([services.mirrors.stop(), services.generations.stop(), io.close()]);
        clearTimeout(impatience);
        await db.destroy();
        redis?.close();
    }

    const { address, port } = server.address();
    const isEverywhere = ['::', '0.0.0.0'].includes(address);
    const host = isEverywhere ? 'localhost' : address.replace(/.*:.*/, '[$&]');
    return { url: `http://${host}:${port}`, close };
}

/** Runs a started server as this process's job. */
export function runUntilStopped({ url, close }, name) {
    console.log(`${name} is at ${url}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => close().finally(() => process.exit()));
}
