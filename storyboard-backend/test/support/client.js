/** Calls a server as one person. A call resolves to `{ status, body, headers }` whatever the status. */
export function clientOf(url, { token, user } = {}) {
    async function call(method, path, body) {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(url + path, {
            method,
            headers: {
                Accept: 'application/json',
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(isJson && { 'Content-Type': 'application/json' }),
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const { status, headers } = response;
        const bytes = Buffer.from(await response.arrayBuffer());
        return { status, headers, body: headers.get('Content-Type')?.includes('json') ? JSON.parse(bytes) : bytes };
    }

    function upload(bytes, projectId) {
        const form = new FormData();
        form.append('file', new Blob([bytes]), 'asset');
        return call('POST', projectId ? `/assets?projectId=${projectId}` : '/assets', form);
    }

    return { url, token, user, call, upload, at: (otherUrl) => clientOf(otherUrl, { token, user }) };
}
