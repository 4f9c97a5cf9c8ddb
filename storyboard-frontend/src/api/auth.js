import { http } from './http.js';

export const describeProvider = (baseURL) => http.get('/auth/provider', { baseURL });
export const requestCode = (baseURL, email) => http.post('/auth/code', { email }, { baseURL });
export const tradeForSession = (baseURL, proof) => http.post('/auth/provider', proof, { baseURL });
export const revokeSession = (session) => http.post('/auth/signout', undefined, { session });
