import { Text } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles } from '../constants/theme';

export function AppText({
    variant = 'body',
    secondary,
    color = secondary ? colors.secondaryText : colors.text,
    centered,
    style,
    ...props
}) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[textStyles[variant], { color }, centered && { textAlign: 'center' }, style]}
            {...props}
        />
    );
}
