import { createAdapter } from '@socket.io/redis-adapter';
import Redis from 'ioredis';

/** What several processes share besides the database: socket events and rate counts. */
export function openRedis(url, log) {
    // Commands wait out an outage: the adapter does not handle their failure.
    const client = new Redis(url, { maxRetriesPerRequest: null });
    const subscriber = client.duplicate();
    const connections = [client, subscriber];
    for (const connection of connections) connection.on('error', (err) => log.warn({ err }, 'Redis is not answering'));
    const close = () => {
        // Closing rejects whatever is still waiting, so the adapter's farewells are given their turn first.
        for (const connection of connections) if (connection.status === 'ready') connection.quit();
    };
    return { client, adapter: createAdapter(client, subscriber), close };
}
