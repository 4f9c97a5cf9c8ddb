import { ActivityIndicator, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';

export default function Busy({ label = 'Loading' }) {
    return (
        <View style={shared.centred}>
            <ActivityIndicator aria-label={label} size="large" color={palette.crimson} />
        </View>
    );
}
