import { z } from 'zod';
import { ASPECTS, FOCAL_MM, SENSORS } from '../../camera/lens.js';
import { between, catalogueId, contentHash, orderKey, recordId, recordOf, sceneId, vec3 } from './fields.js';
import { blockingStateSchema } from './setRecords.js';

export const sensorSchema = z.enum(Object.keys(SENSORS));
export const aspectSchema = z.literal(ASPECTS.map(({ value }) => value));
const focalMm = between(FOCAL_MM.min, FOCAL_MM.max);

/** What New shot carries over from the shot before. */
const cameraFields = {
    camPosition: vec3,
    // Tilt, pan and roll, applied in the order YXZ.
    camRotation: vec3,
    sensor: sensorSchema,
    focalMm,
    aspect: aspectSchema,
    fStop: between(0.7, 32),
    // With neither a distance nor an object, everything is sharp.
    focusM: between(0.05, 10000).nullable(),
    focusObjectId: recordId.nullable(),
    subject: z
        .strictObject({
            objectIds: z.array(recordId).max(50),
            framing: catalogueId,
            size: catalogueId,
            angle: catalogueId,
            // Where each one's eyes were, and the camera, when the shot was framed.
            positions: z.array(vec3).max(50),
            framedFrom: vec3,
        })
        .nullable(),
    backdropAssetId: contentHash.nullable(),
    arAnchored: z.boolean(),
};

export const DURATION_SEC = { min: 0.5, max: 60 };
export const durationSchema = z
    .number('Enter a number of seconds')
    .min(DURATION_SEC.min, 'A shot lasts at least 0.5 s')
    .max(DURATION_SEC.max, 'A shot lasts at most 60 s');
export const shotSizeSchema = z.string().max(60, 'Use at most 60 characters');
export const notesSchema = z.string().max(10000, 'Use at most 10,000 characters');

/** What belongs to one shot alone. */
const detailFields = {
    move: z.strictObject({ camPosition: vec3, camRotation: vec3, focalMm }).nullable(),
    // Empty means worked out from the framing.
    shotSize: shotSizeSchema,
    durationSec: durationSchema,
    notes: notesSchema,
    lineIds: z.array(recordId).max(5000),
    linesChanged: z.boolean(),
};

export const CAMERA_FIELDS = Object.keys(cameraFields);
export const DETAIL_FIELDS = Object.keys(detailFields);

export const shotRecord = recordOf('shot', { sceneId, order: orderKey, ...cameraFields, ...detailFields });

/** One person's unstored changes in a scene, over the shot they started from. */
export const setupRecord = recordOf('setup', {
    sceneId,
    personId: recordId,
    shotId: recordId.nullable(),
    shot: z.strictObject({ ...cameraFields, ...detailFields }).partial(),
    blocking: z.record(recordId, blockingStateSchema),
});
