import { StyleSheet, View } from 'react-native';
import { JOINT_HANDLES } from 'storyboard-core/catalogue/figures.js';
import Pinned from '../../stage/overlays/Pinned.js';
import useScreenSpots from '../../stage/overlays/useScreenSpots.js';
import { palette } from '../../styles/theme.js';
import { handleSpots } from './turntable.js';

/** Marks the joints that can be dragged. The preview takes the touches. */
export default function JointHandles({ stage }) {
    const spots = useScreenSpots(stage, handleSpots);
    return JOINT_HANDLES.map(({ joint }) => (
        <Pinned key={joint} id={joint} spots={spots}>
            <View testID={`joint-${joint}`} style={styles.handle} />
        </Pinned>
    ));
}

const styles = StyleSheet.create({
    handle: {
        width: 16,
        height: 16,
        borderRadius: 8,
        borderWidth: 2,
        borderColor: palette.charcoal,
        backgroundColor: palette.mint,
        opacity: 0.85,
    },
});
