import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import useNeighbourScenes from './useNeighbourScenes.js';

export default function SceneStepper({ heading }) {
    const [previous, next] = useNeighbourScenes();
    return (
        <View style={shared.row}>
            <IconButton color={palette.white} {...previous} />
            <AppText variant="label" color={palette.white} numberOfLines={2} style={styles.heading}>
                {heading}
            </AppText>
            <IconButton color={palette.white} {...next} />
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1, textAlign: 'center' },
});
