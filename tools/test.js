// Runs every check, or those named: `npm test -- lint node`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { installPackages, installTestPrograms } from './support/install.js';
import { ROOT } from './support/paths.js';
import { LANES, STEPS } from './support/testSteps.js';

const logFolder = path.join(ROOT, 'out/test');
const tally = ({ passed, failed }) => `${passed} passed, ${failed} failed`;

async function runStep(name) {
    const [logFile, reportFile] = ['log', 'report'].map((kind) =>
        path.join(logFolder, `${name.replace(':', '-')}.${kind}`),
    );
    const { command, cwd = ROOT, env, count } = STEPS[name](reportFile);
    const [program, ...words] = command;
    rmSync(reportFile, { force: true });
    console.log(`${name}: started, writing to ${path.relative(ROOT, logFile)}`);

    const startedAt = Date.now();
    const log = openSync(logFile, 'w');
    const child = spawn(program, words, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', log, log] });
    const [exitCode] = await once(child, 'exit');
    closeSync(log);

    const hasReport = count && existsSync(reportFile);
    const result = hasReport ? count(readFileSync(reportFile, 'utf8')) : { passed: exitCode === 0 ? 1 : 0, failed: 0 };
    if (exitCode !== 0) {
        // A runner can fail with no failed test, as when it crashes.
        result.failed ||= 1;
        console.log(readFileSync(logFile, 'utf8'));
    }
    const skipped = result.skipped ? `, ${result.skipped} skipped` : '';
    console.log(`${name}: ${tally(result)}${skipped} in ${Math.round((Date.now() - startedAt) / 1000)} s`);
    return result;
}

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
if (!chosen.every((name) => Object.hasOwn(STEPS, name))) {
    console.error(`The steps are: ${Object.keys(STEPS).join(', ')}`);
    process.exit(2);
}

installPackages();
installTestPrograms();
mkdirSync(logFolder, { recursive: true });
if (!process.env.SAMPLES_DIR) console.log('SAMPLES_DIR is not set, so tests that read outside samples are skipped.');

const total = { passed: 0, failed: 0 };
await Promise.all(
    LANES.map(async (lane) => {
        for (const name of lane.filter((step) => chosen.includes(step))) {
            const { passed, failed } = await runStep(name);
            total.passed += passed;
            total.failed += failed;
            // The browser would only test a stale build.
            if (failed && name === 'build:web') break;
        }
    }),
);
console.log(tally(total));
process.exitCode = total.failed ? 1 : 0;
