import { z } from 'zod';

export const recordId = z.string().regex(/^[a-z0-9:_-]{1,120}$/);
// A scene's id also names its files, so it takes no punctuation.
export const sceneId = z.string().regex(/^[a-z0-9]{1,32}$/);
export const contentHash = z.string().regex(/^[a-f0-9]{64}$/);
export const catalogueId = z.string().min(1).max(80);
export const orderKey = z.string().min(1).max(4000);
export const name = z.string().max(200);
export const hexColor = z.string().regex(/^#[0-9a-fA-F]{6}$/);
export const between = (min, max) => z.number().min(min).max(max);

// JSON has no negative zero; without this a record would differ from its own saved copy.
const coordinate = z.number().overwrite((value) => value + 0);
export const vec3 = z.tuple([coordinate, coordinate, coordinate]);

export const recordOf = (type, fields) => z.strictObject({ id: recordId, type: z.literal(type), ...fields });
