import { findProgram } from './programs.js';

export const findChromium = () =>
    process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

// The headless shell is lighter, but has no camera or sensors.
const findLightChromium = () => process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell') ?? findChromium();

/** Playwright launch options: the installed Chromium, drawing in software and making no calls of its own. */
export const chromiumOptions = () => ({
    executablePath: findLightChromium(),
    args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--no-pings',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
});
