import { test as base, expect } from '@playwright/test';
import { prepareDevice } from './device.js';

export { expect };
export * from './access.js';
export * from './files.js';
export * from './touch.js';

export const test = base.extend({
    /** 'lifetime' starts with everything unlocked. */
    plan: ['none', { option: true }],

    /** Fails the test on any error that it has not declared with `errors.allow(pattern)`. */
    errors: async ({}, provide) => {
        const seen = [];
        const allowed = [];
        await provide({ seen, allow: (...patterns) => allowed.push(...patterns) });
        const unexpected = seen.filter((text) => !allowed.some((pattern) => pattern.test(text)));
        expect([...new Set(unexpected)], 'GL, console and page errors').toEqual([]);
    },

    context: async ({ context, plan, errors }, provide) => {
        await prepareDevice(context, { plan, onError: (text) => errors.seen.push(text) });
        await provide(context);
    },

    /** Opens a page on another phone, with storage of its own. */
    newDevice: async ({ browser, plan, errors }, provide) => {
        const contexts = [];
        await provide(async ({ plan: ownPlan = plan, ...options } = {}) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            await prepareDevice(context, { plan: ownPlan, onError: (text) => errors.seen.push(text) });
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});
