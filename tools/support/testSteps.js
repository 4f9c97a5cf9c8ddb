import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { FRONTEND, ROOT, installedCommand } from './paths.js';

const nodeTestFiles = () =>
    ['storyboard-core/test', 'storyboard-backend/test', 'storyboard-frontend/test/node']
        .map((folder) => path.join(ROOT, folder))
        .filter(existsSync)
        .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)))
        .filter((file) => file.endsWith('.test.js'));

const workers = Math.max(1, Math.floor(availableParallelism() / 2));

/** Each step says how to run it, given a file for its report, and how to count that report. */
export const STEPS = {
    lint: () => ({ command: ['npm', 'run', '--silent', 'lint'] }),

    'build:web': () => ({ command: [process.execPath, 'tools/build.js', 'web'] }),

    'build:phone': () => ({ command: [process.execPath, 'tools/build.js', 'phone'] }),

    node: (reportFile) => ({
        command: [
            process.execPath,
            '--test',
            `--test-concurrency=${workers}`,
            ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
            ...['--test-reporter=tap', `--test-reporter-destination=${reportFile}`],
            ...nodeTestFiles(),
        ],
        count(report) {
            const total = (name) => Number(report.match(new RegExp(`^# ${name} (\\d+)`, 'm'))?.[1] ?? 0);
            return { passed: total('pass'), failed: total('fail') + total('cancelled'), skipped: total('skipped') };
        },
    }),

    phone: (reportFile) => ({
        command: [installedCommand('jest'), `--maxWorkers=${workers}`, '--json', `--outputFile=${reportFile}`],
        cwd: FRONTEND,
        count(report) {
            const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites, numPendingTests } = JSON.parse(report);
            return {
                passed: numPassedTests,
                failed: numFailedTests + numRuntimeErrorTestSuites,
                skipped: numPendingTests,
            };
        },
    }),

    browser: (reportFile) => ({
        command: [
            installedCommand('playwright'),
            'test',
            '--forbid-only',
            `--workers=${workers}`,
            '--reporter=list,json',
        ],
        env: { PLAYWRIGHT_JSON_OUTPUT_NAME: reportFile, WEB_URL: undefined },
        count(report) {
            const { expected, flaky, unexpected, skipped } = JSON.parse(report).stats;
            return { passed: expected + flaky, failed: unexpected, skipped };
        },
    }),
};

/** The lanes run side by side, each in order. */
export const LANES = [
    ['build:web', 'browser'],
    ['lint', 'node', 'phone', 'build:phone'],
];
