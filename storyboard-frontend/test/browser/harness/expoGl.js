import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const packageFile = createRequire(import.meta.url).resolve('expo-gl/package.json');
const sourceFolder = path.join(path.dirname(packageFile), 'common');

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** What expo-gl can do on a phone, read from its C++ source. */
export function readExpoGlSupport() {
    const source = readdirSync(sourceFolder)
        .filter((name) => name.startsWith('EXWebGLMethods'))
        .map((name) => readFileSync(path.join(sourceFolder, name), 'utf8'))
        .join('\n');
    const unimplemented = captures(source, /^UNIMPL_NATIVE_METHOD\((\w+)\)/gm);
    const declared = captures(source, /^NATIVE_(?:WEBGL2_)?METHOD\((\w+)\)/gm);
    const casesIn = (pattern) => captures(source.match(pattern)[0], /case GL_(\w+):/g);
    return {
        methods: declared.filter((name) => !unimplemented.includes(name)),
        pixelStoreNames: casesIn(/NATIVE_METHOD\(pixelStorei\) \{.*?default:/s),
        unreadableParameters: casesIn(/\/\/ Unimplemented\.\.\..*?throw/s),
    };
}

/** Runs in the page before the app, and takes from WebGL whatever a phone would not give. */
export function limitWebGl({ methods, pixelStoreNames, unreadableParameters }) {
    const gl = WebGL2RenderingContext.prototype;
    const refuse = (what) => {
        // Logged as well as thrown, so that a catch cannot hide it.
        console.error(`expo-gl does not implement ${what}`);
        throw new Error(`expo-gl does not implement ${what}`);
    };
    const wrap = (owner, name, replacement) => {
        const original = owner[name];
        owner[name] = function (...values) {
            return replacement(original.bind(this), ...values);
        };
    };

    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(gl))) {
        const isMissing = typeof value === 'function' && name !== 'constructor' && !methods.includes(name);
        if (isMissing) gl[name] = () => refuse(`${name}()`);
    }
    gl.getExtension = () => null;
    gl.getSupportedExtensions = () => [];
    gl.isContextLost = () => false;
    wrap(gl, 'pixelStorei', (store, key, value) => {
        if (pixelStoreNames.some((name) => gl[name] === key)) store(key, value);
    });
    wrap(gl, 'getParameter', (read, key) => {
        const unreadable = unreadableParameters.find((name) => gl[name] === key);
        return unreadable ? refuse(`getParameter(${unreadable})`) : read(key);
    });
    wrap(gl, 'bufferSubData', (write, target, offset, data, start, length) =>
        start || length ? refuse('ranges in bufferSubData()') : write(target, offset, data),
    );
    // Android's surface is not antialiased.
    wrap(HTMLCanvasElement.prototype, 'getContext', (create, kind, options) =>
        create(kind, kind.startsWith('webgl') ? { ...options, antialias: false } : options),
    );
}
