import { useForm, useWatch } from 'react-hook-form';
import { lineOf, pointOnSide, sideToKeep } from 'storyboard-core/camera/axis.js';
import { focalLabel } from 'storyboard-core/camera/describe.js';
import { frameSubject } from 'storyboard-core/camera/framing.js';
import { choicesOf, requestFor, turnsToFace } from 'storyboard-core/camera/framingChoices.js';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { shotTake } from 'storyboard-core/project/take.js';
import { showingErrors, showMessage } from '../../utilities/messages.js';
import { useEditor } from '../editor/EditorContext.js';
import { useCameraSettings } from './cameraSettings.js';

/** The form behind "Frame it for me". It shows how the live camera was framed, and each choice frames it again. */
export default function useFraming() {
    const { parts, sceneId, take, shownTake, selection, select, commitChange } = useEditor();
    const { control, getValues, reset } = useForm({ values: choicesOf(take, selection) });
    const choices = useWatch({ control });

    function earlierTakes() {
        const shots = shotsOf(parts, sceneId);
        const count = shots.findIndex(({ id }) => id === take.shotId) + 1;
        return shots.slice(0, count).map(({ id }) => shotTake(parts, sceneId, id));
    }

    /** `objects` are changes to the blocking, made in the same step. */
    function goTo(request, objects = {}) {
        const chooseLens = useCameraSettings.getState().choosesLens;
        const blocked = shownTake.objects.map((one) => (objects[one.id] ? { ...one, ...objects[one.id] } : one));
        const camera = frameSubject({ ...shownTake, objects: blocked }, { ...request, chooseLens });
        if (!commitChange('Frame the shot', { camera, objects })) return reset();
        // Handles and outlines would be in the way of judging the frame.
        select([]);
        if (!chooseLens && camera.focalMm !== shownTake.camera.focalMm) {
            showMessage(`Went to ${focalLabel(camera.focalMm)} to get a clear view`);
        }
    }

    const frame = showingErrors((changes, objects) => {
        const request = requestFor(shownTake, { ...getValues(), ...changes });
        goTo({ ...request, sideOf: sideToKeep(earlierTakes(), shownTake, request.objectIds.slice(0, 2)) }, objects);
    });

    const line = lineOf(shownTake);
    const crossLine = showingErrors(() =>
        goTo({ ...requestFor(shownTake, getValues()), sideOf: pointOnSide(line.from, line.to, -line.side) }),
    );

    const isOfAPair = ['overShoulder', 'twoShot', 'pointOfView'].includes(choices.framing);
    const turns = isOfAPair && turnsToFace(shownTake, [choices.who, choices.other]);

    return {
        control,
        choices,
        frame,
        reverse: showingErrors(() => goTo({ framing: 'reverse' })),
        crossLine: line?.side ? crossLine : null,
        faceEachOther: turns ? () => frame({}, turns) : null,
    };
}
