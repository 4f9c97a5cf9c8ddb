/**
 * The calls that the sync engine makes. `filePartOf(asset)` gives what this platform's FormData takes as a file.
 * An upload goes as `session`, since someone else may sign in while its file is read.
 */
export const projectCalls = (http, filePartOf, session) => ({
    listProjects: () => http.get('/projects'),
    getChanges: (projectId, params) => http.get(`/projects/${projectId}`, { params }),
    putChanges: (projectId, push) => http.put(`/projects/${projectId}`, push),
    deleteProject: (projectId, params) => http.delete(`/projects/${projectId}`, { params }),

    async uploadAsset({ projectId, ...asset }) {
        const form = new FormData();
        form.append('file', await filePartOf(asset));
        // On Android axios would otherwise label the form as URL-encoded.
        return http.post('/assets', form, {
            session,
            params: { projectId },
            headers: { 'Content-Type': 'multipart/form-data' },
        });
    },

    downloadAsset: async ({ projectId, hash }) =>
        new Uint8Array(await http.get(`/assets/${hash}`, { params: { projectId }, responseType: 'arraybuffer' })),
});
