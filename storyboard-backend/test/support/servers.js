import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { openBackend } from '../../src/config/openBackend.js';
import { openStandIn } from '../../src/standIn/openStandIn.js';
import { clientOf } from './client.js';

const SERVE = fileURLToPath(new URL('../../src/serve.js', import.meta.url));
const QUIET_LOOPBACK = {
    PORT: 0,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: 1e9,
    SIGN_INS_PER_MINUTE: 1e9,
};

const scratchFolders = [];
process.on('exit', () => scratchFolders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** A folder that is removed when this process ends. */
export function scratchFolder() {
    scratchFolders.push(mkdtempSync(path.join(tmpdir(), 'storyboard-')));
    return scratchFolders.at(-1);
}

async function signInWith(url, email, code) {
    const { status, body } = await clientOf(url).call('POST', '/auth/provider', {
        provider: 'code',
        token: code,
        email,
    });
    if (status !== 200) throw new Error(body.message);
    return clientOf(url, body);
}

/** Reads sign-in codes off a server's terminal, as its operator would. */
function operatorOf(url, terminal) {
    const codes = new EventEmitter();
    terminal.on('line', (line) => {
        const [, email, code] = /^Sign-in code for (\S+): (\d+)$/.exec(line) ?? [];
        if (code) codes.emit(email, code);
    });
    const nextCode = async (email) => (await once(codes, email))[0];
    async function getCode(email) {
        const [code] = await Promise.all([nextCode(email), clientOf(url).call('POST', '/auth/code', { email })]);
        return code;
    }
    return { nextCode, getCode, signIn: async (email) => signInWith(url, email, await getCode(email)) };
}

/** The stand-in, in this process. */
export async function startStandIn(settings) {
    const server = await openStandIn({ ...QUIET_LOOPBACK, ...settings });
    return { ...server, signIn: (email) => signInWith(server.url, email, 'any') };
}

/** The real backend, in this process. */
export async function startBackend(settings) {
    const terminal = new EventEmitter();
    const environment = { ...QUIET_LOOPBACK, DATA_DIR: settings?.DATA_DIR ?? scratchFolder(), ...settings };
    const server = await openBackend(environment, { announce: (line) => terminal.emit('line', line) });
    return { ...server, ...operatorOf(server.url, terminal), dataDir: environment.DATA_DIR };
}

/** Starts a program that ends with this process. `stop(signal)` resolves once it has gone. */
export function startProgram(program, args, options) {
    const child = spawn(program, args, options);
    const ended = once(child, 'exit');
    const killWithUs = () => child.kill('SIGKILL');
    process.on('exit', killWithUs);
    ended.then(() => process.off('exit', killWithUs));
    const stop = async (signal) => {
        child.kill(signal);
        await ended;
    };
    return { child, ended, stop };
}

/** `npm run serve`, as a child process. */
export async function spawnBackend(settings) {
    const env = { ...QUIET_LOOPBACK, DATA_DIR: settings?.DATA_DIR ?? scratchFolder(), ...settings };
    const { child, ended, stop } = startProgram(process.execPath, [SERVE], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const terminal = createInterface(child.stdout);
    const [greeting] = await Promise.race([once(terminal, 'line'), ended]);
    const url = /http:\S+/.exec(greeting)?.[0];
    if (!url) throw new Error('The backend did not start');
    return { url, ...operatorOf(url, terminal), close: () => stop('SIGTERM'), kill: () => stop('SIGKILL') };
}
