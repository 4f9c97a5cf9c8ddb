import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { createClient } from 'webdav';

const MAX_ANSWER_BYTES = 16 * 1024 * 1024;

/** Hangs up on a host that stalls, or that answers without end. */
const impatient = (Agent, stallMs) =>
    class extends Agent {
        createConnection(...args) {
            const socket = super.createConnection(...args);
            const hangUp = () => socket.destroy(new Error('The file host stalled or said too much'));
            socket?.setTimeout(stallMs, hangUp).on('data', () => socket.bytesRead > MAX_ANSWER_BYTES && hangUp());
            return socket;
        }
    };

/** Why a call failed: private, full, refused or down. */
export function reasonOf({ status, message }) {
    if (/is not allowed\. Because/.test(message)) return 'private';
    if ([413, 507].includes(status)) return 'full';
    return status >= 400 && status < 500 && ![408, 423, 429].includes(status) ? 'refused' : 'down';
}

const unless = (statuses, fallback) => (error) => {
    if (!statuses.includes(error.status)) throw error;
    return fallback;
};

/**
 * The few things that we ask of a WebDAV server. The agents check the address of every connection as it is made, so
 * neither a redirect nor a name's DNS answer leads to a private one. The operator's own host may be anywhere.
 */
export function openWebDav({ url, username, password, isDefault }, settings, signal) {
    const rules = isDefault
        ? { allowPrivateIPAddress: true }
        : { allowIPAddressList: settings.FILE_HOST_ALLOW_PRIVATE };
    const agent = (Agent) => new (impatient(Agent, settings.FILE_HOST_TIMEOUT_MS))(rules);
    const client = createClient(url, {
        username,
        password,
        httpAgent: agent(RequestFilteringHttpAgent),
        httpsAgent: agent(RequestFilteringHttpsAgent),
    });
    const options = { signal };
    const move = (from, to) => client.moveFile(from, to, options);
    const list = (folder) =>
        client
            .getDirectoryContents(folder, options)
            .then((entries) => entries.map(({ basename }) => String(basename)), unless([404], null));
    return {
        move,
        /** The names in a folder, or null if it is not there. */
        list,
        /** The names in a folder, which is made if it is not there. */
        async enter(folder) {
            const names = await list(folder);
            // 405: another job made it first.
            if (!names) await client.createDirectory(folder, options).catch(unless([405]));
            return names ?? [];
        },
        /** A file takes its name only once it is whole. */
        async write(path, bytes) {
            await client.putFileContents(`${path}.part`, Buffer.from(bytes), options);
            await move(`${path}.part`, path);
        },
        remove: (path) => client.deleteFile(path, options).catch(unless([404])),
    };
}
