import { z } from 'zod';
import { INDEX } from './ids.js';
import { assetRecord, castMemberRecord, poseRecord, projectRecord, sceneRecord } from './records/indexRecords.js';
import { scriptRecord } from './records/scriptRecords.js';
import { blockingRecord, objectRecord } from './records/setRecords.js';
import { setupRecord, shotRecord } from './records/shotRecords.js';

export const FORMAT_VERSION = 1;

export const recordSchema = z.discriminatedUnion('type', [
    projectRecord,
    sceneRecord,
    castMemberRecord,
    poseRecord,
    assetRecord,
    objectRecord,
    blockingRecord,
    shotRecord,
    setupRecord,
    scriptRecord,
]);

/** A record lives in its scene's part, which loads when needed, or in the index, which is always loaded. */
export const partOf = (record) => record.sceneId ?? INDEX;

export const recordsOfType = (part, type) => Object.values(part).filter((record) => record.type === type);
