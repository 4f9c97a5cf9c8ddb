import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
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

function problemIn({ data, config }) {
    if (config.responseType !== 'arraybuffer') return data;
    try {
        return JSON.parse(utf8toStringLoose(new Uint8Array(data)));
    } catch {
        return null;
    }
}

/** Hotel Wi-Fi answers everything with a page of its own, which must not pass for a saved edit. */
function bodyOf({ status, headers, data }) {
    if (status === 204 || /json|octet-stream/.test(headers['content-type'])) return data;
    throw new Refusal('There is no 3D Storyboard server at that address, or this network is in the way.');
}

function refusalFor(error) {
    if (axios.isCancel(error)) return new Refusal('The server took too long to answer.');
    if (!error.response) return new Refusal('The server cannot be reached. Check your connection and its address.');
    const { status } = error.response;
    const { message = `The server answered with error ${status}.`, code } = problemIn(error.response) ?? {};
    return new Refusal(message, { status, code });
}

/**
 * Calls resolve to the answer's body, or reject with a Refusal that has the server's `status` and `code`.
 * `currentSession()` gives `{ address, token }` or null, unless a call names its own `session`.
 * A call's own `baseURL` reaches another server, without the token.
 */
export function createHttp({ currentSession, onSessionRefused }) {
    const http = axios.create({ proxy: false });
    const prepare = (config) => {
        const session = config.session ?? currentSession();
        config.baseURL ??= session?.address;
        if (!config.baseURL) throw new Refusal('Sign in to continue.', { status: 401 });
        if (config.baseURL === session?.address) {
            config.session = session;
            config.headers.Authorization = `Bearer ${session.token}`;
        }
        watchForStall(config);
        return config;
    };
    // At once, so that a call belongs to whoever was signed in when it was made.
    http.interceptors.request.use(prepare, null, { synchronous: true });
    http.interceptors.response.use(
        (response) => {
            stopWatching(response.config);
            return bodyOf(response);
        },
        (error) => {
            if (error instanceof Refusal) throw error;
            stopWatching(error.config);
            const refusal = refusalFor(error);
            const isSessionRefused = refusal.status === 401 && refusal.code !== 'sign_in_refused';
            // A late answer to an earlier session must not end this one.
            const token = error.config?.session?.token;
            if (isSessionRefused && token && token === currentSession()?.token) onSessionRefused?.();
            throw refusal;
        },
    );
    return http;
}
