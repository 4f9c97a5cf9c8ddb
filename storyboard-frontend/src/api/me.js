import { http } from './connection.js';

export const fetchMe = (session) => http.get('/me', { session });
export const deleteMe = (session) => http.delete('/me', { session });

export const fetchFileHost = () => http.get('/me/file-host');
export const linkFileHost = (host) => http.put('/me/file-host', host);
export const unlinkFileHost = () => http.delete('/me/file-host');
