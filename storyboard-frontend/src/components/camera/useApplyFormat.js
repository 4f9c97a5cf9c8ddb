import { SENSORS, aspectLabel } from 'storyboard-core/camera/lens.js';
import { changeProject } from 'storyboard-core/project/sceneEdits.js';
import { changeSetup } from 'storyboard-core/project/setupEdits.js';
import { applyFormat } from 'storyboard-core/project/shotEdits.js';
import { askForm } from '../../utilities/dialogs.js';
import { showingErrors, showMessage } from '../../utilities/messages.js';
import { passPaywall } from '../../utilities/plan.js';
import { useSession } from '../../utilities/projectHooks.js';
import ChoiceField from '../ChoiceField.js';
import { useEditor } from '../editor/EditorContext.js';

const REACHES = [
    { value: 'scene', label: 'This scene' },
    { value: 'project', label: 'The whole project' },
];

const LENS_CHOICES = [
    { value: true, label: 'Their framing' },
    { value: false, label: 'Their focal length' },
];

const askHow = (format) =>
    askForm({
        title: `Use ${format}`,
        confirmLabel: 'Apply',
        fields: [],
        extraValues: { reach: 'scene', keepsFraming: true },
        renderExtras: (control) => (
            <>
                <ChoiceField control={control} name="reach" label="For every shot in" options={REACHES} />
                <ChoiceField
                    control={control}
                    name="keepsFraming"
                    label="Shots on another sensor keep"
                    options={LENS_CHOICES}
                />
            </>
        ),
    });

/** Returns the function that offers the live sensor and ratio to the scene's shots, or to the project's. */
export default function useApplyFormat() {
    const { take, sceneId, editScene } = useEditor();
    const session = useSession();
    const { sensor, aspect, focalMm } = take.camera;
    const format = `${SENSORS[sensor].label} at ${aspectLabel(aspect)}`;

    return showingErrors(async () => {
        const answer = await askHow(format);
        if (!answer) return;
        const { reach, keepsFraming } = answer;
        const { shotCounts } = session.store.getState();
        const sceneIds = reach === 'scene' ? [sceneId] : Object.keys(shotCounts).filter((id) => shotCounts[id]);
        if (!passPaywall({ action: 'editScenes', sceneIds }, session)) return;
        const recipe = (tx, cursor) => {
            sceneIds.forEach((id) => applyFormat(tx, id, { sensor, aspect, keepsFraming }));
            if (reach === 'project') changeProject(tx, { sensor, aspect });
            // The live picture stays as it is, whatever became of the shot under it.
            changeSetup(tx, cursor, { shot: { sensor, aspect, focalMm } });
        };
        const isDone = await session.withScenes(sceneIds, () => editScene('Apply sensor and ratio', recipe));
        if (isDone) showMessage(`Every shot in the ${reach} is now ${format}`);
    });
}
