import { FlatList, StyleSheet } from 'react-native';
import Touchable from '../Touchable.js';
import FramedShot from '../shots/FramedShot.js';
import ShotCaption from './ShotCaption.js';

const GAP = 12;
const NARROWEST = 250;

/** Every shot of the scene, in as many columns as fit. */
export default function ShotStack({ shots, size, onPick }) {
    const columns = Math.max(1, Math.floor((size.width - GAP) / (NARROWEST + GAP)));
    const width = (size.width - GAP) / columns - GAP;
    const renderShot = ({ item: { number, take }, index }) => (
        <Touchable label={`Shot ${number}`} style={[styles.shot, { width }]} onPress={() => onPick(index)}>
            <FramedShot take={take} width={width} height={width} pixels={768} />
            <ShotCaption take={take} mostLines={4} />
        </Touchable>
    );
    return (
        <FlatList
            key={columns}
            data={shots}
            numColumns={columns}
            renderItem={renderShot}
            initialNumToRender={3}
            windowSize={5}
            contentContainerStyle={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { gap: GAP, paddingVertical: GAP },
    shot: { gap: 4, marginLeft: GAP },
});
