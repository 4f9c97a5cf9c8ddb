import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import { palette } from '../../styles/theme.js';
import { useGesture } from '../gestures/gestureStore.js';
import Pinned from './Pinned.js';
import useScreenSpots from './useScreenSpots.js';

const GROUNDS = { main: palette.crimson, accent: palette.mint };

/** Draws the handles. TouchSurface takes their touches, and the inspector offers the same values to type. */
export default function Handles({ stage, handles }) {
    const locateAll = useCallback(() => {
        const { isEditing, handleId } = useGesture.getState();
        if (isEditing && !handleId) return {};
        const located = handles.map(({ id, locate }) => [id, locate(stage)]);
        return Object.fromEntries(located.filter(([id]) => !isEditing || id === handleId));
    }, [stage, handles]);
    const spots = useScreenSpots(stage, locateAll);
    return handles.map(({ id, icon, label, look }) => (
        <Pinned key={id} id={id} spots={spots}>
            <View
                role="img"
                aria-label={`${label} handle`}
                style={[styles.handle, { backgroundColor: GROUNDS[look] ?? palette.white }]}
            >
                <Icon name={icon} size={22} color={look === 'main' ? palette.white : palette.charcoal} />
            </View>
        </Pinned>
    ));
}

const styles = StyleSheet.create({
    handle: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 20,
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
    },
});
