import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { GradientIcon } from './GradientIcon';

export function SendButton({ label, disabled, onPress }) {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={disabled && styles.disabled}>
            <GradientIcon icon="send" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.5 },
});
