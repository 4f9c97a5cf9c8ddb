// React Native streams the file from its address. Its Blob cannot be trusted with binary data.
export const filePartOf = ({ uri, hash }) => ({ uri, name: hash, type: 'application/octet-stream' });
