import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';

const MAX_BAR_HEIGHT = 28;
const BAR_WIDTH = 3;

/** One bar for each of `levels` (0 to 100). Bars beyond the fraction `progress` are dimmed. */
export function Waveform({ levels, color, progress = 1, style }) {
    return (
        <View aria-hidden style={[styles.row, style]}>
            {levels.map((level, index) => (
                <View
                    key={index}
                    style={[
                        styles.bar,
                        { height: Math.max(BAR_WIDTH, (level / 100) * MAX_BAR_HEIGHT), backgroundColor: color },
                        index >= progress * levels.length && styles.dimmed,
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flex: 1,
        height: MAX_BAR_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        overflow: 'hidden',
    },
    bar: { width: BAR_WIDTH, borderRadius: radii.pill },
    dimmed: { opacity: 0.38 },
});
