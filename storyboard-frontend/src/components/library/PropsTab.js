import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROPS, PROP_CATEGORIES, propById, searchProps } from 'storyboard-core/catalogue/props.js';
import { shared } from '../../styles/theme.js';
import Chips from '../Chips.js';
import EmptyState from '../EmptyState.js';
import IconButton from '../IconButton.js';
import SearchField from '../SearchField.js';
import ItemGrid from './ItemGrid.js';
import { propItem } from './items.js';
import { rememberProp, useRecentProps } from './recentProps.js';

const RECENT = { value: 'recent', label: 'Recent' };
const CATEGORIES = PROP_CATEGORIES.map(({ id, name }) => ({ value: id, label: name }));

function propsShown(query, category, recentIds) {
    if (query?.trim()) return searchProps(query);
    if (category === RECENT.value) return recentIds.map(propById).filter(Boolean);
    return PROPS.filter((prop) => prop.category === category);
}

export default function PropsTab({ onPlace }) {
    // Read once, so that the grid does not reshuffle under a finger.
    const [recentIds] = useState(useRecentProps.getState().ids);
    const [category, setCategory] = useState(CATEGORIES[0].value);
    const [query, setQuery] = useState(null);
    const items = useMemo(() => propsShown(query, category, recentIds).map(propItem), [query, category, recentIds]);
    const place = (fields) => {
        rememberProp(fields.assetId);
        onPlace(fields);
    };
    const nothingFound = (
        <EmptyState title="No such prop" message="Try another word, or use a shape, an image or a model." />
    );
    return (
        <>
            <View style={[shared.row, styles.filters]}>
                {query === null ? (
                    <>
                        <IconButton icon="magnify" label="Search props" onPress={() => setQuery('')} />
                        <View style={shared.fill}>
                            <Chips
                                scrolls
                                label="Category"
                                options={recentIds.length ? [RECENT, ...CATEGORIES] : CATEGORIES}
                                value={category}
                                onChange={setCategory}
                            />
                        </View>
                    </>
                ) : (
                    <>
                        <IconButton icon="arrow-left" label="Show categories" onPress={() => setQuery(null)} />
                        <SearchField
                            autoFocus
                            label="Search props"
                            value={query}
                            onChange={setQuery}
                            style={styles.search}
                        />
                    </>
                )}
            </View>
            <ItemGrid key={category} items={items} onPlace={place} ListEmptyComponent={nothingFound} />
        </>
    );
}

const styles = StyleSheet.create({
    filters: { gap: 2, paddingTop: 6, paddingLeft: 4 },
    search: { flex: 1, marginRight: 8 },
});
