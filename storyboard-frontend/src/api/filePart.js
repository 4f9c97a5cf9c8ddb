/** React Native streams the file from its path. Its Blob cannot carry bytes. */
export const filePart = ({ hash, uri }) => ({ uri, name: hash, type: 'application/octet-stream' });
