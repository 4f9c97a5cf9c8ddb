import { http } from './http.js';

const sharesOf = (projectId) => `/projects/${projectId}/shares`;

export const listShares = async (projectId) => (await http.get(sharesOf(projectId))).shares;
export const invite = (projectId, invitation) => http.post(sharesOf(projectId), invitation);
export const changeRole = ({ projectId, id }, role) => http.patch(`${sharesOf(projectId)}/${id}`, { role });
export const revokeShare = ({ projectId, id }) => http.delete(`${sharesOf(projectId)}/${id}`);

export const previewInvitation = (baseURL, invitation) =>
    http.post('/invitations/preview', { invitation }, { baseURL });
export const acceptInvitation = (baseURL, invitation, guest) =>
    http.post('/invitations/accept', { invitation, guest }, { baseURL });
