// npm runs this before packing, and for a git dependency, where the package needs its web app built.
// It also runs after an install in the checkout itself, where a build would only be a delay.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './support/paths.js';

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
const isDependency = path.relative(ROOT, startedIn).startsWith('..');

if (isPacking || isDependency) {
    // npm packs a workspace's own node_modules where the bundled workspace cannot find it.
    const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
    const nested = Object.keys(packages).filter((folder) => /^storyboard-(core|backend)\/node_modules/.test(folder));
    if (nested.length) throw new Error(`Use the version that is installed at the root for: ${nested.join(', ')}`);

    // `npm pack` prints the archive's name on standard output, so the build writes to standard error.
    execFileSync(process.execPath, ['tools/build.js', 'web'], { stdio: ['ignore', 2, 2] });
}
