import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import axios from 'axios';
import Refusal from 'storyboard-core/project/Refusal.js';

export const TIMEOUT_MS = 10000;

const NOT_OURS = 'That address did not answer as a 3D Storyboard server.';

function problemIn({ data, config }) {
    try {
        return config.responseType === 'arraybuffer' ? JSON.parse(utf8toStringLoose(new Uint8Array(data))) : data;
    } catch {
        return null;
    }
}

function refusalFor({ response, code }) {
    if (!response) {
        const isSlow = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'].includes(code);
        return new Refusal(`The server ${isSlow ? 'took too long' : 'cannot be reached'}. Check your connection.`);
    }
    const { status } = response;
    const problem = problemIn(response);
    const fallback = status >= 500 ? 'The server is not available just now.' : NOT_OURS;
    return new Refusal(problem?.message ?? fallback, { status, code: problem?.code });
}

/**
 * An axios instance that resolves to the answer's body, and rejects with a Refusal whose `status` is unset if there
 * was no answer. A call is made as `getSession()`, or as the `session` in its config: `{ address, token }`.
 */
export function createHttp({ getSession, onRefused, timeout = TIMEOUT_MS }) {
    const http = axios.create({ timeout, headers: { Accept: 'application/json' }, allowAbsoluteUrls: false });

    function addToken(config) {
        const session = config.session ?? getSession();
        config.baseURL ??= session?.address;
        // A token goes only to the server that issued it.
        if (!session || config.baseURL !== session.address) return config;
        config.headers.Authorization = `Bearer ${session.token}`;
        return Object.assign(config, { session });
    }

    function readBody({ data, status, headers }) {
        // A hotel's Wi-Fi answers everything with its own page.
        if (status === 204 || /json|octet-stream/.test(headers['content-type'])) return data;
        throw new Refusal(NOT_OURS);
    }

    function refuse(error) {
        const refusal = refusalFor(error);
        const session = error.config?.headers.Authorization && error.config.session;
        if (session && refusal.status === 401 && refusal.code !== 'sign_in_refused') onRefused?.(session);
        throw refusal;
    }

    http.interceptors.request.use(addToken, null, { synchronous: true });
    http.interceptors.response.use(readBody, refuse);
    return http;
}

/** Makes a call that may take any time, and gives up only when nothing has moved for as long as the timeout. */
export async function transfer(http, config) {
    const controller = new AbortController();
    let timer;
    let isOver = false;
    const moved = () => {
        clearTimeout(timer);
        if (!isOver) timer = setTimeout(() => controller.abort(), http.defaults.timeout);
    };
    moved();
    try {
        const watch = { signal: controller.signal, onUploadProgress: moved, onDownloadProgress: moved };
        return await http.request({ ...config, ...watch, timeout: 0 });
    } finally {
        isOver = true;
        clearTimeout(timer);
    }
}
