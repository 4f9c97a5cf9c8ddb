import { createInterface } from 'node:readline';
import { newId } from 'storyboard-core/project/ids.js';
import { scratchFolder, startProgram } from '../../storyboard-backend/test/support/servers.js';
import { findProgram } from '../support/programs.js';

export const RCLONE = findProgram('rclone');

/** A real WebDAV server on loopback, over a scratch folder. */
export async function startWebDav() {
    if (!RCLONE) throw new Error('The file host trials need rclone. On Debian: apt-get install rclone');
    const host = { folder: scratchFolder(), username: 'soak', password: newId() };
    const access = ['--addr', '127.0.0.1:0', '--user', host.username, '--pass', host.password, '--config', ''];
    const { child, stop } = startProgram(RCLONE, ['serve', 'webdav', host.folder, ...access], {
        stdio: ['ignore', 'ignore', 'pipe'],
    });
    const url = await new Promise((resolve, reject) => {
        child.on('exit', () => reject(new Error('rclone did not start')));
        createInterface(child.stderr).on('line', (line) => {
            const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
            if (address) resolve(address);
        });
    });
    return { ...host, url, stop };
}
