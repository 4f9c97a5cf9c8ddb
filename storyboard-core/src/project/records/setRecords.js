import { z } from 'zod';
import { actingFields, lookSchema } from './characterFields.js';
import { between, catalogueId, hexColor, name, recordId, recordOf, sceneId, vec3 } from './fields.js';

/** Everything about an object that a shot can remember for itself. */
export const blockingStateSchema = z
    .strictObject({
        position: vec3,
        rotation: vec3,
        scale: vec3,
        hidden: z.boolean(),
        endMark: z.strictObject({ position: vec3, rotation: vec3 }).nullable(),
        heldBy: z.strictObject({ characterId: recordId, hand: z.enum(['left', 'right']) }).nullable(),
        ...actingFields,
        intensity: between(0, 10),
        lightColor: hexColor,
        coneAngle: between(10, 120),
        aimAt: recordId.nullable(),
    })
    .partial();

export const BLOCKING_FIELDS = Object.keys(blockingStateSchema.shape);

const openingSchema = z.strictObject({
    type: z.enum(['door', 'window']),
    // From the wall's middle to the opening's, along the wall.
    offset: z.number(),
    width: between(0.1, 50),
    height: between(0.1, 50),
    sill: between(0, 50),
});

export const objectRecord = recordOf('object', {
    ...blockingStateSchema.shape,
    sceneId,
    kind: z.enum(['prop', 'character', 'light', 'shape', 'image', 'model', 'wall', 'floor']),
    position: vec3,
    rotation: vec3,
    scale: vec3,
    name,
    assetId: catalogueId.optional(),
    color: hexColor.nullable().optional(),
    locked: z.boolean().optional(),
    moves: z.boolean().optional(),
    look: lookSchema.optional(),
    castMemberId: recordId.nullable().optional(),
    lightType: z.enum(['spot', 'lantern']).optional(),
    openings: z.array(openingSchema).max(50).optional(),
    // On a floor: the height of the ceiling above it.
    ceiling: between(0.5, 100).nullable().optional(),
    ceilingColor: hexColor.optional(),
});

export const blockingRecord = recordOf('blocking', {
    sceneId,
    shotId: recordId,
    objectId: recordId,
    state: blockingStateSchema,
});
