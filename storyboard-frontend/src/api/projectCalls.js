/** The calls that the sync engine makes. `filePartOf(asset)` gives what this platform's FormData takes as a file. */
export const projectCalls = (http, filePartOf) => ({
    listProjects: () => http.get('/projects'),
    getChanges: (projectId, params) => http.get(`/projects/${projectId}`, { params }),
    putChanges: (projectId, push) => http.put(`/projects/${projectId}`, push),
    deleteProject: (projectId, params) => http.delete(`/projects/${projectId}`, { params }),

    async uploadAsset({ projectId, ...asset }) {
        const form = new FormData();
        form.append('file', await filePartOf(asset));
        // On Android axios would otherwise label the form as URL-encoded.
        return http.post('/assets', form, {
            params: { projectId },
            headers: { 'Content-Type': 'multipart/form-data' },
        });
    },

    downloadAsset: async ({ projectId, hash }) =>
        new Uint8Array(await http.get(`/assets/${hash}`, { params: { projectId }, responseType: 'arraybuffer' })),
});
