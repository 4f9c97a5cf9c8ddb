import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { GENERATIONS_PER_DAY, isUnderWay, promptSchema } from 'storyboard-core/project/generation.js';
import NeedsAccount from '../components/account/NeedsAccount.js';
import Button from '../components/Button.js';
import Columns from '../components/Columns.js';
import Field from '../components/Field.js';
import GeneratedProp from '../components/generator/GeneratedProp.js';
import useGenerations from '../components/generator/useGenerations.js';
import Notice from '../components/Notice.js';
import ProgressBar from '../components/ProgressBar.js';
import ScreenFrame from '../components/ScreenFrame.js';
import TextField from '../components/TextField.js';
import { showingErrors } from '../utilities/messages.js';

const ABILITIES = {
    builtIn:
        'Name something from the prop library, with a size, a colour, a material or some wear. It is resized and textured to match. New shapes cannot be made.',
    remote: 'Your description goes to this server’s own model generator.',
};
const PROGRESS = {
    queued: { label: 'Waiting its turn', fraction: 1 / 3 },
    running: { label: 'Making your prop', fraction: 2 / 3 },
};

export default function PropGenerator() {
    const { generator = 'builtIn', remaining, job, isSignedIn, obstacle, generate } = useGenerations();
    const { control, handleSubmit, formState } = useForm({ defaultValues: { prompt: '' } });
    const submit = handleSubmit(
        showingErrors(({ prompt }) => {
            Keyboard.dismiss();
            return generate(prompt);
        }),
    );
    return (
        <ScreenFrame
            scrolls
            title="Prop generator"
            subtitle={remaining !== undefined && `${remaining} of ${GENERATIONS_PER_DAY} left today`}
        >
            <Columns>
                <>
                    <TextField
                        control={control}
                        name="prompt"
                        label="Describe a prop"
                        placeholder="For example, a tall rusty blue locker"
                        hint={ABILITIES[generator]}
                        schema={promptSchema}
                        multiline
                    />
                    <Button
                        icon="creation"
                        label="Generate"
                        busy={formState.isSubmitting || isUnderWay(job)}
                        disabled={!isSignedIn || Boolean(obstacle)}
                        onPress={submit}
                    />
                    <NeedsAccount reason="Sign in to generate props. They are made on your server.">
                        {obstacle && <Notice warns message={obstacle} />}
                        {isUnderWay(job) && (
                            <Field
                                label={PROGRESS[job.status].label}
                                hint={`“${job.prompt}” carries on if you leave this screen.`}
                            >
                                <ProgressBar {...PROGRESS[job.status]} />
                            </Field>
                        )}
                        {job?.status === 'failed' && (
                            <Notice warns message={`“${job.prompt}” was not made, and was not counted. ${job.error}`} />
                        )}
                    </NeedsAccount>
                </>
                {isSignedIn && job?.status === 'done' && <GeneratedProp job={job} />}
            </Columns>
        </ScreenFrame>
    );
}
