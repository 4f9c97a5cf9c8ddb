import { defineConfig } from '@playwright/test';
import { testChromiumOptions } from './tools/support/chromium.js';

// Workers load this file again and inherit these variables, so each run keeps one port and one folder.
process.env.BROWSER_TEST_PORT ??= String(20000 + (process.pid % 10000));
process.env.BROWSER_TEST_DIR ??= `out/browser/${process.pid}`;
const { WEB_URL, BROWSER_TEST_PORT, BROWSER_TEST_DIR } = process.env;
const baseURL = WEB_URL ?? `http://127.0.0.1:${BROWSER_TEST_PORT}`;

const builtApp = {
    command: 'node storyboard-backend/src/serve.js',
    url: `${baseURL}/health`,
    env: { PORT: BROWSER_TEST_PORT, HOST: '127.0.0.1', DATA_DIR: `${BROWSER_TEST_DIR}/data` },
};

export default defineConfig({
    testDir: 'storyboard-frontend/test/browser',
    testMatch: '*.spec.js',
    outputDir: `${BROWSER_TEST_DIR}/results`,
    reporter: 'list',
    workers: 1,
    // A busy machine can drop a simulated touch. A test that needed a second try is listed as flaky.
    retries: process.env.CI ? 2 : 0,
    // WebGL runs in software here, so everything is slow.
    timeout: 180_000,
    expect: { timeout: 30_000 },
    webServer: WEB_URL ? undefined : builtApp,
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1,
        hasTouch: true,
        isMobile: true,
        actionTimeout: 30_000,
        navigationTimeout: 60_000,
        screenshot: 'only-on-failure',
        launchOptions: testChromiumOptions(),
    },
});
