import { z } from 'zod';
import { name, recordId, recordOf, sceneId } from './fields.js';

const lineSchema = z.strictObject({
    id: recordId,
    kind: z.enum(['action', 'dialogue', 'transition']),
    text: z.string(),
    speaker: name.optional(),
    parenthetical: z.string().optional(),
    // A cue's extension, such as V.O.
    extension: name.optional(),
});

export const scriptRecord = recordOf('script', { sceneId, lines: z.array(lineSchema) });
