/** Under `npm start` the backend has a port of its own. A served web app has it at its own origin. */
export function foundServer() {
    const port = process.env.EXPO_PUBLIC_BACKEND_PORT;
    return port ? `http://${location.hostname}:${port}` : location.origin;
}
