import { http } from './http.js';

export const fetchAccount = () => http.get('/me');
export const deleteAccount = () => http.delete('/me');
export const fetchFileHost = () => http.get('/me/file-host');
export const linkFileHost = (host) => http.put('/me/file-host', host);
export const unlinkFileHost = () => http.delete('/me/file-host');
