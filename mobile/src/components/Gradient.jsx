import { LinearGradient } from 'expo-linear-gradient';
import { gradientColors } from '../constants/theme';

export function Gradient(props) {
    return <LinearGradient colors={gradientColors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
