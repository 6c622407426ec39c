import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

export function ProgressBar({ fraction, label, color = colors.progress }) {
    const percent = Math.round(fraction * 100);
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
    bar: { height: '100%', borderRadius: radii.pill },
});
