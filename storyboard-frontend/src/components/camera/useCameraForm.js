import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useEditor } from '../editor/EditorContext.js';

/**
 * The camera that the viewport shows, as a form. `preview(fields)` follows a finger on the stage and in `camera`,
 * without an edit; `commit(label, fields)` stores them in the live setup.
 */
export default function useCameraForm() {
    const { shownTake, stage, commitChange } = useEditor();
    const { sensor, aspect, focalMm, fStop } = shownTake.camera;
    const { control, reset } = useForm({ values: { sensor, aspect, focalMm, fStop } });
    const [previewed, setPreviewed] = useState(null);

    function preview(fields) {
        stage?.setInteracting(true);
        stage?.preview({ camera: fields });
        setPreviewed(fields);
    }

    function commit(label, fields) {
        stage?.setInteracting(false);
        setPreviewed(null);
        if (!commitChange(label, { camera: fields })) reset();
    }

    const take = previewed ? { ...shownTake, camera: { ...shownTake.camera, ...previewed } } : shownTake;
    return { control, take, camera: take.camera, restingTake: shownTake, preview, commit };
}
