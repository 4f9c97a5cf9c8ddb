import { customAlphabet } from 'nanoid';

export { v4 as newProjectId } from 'uuid';

// Lower case only: ids name files and SQL keys, and some of those ignore case.
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

export const INDEX = 'index';
export const PROJECT_RECORD_ID = 'project';

export const blockingId = (shotId, objectId) => `${shotId}:${objectId}`;
export const setupId = (sceneId, personId) => `setup:${sceneId}:${personId}`;
export const scriptId = (sceneId) => `script:${sceneId}`;
