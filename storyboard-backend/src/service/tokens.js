import { createHash, randomBytes } from 'node:crypto';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const newToken = () => randomBytes(32).toString('base64url');

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

/** Derived, so that a person keeps their id when the database is emptied or restored. */
export const userIdOf = ({ issuer, subject }) => sha256(JSON.stringify([issuer, subject])).slice(0, 32);
