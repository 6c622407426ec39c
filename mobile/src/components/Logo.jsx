import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { colors } from '../constants/theme';

export function Logo({ size }) {
    return (
        <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
            <Rect width={96} height={96} rx={24} fill={colors.card} />
            <Path
                d="M63.5 29.5a25 25 0 1 0 0 37"
                fill="none"
                stroke={colors.primary}
                strokeWidth={11}
                strokeLinecap="round"
            />
            <Path d="M47 48h33" stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
            <Circle cx={46.7} cy={48} r={7.5} fill={colors.accent} />
        </Svg>
    );
}
