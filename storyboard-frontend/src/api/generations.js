import { http } from './http.js';
import { projectCalls } from './projectCalls.js';

/** Resolves to `{ generator, remaining, job }`, where the job is the latest. */
export const fetchGenerations = () => http.get('/generations');
export const requestGeneration = (prompt) => http.post('/generations', { prompt });
export const downloadGenerated = ({ assetId }) => projectCalls(http).downloadAsset({ hash: assetId });
