import { randomUUID } from 'node:crypto';
import { writing } from '../config/database.js';
import { findProject, lockProject } from '../repository/projectRepository.js';
import * as shares from '../repository/shareRepository.js';
import { findUser } from '../repository/userRepository.js';
import { problems } from './problems.js';
import { lockedProjectFor, projectFor } from './rights.js';
import { describeUser, userFor } from './sessionService.js';
import { DAY_MS, newToken, sha256 } from './tokens.js';

const MAX_OPEN_SHARES = 500;

function describeShare(share) {
    const { id, projectId, recipientId = null, label, role, status, createdAt, expiresAt } = share;
    const recipient = recipientId && describeUser({ ...share, id: recipientId });
    return { id, projectId, recipientId, recipient, label, role, status, createdAt, expiresAt };
}

const isOpen = (share) => share.status === 'invited' && share.expiresAt > Date.now();

/** The share behind a link, if it is still open or was accepted by this same user. */
async function readInvitation(db, user, token) {
    const share = await shares.findShare(db, { invitationHash: sha256(token) });
    const project = share && (await findProject(db, share.projectId));
    const isTheirs = share?.status === 'accepted' && share.recipientId === user?.id;
    if (!share || project.deletedAt || !(isTheirs || isOpen(share))) throw problems.invitationSpent();
    return { share, project, isTheirs };
}

export function createShareService({ db, settings, notifier, sessions }) {
    async function change(user, projectId, shareId, fields) {
        const share = await writing(db, async (trx) => {
            await lockedProjectFor(trx, user, projectId, 'owner');
            const found = await shares.findShare(trx, { id: shareId, projectId });
            if (!found) throw problems.notFound('share');
            await shares.updateShares(trx, { id: shareId }, fields);
            return found;
        });
        notifier.listChanged([user.id, share.recipientId].filter(Boolean));
    }

    async function accept(user, token) {
        const { project } = await readInvitation(db, user, token);
        const { id: projectId, ownerId } = project;
        if (ownerId === user.id) throw problems.ownInvitation();
        const role = await writing(db, async (trx) => {
            await lockProject(trx, projectId);
            const { share, isTheirs } = await readInvitation(trx, user, token);
            if (!isTheirs) {
                await shares.deleteShares(trx, { projectId, recipientId: user.id });
                await shares.updateShares(trx, { id: share.id }, { recipientId: user.id, status: 'accepted' });
            }
            return share.role;
        });
        return { projectId, role, ownerId };
    }

    return {
        async list(user, projectId) {
            await projectFor(db, user, projectId, 'owner');
            return (await shares.sharesOfProject(db, projectId)).map(describeShare);
        },

        /** The invitation's token is told once, here. Only its hash is kept. */
        async invite(user, projectId, { role, label }) {
            await projectFor(db, user, projectId, 'owner');
            if ((await shares.sharesOfProject(db, projectId)).filter(isOpen).length >= MAX_OPEN_SHARES) {
                throw problems.tooLarge(`A project can have at most ${MAX_OPEN_SHARES} open invitations.`);
            }
            const invitation = newToken();
            const createdAt = Date.now();
            const expiresAt = createdAt + settings.INVITATION_DAYS * DAY_MS;
            const share = { id: randomUUID(), projectId, role, label, status: 'invited', createdAt, expiresAt };
            await shares.addShare(db, { ...share, invitationHash: sha256(invitation) });
            return { ...describeShare(share), invitation };
        },

        setRole: (user, projectId, shareId, role) => change(user, projectId, shareId, { role }),

        revoke: (user, projectId, shareId) => change(user, projectId, shareId, { status: 'revoked' }),

        async preview(user, token) {
            const { share, project, isTheirs } = await readInvitation(db, user, token);
            const owner = await findUser(db, project.ownerId);
            const { title, sceneCount } = project;
            const from = owner?.name ?? owner?.email ?? null;
            return { title, sceneCount, from, role: share.role, isAccepted: isTheirs };
        },

        /**
         * Someone who is not signed in joins as a new guest, and gets a session. A guest's id comes from the link and
         * a key that their device made up, so a retry finds the same guest and no key can name an existing account.
         */
        async accept(user, { invitation, guest }) {
            if (!user && !guest) throw problems.signedOut();
            const recipient =
                user ?? userFor({ issuer: 'guest', subject: [invitation, guest.key], name: guest.name, isGuest: true });
            const { projectId, role, ownerId } = await accept(recipient, invitation);
            const session = user ? undefined : await sessions.start(recipient);
            notifier.listChanged([recipient.id, ownerId]);
            return { projectId, role, session };
        },

        /** Gives a guest's shares to the account that they have signed in to, unless it already has the project. */
        async handOver(guest, user) {
            for (const { id, projectId } of await shares.acceptedSharesOf(db, guest.id)) {
                await writing(db, async (trx) => {
                    const { ownerId } = await lockProject(trx, projectId);
                    const theirs = { projectId, recipientId: user.id };
                    await shares.deleteShares(trx, { ...theirs, status: 'revoked' });
                    if (ownerId === user.id || (await shares.findShare(trx, theirs))) return;
                    await shares.updateShares(trx, { id }, { recipientId: user.id });
                });
            }
        },
    };
}
