import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { userInfo } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createConnection } from 'mysql2/promise';
import { newId } from 'storyboard-core/project/ids.js';
import { findProgram } from '../../../tools/support/programs.js';
import { scratchFolder, spawnBackend, startProgram } from './servers.js';

const LOOPBACK = '127.0.0.1';

/** Resolves to the first truthy answer of `check`, which is asked for up to a minute. */
export async function eventually(check) {
    for (let tries = 0; tries < 1200; tries++) {
        const answer = await check();
        if (answer) return answer;
        await sleep(50);
    }
    throw new Error(`It never came true: ${check}`);
}

export async function freePort() {
    const server = createServer().listen(0, LOOPBACK);
    await once(server, 'listening');
    const { port } = server.address();
    await promisify(server.close).call(server);
    return port;
}

function required(debianPackage, ...names) {
    const program = findProgram(...names);
    if (!program) throw new Error(`This needs ${names[0]}. On Debian: apt-get install ${debianPackage}`);
    return program;
}

async function startListening(program, args, port) {
    const running = startProgram(program, args, { stdio: 'ignore' });
    await eventually(async () => {
        if (running.child.exitCode !== null) throw new Error(`${program} did not start`);
        const socket = connect(port, LOOPBACK);
        return once(socket, 'connect').then(
            () => socket.destroy(),
            () => false,
        );
    });
    return running;
}

/** A real WebDAV server on loopback. Given an earlier one's details, it starts again in its place. */
export async function startWebDav({ folder = scratchFolder(), password = newId(), port } = {}) {
    const host = { folder, username: 'director', password, port: port ?? (await freePort()) };
    const access = ['--addr', `${LOOPBACK}:${host.port}`, '--user', host.username, '--pass', password, '--config', ''];
    const { stop } = await startListening(
        required('rclone', 'rclone'),
        ['serve', 'webdav', folder, ...access],
        host.port,
    );
    return { ...host, url: `http://${LOOPBACK}:${host.port}`, stop };
}

async function startRedis() {
    const port = await freePort();
    const args = ['--bind', LOOPBACK, '--port', port, '--save', '', '--dir', scratchFolder()];
    const { stop } = await startListening(required('redis-server', 'redis-server'), args, port);
    return { url: `redis://${LOOPBACK}:${port}`, stop };
}

async function startMariaDb() {
    const folder = scratchFolder();
    const common = [
        '--no-defaults',
        `--datadir=${path.join(folder, 'data')}`,
        `--user=${userInfo().username}`,
        '--innodb-log-file-size=16M',
    ];
    const install = ['--auth-root-authentication-method=normal', '--skip-test-db'];
    await promisify(execFile)(required('mariadb-server', 'mariadb-install-db'), [...common, ...install]);
    const port = await freePort();
    const listen = [`--bind-address=${LOOPBACK}`, `--port=${port}`, `--socket=${path.join(folder, 'socket')}`];
    const { stop } = await startListening(required('mariadb-server', 'mariadbd'), [...common, ...listen], port);
    const connection = await createConnection({ host: LOOPBACK, port, user: 'root' });
    await connection.query('CREATE DATABASE storyboard');
    await connection.end();
    return { url: `mysql://root@${LOOPBACK}:${port}/storyboard`, stop };
}

/** Two backend processes over one MariaDB, one Redis and one data folder. */
export async function startCluster(extra) {
    const stores = await Promise.all([startMariaDb(), startRedis()]);
    const settings = { DATABASE_URL: stores[0].url, REDIS_URL: stores[1].url, DATA_DIR: scratchFolder(), ...extra };
    const servers = await Promise.all([spawnBackend(settings), spawnBackend(settings)]);
    async function close() {
        await Promise.all(servers.map((server) => server.close()));
        await Promise.all(stores.map(({ stop }) => stop('SIGKILL')));
    }
    return { servers, close };
}
