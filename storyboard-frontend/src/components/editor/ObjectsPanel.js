import { FlatList, StyleSheet } from 'react-native';
import CheckRow from '../CheckRow.js';
import EmptyState from '../EmptyState.js';
import { useEditor } from './EditorContext.js';
import ObjectRow from './ObjectRow.js';

const KIND_ORDER = { character: 0, light: 1, wall: 3, floor: 4 };

const rank = ({ kind }) => KIND_ORDER[kind] ?? 2;
const compare = (a, b) => (a < b ? -1 : Number(a > b));
const inListOrder = (a, b) => rank(a) - rank(b) || compare(a.name, b.name) || compare(a.id, b.id);

export default function ObjectsPanel() {
    const { take, canEdit, isSelectingSeveral, changeView, openPanel } = useEditor();
    const objects = [...take.objects, ...take.hiddenObjects].sort(inListOrder);
    if (!objects.length) {
        const buttons = canEdit ? [{ label: 'Add something', onPress: () => openPanel('library') }] : [];
        return <EmptyState title="Nothing is on this set yet" buttons={buttons} />;
    }
    const several = canEdit && (
        <CheckRow
            label="Select several"
            checked={isSelectingSeveral}
            style={styles.several}
            onChange={(checked) => changeView({ isSelectingSeveral: checked })}
        />
    );
    return (
        <FlatList
            data={objects}
            contentContainerStyle={styles.list}
            ListHeaderComponent={several || null}
            renderItem={({ item }) => <ObjectRow object={item} />}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: 8, paddingBottom: 8 },
    several: { paddingLeft: 7 },
});
