import { http } from './connection.js';

const sharesPath = (remoteId) => `/projects/${remoteId}/shares`;

export const fetchShares = async (remoteId) => (await http.get(sharesPath(remoteId))).shares;
export const createShare = (remoteId, fields) => http.post(sharesPath(remoteId), fields);
export const changeShareRole = ({ projectId, id }, role) => http.patch(`${sharesPath(projectId)}/${id}`, { role });
export const revokeShare = ({ projectId, id }) => http.delete(`${sharesPath(projectId)}/${id}`);

export const previewInvitation = (baseURL, invitation) =>
    http.post('/invitations/preview', { invitation }, { baseURL });
export const acceptInvitation = (baseURL, fields) => http.post('/invitations/accept', fields, { baseURL });
