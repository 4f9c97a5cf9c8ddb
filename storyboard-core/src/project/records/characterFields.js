import { z } from 'zod';
import { between, catalogueId, hexColor, recordId, vec3 } from './fields.js';

export const characterNameSchema = z.string().trim().min(1, 'Enter a name').max(200, 'Use at most 200 characters');

/** How a character looks: the same in every shot, and shared with a linked cast member. */
export const lookSchema = z.strictObject({
    heightCm: between(90, 220),
    gender: z.enum(['female', 'male']),
    bodyType: z.enum(['slim', 'average', 'athletic', 'heavy']),
    ageGroup: z.enum(['adult', 'child']),
    hairColor: hexColor,
    skinColor: hexColor,
    eyeColor: hexColor,
    clothingColor: hexColor,
    hairStyle: catalogueId,
    outfit: catalogueId,
    face: catalogueId,
    beard: z.boolean(),
});

/** Changes laid over a catalogue pose: hands, feet and hips moved in limb lengths; head and spine turned in degrees. */
export const poseAdjustSchema = z.record(catalogueId, vec3);

/** What a character does in one shot. */
export const actingFields = {
    poseId: catalogueId,
    poseMirrored: z.boolean(),
    poseAdjust: poseAdjustSchema.nullable(),
    expressionPreset: catalogueId.nullable(),
    expressionCustom: z.record(catalogueId, between(0, 1)).nullable(),
    // An object's id, or 'camera'.
    lookAt: recordId.nullable(),
};
