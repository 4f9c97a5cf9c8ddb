import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../utilities/projectHooks.js';
import AssetGrid from './AssetGrid.js';

const WHEN_EMPTY = { title: 'No generated props yet', message: 'Describe one in a few words.' };

export default function GenerateTab({ onPlace }) {
    const navigation = useNavigation();
    const { projectId } = useSession();
    const onPress = () => navigation.navigate('PropGenerator', { projectId });
    const addButton = { icon: 'creation', label: 'Generate a prop', onPress };
    return <AssetGrid assetType="generated" addButton={addButton} whenEmpty={WHEN_EMPTY} onPlace={onPlace} />;
}
