import { limitWebGl, readExpoGlSupport } from './expoGl.js';

// Chromium reports GL errors as console warnings.
const GL_ERROR = /GL_(INVALID|OUT_OF_MEMORY)|WebGL: (INVALID|OUT_OF_MEMORY)|WebGLProgram/;

function seedEntitlement(plan) {
    if (!location.protocol.startsWith('http') || localStorage.getItem('entitlement')) return;
    const state = { plan, expiresAt: null, verifiedAt: new Date().toISOString() };
    localStorage.setItem('entitlement', JSON.stringify({ state, version: 0 }));
}

/** Makes a browser context behave as a phone, and reports each GL, console or page error to `onError`. */
export async function prepareDevice(context, { plan, onError }) {
    await context.addInitScript(limitWebGl, readExpoGlSupport());
    if (plan === 'lifetime') await context.addInitScript(seedEntitlement, plan);
    context.on('weberror', (report) => onError(report.error().stack || report.error().message));
    context.on('console', (message) => {
        const isError = message.type() === 'error' || GL_ERROR.test(message.text());
        if (isError) onError(`${message.text()} (${message.location().url})`);
    });
}
