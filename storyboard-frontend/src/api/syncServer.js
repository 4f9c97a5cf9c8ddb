import { transfer } from './createHttp.js';

/** The calls that the sync engine makes, tied to one session. `filePart` makes an asset into a form's file. */
export function createSyncServer(http, { session, filePart }) {
    const send = (config) => transfer(http, { ...config, session });
    return {
        listProjects: () => send({ url: '/projects' }),
        getChanges: (remoteId, params) => send({ url: `/projects/${remoteId}`, params }),
        putChanges: (remoteId, data) => send({ method: 'put', url: `/projects/${remoteId}`, data }),
        deleteProject: (remoteId, params) => send({ method: 'delete', url: `/projects/${remoteId}`, params }),

        async uploadAsset({ projectId, ...asset }) {
            const data = new FormData();
            data.append('file', await filePart(asset));
            const headers = { 'Content-Type': 'multipart/form-data' };
            return send({ method: 'post', url: '/assets', params: { projectId }, data, headers });
        },

        async downloadAsset({ projectId, hash }) {
            const config = { url: `/assets/${hash}`, params: { projectId }, responseType: 'arraybuffer' };
            return new Uint8Array(await send(config));
        },
    };
}
