import { existsSync, readdirSync } from 'node:fs';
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

const MESA_FILES = ['libEGL.so.1', 'libEGL_mesa.so.0', 'libGLESv2.so.2', 'dri/swrast_dri.so'];

export const hasMesa = () =>
    process.platform === 'linux' &&
    readdirSync('/usr/lib').some((folder) => MESA_FILES.every((file) => existsSync(`/usr/lib/${folder}/${file}`)));

/** For browser tests: Mesa's software rasteriser where it is installed, which is much faster than Chromium's own. */
export function testChromiumOptions() {
    const options = chromiumOptions();
    if (!hasMesa()) return options;
    const mesa = [
        '--use-gl=angle',
        '--use-angle=gles-egl',
        '--enable-gpu',
        '--ignore-gpu-blocklist',
        '--disable-gpu-compositing',
    ];
    return {
        ...options,
        args: [...options.args.filter((flag) => !flag.includes('swiftshader')), ...mesa],
        env: { ...process.env, EGL_PLATFORM: 'surfaceless', LIBGL_ALWAYS_SOFTWARE: '1' },
    };
}
