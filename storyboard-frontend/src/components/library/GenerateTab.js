import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { assetsOf } from 'storyboard-core/project/selectors.js';
import { useProject, useSession } from '../../utilities/projectHooks.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import ItemGrid from './ItemGrid.js';

const itemOf = (asset) => ({ ...asset, fields: { kind: 'model', name: asset.name, assetId: asset.id, asset } });

export default function GenerateTab({ onPlace }) {
    const navigation = useNavigation();
    const { projectId } = useSession();
    const generated = useProject(assetsOf).filter(({ assetType }) => assetType === 'generated');
    const open = {
        icon: 'creation',
        label: 'Generate a prop',
        onPress: () => navigation.navigate('PropGenerator', { projectId }),
    };
    if (!generated.length) {
        return <EmptyState title="No generated props yet" message="Describe one in a few words." buttons={[open]} />;
    }
    return (
        <ItemGrid
            items={generated.map(itemOf)}
            ListHeaderComponent={<Button look="plain" style={styles.open} {...open} />}
            onPlace={onPlace}
        />
    );
}

const styles = StyleSheet.create({
    open: { marginHorizontal: 8 },
});
