import { captureShot, refuseSidewaysPhoto } from 'storyboard-core/camera/ar/locationShot.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { shotNumberOf } from 'storyboard-core/project/selectors.js';
import { showMessage } from '../../utilities/messages.js';
import { storePicture } from '../../utilities/pictures.js';
import { passPaywall } from '../../utilities/plan.js';
import { useEdit, useSession } from '../../utilities/projectHooks.js';

/** Returns `capture(cameraView, cameraFields)`, which takes a photo and stores a shot in front of it. */
export default function useCapture({ cursor, setShotId }) {
    const session = useSession();
    const edit = useEdit();
    const { sceneId } = cursor;
    return async (cameraView, camera) => {
        refuseSidewaysPhoto(camera);
        if (!passPaywall({ action: 'editScenes', sceneIds: [sceneId] }, session)) return;
        const { uri } = await cameraView.takePictureAsync().catch(() => {
            throw new Refusal('The camera could not take a photo. Try again.');
        });
        const photo = await storePicture(session, uri, { name: 'Location photo' });
        const stored = edit('Capture shot', (tx) => captureShot(tx, cursor, { camera, photo }), { sceneId });
        if (!stored) return;
        setShotId(stored.result.id);
        showMessage(`Captured shot ${shotNumberOf(session.store.getState().parts, sceneId, stored.result.id)}`);
    };
}
