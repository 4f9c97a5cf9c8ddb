export async function replaceCode(db, code, now) {
    await db('signInCodes').where('expiresAt', '<=', now).delete();
    await db('signInCodes')
        .insert({ ...code, attempts: 0 })
        .onConflict('email')
        .merge();
}

/** Counts an attempt before looking at it, so that guesses sent together are all counted. */
export async function spendCode(db, { email, codeHash }, { now, maxAttempts }) {
    const mayTry = await db('signInCodes')
        .where({ email })
        .where('attempts', '<', maxAttempts)
        .where('expiresAt', '>', now)
        .increment('attempts');
    return Boolean(mayTry && (await db('signInCodes').where({ email, codeHash }).delete()));
}
