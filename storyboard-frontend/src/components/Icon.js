import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { palette } from '../styles/theme.js';

export default function Icon({ name, size = 24, color = palette.charcoal, style }) {
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
