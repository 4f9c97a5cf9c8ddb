import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { LIMITS } from 'storyboard-core/project/limits.js';
import { z } from 'zod';

const builtWebApp = fileURLToPath(new URL('../../../storyboard-frontend/dist', import.meta.url));

const whole = (fallback, least = 1) => z.coerce.number().int().min(least).default(fallback);
const address = (protocol) => z.url({ protocol }).optional();
const text = z.string().optional();
const list = (entry) =>
    z
        .string()
        .transform((value) => value.split(',').map((item) => item.trim()))
        .pipe(z.array(entry));

const schema = z
    .object({
        PORT: whole(3000, 0),
        HOST: text,
        PUBLIC_URL: address(/^https?$/),
        DATA_DIR: z
            .string()
            .default('data')
            .transform((folder) => path.resolve(folder)),
        WEB_DIR: z.string().default(builtWebApp),
        DATABASE_URL: address(/^(mysql|mariadb)$/),
        REDIS_URL: address(/^rediss?$/),
        SECRET_KEY: z.string().min(32).optional(),
        LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
        TRUST_PROXY: whole(0, 0),
        CORS_ORIGINS: list(z.url()).optional(),

        OIDC_ISSUER: address(/^https?$/),
        OIDC_CLIENT_ID: text,
        OIDC_NAME: z.string().default('your provider'),
        SIGN_IN_CODE_SECONDS: whole(600),
        SESSION_DAYS: whole(90),
        INVITATION_DAYS: whole(14),

        FILE_HOST_URL: address(/^https?$/),
        FILE_HOST_USERNAME: text,
        FILE_HOST_PASSWORD: text,
        FILE_HOST_ALLOW_PRIVATE: list(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).default([]),
        FILE_HOST_DELAY_MS: whole(3000),
        FILE_HOST_TIMEOUT_MS: whole(8000),

        GENERATOR_URL: address(/^https?$/),
        GENERATOR_TOKEN: text,
        GENERATOR_TIMEOUT_MS: whole(300_000),

        REQUESTS_PER_MINUTE: whole(3000),
        SIGN_INS_PER_MINUTE: whole(30),
        MAX_PROJECTS: whole(1000),
        MAX_PROJECT_BYTES: whole(LIMITS.projectFileBytes),
        MAX_ASSET_BYTES: whole(LIMITS.modelBytes),
    })
    .refine((settings) => !settings.OIDC_ISSUER === !settings.OIDC_CLIENT_ID, {
        message: 'Set both OIDC_ISSUER and OIDC_CLIENT_ID, or neither',
    });

/** The server's settings, from environment variables. An empty one counts as unset. */
export function readSettings(environment) {
    const { data, error } = schema.safeParse(
        Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
    );
    if (error) throw new Error(`The server's settings are wrong:\n${z.prettifyError(error)}`);
    return data;
}
