import { createHttp } from '../../storyboard-frontend/src/api/createHttp.js';
import { filePartOf } from '../../storyboard-frontend/src/api/filePart.web.js';
import { projectCalls } from '../../storyboard-frontend/src/api/projectCalls.js';

/** What the sync engine takes at sign-in, for a person signed in through the backend's test support. */
export function accountOf({ url: address, token, user }) {
    const http = createHttp({ currentSession: () => ({ address, token }) });
    return { id: user.id, email: user.email, address, server: projectCalls(http, filePartOf) };
}

/** Invites `recipient`, who accepts. Resolves to the share's id. */
export async function share(owner, recipient, projectId, role) {
    const { body } = await owner.call('POST', `/projects/${projectId}/shares`, { role });
    await recipient.call('POST', '/invitations/accept', { invitation: body.invitation });
    return body.id;
}
