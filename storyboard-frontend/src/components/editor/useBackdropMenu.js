import { changeShotDetails } from 'storyboard-core/project/setupEdits.js';
import usePhotoPicker from '../../utilities/usePhotoPicker.js';
import { useEditor } from './EditorContext.js';

/** Returns the function that offers a location photo to stand behind the current shot. */
export default function useBackdropMenu() {
    const { take, editScene, setMode } = useEditor();
    const choosePhoto = usePhotoPicker();
    const setBackdrop = (label, asset) =>
        editScene(label, (tx, cursor) =>
            changeShotDetails(tx, cursor, { backdropAssetId: asset && tx.put(asset).id, arAnchored: false }),
        );
    return () =>
        choosePhoto('Location backdrop', {
            onAsset: (asset) => setBackdrop('Set the backdrop', asset) && setMode('camera'),
            moreItems: [
                take.backdrop && {
                    label: 'Remove the backdrop',
                    destructive: true,
                    onPress: () => setBackdrop('Remove the backdrop', null),
                },
            ],
        });
}
