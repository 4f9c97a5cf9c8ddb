import { workedOutSizeOf } from 'storyboard-core/camera/describe.js';
import { durationSchema, notesSchema, shotSizeSchema } from 'storyboard-core/project/records/shotRecords.js';
import { z } from 'zod';
import { askForm } from '../../utilities/dialogs.js';

// Some keypads have only a decimal comma.
const typedSeconds = z.preprocess((text) => Number(text.replace(',', '.')), durationSchema);

const fieldsOf = (take) => ({
    notes: { label: 'Notes', schema: notesSchema, multiline: true },
    durationSec: { label: 'Duration in seconds', schema: typedSeconds, inputMode: 'decimal', selectTextOnFocus: true },
    shotSize: {
        label: 'Size label',
        schema: shotSizeSchema.trim(),
        placeholder: workedOutSizeOf(take),
        hint: 'Leave it empty to have it worked out from the framing.',
    },
});

/** Asks for the named details of a shot. Resolves to their new values, or null if cancelled. */
export async function askShotDetails(title, take, names) {
    const known = fieldsOf(take);
    const fields = names.map((name) => ({ ...known[name], name, initial: String(take.camera[name]) }));
    const typed = await askForm({ title, fields });
    return typed && Object.fromEntries(fields.map(({ name, schema }) => [name, schema.parse(typed[name])]));
}
