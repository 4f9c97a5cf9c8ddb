import { View } from 'react-native';
import { palette, shared } from '../../styles/theme.js';
import Icon from '../Icon.js';

/** Stands in a picture grid for a choice that has nothing to draw. */
export default function IconTile({ icon }) {
    return (
        <View style={shared.centred}>
            <Icon name={icon} size={36} color={palette.slate} />
        </View>
    );
}
