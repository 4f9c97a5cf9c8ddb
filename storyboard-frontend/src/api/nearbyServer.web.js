/** Under `npm start` the backend has its own port. Otherwise it is what served this page. */
export const nearbyServer = (port) => (port ? `${location.protocol}//${location.hostname}:${port}` : location.origin);
