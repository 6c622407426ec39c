import { StyleSheet, View } from 'react-native';
import { TimeField } from '../../components/form/TimeField';
import { spacing } from '../../constants/theme';

/** `start` and `end` each hold a field's `{ name, label }`. The other props go to both fields. */
export function TimeRangeFields({ start, end, isEndEmpty, ...fieldProps }) {
    // The placeholder of an empty field needs the full width.
    const style = isEndEmpty ? styles.fullWidth : styles.halfWidth;
    return (
        <View style={styles.row}>
            <TimeField style={style} {...start} {...fieldProps} />
            <TimeField style={style} {...end} {...fieldProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    halfWidth: { flex: 1 },
    fullWidth: { width: '100%' },
});
