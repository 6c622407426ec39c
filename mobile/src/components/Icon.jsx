import Feather from '@expo/vector-icons/Feather';
import { colors } from '../constants/theme';

export function Icon({ name, size = 20, color = colors.secondaryText, style }) {
    return <Feather name={name} size={size} color={color} style={style} aria-hidden />;
}
