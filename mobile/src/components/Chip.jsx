import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { IconText } from './IconText';

/** A status as a word, an icon and a color. */
export function Chip({ label, icon, tone }) {
    return (
        <IconText
            icon={icon}
            variant="chip"
            color={tones[tone].text}
            style={[styles.chip, { backgroundColor: tones[tone].fill }]}
        >
            {label}
        </IconText>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexShrink: 0,
        maxWidth: '100%',
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radii.input,
    },
});
