import { useEdit } from '../../utilities/projectHooks.js';
import usePhotoPicker from '../../utilities/usePhotoPicker.js';
import AssetGrid from './AssetGrid.js';

const WHEN_EMPTY = { title: 'No images yet', message: 'Any picture can stand on the set as a flat prop.' };

export default function ImagesTab({ onPlace }) {
    const edit = useEdit();
    const choosePhoto = usePhotoPicker();
    const keep = (asset) => edit(`Add ${asset.name} to the library`, (tx) => tx.put(asset));
    const addButton = {
        icon: 'image-plus',
        label: 'Add an image',
        onPress: () => choosePhoto('Add an image', { keepsAlpha: true, onAsset: keep }),
    };
    return <AssetGrid assetType="image" addButton={addButton} whenEmpty={WHEN_EMPTY} onPlace={onPlace} />;
}
