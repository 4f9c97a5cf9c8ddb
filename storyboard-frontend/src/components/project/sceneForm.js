import { headingSchema, sceneNumberSchema } from 'storyboard-core/project/records/indexRecords.js';
import { squeeze } from 'storyboard-core/screenplay/words.js';
import { askForm } from '../../utilities/dialogs.js';

/** Resolves to `{ heading, number }`, or null if cancelled. `others` are the scenes whose numbers are taken. */
export async function askForScene({ title, confirmLabel, scene, others }) {
    const isTaken = (number) =>
        number !== '' && number !== scene?.number && others.some((other) => other.number === number);
    const values = await askForm({
        title,
        confirmLabel,
        fields: [
            {
                name: 'heading',
                label: 'Heading',
                initial: scene?.heading,
                placeholder: 'INT. KITCHEN - DAY',
                autoCapitalize: 'characters',
                schema: headingSchema,
            },
            {
                name: 'number',
                label: 'Number',
                initial: scene?.number,
                placeholder: scene?.displayNumber,
                hint: 'Left empty, it follows the order of the scenes.',
                autoCapitalize: 'characters',
                schema: sceneNumberSchema.refine((number) => !isTaken(number.trim()), 'Another scene has this number'),
            },
        ],
    });
    return values && { heading: squeeze(values.heading), number: values.number.trim() };
}
