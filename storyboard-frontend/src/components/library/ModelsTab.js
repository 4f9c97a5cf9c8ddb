import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../utilities/projectHooks.js';
import AssetGrid from './AssetGrid.js';

const WHEN_EMPTY = { title: 'No models yet', message: 'Bring in your own, or one from a model library.' };

export default function ModelsTab({ onPlace }) {
    const navigation = useNavigation();
    const { projectId } = useSession();
    const addButton = {
        icon: 'cube-outline',
        label: 'Import a model',
        onPress: () => navigation.navigate('ModelImport', { projectId }),
    };
    return <AssetGrid assetType="model3d" addButton={addButton} whenEmpty={WHEN_EMPTY} onPlace={onPlace} />;
}
