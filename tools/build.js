// Exports the app with Expo: `web` to dist, `phone` (iOS and Android) to dist-phone.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { installPackages } from './support/install.js';
import { FRONTEND, ROOT, installedCommand } from './support/paths.js';

const PHONES = ['ios', 'android'];

function exportApp(platforms, folder, ...flags) {
    const preload = JSON.stringify(path.join(ROOT, 'tools/support/loopback-only.cjs'));
    const env = {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${preload}`,
    };
    const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
    const words = ['export', ...platformFlags, '--output-dir', folder, '--max-workers', '2', ...flags];
    const { status } = spawnSync(installedCommand('expo'), words, { cwd: FRONTEND, env, stdio: 'inherit' });
    if (status !== 0) process.exit(1);
}

function buildPhone() {
    // Hermes's compiler has no Linux build for Arm.
    const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
    exportApp(PHONES, 'dist-phone', ...(hasCompiler ? [] : ['--no-bytecode']));

    const readOutput = (file) => readFileSync(path.join(FRONTEND, 'dist-phone', file));
    const { fileMetadata } = JSON.parse(readOutput('metadata.json'));
    for (const phone of PHONES) {
        if (readOutput(fileMetadata[phone].bundle).includes('THREE_CJS_DEPRECATED')) {
            throw new Error(`The ${phone} bundle holds three.cjs, which crashes at launch. See metro.config.cjs.`);
        }
    }
}

const build = { web: () => exportApp(['web'], 'dist'), phone: buildPhone }[process.argv[2]];
if (!build) throw new Error('Usage: node tools/build.js web|phone');
installPackages();
build();
