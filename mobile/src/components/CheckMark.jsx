import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** The box of a checkbox row. The row itself is the control, because it is the larger target. */
export function CheckMark({ isChecked }) {
    return (
        <View aria-hidden style={styles.container}>
            <Checkbox value={isChecked} color={isChecked ? colors.primary : colors.inputBorder} style={styles.box} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { pointerEvents: 'none' },
    box: { width: 26, height: 26, borderRadius: 4, overflow: 'hidden' },
});
