import axios from 'axios';
import Refusal from 'storyboard-core/project/Refusal.js';

const PATIENCE_MS = 10000;

/** A request is given up after ten seconds in which nothing moved, so a large transfer may take as long as it needs. */
function watchForStall(config) {
    const stalled = new AbortController();
    const wait = () => {
        clearTimeout(config.stall.timer);
        if (!config.stall.isOver) config.stall.timer = setTimeout(() => stalled.abort(), PATIENCE_MS);
    };
    Object.assign(config, { stall: {}, signal: stalled.signal, onUploadProgress: wait, onDownloadProgress: wait });
    wait();
}

function stopWatching({ stall } = {}) {
    if (stall) clearTimeout(Object.assign(stall, { isOver: true }).timer);
}

function refusalFor(error) {
    if (axios.isCancel(error)) return new Refusal('The server took too long to answer.');
    if (!error.response) return new Refusal('The server cannot be reached. Check your connection and its address.');
    const { status, data } = error.response;
    return new Refusal(data?.message ?? `The server answered with error ${status}.`, { status, code: data?.code });
}

/**
 * Calls resolve to the answer's body, or reject with a Refusal that has the server's `status` and `code`.
 * `currentSession()` gives `{ address, token }` or null. A call's own `baseURL` reaches another server, without the token.
 */
export function createHttp({ currentSession, onSessionRefused }) {
    const http = axios.create({ proxy: false });
    const prepare = (config) => {
        const session = currentSession();
        config.baseURL ??= session?.address;
        if (!config.baseURL) throw new Refusal('Sign in to continue.', { status: 401 });
        if (config.baseURL === session?.address) {
            config.session = session;
            config.headers.Authorization = `Bearer ${session.token}`;
        }
        watchForStall(config);
        return config;
    };
    http.interceptors.request.use(prepare);
    http.interceptors.response.use(
        ({ config, data }) => {
            stopWatching(config);
            return data;
        },
        (error) => {
            if (error instanceof Refusal) throw error;
            stopWatching(error.config);
            const refusal = refusalFor(error);
            const isSessionRefused = refusal.status === 401 && refusal.code !== 'sign_in_refused';
            // A late answer to an earlier session must not end this one.
            if (isSessionRefused && error.config.session === currentSession()) onSessionRefused?.();
            throw refusal;
        },
    );
    return http;
}
