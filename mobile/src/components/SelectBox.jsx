import { StyleSheet } from 'react-native';
import { colors, inputFrame } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Looks like a TextBox, and opens a picker. */
export function SelectBox({ label, icon, text, placeholder, hasError, onPress }) {
    return (
        <Touchable
            aria-label={`${label}: ${text || placeholder}`}
            onPress={onPress}
            style={[styles.box, hasError && styles.invalid]}
        >
            {icon && <Icon name={icon} />}
            <AppText secondary={!text} numberOfLines={1} style={styles.text}>
                {text || placeholder}
            </AppText>
            <Icon name="chevron-down" color={colors.text} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    box: inputFrame,
    invalid: { borderColor: colors.danger },
    text: { flex: 1, fontSize: 15 },
});
