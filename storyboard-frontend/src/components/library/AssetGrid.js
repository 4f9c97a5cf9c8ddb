import { StyleSheet } from 'react-native';
import { assetsOf } from 'storyboard-core/project/selectors.js';
import { useProject } from '../../utilities/projectHooks.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import ItemGrid from './ItemGrid.js';
import { assetItem } from './items.js';

/** The project's own assets of one type, under the `addButton` that brings in another. */
export default function AssetGrid({ assetType, addButton, whenEmpty, onPlace }) {
    const assets = useProject(assetsOf).filter((asset) => asset.assetType === assetType);
    if (!assets.length) return <EmptyState {...whenEmpty} buttons={[addButton]} />;
    const header = <Button look="plain" style={styles.add} {...addButton} />;
    return <ItemGrid items={assets.map(assetItem)} ListHeaderComponent={header} onPlace={onPlace} />;
}

const styles = StyleSheet.create({
    add: { marginHorizontal: 8 },
});
