import { z } from 'zod';
import { lookSchema, poseAdjustSchema } from './characterFields.js';
import { between, catalogueId, contentHash, hexColor, name, orderKey, recordOf, sceneId, vec3 } from './fields.js';
import { aspectSchema, sensorSchema } from './shotRecords.js';

export const titleSchema = z.string().trim().min(1, 'Enter a title').max(200, 'Use at most 200 characters');
export const headingSchema = z.string().max(500, 'Use at most 500 characters');
export const sceneNumberSchema = z.string().max(20, 'Use at most 20 characters');

export const projectRecord = recordOf('project', {
    title: titleSchema,
    createdAt: z.number().int(),
    // What a scene's first camera starts with.
    sensor: sensorSchema,
    aspect: aspectSchema,
    scriptAssetId: contentHash.nullable(),
    scriptFormat: catalogueId.nullable(),
});

export const sceneRecord = recordOf('scene', {
    id: sceneId,
    order: orderKey,
    heading: headingSchema,
    // Empty means that the number follows the order.
    number: sceneNumberSchema,
    numberFromScript: z.boolean(),
    omitted: z.boolean(),
    speakers: z.array(name),
    // Its place among the scenes of the imported script file.
    scriptIndex: z.number().int().nullable(),
    styleId: z.enum(['sketch', 'noir', 'warmFilm', 'coolNight']).nullable(),
    styleIntensity: between(0, 100).int(),
    timeOfDay: z.enum(['dawn', 'day', 'dusk', 'night']),
    // The compass direction of the sun, in radians about Y.
    sunAngle: z.number(),
    groundColor: hexColor.nullable(),
    exportedAt: z.number().int().nullable(),
});

export const castMemberRecord = recordOf('castMember', { name, aliases: z.array(name).optional(), look: lookSchema });

export const poseRecord = recordOf('pose', {
    name,
    poseId: catalogueId,
    poseMirrored: z.boolean(),
    poseAdjust: poseAdjustSchema.nullable(),
});

/** Its id is the SHA-256 of its bytes. */
export const assetRecord = recordOf('asset', {
    id: contentHash,
    assetType: z.enum(['image', 'model3d', 'generated', 'script']),
    source: z.enum(['device', 'library', 'generator']),
    name,
    mimeType: catalogueId,
    sizeBytes: z.number().int().min(0),
    triCount: z.number().int().min(0).optional(),
    // A picture's pixels.
    width: z.number().int().optional(),
    height: z.number().int().optional(),
    // A model's box in metres.
    size: vec3.optional(),
});
