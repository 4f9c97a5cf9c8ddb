import { deleteHost } from '../repository/fileHostRepository.js';
import { deleteJobs } from '../repository/generationRepository.js';
import { ownedProjects } from '../repository/projectRepository.js';
import { deleteShares } from '../repository/shareRepository.js';
import { deleteUser } from '../repository/userRepository.js';
import { userRoom } from './notifier.js';
import { userFor } from './sessionService.js';

export function createAccountService({ db, assetFiles, notifier, provider, sessions, projects, shares }) {
    /** The user goes last, so that a deletion that was cut short can be asked for again. */
    async function remove(user) {
        // Unlinking first leaves the folders on a person's own file host alone.
        await deleteHost(db, user.id);
        for (const { id } of await ownedProjects(db, user.id)) await projects.remove(user, id);
        await deleteShares(db, { recipientId: user.id });
        await deleteJobs(db, user.id);
        await assetFiles.removeAll(user.id);
        await deleteUser(db, user.id);
        notifier.hangUp(userRoom(user.id));
    }

    return {
        remove,

        /** `current` is whoever the device was signed in as. A guest's shares follow them into their account. */
        async signIn(proof, current) {
            const session = await sessions.start(userFor(await provider.identify(proof)));
            if (current?.isGuest) {
                await shares.handOver(current, session.user);
                await remove(current);
            }
            return session;
        },
    };
}
