// npm runs this before packing, and for a git dependency, where the package needs its web app built.
// It also runs after an install in the checkout itself, where a build would only be a delay.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT } from './support/paths.js';

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
const isDependency = path.relative(ROOT, startedIn).startsWith('..');

// `npm pack` prints the archive's name on standard output, so the build writes to standard error.
if (isPacking || isDependency) execFileSync(process.execPath, ['tools/build.js', 'web'], { stdio: ['ignore', 2, 2] });
