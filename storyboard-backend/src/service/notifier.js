import { recipientIdsOf } from '../repository/shareRepository.js';

export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** Sends socket events. A project's audience is looked up for each event, so a revoked share hears nothing more. */
export function createNotifier({ db, io }) {
    const tell = (userIds, event, payload) => {
        // No rooms would mean everyone.
        if (userIds.length) io.to(userIds.map(userRoom)).emit(event, payload);
    };
    const membersOf = async ({ id, ownerId }) => [ownerId, ...(await recipientIdsOf(db, id))];
    return {
        tell,
        membersOf,
        listChanged: (userIds) => tell(userIds, 'projects:changed', {}),
        projectChanged: async (project) =>
            tell(await membersOf(project), 'project:changed', { projectId: project.id, version: project.version }),
        hangUp(room) {
            // This process's sockets must go even while Redis is down.
            io.local.in(room).disconnectSockets(true);
            io.in(room).disconnectSockets(true);
        },
    };
}
