// Runs the backend beside Expo's development server. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { installPackages } from './support/install.js';
import { FRONTEND, ROOT, installedCommand } from './support/paths.js';

installPackages();

const port = process.env.PORT ?? '3000';
const children = [
    spawn(process.execPath, ['storyboard-backend/src/serve.js'], {
        cwd: ROOT,
        env: { ...process.env, PORT: port },
        stdio: ['ignore', 'inherit', 'inherit'],
    }),
    spawn(installedCommand('expo'), ['start', ...process.argv.slice(2)], {
        cwd: FRONTEND,
        env: { EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_BACKEND_PORT: port },
        stdio: 'inherit',
    }),
];

function stop(exitCode) {
    process.exitCode ||= exitCode ?? 0;
    for (const child of children) child.kill();
}

for (const child of children) child.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
