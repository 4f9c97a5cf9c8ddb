import axios from 'axios';

function rejectAsSyncExpects({ message, response }) {
    throw Object.assign(new Error(message), { status: response?.status, code: response?.data?.code });
}

/** What the sync engine takes at sign-in, for a person signed in through the backend's test support. */
export function accountOf({ url, token, user }) {
    const http = axios.create({ baseURL: url, proxy: false, headers: { Authorization: `Bearer ${token}` } });
    http.interceptors.response.use(({ data }) => data, rejectAsSyncExpects);
    const server = {
        listProjects: () => http.get('/projects'),
        getChanges: (id, params) => http.get(`/projects/${id}`, { params }),
        putChanges: (id, push) => http.put(`/projects/${id}`, push),
        deleteProject: (id, params) => http.delete(`/projects/${id}`, { params }),
        async uploadAsset({ projectId, readBytes }) {
            const form = new FormData();
            form.append('file', new Blob([await readBytes()]), 'asset');
            return http.post('/assets', form, { params: { projectId } });
        },
        downloadAsset: ({ projectId, hash }) =>
            http.get(`/assets/${hash}`, { params: { projectId }, responseType: 'arraybuffer' }),
    };
    return { id: user.id, email: user.email, address: url, server };
}

/** Invites `recipient`, who accepts. Resolves to the share's id. */
export async function share(owner, recipient, projectId, role) {
    const { body } = await owner.call('POST', `/projects/${projectId}/shares`, { role });
    await recipient.call('POST', '/invitations/accept', { invitation: body.invitation });
    return body.id;
}
