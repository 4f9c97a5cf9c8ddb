/** An expected failure. Devices act on `code`, and show `message`. */
export class Problem extends Error {
    constructor(status, code, message, details = {}) {
        super(message);
        Object.assign(this, { status, code, details });
    }
}

const problem = (status, code, message) => () => new Problem(status, code, message);

export const problems = {
    invalid: (message) => new Problem(400, 'invalid', message),
    signedOut: problem(401, 'signed_out', 'Sign in to continue.'),
    signInRefused: (message) => new Problem(401, 'sign_in_refused', message),
    wrongAccount: problem(403, 'wrong_account', 'This project syncs with another account.'),
    revoked: problem(403, 'revoked', 'This project is no longer shared with you.'),
    readOnly: problem(403, 'read_only', 'You can view this project, but not change it.'),
    ownerOnly: problem(403, 'owner_only', 'Only the project’s owner can do that.'),
    guest: problem(403, 'guest', 'A guest can only open shared projects. Sign in to keep your own here.'),
    notFound: (what = 'project') => new Problem(404, 'not_found', `There is no such ${what} on this server.`),
    noRoute: problem(404, 'no_route', 'There is nothing at this address.'),
    conflict: (version) => new Problem(409, 'conflict', 'The project has changed on the server.', { version }),
    ownInvitation: problem(409, 'own_invitation', 'This is your own project. Send the link to the person it is for.'),
    deleted: problem(410, 'deleted', 'This project was deleted.'),
    invitationSpent: problem(
        410,
        'invitation_spent',
        'This invitation was used, was withdrawn or has expired. Ask for a new link.',
    ),
    tooLarge: (message) => new Problem(413, 'too_large', message),
    newerFormat: problem(422, 'newer_format', 'This server is older than the app, and needs an update.'),
    hostUnusable: (reason, message) => new Problem(422, `host_${reason}`, message),
    tooManyRequests: (retryAfter) =>
        new Problem(429, 'rate_limited', 'Too many tries. Wait a little and try again.', { retryAfter }),
    providerDown: problem(502, 'provider_down', 'The sign-in provider is not answering. Try again later.'),
    diskFull: problem(507, 'server_full', 'The server has run out of space.'),
};

export const inMegabytes = (bytes) => `${Math.ceil(bytes / 2 ** 20).toLocaleString('en')} MB`;
