import { randomInt } from 'node:crypto';
import { replaceCode, spendCode } from '../../repository/signInCodeRepository.js';
import { problems } from '../problems.js';
import { sha256 } from '../tokens.js';

const DIGITS = 8;
const MAX_ATTEMPTS = 5;

/** Sign-in for a server with no OpenID Connect issuer: whoever can read its terminal hands out the codes. */
export function terminalCodeProvider({ db, settings, createLimit, announce }) {
    const limitCodes = createLimit('codes', { times: settings.SIGN_INS_PER_MINUTE, seconds: 60 * 60 });
    const hashed = (email, code) => ({ email, codeHash: sha256(`${email} ${code}`) });
    return {
        describe: () => ({ provider: 'code', hint: 'The code is shown in the server’s terminal. It is not emailed.' }),

        async sendCode(email) {
            await limitCodes(email);
            const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
            const now = Date.now();
            await replaceCode(
                db,
                { ...hashed(email, code), expiresAt: now + settings.SIGN_IN_CODE_SECONDS * 1000 },
                now,
            );
            announce(`Sign-in code for ${email}: ${code}`);
        },

        async identify({ provider, token, email }) {
            const rules = { now: Date.now(), maxAttempts: MAX_ATTEMPTS };
            if (provider !== 'code' || !email || !(await spendCode(db, hashed(email, token), rules))) {
                throw problems.signInRefused('That code is wrong or has expired. Check it, or get a new one.');
            }
            return { issuer: 'code', subject: email, email };
        },
    };
}
